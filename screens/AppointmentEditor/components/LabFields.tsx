import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { Card } from '@/components/Card';
import { FormText } from '@/components/fields/FormText';
import { Section } from '@/components/Section';
import { LAB_MAXIMA, LAB_UNITS, parseLab } from '@/rules/labs';
import { t } from '@/services/i18n';
import { groupedNumber, labText } from '@/services/i18n/findings';
import { LAB_KINDS, type LabKind } from '@/types/health';
import type { AppointmentValues } from '../values';

type Props = { control: Control<AppointmentValues> };

const checkLab = (kind: LabKind, text: string): string | undefined => {
  const reading = parseLab(kind, text);
  return typeof reading === 'string' && text.trim() !== ''
    ? t(`health.labs.problems.${reading}`, { unit: LAB_UNITS[kind], max: groupedNumber(LAB_MAXIMA[kind]) })
    : undefined;
};

const LabField = ({ control, kind }: Props & { kind: LabKind }): ReactElement => {
  const reading = parseLab(kind, useWatch({ control, name: `labs.${kind}` }));
  return (
    <FormText
      control={control}
      name={`labs.${kind}`}
      label={t(`health.labs.names.${kind}`)}
      // A viral load needs "<" and letters.
      inputMode={kind === 'viral_load' ? 'text' : 'decimal'}
      autoCapitalize="none"
      hint={
        typeof reading === 'string'
          ? t(`health.labs.hints.${kind}`)
          : t('health.labs.understood', { value: labText(reading) })
      }
      check={(text) => checkLab(kind, text)}
    />
  );
};

export const LabFields = ({ control }: Props): ReactElement => (
  <Section title={t('health.labs.title')}>
    <Card>
      {LAB_KINDS.map((kind) => (
        <LabField key={kind} control={control} kind={kind} />
      ))}
    </Card>
  </Section>
);
