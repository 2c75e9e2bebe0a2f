import type { ComponentType } from 'react';
import { chunk, deferred } from '@/components/deferred';
import { CalendarScreen } from '@/screens/Calendar';
import { TodayScreen } from '@/screens/Today';
import type { TabName } from '@/types/preferences';
import type { LATER_SCREENS } from './laterScreens';

export const laterScreens = chunk(() => import('./laterScreens'));

type LaterName = keyof typeof LATER_SCREENS;
const components = new Map<LaterName, ComponentType>();

export const laterScreen = (name: LaterName): ComponentType => {
  const component =
    components.get(name) ?? deferred(laterScreens, (module) => module.LATER_SCREENS[name]() as ComponentType);
  components.set(name, component);
  return component;
};

export const tabScreen = (tab: TabName): ComponentType => {
  if (tab === 'Today') return TodayScreen;
  return tab === 'Calendar' ? CalendarScreen : laterScreen(tab);
};
