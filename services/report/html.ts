import { dayOf } from '@/rules/time';
import type { Report, ReportedMedication } from '@/types/report';
import type { Day, Instant, Zone } from '@/types/time';
import { t } from '../i18n';
import { labText, resultText, testName } from '../i18n/findings';
import { dayText, type Format } from '../i18n/format';
import { medicationFacts, periodText } from './facts';

const STYLE = `
  @page { margin: 16mm; }
  body { font: 11pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #1b1e1b; }
  h1 { font-size: 20pt; margin: 0; }
  h2 { font-size: 13pt; margin: 18pt 0 4pt; break-after: avoid; }
  p { margin: 4pt 0; overflow-wrap: anywhere; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  td { padding: 3pt 8pt 3pt 0; border-top: 0.5pt solid #bbb; vertical-align: top; white-space: pre-wrap; overflow-wrap: anywhere; }
  td:first-child { width: 34%; color: #444; }
  footer { margin-top: 24pt; font-size: 9pt; color: #555; }`;

/** The one way by which text enters the page. */
const element = (tag: string, text: string): string =>
  `<${tag}>${text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)}</${tag}>`;

const section = (title: string, rows: string[][]): string =>
  element('h2', title) +
  (rows.length === 0
    ? element('p', t('health.report.nothing'))
    : `<table>${rows.map((cells) => `<tr>${cells.map((cell) => element('td', cell)).join('')}</tr>`).join('')}</table>`);

/** Days in a row are written as one span. */
const spansText = (days: Day[]): string => {
  const ends = days.filter((day, index) => days[index + 1] !== day + 1);
  return days
    .filter((day, index) => days[index - 1] !== day - 1)
    .map((start, index) => periodText(start, ends[index] ?? start))
    .join('; ');
};

const medicationSection = (medication: ReportedMedication, format: Format): string => {
  const { missedDays } = medication.adherence;
  return (
    section(t(`common.medication.${medication.kind}`), medicationFacts(medication, format)) +
    (missedDays.length === 0
      ? ''
      : element('p', t('health.report.missedOn', { days: spansText(missedDays) })))
  );
};

export const reportHtml = (
  { first, last, name, medications, labs, results }: Report,
  format: Format,
  zone: Zone,
): string => {
  const date = (at: Instant): string => dayText(dayOf(at, zone), 'dated');
  return [
    '<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    element('title', t('common.appName')),
    `<style>${STYLE}</style></head><body>`,
    element('h1', t('health.report.title')),
    name ? element('p', name) : '',
    element('p', periodText(first, last)),
    ...medications.map((medication) => medicationSection(medication, format)),
    section(
      t('health.labs.title'),
      labs.map((lab) => [date(lab.at), t(`health.labs.names.${lab.kind}`), labText(lab)]),
    ),
    section(
      t('health.results.title'),
      results.map((result) => [date(result.at), testName(result), resultText(result)]),
    ),
    element('footer', t('health.report.footer')),
    '</body></html>',
  ].join('\n');
};
