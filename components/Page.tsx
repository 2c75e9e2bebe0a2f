import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/services/i18n';
import { themedStyles } from '@/theme';
import { RADIUS, SPACE } from '@/theme/tokens';
import { AppText } from './AppText';
import { FLOATING_CLEARANCE, FloatingAdd } from './FloatingAdd';
import { IconButton } from './IconButton';
import { AboveKeyboard, FormScroll } from './keyboard';

type Props = {
  title: string;
  /** Icon buttons at the end of the title line. */
  actions?: ReactNode;
  /** Sits on the page above the tinted panel, and does not scroll. */
  top?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  add?: { label: string; onPress: () => void };
  /** False when the child is a list that scrolls by itself. Give it `PAGE_CONTENT`. */
  scroll?: boolean;
  /** In place of going back; null for no back button. A tab has none. */
  onBack?: (() => void) | null;
  children: ReactNode;
};

export const PAGE_CONTENT: ViewStyle = {
  padding: SPACE.lg,
  paddingBottom: FLOATING_CLEARANCE,
  gap: SPACE.md,
};

/** Every screen's frame: a title over a tinted panel with round top corners. */
export const Page = ({
  title,
  actions,
  top,
  footer,
  add,
  scroll = true,
  onBack,
  children,
}: Props): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isTab = navigation.getState()?.type === 'tab';
  const back = onBack === undefined && !isTab ? () => navigation.goBack() : onBack;
  const bottom = isTab ? 0 : insets.bottom;

  return (
    <AboveKeyboard>
      <View style={[styles.page, { paddingTop: insets.top }]}>
        <View style={[styles.header, back ? styles.headerWithBack : styles.headerAlone]}>
          {back && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={back} />}
          <AppText
            variant={back ? 'heading' : 'title'}
            numberOfLines={2}
            style={back ? styles.title : styles.titleAlone}
          >
            {title}
          </AppText>
          {actions}
        </View>
        {top}
        <View style={[styles.panel, { paddingBottom: bottom }]}>
          {scroll ? (
            <FormScroll
              // A keyboard must be able to scroll a page that has no control on it.
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[PAGE_CONTENT, !add && styles.noAdd]}
            >
              {children}
            </FormScroll>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
          {add && (
            <View style={[styles.add, { bottom: bottom + SPACE.lg }]}>
              <FloatingAdd {...add} />
            </View>
          )}
        </View>
      </View>
    </AboveKeyboard>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.lg + SPACE.xs,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  headerWithBack: { paddingLeft: SPACE.sm },
  title: { flex: 1 },
  // With large text, the actions go under a tab's title.
  headerAlone: { flexWrap: 'wrap', alignContent: 'center' },
  titleAlone: { flexGrow: 1, flexShrink: 1 },
  panel: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.panel,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
  },
  noAdd: { paddingBottom: SPACE.xl },
  footer: {
    gap: SPACE.sm,
    padding: SPACE.lg,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  add: { position: 'absolute', right: SPACE.lg, maxWidth: '90%' },
}));
