import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { t } from '@/services/i18n';
import { parseWholeNumber } from '@/rules/text';
import { TextField, type TextFieldProps } from './TextField';

/** Returns the message for text that is not acceptable. */
export type TextCheck = (text: string) => string | undefined;

export const optionalText =
  (max: number): TextCheck =>
  (text) =>
    text.trim().length > max ? t('common.errors.tooLong', { max }) : undefined;

export const requiredText =
  (max: number): TextCheck =>
  (text) =>
    text.trim() === '' ? t('common.errors.required') : optionalText(max)(text);

export const wholeNumber =
  (min: number, max: number): TextCheck =>
  (text) => {
    const number = parseWholeNumber(text);
    return number === null || number < min || number > max
      ? t('common.errors.wholeNumber', { min, max })
      : undefined;
  };

type Props<Values extends FieldValues> = Omit<TextFieldProps, 'value' | 'error'> & {
  control: Control<Values>;
  name: Path<Values>;
  check: TextCheck;
};

/** A text field of a `useEditor` form. */
export const FormText = <Values extends FieldValues>({
  control,
  name,
  check,
  ...props
}: Props<Values>): ReactElement => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: (text) => check(text) } });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
};
