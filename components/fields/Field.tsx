import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { themedStyles } from '@/theme';
import { RADIUS, SPACE, TYPE } from '@/theme/tokens';
import { AppText } from '../AppText';

export type FieldProps = { label: string; hint?: string; error?: string };

export const ErrorText = ({ message }: { message: string | null | undefined }): ReactElement | null => {
  useAnnouncement(message ?? null);
  return message ? (
    <AppText role="alert" variant="label" color="danger">
      {message}
    </AppText>
  ) : null;
};

/** A label over a control, with its error and hint under it. */
export const Field = ({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement => (
  <View style={styles.field}>
    <AppText variant="label">{label}</AppText>
    {children}
    <ErrorText message={error} />
    {hint ? (
      <AppText variant="small" color="muted">
        {hint}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({ field: { gap: SPACE.xs + 2 } });

/** The box that text, date and time inputs share. */
export const useInputStyles = themedStyles(({ colors, textScale }) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: Math.round(TYPE.body.fontSize * textScale),
  },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
  tall: { minHeight: 96, paddingTop: SPACE.md, textAlignVertical: 'top' },
}));
