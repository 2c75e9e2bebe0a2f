import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { usePreferences } from '@/store/preferences';
import type { TabRoutes } from '@/types/navigation';
import { tabScreen } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** A browser keeps the other tabs behind the one in front, where the keyboard would still reach them. */
const Scene = ({ children }: { children: ReactNode }): ReactElement => {
  const behind = !useIsFocused() && Platform.OS === 'web';
  return <View style={{ flex: 1, display: behind ? 'none' : 'flex' }}>{children}</View>;
};

/** Today can move but not hide, since warnings live there. */
export const Tabs = (): ReactElement => {
  const order = usePreferences(({ tabOrder }) => tabOrder);
  const hidden = usePreferences(({ hiddenTabs }) => hiddenTabs);
  return (
    <Tab.Navigator
      initialRouteName="Today"
      backBehavior="initialRoute"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      screenOptions={{ headerShown: false }}
    >
      {order
        .filter((tab) => tab === 'Today' || !hidden.includes(tab))
        .map((tab) => (
          <Tab.Screen key={tab} name={tab} getComponent={() => tabScreen(tab)} />
        ))}
    </Tab.Navigator>
  );
};
