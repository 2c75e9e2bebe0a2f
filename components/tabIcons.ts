import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import UserRound from 'lucide-react-native/icons/user-round';
import type { TabName } from '@/types/preferences';
import { type Icon, RECORD_ICONS } from './icons';

export const TAB_ICONS: Record<TabName, Icon> = {
  Today: House,
  Calendar: CalendarDays,
  Health: RECORD_ICONS.appointment,
  Activities: RECORD_ICONS.partnered,
  Profile: UserRound,
};
