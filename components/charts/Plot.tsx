import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useTheme } from '@/theme';
import { TYPE } from '@/theme/tokens';

type Props = { label: string; height: number; children: (width: number) => ReactNode };

type LabelStyle = { fill: string; fontSize: number; fontFamily: string; padding: number };

const FONT = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  ios: 'System',
  default: 'sans-serif',
});

export const HIDDEN = { stroke: 'none' };

export const useLabelStyle = (): LabelStyle => {
  const { colors, textScale } = useTheme();
  return {
    fill: colors.muted,
    fontSize: Math.round(TYPE.caption.fontSize * textScale),
    fontFamily: FONT,
    padding: 6,
  };
};

/** A canvas as wide as its parent. Victory's own container would claim every touch and stop the page from scrolling. */
export const Plot = ({ label, height, children }: Props): ReactElement => {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      // A tab that is out of sight has no width, and keeps its drawing.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={styles.canvas}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ canvas: { position: 'absolute', pointerEvents: 'none' } });
