import { type ReactElement, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChipChoice } from '@/components/fields/Choices';
import { DateField } from '@/components/fields/DateTimeFields';
import { ErrorText } from '@/components/fields/Field';
import { ToggleRow } from '@/components/fields/ToggleRow';
import { Page } from '@/components/Page';
import { useToday } from '@/hooks/useFormat';
import { t } from '@/services/i18n';
import { useEvaluated } from '@/store/app';
import { type ReportFormat, sendReport } from '@/store/report';
import type { Day } from '@/types/time';
import { ReportPreview } from './components/ReportPreview';
import { firstDayOf, type Period, periodErrors, PERIODS } from './period';

const IN_BROWSER = Platform.OS === 'web';

export const ClinicReportScreen = (): ReactElement => {
  const today = useToday();
  const anyHidden = useEvaluated(({ records }) =>
    Object.values(records.regimens).some(({ enabled }) => !enabled),
  );
  const [period, setPeriod] = useState<Period>('quarter');
  const [from, setFrom] = useState<Day | null>(firstDayOf('quarter', today));
  const [to, setTo] = useState<Day | null>(today);
  const [withHidden, setWithHidden] = useState(false);
  const [progress, setProgress] = useState<'idle' | 'sending' | 'failed'>('idle');

  const [first, last] = period === 'custom' ? [from, to] : [firstDayOf(period, today), today];
  const errors = periodErrors(first, last, today);
  const valid = !errors.first && !errors.last;
  const request = useMemo(
    () => (valid && first !== null && last !== null ? { first, last, withHidden } : null),
    [valid, first, last, withHidden],
  );

  const send = async (as: ReportFormat): Promise<void> => {
    if (!request) return;
    setProgress('sending');
    setProgress(
      await sendReport(request, as).then(
        () => 'idle' as const,
        () => 'failed' as const,
      ),
    );
  };
  const disabled = !request || progress === 'sending';

  return (
    <Page
      title={t('health.report.title')}
      footer={
        <>
          <ErrorText message={progress === 'failed' ? t('health.report.failed') : null} />
          <Button
            label={t(IN_BROWSER ? 'health.report.print' : 'health.report.sharePdf')}
            disabled={disabled}
            onPress={() => send('pdf')}
          />
          <Button
            kind="secondary"
            label={t(IN_BROWSER ? 'health.report.downloadCsv' : 'health.report.shareCsv')}
            disabled={disabled}
            onPress={() => send('csv')}
          />
        </>
      }
    >
      <Card>
        <ChipChoice
          label={t('health.report.period')}
          options={PERIODS.map((value) => ({ value, label: t(`health.report.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
          hint={t('health.report.privacy')}
        />
        {period === 'custom' && (
          <>
            <DateField label={t('health.report.from')} value={from} onChange={setFrom} error={errors.first} />
            <DateField label={t('health.report.to')} value={to} onChange={setTo} error={errors.last} />
          </>
        )}
      </Card>
      {anyHidden && (
        <Card rows>
          <ToggleRow title={t('health.report.withHidden')} value={withHidden} onChange={setWithHidden} />
        </Card>
      )}
      {request && <ReportPreview request={request} />}
    </Page>
  );
};
