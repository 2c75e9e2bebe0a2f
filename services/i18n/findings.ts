/** Results and lab values in words, the same on screen and in the clinic report. */
import { isUndetected, LAB_UNITS } from '@/rules/labs';
import { type LabReading, PRESET_TESTS, type ResultDraft } from '@/types/appointments';
import { t } from '.';

export const testName = ({ test, custom }: Pick<ResultDraft, 'test' | 'custom'>): string => {
  const preset = custom ? undefined : PRESET_TESTS.find((id) => id === test);
  return preset ? t(`health.results.tests.${preset}`) : test;
};

export const resultText = ({ result, text }: ResultDraft): string =>
  result === 'other' && text ? text : t(`health.results.values.${result}`);

/** Thousands are set apart by a space, which no reader takes for a decimal mark. */
export const groupedNumber = (value: number): string => String(value).replace(/\B(?=(\d{3})+$)/g, '\u00a0');

/** "1200", "<20" or "Not detected", as a field or a spreadsheet cell holds it. */
export const labAmount = (reading: LabReading, write: (value: number) => string = String): string =>
  isUndetected(reading) ? t('health.labs.notDetected') : `${reading.below ? '<' : ''}${write(reading.value)}`;

export const labText = (reading: LabReading): string => {
  const amount = labAmount(reading, groupedNumber);
  return isUndetected(reading)
    ? amount
    : `${amount}${reading.kind === 'cd4_pct' ? '' : ' '}${LAB_UNITS[reading.kind]}`;
};
