import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Glyph } from '@/components/Glyph';
import { TAB_ICONS } from '@/components/tabIcons';
import { Touch } from '@/components/Touch';
import { t } from '@/services/i18n';
import { themedStyles } from '@/theme';
import { RADIUS, SPACE, TYPE } from '@/theme/tokens';
import type { TabName } from '@/types/preferences';

export const TabBar = ({ state, navigation }: BottomTabBarProps): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const tab = name as TabName;
        const selected = index === state.index;
        const color = selected ? 'accent' : 'muted';
        return (
          <Touch
            key={key}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.icon, selected && styles.selected]}>
              <Glyph icon={TAB_ICONS[tab]} color={color} />
            </View>
            <AppText variant="caption" color={color} maxFontSizeMultiplier={1} style={styles.label}>
              {t(`common.tabs.${tab}`)}
            </AppText>
          </Touch>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.page, borderTopWidth: 1, borderTopColor: colors.line },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.xs + 2 },
  icon: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, borderRadius: RADIUS.round },
  selected: { backgroundColor: colors.accentTint },
  // Five labels share a narrow phone, so they keep one size, as the system's tab bars do.
  label: TYPE.caption,
}));
