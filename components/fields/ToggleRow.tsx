import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme';
import { RADIUS } from '@/theme/tokens';
import { Row } from '../Row';

type Props = Pick<ComponentProps<typeof Row>, 'title' | 'detail' | 'icon' | 'disabled'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** A row for a `Card` with `rows`. The whole row is the switch, so the track is only drawn. */
export const ToggleRow = ({ value, onChange, ...row }: Props): ReactElement => {
  const styles = useStyles();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on, row.disabled && styles.disabled]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
};

const useStyles = themedStyles(({ colors }) => ({
  track: { width: 48, padding: 3, borderRadius: RADIUS.round, backgroundColor: colors.outline },
  disabled: { opacity: 0.4 },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: colors.card },
}));
