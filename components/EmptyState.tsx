import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme';
import { SPACE } from '@/theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import type { Icon } from './icons';
import { IconTile } from './IconTile';

type Props = {
  icon: Icon;
  title: string;
  body?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

export const EmptyState = ({ icon, title, body, tone, action }: Props): ReactElement => (
  <View style={styles.empty}>
    <IconTile icon={icon} tone={tone} size={56} />
    <AppText variant="heading" centered>
      {title}
    </AppText>
    {body ? (
      <AppText variant="small" color="muted" centered>
        {body}
      </AppText>
    ) : null}
    {action && <Button {...action} compact style={styles.action} />}
  </View>
);

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xl, paddingHorizontal: SPACE.lg },
  action: { alignSelf: 'center', marginTop: SPACE.sm },
});
