import type { ReportedMedication } from '@/types/report';
import type { Day } from '@/types/time';
import { t } from '../i18n';
import { dayText, type Format } from '../i18n/format';

export type Fact = [label: string, value: string];

export const periodText = (first: Day, last: Day): string =>
  first === last
    ? dayText(first, 'dated')
    : t('health.report.span', { first: dayText(first, 'dated'), last: dayText(last, 'dated') });

const scheduleText = (
  { enabled, mode, times, pillsPerDose, withFood }: ReportedMedication,
  { clock }: Format,
): string => {
  if (!enabled) return t('health.report.hidden');
  if (mode === 'on_demand') return t('health.report.onDemand');
  const schedule = t('health.report.daily', {
    times: times.map(clock).join(', '),
    pills: t('common.pills', { count: pillsPerDose }),
  });
  return withFood ? t('health.report.withFood', { schedule }) : schedule;
};

/** What the preview, the PDF and the CSV all say about a medication. */
export const medicationFacts = (medication: ReportedMedication, format: Format): Fact[] => {
  const { name, doses, adherence, presumedDays } = medication;
  const { percent, taken, missed } = adherence;
  const facts: [string, string | null][] = [
    [t('health.report.regimenName'), name],
    [t('health.report.schedule'), scheduleText(medication, format)],
    [t('health.report.doses'), String(doses)],
    [
      t('health.report.adherence'),
      percent === null ? null : t('health.report.adherenceValue', { percent, taken, due: taken + missed }),
    ],
    [t('health.report.presumed'), presumedDays === 0 ? null : String(presumedDays)],
    [t('health.report.missed'), percent === null ? null : String(missed)],
  ];
  return facts.filter((fact): fact is Fact => fact[1] !== null);
};
