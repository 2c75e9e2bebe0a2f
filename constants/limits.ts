/** Limits on what is typed. docs/user-guide.md lists them. */
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_PILL_COUNT = 9999;
export const MAX_PILLS_PER_INTAKE = 20;
export const MIN_REPEAT_MINUTES = 5;
export const MAX_REPEAT_MINUTES = 60;
/** 1980-01-01, the earliest day that a record may carry. */
export const EARLIEST_DAY = 3652;
