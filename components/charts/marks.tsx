import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { t } from '@/services/i18n';
import { useTheme } from '@/theme';
import { SPACE } from '@/theme/tokens';
import { AppText } from '../AppText';

export const MARKS = ['exact', 'below', 'undetected'] as const;
export type Mark = (typeof MARKS)[number];

export type Centre = [x: number, y: number];

type Props = { mark: Mark; centres: Centre[]; radius: number };

const circle = (r: number): string => `m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
const triangleDown = (r: number): string => `m${-1.2 * r} ${-0.8 * r}h${2.4 * r}l${-1.2 * r} ${2.1 * r}z`;

/** All points of one kind as a single path, so that the tree does not grow with their number. */
export const Marks = ({ mark, centres, radius }: Props): ReactElement => {
  const { colors } = useTheme();
  const shape = mark === 'below' ? triangleDown(radius) : circle(radius);
  return (
    <Path
      testID={`marks-${mark}`}
      d={[...new Set(centres.map(([x, y]) => `M${x.toFixed(1)} ${y.toFixed(1)}${shape}`))].join('')}
      fill={mark === 'exact' ? colors.accent : colors.card}
      stroke={colors.accent}
      strokeWidth={radius * 0.4}
      strokeLinejoin="round"
    />
  );
};

export const LegendEntry = ({ mark }: { mark: Mark }): ReactElement => (
  <View style={styles.entry}>
    <Svg width={14} height={14} aria-hidden>
      <Marks mark={mark} centres={[[7, 7]]} radius={4} />
    </Svg>
    <AppText variant="caption" color="muted">
      {t(`health.chart.legend.${mark}`)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({ entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs } });
