import { unparse } from 'papaparse';
import { isUndetected, LAB_UNITS } from '@/rules/labs';
import { dayOf, isoDate } from '@/rules/time';
import type { Report } from '@/types/report';
import type { Instant, Zone } from '@/types/time';
import { t } from '../i18n';
import { labAmount, resultText, testName } from '../i18n/findings';
import type { Format } from '../i18n/format';
import { medicationFacts } from './facts';

const COLUMNS = ['section', 'date', 'item', 'value', 'unit'] as const;

/** Papa Parse's own pattern misses a formula that has a line break in it or a space before it. */
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

export const reportCsv = (
  { first, last, name, medications, labs, results }: Report,
  format: Format,
  zone: Zone,
): string => {
  const date = (at: Instant): string => isoDate(dayOf(at, zone));
  const title = t('health.report.title');
  const rows = [
    [title, isoDate(first), t('health.report.from')],
    [title, isoDate(last), t('health.report.to')],
    ...(name ? [[title, '', t('health.report.name'), name]] : []),
    ...medications.flatMap((medication) => {
      const section = t(`common.medication.${medication.kind}`);
      return [
        ...medicationFacts(medication, format).map((fact) => [section, '', ...fact]),
        ...medication.adherence.missedDays.map((day) => [
          section,
          isoDate(day),
          t('health.report.missedDay'),
        ]),
      ];
    }),
    ...labs.map((lab) => [
      t('health.labs.title'),
      date(lab.at),
      t(`health.labs.names.${lab.kind}`),
      labAmount(lab),
      isUndetected(lab) ? '' : LAB_UNITS[lab.kind],
    ]),
    ...results.map((result) => [
      t('health.results.title'),
      date(result.at),
      testName(result),
      resultText(result),
    ]),
  ];
  const fields = COLUMNS.map((column) => t(`health.report.columns.${column}`));
  return BYTE_ORDER_MARK + unparse({ fields, data: rows }, { escapeFormulae: FORMULA });
};
