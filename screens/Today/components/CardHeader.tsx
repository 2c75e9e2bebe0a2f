import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hash from 'lucide-react-native/icons/hash';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Glyph } from '@/components/Glyph';
import { type Icon, RECORD_ICONS } from '@/components/icons';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { closeSheet, openSheet } from '@/components/sheet';
import { Touch } from '@/components/Touch';
import { useFormat, useToday } from '@/hooks/useFormat';
import { useMedicationActions } from '@/hooks/useMedicationActions';
import { timesOn } from '@/rules/daily';
import { t } from '@/services/i18n';
import { usePreferences } from '@/store/preferences';
import type { Tone } from '@/theme';
import { SPACE } from '@/theme/tokens';
import type { Intake, Regimen } from '@/types/medication';
import type { Day } from '@/types/time';

type Props = { regimen: Regimen; lastIntake: Intake | null; tint: Tone | undefined };

const doseLine = (regimen: Regimen, today: Day): string => {
  const pills = t('common.pills', { count: regimen.pillsPerDose });
  const rhythm =
    regimen.mode === 'daily'
      ? [t(timesOn(regimen, today).length > 1 ? 'today.card.twiceDaily' : 'today.card.daily', { pills })]
      : regimen.kind === 'prep'
        ? [t('today.card.onDemand')]
        : [t('today.card.afterSex'), pills];
  return [regimen.name, ...rhythm, regimen.withFood && t('today.card.withFood')].filter(Boolean).join(' · ');
};

const action = (icon: Icon, title: string, run: () => unknown, detail?: string): ReactElement => (
  <Row
    icon={icon}
    title={title}
    detail={detail}
    trailing={null}
    onPress={() => {
      closeSheet();
      run();
    }}
  />
);

/** The medication's name and dose. A press opens its sheet of actions. */
export const CardHeader = ({ regimen, lastIntake, tint }: Props): ReactElement => {
  const { navigate } = useNavigation();
  const { hide } = useMedicationActions();
  const format = useFormat();
  const counting = usePreferences(({ showPillCounter }) => showPillCounter);
  const medication = regimen.kind;
  const name = t(`common.medication.${medication}`);
  const line = doseLine(regimen, useToday());

  const openActions = (): void =>
    openSheet(
      name,
      <>
        <View style={styles.sheetTitle}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="small" color="muted">
            {line}
          </AppText>
        </View>
        {action(ClockPlus, t('today.sheet.logOther'), () => navigate('IntakeEditor', { medication }))}
        {lastIntake &&
          action(
            Pencil,
            t('today.sheet.editLast'),
            () => navigate('IntakeEditor', { id: lastIntake.id }),
            t('today.card.lastTaken', { when: format.when(lastIntake.takenAt) }),
          )}
        {counting &&
          action(PackagePlus, t('today.sheet.refill'), () =>
            navigate('PillCount', { medication, action: 'refill' }),
          )}
        {counting &&
          action(Hash, t('today.sheet.correct'), () =>
            navigate('PillCount', { medication, action: 'correct' }),
          )}
        {action(SlidersHorizontal, t('today.sheet.edit'), () =>
          navigate('MedicationSetup', { kind: medication }),
        )}
        {action(EyeOff, t('today.sheet.hide'), () => hide(medication), t('today.sheet.hideDetail'))}
      </>,
    );

  return (
    <Touch
      aria-label={`${t('today.card.more', { name })}, ${line}`}
      onPress={openActions}
      style={styles.header}
    >
      <IconTile icon={RECORD_ICONS[medication]} tone={tint} onTint={tint !== undefined} />
      <View style={styles.names}>
        <AppText variant="heading" role="none">
          {name}
        </AppText>
        <AppText variant="small" color="muted" numberOfLines={3}>
          {line}
        </AppText>
      </View>
      <Glyph icon={Ellipsis} color="muted" />
    </Touch>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  names: { flex: 1, minWidth: 0 },
  sheetTitle: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
