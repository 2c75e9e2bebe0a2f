import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { reminderOffsetText } from '@/components/appointments/reminderOffset';
import { ChipChoice } from '@/components/fields/Choices';
import { InstantField } from '@/components/fields/DateTimeFields';
import { MINUTE, MINUTES_PER_DAY } from '@/constants/time';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/services/i18n';
import { usePresent } from '@/store/app';
import { APPOINTMENT_STATUSES } from '@/types/health';
import { type AppointmentValues, statusOf } from '../values';

type Props = { control: Control<AppointmentValues> };

const OFFSETS = [null, 30, 60, 120, MINUTES_PER_DAY, 2 * MINUTES_PER_DAY, 7 * MINUTES_PER_DAY];

export const TimingFields = ({ control }: Props): ReactElement => {
  const format = useFormat();
  const now = usePresent((present) => present.now);
  const time = useController({
    control,
    name: 'at',
    rules: { validate: (at) => at !== null || t('health.editor.incomplete') },
  });
  const chosen = useController({ control, name: 'status' });
  const { field: reminder } = useController({ control, name: 'reminderMinutesBefore' });

  const at = time.field.value;
  const status = statusOf({ status: chosen.field.value, at }, now);
  const remindAt = at === null || reminder.value === null ? null : at - reminder.value * MINUTE;
  const reminderHint = (due: number): string =>
    due > now ? t('health.reminder.due', { when: format.when(due) }) : t('health.reminder.passed');

  return (
    <>
      <InstantField value={at} onChange={time.field.onChange} error={time.fieldState.error?.message} />
      <ChipChoice
        label={t('health.editor.status')}
        options={APPOINTMENT_STATUSES.map((value) => ({ value, label: t(`health.status.${value}`) }))}
        value={status}
        onChange={chosen.field.onChange}
        error={chosen.fieldState.error?.message}
      />
      {status === 'planned' && (
        <ChipChoice
          label={t('health.reminder.label')}
          // A restored appointment may have an offset that is not on offer.
          options={[...new Set([...OFFSETS, reminder.value])].map((value) => ({
            value,
            label: reminderOffsetText(value),
          }))}
          value={reminder.value}
          onChange={reminder.onChange}
          hint={remindAt === null ? undefined : reminderHint(remindAt)}
        />
      )}
    </>
  );
};
