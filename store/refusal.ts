import { EARLIEST_DAY } from '@/constants/limits';
import { DAY } from '@/constants/time';
import { t } from '@/services/i18n';
import type { Instant } from '@/types/time';

/** A command turned its input down. The message is for the user, and `field` says where to show it. */
export class Refusal extends Error {
  constructor(
    message: string,
    readonly field: string | null = null,
  ) {
    super(message);
  }
}

export const failureMessage = (error: unknown): string =>
  error instanceof Refusal ? error.message : t('common.errors.writeFailed');

/** For the time of something that has happened. */
export const requirePast = (at: Instant, now: Instant, field: string): void => {
  if (at > now) throw new Refusal(t('common.errors.future'), field);
  if (!(at >= EARLIEST_DAY * DAY)) throw new Refusal(t('common.errors.tooEarly'), field);
};

export const requireFound = <T>(row: T | null | undefined): T => {
  if (row === null || row === undefined) throw new Refusal(t('common.errors.gone'));
  return row;
};
