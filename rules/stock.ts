/** S1 and S2: the pill counter. */
import type { Medication, Regimen } from '@/types/medication';
import type { Dose } from '@/types/situation';
import type { Day } from '@/types/time';
import { timesOn } from './daily';

const LOW_STOCK_PILLS = 7;

export const isLowStock = ({ pillsLeft }: Medication): boolean => pillsLeft <= LOW_STOCK_PILLS;

/** What an intake takes from the counter. */
export const pillsToSubtract = (pillsLeft: number, pills: number): number => Math.min(pillsLeft, pills);

/** The day of the first dose that the pills left do not cover. */
export const runOutDay = (regimen: Regimen, next: Dose): Day => {
  const doses = Math.floor(regimen.pillsLeft / regimen.pillsPerDose);
  return next.day + Math.floor((next.slot + doses) / timesOn(regimen, next.day).length);
};
