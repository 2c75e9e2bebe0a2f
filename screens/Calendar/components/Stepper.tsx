import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { t } from '@/services/i18n';
import { SPACE } from '@/theme/tokens';

type Props = {
  unit: 'Month' | 'Year';
  /** There is nothing further back. */
  atStart: boolean;
  onStep: (steps: number) => void;
  children: ReactNode;
};

export const Stepper = ({ unit, atStart, onStep, children }: Props): ReactElement => (
  <View style={styles.bar}>
    <IconButton
      icon={ChevronLeft}
      label={t(`calendar.previous${unit}`)}
      disabled={atStart}
      onPress={() => onStep(-1)}
    />
    {children}
    <IconButton icon={ChevronRight} label={t(`calendar.next${unit}`)} onPress={() => onStep(1)} />
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.sm,
  },
});
