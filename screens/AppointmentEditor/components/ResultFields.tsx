import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { type Control, useController, useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/fields/Chip';
import { FormText, requiredText } from '@/components/fields/FormText';
import { IconButton } from '@/components/IconButton';
import { Section } from '@/components/Section';
import { Wrap } from '@/components/Wrap';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/constants/limits';
import { t } from '@/services/i18n';
import { testName } from '@/services/i18n/findings';
import { SPACE } from '@/theme/tokens';
import { PRESET_TESTS } from '@/types/appointments';
import type { ResultValue } from '@/types/health';
import { type AppointmentValues, pendingResult } from '../values';

type Props = { control: Control<AppointmentValues> };
type ResultProps = Props & { index: number; custom: boolean; onRemove: () => void };

const VALUES: ResultValue[] = ['pending', 'negative', 'positive', 'other'];

const ResultCard = ({ control, index, custom, onRemove }: ResultProps): ReactElement => {
  const { field } = useController({ control, name: `results.${index}.result` });
  const typed = useWatch({ control, name: `results.${index}.test` }) ?? '';
  const test = testName({ test: typed.trim(), custom }) || t('health.results.custom');
  return (
    <Card>
      <View style={styles.head}>
        <AppText variant="strong" style={styles.name}>
          {test}
        </AppText>
        <IconButton icon={X} color="muted" label={t('health.results.remove', { test })} onPress={onRemove} />
      </View>
      {custom && (
        <FormText
          control={control}
          name={`results.${index}.test`}
          label={t('health.results.name')}
          check={requiredText(MAX_NAME_LENGTH)}
        />
      )}
      <Wrap role="radiogroup" aria-label={t('health.results.resultOf', { test })}>
        {VALUES.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`health.results.values.${value}`)}
            selected={field.value === value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </Wrap>
      {field.value === 'other' && (
        <FormText
          control={control}
          name={`results.${index}.text`}
          label={t('health.results.textOf', { test })}
          check={requiredText(MAX_NOTES_LENGTH)}
        />
      )}
    </Card>
  );
};

export const ResultFields = ({ control }: Props): ReactElement => {
  const { fields, append, remove } = useFieldArray({ control, name: 'results' });
  const unused = PRESET_TESTS.filter((test) => fields.every((field) => field.custom || field.test !== test));
  const offers = [...unused.map((test) => pendingResult(test)), pendingResult('', true)];
  return (
    <Section title={t('health.results.title')}>
      {fields.map(({ id, custom }, index) => (
        <ResultCard key={id} control={control} index={index} custom={custom} onRemove={() => remove(index)} />
      ))}
      <Wrap>
        {offers.map((offer) => {
          const test = testName(offer) || t('health.results.custom');
          return (
            <Chip
              key={offer.test}
              icon={Plus}
              label={test}
              spokenLabel={t('health.results.add', { test })}
              onPress={() => append(offer, { shouldFocus: offer.custom })}
            />
          );
        })}
      </Wrap>
    </Section>
  );
};

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACE.sm, marginRight: -SPACE.sm },
  name: { flex: 1, minWidth: 0 },
});
