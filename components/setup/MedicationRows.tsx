import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useMedicationActions } from '@/hooks/useMedicationActions';
import { t } from '@/services/i18n';
import type { Format } from '@/services/i18n/format';
import { useEvaluated } from '@/store/app';
import { medicationName } from '@/store/medicationQuestions';
import { SPACE } from '@/theme/tokens';
import { MEDICATION_KINDS, type MedicationKind, type Regimen } from '@/types/medication';
import { Button } from '../Button';
import { Card } from '../Card';
import { Glyph } from '../Glyph';
import { RECORD_ICONS } from '../icons';
import { Row } from '../Row';

const summaryOf = ({ kind, mode, schedules, pillsPerDose }: Regimen, format: Format): string => {
  if (kind === 'doxypep')
    return t('setup.summary.doxypep', { pills: t('common.pills', { count: pillsPerDose }) });
  if (mode === 'on_demand') return t('setup.mode.on_demand');
  const [first, second] = schedules.at(-1)?.times.map(format.clock) ?? [];
  return t(second ? 'setup.summary.twice' : 'setup.summary.daily', { first, second });
};

const MedicationRow = ({ kind }: { kind: MedicationKind }): ReactElement => {
  const navigation = useNavigation();
  const format = useFormat();
  const { add, hide, show } = useMedicationActions();
  const regimen = useEvaluated(({ records }) => records.regimens[kind]);
  const name = medicationName(kind);
  const row = { icon: RECORD_ICONS[kind], title: name };

  if (!regimen) {
    const detail = t(`setup.about.${kind}`);
    return (
      <Row
        {...row}
        aria-label={`${t('setup.newTitle', { name })}. ${detail}`}
        detail={detail}
        trailing={<Glyph icon={Plus} color="accent" />}
        onPress={() => add(kind)}
      />
    );
  }
  const { enabled } = regimen;
  const detail = enabled ? summaryOf(regimen, format) : t('setup.summary.hidden');
  const editable = enabled && {
    'aria-label': `${t('setup.editTitle', { name })}. ${detail}`,
    onPress: () => navigation.navigate('MedicationSetup', { kind }),
  };
  return (
    <View style={styles.line}>
      <View style={styles.main}>
        <Row {...row} {...editable} detail={detail} />
      </View>
      <Button
        compact
        kind="secondary"
        label={t(enabled ? 'settings.medications.hideShort' : 'settings.medications.showShort')}
        spokenLabel={t(enabled ? 'setup.hide.confirm' : 'settings.medications.show', { name })}
        onPress={() => (enabled ? hide : show)(kind)}
        style={styles.button}
      />
    </View>
  );
};

/** Each medication with what can be done with it: set it up, edit or hide it, or show it again. */
export const MedicationRows = (): ReactElement => (
  <Card rows>
    {MEDICATION_KINDS.map((kind) => (
      <MedicationRow key={kind} kind={kind} />
    ))}
  </Card>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.lg },
  button: { alignSelf: 'center' },
  main: { flex: 1, minWidth: 0 },
});
