import SegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactElement } from 'react';
import { useTheme } from '@/theme';
import { TARGET, TYPE } from '@/theme/tokens';
import type { ChoiceProps } from './Choices';

export const Segments = <Value,>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement => {
  const { scheme, textScale } = useTheme();
  return (
    <SegmentedControl
      aria-label={label}
      appearance={scheme}
      values={options.map((option) => option.label)}
      selectedIndex={options.findIndex((option) => option.value === value)}
      onChange={({ nativeEvent }) => {
        const option = options[nativeEvent.selectedSegmentIndex];
        if (option) onChange(option.value);
      }}
      fontStyle={{ fontSize: Math.round(TYPE.label.fontSize * textScale) }}
      style={{ height: TARGET }}
    />
  );
};
