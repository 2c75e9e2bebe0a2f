import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Card } from '../Card';
import { Glyph } from '../Glyph';
import { Row } from '../Row';
import { Wrap } from '../Wrap';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';

export type Option<Value> = { value: Value; label: string; detail?: string };

export type ChoiceProps<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One of a few short options, as labelled chips. */
export const ChipChoice = <Value,>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value> & FieldProps): ReactElement => (
  <Field {...field}>
    <Wrap role="radiogroup" aria-label={field.label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Wrap>
  </Field>
);

/** One of a few options that need a line of explanation, as a card of rows. `label` is only spoken. */
export const RowChoice = <Value,>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement => (
  <Card rows role="radiogroup" aria-label={label}>
    {options.map((option) => {
      const selected = option.value === value;
      return (
        <Row
          key={String(option.value)}
          role="radio"
          aria-checked={selected}
          title={option.label}
          detail={option.detail}
          trailing={<Glyph icon={selected ? CircleCheck : Circle} color={selected ? 'accent' : 'outline'} />}
          onPress={() => onChange(option.value)}
        />
      );
    })}
  </Card>
);
