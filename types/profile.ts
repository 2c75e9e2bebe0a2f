import type { MedicationKind } from './medication';
import type { Instant } from './time';

export const OWN_HIV_STATUSES = ['negative', 'positive', 'unknown'] as const;
export type OwnHivStatus = (typeof OWN_HIV_STATUSES)[number];

/** Where an unfinished first run stands. It names medications, so it lives in the database. */
export type OnboardingProgress = { step: string; chosen: MedicationKind[] };

export type Profile = {
  name: string | null;
  /** Relative to the app's photo folder. */
  photoPath: string | null;
  hivStatus: OwnHivStatus;
  disclaimerAcceptedAt: Instant | null;
  onboarding: OnboardingProgress | null;
  onboardedAt: Instant | null;
  /** The zone that the user has last been told about. */
  knownZone: string | null;
};
