import type { Instant } from './time';

export const APPOINTMENT_STATUSES = ['planned', 'done', 'cancelled'] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

export const RESULT_VALUES = ['positive', 'negative', 'pending', 'other'] as const;
export type ResultValue = (typeof RESULT_VALUES)[number];

export const LAB_KINDS = ['cd4', 'cd4_pct', 'viral_load'] as const;
export type LabKind = (typeof LAB_KINDS)[number];

/** A built-in type is named by its id in the locale file; `name` is for the user's own. */
export type AppointmentType = { id: string; name: string | null; builtIn: boolean };

export type Office = { id: string; name: string; placeId: string };

export type Appointment = {
  id: string;
  typeId: string;
  at: Instant;
  officeId: string | null;
  reminderMinutesBefore: number | null;
  notes: string | null;
  status: AppointmentStatus;
};

/** `test` is a preset's id, such as `hiv`, or the user's own name for a custom test. */
export type TestResult = {
  id: string;
  appointmentId: string;
  test: string;
  custom: boolean;
  result: ResultValue;
  text: string | null;
};

export type LabValue = {
  id: string;
  appointmentId: string;
  kind: LabKind;
  value: number;
  /** The report printed "<value". */
  below: boolean;
  unit: string;
};
