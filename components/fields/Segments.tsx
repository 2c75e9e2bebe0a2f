import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme';
import { RADIUS, SPACE } from '@/theme/tokens';
import { AppText } from '../AppText';
import { Touch } from '../Touch';
import type { ChoiceProps } from './Choices';

/**
 * A segmented control; `label` is only spoken. iOS has the system's. Elsewhere that library's
 * stand-in clips large text and does not tell a browser's screen reader what is selected.
 */
export const Segments = <Value,>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touch
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <AppText variant="label" color={selected ? 'accent' : 'text'} centered>
              {option.label}
            </AppText>
          </Touch>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(({ colors, scheme }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADIUS.control + 2,
    backgroundColor: scheme === 'dark' ? colors.page : colors.line,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.card, borderColor: colors.accent },
}));
