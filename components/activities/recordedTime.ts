import { zoneAtOffset } from '@/rules/calendar';
import { dayAtOffset, minuteOf } from '@/rules/time';
import { t } from '@/services/i18n';
import type { Format } from '@/services/i18n/format';
import type { Instant, Zone } from '@/types/time';

type Recorded = { at: Instant; utcOffset: number };

/** "+9", "−3:30" */
const offsetText = (minutes: number): string => {
  const size = Math.abs(minutes);
  const part = size % 60 === 0 ? '' : `:${String(size % 60).padStart(2, '0')}`;
  return `${minutes < 0 ? '−' : '+'}${Math.floor(size / 60)}${part}`;
};

/** Names the offset of a record that was made in another zone. */
export const elsewhereText = ({ at, utcOffset }: Recorded, zone: Zone): string | null =>
  utcOffset === zone.offsetAt(at) ? null : t('calendar.entry.offset', { offset: offsetText(utcOffset) });

/** The day and time where it happened, as the calendar has them. */
export const recordedTimeText = (record: Recorded, format: Format, zone: Zone): string =>
  [
    format.day(dayAtOffset(record.at, record.utcOffset)),
    format.clock(minuteOf(record.at, zoneAtOffset(record.utcOffset))),
    elsewhereText(record, zone),
  ]
    .filter(Boolean)
    .join(' · ');
