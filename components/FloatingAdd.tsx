import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/theme/tokens';
import { Button } from './Button';

type Props = { label: string; onPress: () => void };

/** The room that scrolling content leaves at its foot, so that the button covers nothing. */
export const FLOATING_CLEARANCE = 96;

/** A screen's pill-shaped add button. `Page` places it. */
export const FloatingAdd = (props: Props): ReactElement => (
  <Button {...props} icon={Plus} style={styles.button} />
);

const styles = StyleSheet.create({
  button: {
    borderRadius: RADIUS.round,
    paddingHorizontal: SPACE.xl,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.22)',
  },
});
