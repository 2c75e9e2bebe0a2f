import { memo, type ReactElement, useMemo } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { useFirstWeekday, useToday } from '@/hooks/useFormat';
import { daysBetween, startOfMonth, startOfWeek } from '@/rules/time';
import { dayText } from '@/services/i18n/format';
import { themedStyles } from '@/theme';
import { SPACE } from '@/theme/tokens';
import type { CalendarDay } from '@/types/calendar';
import type { Day } from '@/types/time';
import { DayCell, GRID_FONT_SCALE } from './DayCell';
import { MarkShapes } from './MarkIcon';

type Props = {
  /** Every day of the month that `selected` is in. */
  days: CalendarDay[];
  selected: Day;
  onSelect: (day: Day) => void;
  onTurn: (months: number) => void;
};

const SWIPE_STARTS = 16;
const SWIPE_TURNS = 48;

const WeekdayNames = memo(function WeekdayNames({ firstWeekday }: { firstWeekday: number }): ReactElement {
  const styles = useStyles();
  const start = startOfWeek(0, firstWeekday);
  return (
    <View aria-hidden style={styles.names}>
      {daysBetween(start, start + 6).map((day) => (
        <AppText
          key={day}
          variant="caption"
          color="muted"
          centered
          maxFontSizeMultiplier={GRID_FONT_SCALE}
          style={styles.column}
        >
          {dayText(day, 'weekday')}
        </AppText>
      ))}
    </View>
  );
});

/** The month's grid. Cells are keyed by their place, so that turning the page reuses them. */
export const Weeks = ({ days, selected, onSelect, onTurn }: Props): ReactElement => {
  const styles = useStyles();
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const first = startOfMonth(selected);
  const lead = first - startOfWeek(first, firstWeekday);
  const swipe = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          Math.abs(dx) > Math.max(SWIPE_STARTS, 2 * Math.abs(dy)),
        onPanResponderRelease: (_, { dx }) => {
          if (Math.abs(dx) > SWIPE_TURNS) onTurn(dx < 0 ? 1 : -1);
        },
      }),
    [onTurn],
  );

  return (
    <View {...swipe.panHandlers} style={styles.grid}>
      <MarkShapes />
      <WeekdayNames firstWeekday={firstWeekday} />
      {Array.from({ length: Math.ceil((lead + days.length) / 7) }, (_, week) => (
        <View key={week} style={styles.week}>
          {Array.from({ length: 7 }, (_, column) => {
            const index = week * 7 + column - lead;
            const content = days[index];
            return content ? (
              <DayCell
                key={column}
                content={content}
                date={index + 1}
                isToday={content.day === today}
                selected={content.day === selected}
                onSelect={onSelect}
              />
            ) : (
              <View key={column} style={styles.column} />
            );
          })}
        </View>
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  grid: { paddingHorizontal: SPACE.xs + 2, paddingBottom: SPACE.xs, userSelect: 'none' },
  week: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.line },
  names: { flexDirection: 'row', paddingBottom: SPACE.xs },
  column: { flex: 1 },
}));
