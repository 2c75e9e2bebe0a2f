import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, type Tone } from '@/theme';
import { SPACE } from '@/theme/tokens';
import { AppText } from '../AppText';
import type { Icon } from '../icons';
import { IconTile } from '../IconTile';

type Props = { icon: Icon; tone?: Tone; title: string; body?: string; children?: ReactNode };

/** A whole screen that stands in for the app and needs no navigator. The children are its buttons. */
export const Notice = ({ icon, tone, title, body, children }: Props): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.message}>
          <IconTile icon={icon} tone={tone} size={72} />
          <AppText variant="title" centered>
            {title}
          </AppText>
          {body ? (
            <AppText color="muted" centered aria-live="polite">
              {body}
            </AppText>
          ) : null}
        </View>
        <View style={styles.buttons}>{children}</View>
      </ScrollView>
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, padding: SPACE.xl, gap: SPACE.xl },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.lg },
  buttons: { gap: SPACE.sm },
}));
