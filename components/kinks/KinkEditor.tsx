import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_KINK_LENGTH, PRESET_KINKS } from '@/constants/kinks';
import { usedKinks } from '@/db/kinks';
import { useQuery } from '@/hooks/useQuery';
import { kinkKey } from '@/rules/kinks';
import { t } from '@/services/i18n';
import { SPACE } from '@/theme/tokens';
import { KINK_OWNERS } from '@/types/diary';
import type { KinkChoice } from '@/types/kinks';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../fields/Chip';
import { Field } from '../fields/Field';
import { Segments } from '../fields/Segments';
import { TextField } from '../fields/TextField';
import { IconButton } from '../IconButton';
import { Wrap } from '../Wrap';

type RowProps = { choice: KinkChoice; onChange: (choice: KinkChoice) => void; onRemove: () => void };

const KinkRow = ({ choice, onChange, onRemove }: RowProps): ReactElement => {
  const term = choice.term.trim() || t('kinks.own');
  return (
    <Card style={styles.card}>
      <View style={[styles.head, choice.typed && styles.headTyped]}>
        <View style={styles.term}>
          {choice.typed ? (
            <TextField
              autoFocus
              label={t('kinks.own')}
              maxLength={MAX_KINK_LENGTH}
              value={choice.term}
              onChangeText={(text) => onChange({ ...choice, term: text })}
            />
          ) : (
            <AppText variant="strong">{term}</AppText>
          )}
        </View>
        <IconButton icon={X} color="muted" label={t('kinks.remove', { term })} onPress={onRemove} />
      </View>
      <Segments
        label={t('kinks.whose', { term })}
        options={KINK_OWNERS.map((who) => ({ value: who, label: t(`kinks.who.${who}`) }))}
        value={choice.who}
        onChange={(who) => onChange({ ...choice, who })}
      />
    </Card>
  );
};

/** The presets and the user's earlier terms that are not chosen yet. */
const Suggestions = ({ value, onChange }: Props): ReactElement => {
  const used = useQuery(usedKinks).data ?? [];
  const terms = new Map(
    [...PRESET_KINKS, ...used.map(({ term }) => term)].map((term) => [kinkKey(term), term]),
  );
  value.forEach(({ term }) => terms.delete(kinkKey(term)));
  return (
    <Wrap>
      <Chip
        selected
        icon={Plus}
        label={t('kinks.addOwn')}
        onPress={() => onChange([...value, { term: '', who: 'mutual', typed: true }])}
      />
      {[...terms.values()].map((term) => (
        <Chip key={term} label={term} onPress={() => onChange([...value, { term, who: 'mutual' }])} />
      ))}
    </Wrap>
  );
};

type Props = { value: KinkChoice[]; onChange: (value: KinkChoice[]) => void };

/** A term is part of `value` from its first letter, so saving never loses one. `writeKinks` merges doubles. */
export const KinkEditor = ({ value, onChange }: Props): ReactElement => {
  const [adding, setAdding] = useState(false);
  return (
    <Field label={t('kinks.label')}>
      {value.map((choice, index) => (
        <KinkRow
          key={index}
          choice={choice}
          onChange={(changed) => onChange(value.map((other) => (other === choice ? changed : other)))}
          onRemove={() => onChange(value.filter((other) => other !== choice))}
        />
      ))}
      {adding ? (
        <Suggestions
          value={value}
          onChange={(chosen) => {
            setAdding(false);
            onChange(chosen);
          }}
        />
      ) : (
        <Button compact kind="secondary" icon={Plus} label={t('kinks.add')} onPress={() => setAdding(true)} />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  card: { padding: SPACE.md, paddingTop: SPACE.xs, gap: SPACE.xs },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  headTyped: { alignItems: 'flex-end', paddingVertical: SPACE.xs },
  term: { flex: 1, minWidth: 0 },
});
