import type { Day, Instant, MinuteOfDay } from './time';

export const MEDICATION_KINDS = ['art', 'prep', 'doxypep'] as const;
export type MedicationKind = (typeof MEDICATION_KINDS)[number];

export const DOSE_MODES = ['daily', 'on_demand'] as const;
export type DoseMode = (typeof DOSE_MODES)[number];

export const INTAKE_SOURCES = ['app', 'notification', 'widget', 'control', 'live'] as const;
export type IntakeSource = (typeof INTAKE_SOURCES)[number];

export const DOSE_ROLES = ['daily', 'loading', 'followup', 'doxy'] as const;
export type DoseRole = (typeof DOSE_ROLES)[number];

/** There is at most one of each kind. ART is always daily and DoxyPEP always on demand. */
export type Medication = {
  kind: MedicationKind;
  /** False while hidden. */
  enabled: boolean;
  /** The regimen's name. */
  name: string | null;
  mode: DoseMode;
  pillsPerDose: number;
  withFood: boolean;
  pillsLeft: number;
  refillSize: number;
  repeatEveryMin: number | null;
  pillsAfterSex: 2 | 7;
};

/** The dose times in force from a day on, ascending. */
export type Schedule = { medication: MedicationKind; fromDay: Day; times: MinuteOfDay[] };

/** A stretch of due days, both ends included. It is open while `lastDay` is null. */
export type TrackingPeriod = {
  medication: MedicationKind;
  firstDay: Day;
  lastDay: Day | null;
  /** The user said that these days, from before the app, were taken. */
  presumedTaken: boolean;
};

/** How PrEP was taken from an instant on. */
export type PrepPhase = {
  at: Instant;
  mode: DoseMode;
  /** The first due day when the phase began. */
  firstDueDay: Day;
  alreadyTaking: boolean;
};

/** One of a day's doses. `slot` counts from 0. */
export type DoseRef = { day: Day; slot: number };

/** For an on-demand pill, `day` is the local date and `slot` is 0. */
export type Intake = DoseRef & {
  id: string;
  medication: MedicationKind;
  takenAt: Instant;
  /** Minutes east of UTC where it was taken. */
  utcOffset: number;
  pills: number;
  /** What it took from the counter, which is less than `pills` when the counter ran out. */
  pillsSubtracted: number;
  source: IntakeSource;
  role: DoseRole;
};

export type Refill = { id: string; medication: MedicationKind; addedAt: Instant; pills: number };

/** A press outside the app that has been handled, kept so that it is handled once. */
export type Press = {
  id: string;
  at: Instant;
  source: IntakeSource;
  /** Null for a solo press. */
  medication: MedicationKind | null;
  /** The press named no clear dose, so nothing is logged until the user says which it was. */
  unanswered: boolean;
};

/** A medication with what the rules read about it. Every list is in ascending time order. */
export type Regimen = Medication & {
  schedules: Schedule[];
  periods: TrackingPeriod[];
  phases: PrepPhase[];
  intakes: Intake[];
};

/** What the set-up form saves. */
export type MedicationDraft = Omit<Medication, 'enabled'> & {
  times: MinuteOfDay[];
  alreadyTaking: boolean;
  /** Moves the start of tracking. Null leaves it, or lets a new medication start by its dose time. */
  trackFrom: { day: Day; earlierDaysTaken: boolean } | null;
};
