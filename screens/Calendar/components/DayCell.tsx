import { memo, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touch } from '@/components/Touch';
import { themedStyles } from '@/theme';
import { RADIUS, SPACE } from '@/theme/tokens';
import type { CalendarDay } from '@/types/calendar';
import type { Day } from '@/types/time';
import { MARK_SIZE, marksOf, spokenDay } from '../marks';
import { MarkIcon } from './MarkIcon';

type Props = {
  content: CalendarDay;
  /** The day of the month. */
  date: number;
  isToday: boolean;
  selected: boolean;
  onSelect: (day: Day) => void;
};

/** Seven days share a narrow phone, so their numbers stop growing before other text does. */
export const GRID_FONT_SCALE = 1.2;
/** A browser knows no selected state for a button. */
const SELECTED = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

export const DayCell = memo(function DayCell({
  content,
  date,
  isToday,
  selected,
  onSelect,
}: Props): ReactElement {
  const styles = useStyles();
  const marks = marksOf(content);
  const missed = content.medications.some(({ state }) => state === 'missed');
  const plainInk = missed ? 'danger' : isToday ? 'accent' : 'text';
  return (
    <Touch
      aria-label={spokenDay(content, marks, isToday)}
      {...{ [SELECTED]: selected }}
      onPress={() => onSelect(content.day)}
      style={styles.cell}
    >
      <View
        style={[
          styles.disc,
          missed && styles.missed,
          selected && (missed ? styles.selectedMissed : styles.selected),
        ]}
      >
        <AppText
          variant="label"
          tabular
          color={selected ? 'onAccent' : plainInk}
          maxFontSizeMultiplier={GRID_FONT_SCALE}
        >
          {date}
        </AppText>
        {isToday && <View style={styles.ring} />}
      </View>
      <View style={styles.marks}>
        {marks.map(({ name, shape, color }) => (
          <MarkIcon key={name} shape={shape} color={color} />
        ))}
      </View>
    </Touch>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  cell: { flex: 1, alignItems: 'center', paddingVertical: SPACE.xs },
  ring: {
    position: 'absolute',
    inset: -3,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
  disc: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  missed: { backgroundColor: colors.dangerTint },
  selected: { backgroundColor: colors.accent },
  selectedMissed: { backgroundColor: colors.danger },
  marks: {
    alignSelf: 'stretch',
    minHeight: MARK_SIZE + 3,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 1,
    paddingTop: 3,
  },
}));
