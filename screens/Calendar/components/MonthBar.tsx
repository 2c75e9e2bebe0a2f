import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Glyph } from '@/components/Glyph';
import { closeSheet, openSheet } from '@/components/sheet';
import { Touch } from '@/components/Touch';
import { EARLIEST_DAY } from '@/constants/limits';
import { dayFromIso, isoDate, startOfMonth } from '@/rules/time';
import { t } from '@/services/i18n';
import { dayText } from '@/services/i18n/format';
import { SPACE } from '@/theme/tokens';
import type { Day } from '@/types/time';
import { Stepper } from './Stepper';

/** A month is given as its first day. */
type ChooserProps = { month: Day; onChoose: (month: Day) => void };
type Props = ChooserProps & { onTurn: (months: number) => void };

const MonthChooser = ({ month, onChoose }: ChooserProps): ReactElement => {
  const [year, setYear] = useState(Number(isoDate(month).slice(0, 4)));
  const january = dayFromIso(`${year}-01-01`);
  return (
    <>
      <Stepper unit="Year" atStart={january <= EARLIEST_DAY} onStep={(steps) => setYear(year + steps)}>
        <AppText variant="heading" aria-live="polite">
          {year}
        </AppText>
      </Stepper>
      <View style={styles.months}>
        {Array.from({ length: 12 }, (_, index) => startOfMonth(january, index)).map((option) => (
          <Button
            key={option}
            kind={option === month ? 'primary' : 'secondary'}
            label={dayText(option, 'month')}
            spokenLabel={dayText(option, 'monthYear')}
            style={styles.month}
            onPress={() => {
              closeSheet();
              onChoose(option);
            }}
          />
        ))}
      </View>
    </>
  );
};

export const MonthBar = ({ month, onChoose, onTurn }: Props): ReactElement => {
  const name = dayText(month, 'monthYear');
  return (
    <Stepper unit="Month" atStart={month <= EARLIEST_DAY} onStep={onTurn}>
      <Touch
        aria-label={t('calendar.monthButton', { month: name })}
        onPress={() =>
          openSheet(t('calendar.chooseMonth'), <MonthChooser month={month} onChoose={onChoose} />)
        }
        style={styles.title}
      >
        <AppText variant="strong" centered aria-live="polite" style={styles.name}>
          {name}
        </AppText>
        <Glyph icon={ChevronDown} size={16} color="muted" />
      </Touch>
    </Stepper>
  );
};

const styles = StyleSheet.create({
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
  },
  name: { flexShrink: 1 },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, padding: SPACE.lg },
  month: { flexGrow: 1, flexBasis: '30%' },
});
