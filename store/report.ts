import { loadReport } from '@/db/report';
import { dayOf, isoDate } from '@/rules/time';
import { readClock } from '@/services/clock';
import { readDatabase } from '@/services/database';
import { formatFor } from '@/services/i18n/format';
import { reportCsv } from '@/services/report/csv';
import { reportHtml } from '@/services/report/html';
import { sendPdf } from '@/services/report/pdf';
import { shareFile } from '@/services/sharing';
import type { ReportRequest } from '@/types/report';
import { confirmIdentity } from './lock';
import { usePreferences } from './preferences';

export type ReportFormat = 'pdf' | 'csv';

/** Nothing is written or shared unless the user passes the lock. */
export const sendReport = async (request: ReportRequest, as: ReportFormat): Promise<void> => {
  if (!(await confirmIdentity())) return;
  const present = readClock();
  const report = await readDatabase((db) => loadReport(db, request, present));
  const { now, zone } = present;
  const format = formatFor(zone, dayOf(now, zone), usePreferences.getState().clockStyle);
  const name = `tend-report-${isoDate(report.last)}.${as}`;
  if (as === 'pdf') await sendPdf(name, reportHtml(report, format, zone));
  else await shareFile(name, 'text/csv', [new TextEncoder().encode(reportCsv(report, format, zone))]);
};
