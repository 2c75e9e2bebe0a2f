import { z } from 'zod';
import { EARLIEST_DAY } from '@/constants/limits';
import { DAY } from '@/constants/time';
import { INTAKE_SOURCES } from '@/types/medication';
import type { InboxPress } from '@/types/surfaces';
import { targetOf } from '../reminders/payload';

const pressSchema = z
  .object({
    id: z.string().min(1),
    action: z.enum(['task', 'tally']),
    // Swift and Kotlin leave a null out.
    taskKey: z.string().nullable().default(null),
    at: z
      .number()
      .min(EARLIEST_DAY * DAY)
      .transform(Math.floor),
    zone: z.string(),
    source: z.enum(INTAKE_SOURCES).exclude(['app']),
  })
  .refine(({ action, taskKey }) => action === 'tally' || targetOf(taskKey ?? '') !== null);

/** Null for a file that holds no press. */
export const parsePress = (text: string): InboxPress | null => {
  try {
    return pressSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
};
