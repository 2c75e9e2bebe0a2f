import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { DAY, MINUTE } from '@/constants/time';
import { useFormat, useToday } from '@/hooks/useFormat';
import { dayText } from '@/services/i18n/format';
import { useTheme } from '@/theme';
import { AppText } from '../AppText';
import { Touch } from '../Touch';
import { useInputStyles } from './Field';

export type WallClockProps = {
  mode: 'date' | 'time';
  label: string;
  /** A `Day` or a `MinuteOfDay`. Null while a browser's field is half typed, or nothing is chosen. */
  value: number | null;
  onChange: (value: number | null) => void;
  invalid: boolean;
};

/** The system's picker. It runs in UTC, so that it hands back wall-clock values whatever the zone. */
export const WallClockInput = ({ mode, label, value, onChange, invalid }: WallClockProps): ReactElement => {
  const styles = useInputStyles();
  const { scheme } = useTheme();
  const format = useFormat();
  const today = useToday();
  const [open, setOpen] = useState(false);

  const text = value === null ? '–' : mode === 'date' ? dayText(value, 'dated') : format.clock(value);
  const shown = value ?? (mode === 'date' ? today : 0);
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(mode === 'date' ? shown * DAY + DAY / 2 : today * DAY + shown * MINUTE),
    onValueChange: (_: unknown, date: Date): void =>
      onChange(
        mode === 'date' ? Math.floor(date.getTime() / DAY) : date.getUTCHours() * 60 + date.getUTCMinutes(),
      ),
  };
  const toggle = (): void => {
    if (Platform.OS === 'android')
      return DateTimePickerAndroid.open({ ...picker, is24Hour: format.twentyFourHours });
    if (value === null) onChange(shown);
    setOpen(!open);
  };

  return (
    <>
      <Touch
        aria-label={`${label}, ${text}`}
        onPress={toggle}
        style={[styles.box, invalid && styles.invalid, { justifyContent: 'center' }]}
      >
        <AppText tabular>{text}</AppText>
      </Touch>
      {open && <DateTimePicker {...picker} display="spinner" themeVariant={scheme} />}
    </>
  );
};
