import type { DatedReading, ResultDraft } from './appointments';
import type { Medication } from './medication';
import type { Adherence } from './situation';
import type { Day, Instant, MinuteOfDay } from './time';

export type ReportRequest = { first: Day; last: Day; withHidden: boolean };

export type ReportedMedication = Pick<
  Medication,
  'kind' | 'enabled' | 'name' | 'mode' | 'pillsPerDose' | 'withFood'
> & {
  times: MinuteOfDay[];
  /** Only their number: the dates of on-demand doses would tell when the user had sex. */
  doses: number;
  adherence: Adherence & { missedDays: Day[] };
  /** Days among the taken ones that rest on the user's word alone. */
  presumedDays: number;
};

/** All that the clinic report may show. It has no room for partners, activities, places or notes. */
export type Report = {
  first: Day;
  last: Day;
  name: string | null;
  medications: ReportedMedication[];
  labs: DatedReading[];
  results: (ResultDraft & { at: Instant })[];
};
