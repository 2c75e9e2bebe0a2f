import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Glyph } from '@/components/Glyph';
import { Touch } from '@/components/Touch';
import { useFormat } from '@/hooks/useFormat';
import { LOADING_PILLS } from '@/rules/protection';
import { t } from '@/services/i18n';
import { attempt } from '@/store/feedback';
import { themedStyles } from '@/theme';
import { RADIUS } from '@/theme/tokens';
import type { Regimen } from '@/types/medication';
import type { Standing } from '@/types/situation';
import { pressConfirm } from '../confirming';

type Props = { regimen: Regimen; standing: Standing; inCourse: boolean; taken: boolean };

/** It stays pressable once the dose is taken, as a round check, and then says when that was. */
export const ConfirmButton = ({
  regimen,
  standing: { confirm, phase },
  inCourse,
  taken,
}: Props): ReactElement => {
  const styles = useStyles();
  const navigation = useNavigation();
  const format = useFormat();
  const medication = regimen.kind;
  const name = t(`common.medication.${medication}`);
  const onDemand = medication === 'prep' && regimen.mode === 'on_demand';
  const pills = onDemand ? (inCourse ? 1 : LOADING_PILLS) : regimen.pillsPerDose;

  const onPress = (): void => {
    const openManualEntry = (): void => navigation.navigate('IntakeEditor', { medication });
    void attempt(() => pressConfirm({ medication, format, openManualEntry }, pills));
  };

  if (taken) {
    return (
      <Touch aria-label={t('today.card.confirmTaken', { name })} onPress={onPress} style={styles.check}>
        <Glyph icon={Check} color="card" size={28} strokeWidth={3} />
      </Touch>
    );
  }
  const label =
    onDemand || pills > 1
      ? t('today.card.confirmPills', { pills: t('common.pills', { count: pills }) })
      : t('today.card.confirm');
  const pressing = confirm.type === 'log' && (phase === 'due' || phase === 'overdue');
  return (
    <Button
      kind={pressing ? 'primary' : 'secondary'}
      label={label}
      spokenLabel={t('today.card.confirmSpoken', { label, name })}
      onPress={onPress}
      style={styles.button}
    />
  );
};

const useStyles = themedStyles(({ colors }) => ({
  button: { borderRadius: RADIUS.round, minWidth: 112, maxWidth: '100%' },
  check: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.good,
  },
}));
