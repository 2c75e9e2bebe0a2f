import ChartLine from 'lucide-react-native/icons/chart-line';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import type { LabSeries } from '@/db/appointments';
import { useZone } from '@/hooks/useFormat';
import { isUndetected, LAB_UNITS } from '@/rules/labs';
import { dayOf } from '@/rules/time';
import { t } from '@/services/i18n';
import type { LabKind } from '@/types/health';
import { Card } from '../Card';
import { TrendChart } from '../charts';
import { EmptyState } from '../EmptyState';
import { Segments } from '../fields/Segments';

/** `children` stand under the chart, and only while there is one. */
type Props = { series: LabSeries; onChoose: (kind: LabKind) => void; children?: ReactNode };

const KINDS: LabKind[] = ['viral_load', 'cd4', 'cd4_pct'];

export const LabTrend = ({ series: { kind, readings }, onChoose, children }: Props): ReactElement => {
  const zone = useZone();
  const name = t(`health.labs.names.${kind}`);
  const chart = useMemo(
    () => (
      <TrendChart
        name={name}
        unit={LAB_UNITS[kind]}
        log={kind === 'viral_load'}
        points={readings.map((reading) => ({
          day: dayOf(reading.at, zone),
          value: reading.value,
          mark: isUndetected(reading) ? 'undetected' : reading.below ? 'below' : 'exact',
        }))}
      />
    ),
    [kind, name, readings, zone],
  );
  return (
    <Card>
      <Segments
        label={t('health.labs.which')}
        options={KINDS.map((value) => ({ value, label: t(`health.labs.names.${value}`) }))}
        value={kind}
        onChange={onChoose}
      />
      {readings.length === 0 ? (
        <EmptyState icon={ChartLine} title={t('health.labs.emptyTitle')} body={t('health.labs.emptyBody')} />
      ) : (
        <>
          {chart}
          {children}
        </>
      )}
    </Card>
  );
};
