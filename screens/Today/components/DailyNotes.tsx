import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { Wrap } from '@/components/Wrap';
import { useFormat, useToday, useZone } from '@/hooks/useFormat';
import { dosesOn, isLogged } from '@/rules/daily';
import { t } from '@/services/i18n';
import { usePresent } from '@/store/app';
import type { DoseRef, Regimen } from '@/types/medication';
import type { Standing } from '@/types/situation';
import { Inset } from './Inset';

type Props = { regimen: Regimen; standing: Standing; onTint: boolean };

/** What a daily medication's card adds: both of the day's doses, and what to do about a late or unlogged one. */
export const DailyNotes = ({ regimen, standing, onTint }: Props): ReactElement => {
  const navigation = useNavigation();
  const format = useFormat();
  const doses = dosesOn(regimen, useToday(), useZone());
  const { phase, confirm, unloggedYesterday } = standing;
  const logTaken = ({ day, slot }: DoseRef): void =>
    navigation.navigate('IntakeEditor', { medication: regimen.kind, dose: { day, slot } });

  return (
    <>
      {doses.length > 1 && (
        <Wrap>
          {doses.map((dose) => {
            const time = format.time(dose.at);
            return isLogged(regimen, dose, usePresent.getState()) ? (
              <Badge key={dose.slot} icon={Check} tone="good" label={t('today.card.slotTaken', { time })} />
            ) : (
              <Badge key={dose.slot} icon={Circle} label={t('today.card.slotOpen', { time })} />
            );
          })}
        </Wrap>
      )}
      {phase === 'overdue' && (
        <Inset
          icon={Info}
          title={t('today.card.overdueAdvice')}
          body={t('today.card.overdueNeverDouble')}
          onTint={onTint}
          action={{
            label: t('today.card.alreadyTook'),
            onPress: () =>
              confirm.type === 'log'
                ? logTaken(confirm.dose)
                : navigation.navigate('IntakeEditor', { medication: regimen.kind }),
          }}
        />
      )}
      {unloggedYesterday && (
        <Inset
          icon={CalendarClock}
          title={t('today.card.yesterday', { time: format.time(unloggedYesterday.at) })}
          body={t('today.card.yesterdayAdvice')}
          onTint={onTint}
          action={{ label: t('today.card.tookIt'), onPress: () => logTaken(unloggedYesterday) }}
        />
      )}
    </>
  );
};
