/** docs/export-format.md lists these. */
const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 1024 * MEGABYTE;
export const MAX_DATA_BYTES = 100 * MEGABYTE;
export const MAX_PHOTO_BYTES = 20 * MEGABYTE;
export const MAX_UNPACKED_BYTES = MAX_FILE_BYTES + MAX_DATA_BYTES;
/** macOS adds an entry of its own for each file. */
export const MAX_PHOTOS = 25_000;
export const MAX_ENTRIES = 2 * MAX_PHOTOS + 1000;
/** How many bytes of photos are unpacked at a time. */
export const BATCH_BYTES = 32 * MEGABYTE;
