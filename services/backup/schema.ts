/** data.json. docs/export-format.md describes it. */
import { z } from 'zod';
import { DAY, MINUTES_PER_DAY } from '@/constants/time';
import type { AllRows } from '@/db/backup';
import { timesAreSpaced } from '@/rules/daily';
import { GENDERS, KINK_OWNERS, PARTNER_HIV_STATUSES } from '@/types/diary';
import { APPOINTMENT_STATUSES, LAB_KINDS, RESULT_VALUES } from '@/types/health';
import { DOSE_MODES, DOSE_ROLES, INTAKE_SOURCES, MEDICATION_KINDS } from '@/types/medication';
import {
  ACCENTS,
  ACTIVITY_FIELDS,
  CLOCK_STYLES,
  COLOR_SCHEMES,
  DISCREET_THEMES,
  type Preferences,
  TABS,
  TEXT_SIZES,
} from '@/types/preferences';
import { OWN_HIV_STATUSES } from '@/types/profile';
import { DISMISSAL_KINDS } from '@/types/situation';
import type { Instant } from '@/types/time';
import { BackupProblem } from './problem';

export const FORMAT = 'tend-export';
export const FORMAT_VERSION = 1;

/** The lock and the consent to crash reports belong to a device, so they do not travel. */
export type PortablePreferences = Omit<Preferences, 'lockEnabled' | 'crashReportsAllowed'>;

export type BackupData = {
  format: typeof FORMAT;
  version: typeof FORMAT_VERSION;
  exportedAt: Instant;
  preferences: PortablePreferences;
  records: AllRows;
};

const LAST_DAY = Date.UTC(10000, 0, 2) / DAY;
const day = z.int().min(0).max(LAST_DAY);
const instant = z
  .int()
  .min(0)
  .max(LAST_DAY * DAY);
const utcOffset = z.number().min(-MINUTES_PER_DAY).max(MINUTES_PER_DAY);
const count = z.int().min(0);
const id = z.string().min(1);
const text = z.string();
const flag = z.boolean();
const kind = z.enum(MEDICATION_KINDS);
const mode = z.enum(DOSE_MODES);
const source = z.enum(INTAKE_SOURCES);
const partnerStatus = z.enum(PARTNER_HIV_STATUSES);
/** A bare file name, so that no entry can point outside the photo folder. */
const photoPath = z.string().regex(/^[\w-]{1,64}\.jpg$/);
const times = z
  .array(z.int().min(0).lt(MINUTES_PER_DAY))
  .min(1)
  .max(2)
  .refine(([first = 0, second = Infinity]) => first < second)
  .refine(timesAreSpaced);
const rows = <Shape extends z.ZodRawShape>(shape: Shape): z.ZodArray<z.ZodObject<Shape>> =>
  z.array(z.object(shape));

export const portablePreferences: z.ZodType<PortablePreferences> = z.object({
  accent: z.enum(ACCENTS),
  colorScheme: z.enum(COLOR_SCHEMES),
  clockStyle: z.enum(CLOCK_STYLES),
  firstWeekday: z.int().min(0).max(6).nullable(),
  textSize: z.enum(TEXT_SIZES),
  tabOrder: z
    .array(z.enum(TABS))
    .length(TABS.length)
    .refine((tabs) => new Set(tabs).size === tabs.length),
  hiddenTabs: z.array(z.enum(TABS)),
  discreetTheme: z.enum(DISCREET_THEMES),
  showPillCounter: flag,
  showAdherence: flag,
  hiddenActivityFields: z.array(z.enum(ACTIVITY_FIELDS)),
  calendarNewestFirst: flag,
  liveStatusEnabled: flag,
});

/** What the rules take for granted and no table constraint says. */
const regimensAreWhole = ({ medications, schedules, trackingPeriods, prepPhases }: AllRows): boolean =>
  medications.every((medication) => {
    const own = (row: { medication: string }): boolean => row.medication === medication.kind;
    const phases = medication.kind === 'prep' ? prepPhases : [];
    const expectedMode = { art: 'daily', doxypep: 'on_demand', prep: phases.at(-1)?.mode }[medication.kind];
    const everDaily =
      [medication, ...phases].some((row) => row.mode === 'daily') || trackingPeriods.some(own);
    return medication.mode === expectedMode && (!everDaily || schedules.some(own));
  });

const records: z.ZodType<AllRows> = z.object({
  profile: z.object({
    name: text.nullable(),
    photoPath: photoPath.nullable(),
    hivStatus: z.enum(OWN_HIV_STATUSES),
    disclaimerAcceptedAt: instant.nullable(),
    onboarding: z.object({ step: text, chosen: z.array(kind) }).nullable(),
    onboardedAt: instant.nullable(),
    knownZone: text.nullable(),
  }),
  medications: rows({
    kind,
    enabled: flag,
    name: text.nullable(),
    mode,
    pillsPerDose: count,
    withFood: flag,
    pillsLeft: count,
    refillSize: count,
    repeatEveryMin: count.nullable(),
    pillsAfterSex: z.literal([2, 7]),
  }),
  schedules: rows({ medication: kind, fromDay: day, times }),
  trackingPeriods: rows({ medication: kind, firstDay: day, lastDay: day.nullable(), presumedTaken: flag }),
  prepPhases: rows({ at: instant, mode, firstDueDay: day, alreadyTaking: flag }),
  intakes: rows({
    id,
    medication: kind,
    takenAt: instant,
    utcOffset,
    day,
    slot: count,
    pills: count,
    pillsSubtracted: count,
    source,
    role: z.enum(DOSE_ROLES),
  }),
  refills: rows({ id, medication: kind, addedAt: instant, pills: count }),
  presses: rows({ id, at: instant, source, medication: kind.nullable(), unanswered: flag }),
  places: rows({ id, label: text, labelKey: text, lat: z.number(), lon: z.number() }),
  partners: rows({
    id,
    name: text,
    nameKey: text,
    gender: z.enum(GENDERS),
    hivStatus: partnerStatus,
    trusted: flag,
    info: text.nullable(),
    createdAt: instant,
  }),
  partnerPhotos: rows({ path: photoPath, partnerId: id, position: count }),
  activities: rows({
    id,
    at: instant,
    utcOffset,
    solo: flag,
    condom: flag.nullable(),
    placeId: id.nullable(),
    notes: text.nullable(),
    healthWanted: flag,
    savedToHealth: flag,
    healthSampleId: text.nullable(),
  }),
  activityPartners: rows({
    activityId: id,
    position: count,
    partnerId: id.nullable(),
    keptTrusted: flag,
    keptHivStatus: partnerStatus,
  }),
  kinkTags: rows({
    activityId: id.nullable(),
    partnerId: id.nullable(),
    term: text,
    termKey: text,
    who: z.enum(KINK_OWNERS),
    custom: flag,
  }),
  dismissals: rows({ activityId: id, kind: z.enum(DISMISSAL_KINDS) }),
  appointmentTypes: rows({ id, name: text.nullable(), builtIn: flag }),
  offices: rows({ id, name: text, placeId: id }),
  appointments: rows({
    id,
    typeId: id,
    at: instant,
    officeId: id.nullable(),
    reminderMinutesBefore: count.nullable(),
    notes: text.nullable(),
    status: z.enum(APPOINTMENT_STATUSES),
  }),
  testResults: rows({
    id,
    appointmentId: id,
    test: text,
    custom: flag,
    result: z.enum(RESULT_VALUES),
    text: text.nullable(),
  }),
  labValues: rows({
    id,
    appointmentId: id,
    kind: z.enum(LAB_KINDS),
    value: z.number(),
    below: flag,
    unit: text,
  }),
});

const heading = z.object({ format: z.literal(FORMAT), version: z.int().min(1) });

const backupData: z.ZodType<BackupData> = z.object({
  format: z.literal(FORMAT),
  version: z.literal(FORMAT_VERSION),
  exportedAt: instant,
  preferences: portablePreferences,
  records,
});

export const parseBackupData = (bytes: Uint8Array): BackupData => {
  const json = new TextDecoder().decode(bytes);
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    throw new BackupProblem(json.includes(FORMAT) ? 'damaged' : 'foreign');
  }
  const { data: head } = heading.safeParse(value);
  if (!head) throw new BackupProblem('foreign');
  if (head.version > FORMAT_VERSION) throw new BackupProblem('newer');
  const { data } = backupData.safeParse(value);
  if (!data || !regimensAreWhole(data.records)) throw new BackupProblem('damaged');
  return data;
};
