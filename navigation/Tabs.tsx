import type { ReactElement } from 'react';
import { usePreferences } from '@/store/preferences';
import type { TabRoutes } from '@/types/navigation';
import { createTabs } from './navigators';
import { tabScreen } from './screens';
import { TabBar } from './TabBar';

const Tab = createTabs<TabRoutes>();

/** Today can move but not hide, since warnings live there. */
export const Tabs = (): ReactElement => {
  const order = usePreferences(({ tabOrder }) => tabOrder);
  const hidden = usePreferences(({ hiddenTabs }) => hiddenTabs);
  return (
    <Tab.Navigator
      initialRouteName="Today"
      backBehavior="initialRoute"
      tabBar={(props) => <TabBar {...props} />}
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
