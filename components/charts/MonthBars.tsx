import type { ReactElement } from 'react';
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import { dayText } from '@/services/i18n/format';
import { useTheme } from '@/theme';
import type { Day } from '@/types/time';
import { HIDDEN, Plot, useLabelStyle } from './Plot';

/** `months` is in ascending order, each given by its first day. */
type Props = { label: string; months: { month: Day; count: number }[] };

const HEIGHT = 160;

export const MonthBars = ({ label, months }: Props): ReactElement => {
  const { colors } = useTheme();
  const text = useLabelStyle();
  const spoken = months.map(({ month, count }) => `${dayText(month, 'monthYear')}: ${count}`).join(', ');
  return (
    <Plot label={`${label}. ${spoken}`} height={HEIGHT}>
      {(width) => {
        const slot = width / Math.max(1, months.length);
        const namedEvery = Math.ceil((text.fontSize * 2.6) / slot);
        const frame = {
          standalone: false,
          width,
          height: HEIGHT,
          padding: { top: text.fontSize * 2, bottom: text.fontSize * 2.2, left: 2, right: 2 },
          domain: {
            x: [0.5, Math.max(1, months.length) + 0.5] as [number, number],
            y: [0, Math.max(1, ...months.map(({ count }) => count))] as [number, number],
          },
        };
        const bars = months.map(({ month, count }, index) => ({ x: index + 1, y: count, month }));
        const named = bars.filter(({ x }) => (months.length - x) % namedEvery === 0);
        return (
          <>
            <VictoryAxis
              {...frame}
              tickValues={named.map(({ x }) => x)}
              tickFormat={named.map(({ month }) => dayText(month, 'month'))}
              style={{ axis: { stroke: colors.outline }, grid: HIDDEN, ticks: HIDDEN, tickLabels: text }}
            />
            <VictoryBar
              {...frame}
              data={bars.filter(({ y }) => y > 0)}
              barWidth={Math.min(28, slot * 0.62)}
              cornerRadius={{ top: Math.min(4, slot / 4) }}
              labels={({ datum }) => String(datum.y)}
              style={{ data: { fill: colors.accent }, labels: { ...text, fill: colors.text, padding: 4 } }}
            />
          </>
        );
      }}
    </Plot>
  );
};
