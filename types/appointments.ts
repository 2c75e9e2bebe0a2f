import type { Place } from './diary';
import type { Appointment, AppointmentType, LabValue, Office, TestResult } from './health';
import type { Instant } from './time';

export const BUILT_IN_TYPES = [
  'sti_screening',
  'prep_follow_up',
  'art_follow_up',
  'doxypep_consultation',
  'vaccination',
  'other',
] as const;

export const PRESET_TESTS = [
  'hiv',
  'gonorrhea',
  'chlamydia',
  'syphilis',
  'hpv',
  'hepatitis_a',
  'hepatitis_b',
  'hepatitis_c',
  'herpes',
  'mpox',
] as const;
export type PresetTest = (typeof PRESET_TESTS)[number];

export type ResultDraft = Omit<TestResult, 'id' | 'appointmentId'>;

/** A viral load of 0 means that none was detected. */
export type LabReading = Pick<LabValue, 'kind' | 'value' | 'below'>;
export type DatedReading = LabReading & { appointmentId: string; at: Instant };

export type Findings = { results: ResultDraft[]; labs: LabReading[] };

export type AppointmentDraft = Omit<Appointment, 'id'> & Findings & { id?: string };

export type PlacedOffice = Office & { place: Place };

/** An appointment with everything that belongs to it. */
export type AppointmentRecord = Appointment &
  Findings & { type: AppointmentType; office: PlacedOffice | null };

export type AppointmentSide = 'upcoming' | 'past';
