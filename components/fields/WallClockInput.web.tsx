import type { ReactElement } from 'react';
import { MINUTE } from '@/constants/time';
import { dayFromIso, isoDate } from '@/rules/time';
import { useTheme } from '@/theme';
import { RADIUS, SPACE, TYPE } from '@/theme/tokens';
import type { WallClockProps } from './WallClockInput';

const CODECS = {
  date: { write: isoDate, read: dayFromIso },
  time: {
    write: (minute: number): string => new Date(minute * MINUTE).toISOString().slice(11, 16),
    read: (text: string): number => Date.parse(`1970-01-01T${text}Z`) / MINUTE,
  },
};

/** The browser's own date or time field. */
export const WallClockInput = ({ mode, label, value, onChange, invalid }: WallClockProps): ReactElement => {
  const { colors, scheme, textScale } = useTheme();
  const { read, write } = CODECS[mode];
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      max={mode === 'date' ? '9999-12-31' : undefined}
      value={value === null ? '' : write(value)}
      onChange={({ target }) => {
        const number = read(target.value);
        onChange(Number.isNaN(number) ? null : number);
      }}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 48,
        padding: `0 ${SPACE.md}px`,
        borderRadius: RADIUS.control,
        border: invalid ? `2px solid ${colors.danger}` : `1px solid ${colors.outline}`,
        background: colors.card,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
        fontSize: Math.round(TYPE.body.fontSize * textScale),
      }}
    />
  );
};
