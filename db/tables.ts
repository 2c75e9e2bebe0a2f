/** Every table, parents before their children. */
import type { Activity, ActivityPartner, KinkTag, Partner, PartnerPhoto, Place } from '@/types/diary';
import type { Appointment, AppointmentType, LabValue, Office, TestResult } from '@/types/health';
import type {
  Intake,
  Medication,
  PrepPhase,
  Press,
  Refill,
  Schedule,
  TrackingPeriod,
} from '@/types/medication';
import type { Profile } from '@/types/profile';
import type { ReminderMark } from '@/types/reminder';
import type { Dismissal } from '@/types/situation';
import { defineTable } from './table';

export const profileTable = defineTable<Profile>('profile', {
  name: 'plain',
  photoPath: 'plain',
  hivStatus: 'plain',
  disclaimerAcceptedAt: 'plain',
  onboarding: 'json',
  onboardedAt: 'plain',
  knownZone: 'plain',
});

export const medications = defineTable<Medication>(
  'medications',
  {
    kind: 'plain',
    enabled: 'boolean',
    name: 'plain',
    mode: 'plain',
    pillsPerDose: 'plain',
    withFood: 'boolean',
    pillsLeft: 'plain',
    refillSize: 'plain',
    repeatEveryMin: 'plain',
    pillsAfterSex: 'plain',
  },
  'kind',
);

export const schedules = defineTable<Schedule>('schedules', {
  medication: 'plain',
  fromDay: 'plain',
  times: 'json',
});

export const trackingPeriods = defineTable<TrackingPeriod>('trackingPeriods', {
  medication: 'plain',
  firstDay: 'plain',
  lastDay: 'plain',
  presumedTaken: 'boolean',
});

export const prepPhases = defineTable<PrepPhase>('prepPhases', {
  at: 'plain',
  mode: 'plain',
  firstDueDay: 'plain',
  alreadyTaking: 'boolean',
});

export const intakes = defineTable<Intake>(
  'intakes',
  {
    id: 'plain',
    medication: 'plain',
    takenAt: 'plain',
    utcOffset: 'plain',
    day: 'plain',
    slot: 'plain',
    pills: 'plain',
    pillsSubtracted: 'plain',
    source: 'plain',
    role: 'plain',
  },
  'id',
);

export const refills = defineTable<Refill>('refills', {
  id: 'plain',
  medication: 'plain',
  addedAt: 'plain',
  pills: 'plain',
});

export const presses = defineTable<Press>(
  'presses',
  { id: 'plain', at: 'plain', source: 'plain', medication: 'plain', unanswered: 'boolean' },
  'id',
);

export const reminderMarks = defineTable<ReminderMark>('reminderMarks', { id: 'plain', at: 'plain' });

export const places = defineTable<Place>(
  'places',
  { id: 'plain', label: 'plain', labelKey: 'plain', lat: 'plain', lon: 'plain' },
  'id',
);

export const partners = defineTable<Partner>(
  'partners',
  {
    id: 'plain',
    name: 'plain',
    nameKey: 'plain',
    gender: 'plain',
    hivStatus: 'plain',
    trusted: 'boolean',
    info: 'plain',
    createdAt: 'plain',
  },
  'id',
);

export const partnerPhotos = defineTable<PartnerPhoto>('partnerPhotos', {
  path: 'plain',
  partnerId: 'plain',
  position: 'plain',
});

export const activities = defineTable<Activity>(
  'activities',
  {
    id: 'plain',
    at: 'plain',
    utcOffset: 'plain',
    solo: 'boolean',
    condom: 'boolean',
    placeId: 'plain',
    notes: 'plain',
    healthWanted: 'boolean',
    savedToHealth: 'boolean',
    healthSampleId: 'plain',
  },
  'id',
);

export const activityPartners = defineTable<ActivityPartner>('activityPartners', {
  activityId: 'plain',
  position: 'plain',
  partnerId: 'plain',
  keptTrusted: 'boolean',
  keptHivStatus: 'plain',
});

export const kinkTags = defineTable<KinkTag>('kinkTags', {
  activityId: 'plain',
  partnerId: 'plain',
  term: 'plain',
  termKey: 'plain',
  who: 'plain',
  custom: 'boolean',
});

export const dismissals = defineTable<Dismissal>(
  'dismissals',
  { activityId: 'plain', kind: 'plain' },
  'activityId, kind',
);

export const appointmentTypes = defineTable<AppointmentType>(
  'appointmentTypes',
  { id: 'plain', name: 'plain', builtIn: 'boolean' },
  'id',
);

export const offices = defineTable<Office>('offices', { id: 'plain', name: 'plain', placeId: 'plain' }, 'id');

export const appointments = defineTable<Appointment>(
  'appointments',
  {
    id: 'plain',
    typeId: 'plain',
    at: 'plain',
    officeId: 'plain',
    reminderMinutesBefore: 'plain',
    notes: 'plain',
    status: 'plain',
  },
  'id',
);

export const testResults = defineTable<TestResult>('testResults', {
  id: 'plain',
  appointmentId: 'plain',
  test: 'plain',
  custom: 'boolean',
  result: 'plain',
  text: 'plain',
});

export const labValues = defineTable<LabValue>('labValues', {
  id: 'plain',
  appointmentId: 'plain',
  kind: 'plain',
  value: 'plain',
  below: 'boolean',
  unit: 'plain',
});
