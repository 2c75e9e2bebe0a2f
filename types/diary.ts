import type { Instant } from './time';

export const GENDERS = [
  'woman',
  'man',
  'nonbinary',
  'trans_woman',
  'trans_man',
  'other',
  'undisclosed',
] as const;
export type Gender = (typeof GENDERS)[number];

export const PARTNER_HIV_STATUSES = ['negative', 'positive_undetectable', 'positive', 'unknown'] as const;
export type PartnerHivStatus = (typeof PARTNER_HIV_STATUSES)[number];

export const KINK_OWNERS = ['me', 'partner', 'mutual'] as const;
export type KinkOwner = (typeof KINK_OWNERS)[number];

export type Partner = {
  id: string;
  name: string;
  /** The name without case or accents, for search and order. */
  nameKey: string;
  gender: Gender;
  hivStatus: PartnerHivStatus;
  trusted: boolean;
  info: string | null;
  createdAt: Instant;
};

/** `path` is relative to the app's photo folder. */
export type PartnerPhoto = { path: string; partnerId: string; position: number };

export type Activity = {
  id: string;
  at: Instant;
  /** Minutes east of UTC where it happened. */
  utcOffset: number;
  solo: boolean;
  /** Null means unknown. */
  condom: boolean | null;
  placeId: string | null;
  notes: string | null;
  /** The user asked for a sample in the device's health store. */
  healthWanted: boolean;
  /** The health store holds an up-to-date sample. */
  savedToHealth: boolean;
  healthSampleId: string | null;
};

/**
 * A partner's place in an activity. Without `partnerId` it is an unknown partner, and the row
 * keeps the trust and status that a deleted partner had.
 */
export type ActivityPartner = {
  activityId: string;
  position: number;
  partnerId: string | null;
  keptTrusted: boolean;
  keptHivStatus: PartnerHivStatus;
};

/** Someone in an activity, as they stand now. An unknown partner has no id and no name. */
export type Participant = {
  partnerId: string | null;
  name: string | null;
  trusted: boolean;
  hivStatus: PartnerHivStatus;
};

/** What the warning rules read about an activity. */
export type Encounter = Pick<Activity, 'id' | 'at' | 'utcOffset' | 'solo' | 'condom'> & {
  participants: Participant[];
};

/** Belongs to exactly one activity or one partner. */
export type KinkTag = {
  activityId: string | null;
  partnerId: string | null;
  term: string;
  /** The term without case or outer spaces. */
  termKey: string;
  who: KinkOwner;
  custom: boolean;
};

export type Place = {
  id: string;
  label: string;
  /** The label without case or accents, for search and order. */
  labelKey: string;
  lat: number;
  lon: number;
};
