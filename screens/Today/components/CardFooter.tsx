import { useNavigation } from '@react-navigation/native';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { useFormat, useToday } from '@/hooks/useFormat';
import { t } from '@/services/i18n';
import { dayText } from '@/services/i18n/format';
import { usePreferences } from '@/store/preferences';
import { themedStyles } from '@/theme';
import { SPACE } from '@/theme/tokens';
import type { Regimen } from '@/types/medication';
import type { Standing } from '@/types/situation';
import type { Day } from '@/types/time';
import { Inset } from './Inset';

type Props = { regimen: Regimen; standing: Standing; showLast: boolean; onTint: boolean };

const lowStockText = (pillsLeft: number, runsOutOn: Day | null, today: Day): string => {
  if (pillsLeft === 0) return t('today.card.empty');
  if (runsOutOn === null) return t('today.card.runningLow');
  return t('today.card.runsOut', { day: dayText(Math.max(runsOutOn, today), 'short') });
};

/** The last intake and the pill counter, which grows into a note when it runs low. */
export const CardFooter = ({ regimen, standing, showLast, onTint }: Props): ReactElement => {
  const styles = useStyles();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const counting = usePreferences(({ showPillCounter }) => showPillCounter);
  const { lastIntake, lowStock, runsOutOn } = standing;
  const pillsLeft = t('today.card.pillsLeft', { count: regimen.pillsLeft });
  const last = lastIntake
    ? t('today.card.lastTaken', { when: format.when(lastIntake.takenAt) })
    : t('today.card.neverTaken');
  const facts = [...(showLast ? [last] : []), ...(counting && !lowStock ? [pillsLeft] : [])];

  return (
    <>
      {counting && lowStock && (
        <Inset
          icon={PackageOpen}
          tone="caution"
          title={pillsLeft}
          body={lowStockText(regimen.pillsLeft, runsOutOn, today)}
          onTint={onTint}
          action={{
            label: t('today.card.refill'),
            onPress: () => navigation.navigate('PillCount', { medication: regimen.kind, action: 'refill' }),
          }}
        />
      )}
      {facts.length > 0 && (
        <View style={styles.facts}>
          {facts.map((fact) => (
            <AppText key={fact} variant="small" color="muted" tabular>
              {fact}
            </AppText>
          ))}
        </View>
      )}
    </>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
