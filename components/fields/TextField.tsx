import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '@/theme';
import { Field, type FieldProps, useInputStyles } from './Field';

export type TextFieldProps = FieldProps & Omit<TextInputProps, 'style'> & { ref?: Ref<TextInput> };

export const TextField = ({ label, hint, error, ...props }: TextFieldProps): ReactElement => {
  const styles = useInputStyles();
  const { colors, scheme } = useTheme();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        // The keyboard and the browser would otherwise remember names and offer them in other apps.
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.muted}
        {...props}
        style={[styles.box, props.multiline && styles.tall, error ? styles.invalid : null]}
      />
    </Field>
  );
};
