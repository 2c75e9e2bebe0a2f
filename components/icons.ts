/** The icon of each kind of record, the same on Today, in the calendar and everywhere else. */
import type { LucideIcon } from 'lucide-react-native';
import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import Pill from 'lucide-react-native/icons/pill';
import Shield from 'lucide-react-native/icons/shield';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Tablets from 'lucide-react-native/icons/tablets';
import type { MedicationKind } from '@/types/medication';

export type Icon = LucideIcon;

export const RECORD_ICONS: Record<MedicationKind | 'partnered' | 'solo' | 'appointment', Icon> = {
  art: Pill,
  prep: Shield,
  doxypep: Tablets,
  partnered: Heart,
  solo: Hand,
  appointment: Stethoscope,
};
