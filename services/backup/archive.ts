/** The zip: data.json, photos/ and SHA256SUMS. */
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { photoPathsIn } from '@/db/backup';
import * as limits from './limits';
import { BackupProblem } from './problem';
import { type BackupData, parseBackupData } from './schema';

const DATA = 'data.json';
const SUMS = 'SHA256SUMS';
const PHOTOS = 'photos/';
const SLICE_BYTES = 512 * 1024;

type OnProgress = (fraction: number) => void;

const sha256 = async (bytes: Uint8Array): Promise<string> =>
  Array.from(
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
    (byte) => byte.toString(16).padStart(2, '0'),
  ).join('');

/** The zip, piece by piece. It refuses to write one that could not be restored. */
export async function* packArchive(
  data: BackupData,
  readPhoto: (path: string) => Promise<Uint8Array>,
  onProgress: OnProgress,
): AsyncGenerator<Uint8Array> {
  const photos = photoPathsIn(data.records);
  const json = strToU8(JSON.stringify(data));
  if (photos.length > limits.MAX_PHOTOS || json.length > limits.MAX_DATA_BYTES)
    throw new BackupProblem('too_large');

  const pieces: Uint8Array[] = [];
  let size = 0;
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    size += piece.length;
    // The margin is for what encryption adds.
    if (size > 0.999 * limits.MAX_FILE_BYTES) throw new BackupProblem('too_large');
    pieces.push(piece);
  });
  const sums = [`${await sha256(json)}  ${DATA}\n`];
  const store = (name: string, bytes: Uint8Array): void => {
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    entry.push(bytes, true);
  };

  const steps = Math.ceil(json.length / SLICE_BYTES) + photos.length;
  let done = 0;
  const dataEntry = new ZipDeflate(DATA, { level: 1 });
  zip.add(dataEntry);
  for (let start = 0; start < json.length; start += SLICE_BYTES) {
    dataEntry.push(json.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= json.length);
    yield* pieces.splice(0);
    onProgress(++done / steps);
    // Lets the screen draw the progress.
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  for (const path of photos) {
    const bytes = await readPhoto(path);
    sums.push(`${await sha256(bytes)}  ${PHOTOS}${path}\n`);
    store(PHOTOS + path, bytes);
    yield* pieces.splice(0);
    onProgress(++done / steps);
  }
  store(SUMS, strToU8(sums.join('')));
  zip.end();
  yield* pieces;
}

type Entry = { name: string; size: number };

/** Reads only the zip's directory. The keys are paths from the folder that holds data.json. */
const listEntries = (zip: Uint8Array): Map<string, Entry> => {
  if (!'PK'.startsWith(strFromU8(zip.subarray(0, 2), true))) throw new BackupProblem('foreign');
  const entries: Entry[] = [];
  try {
    unzipSync(zip, {
      filter: ({ name, size, originalSize }) => {
        if (entries.push({ name, size: Math.max(size, originalSize) }) > limits.MAX_ENTRIES)
          throw new BackupProblem('too_large');
        return false;
      },
    });
  } catch (error) {
    throw error instanceof BackupProblem ? error : new BackupProblem('cut_off');
  }

  // Zipping an unpacked export again puts it in a folder, and Windows may write backslashes.
  const pathOf = ({ name }: Entry): string => name.replaceAll('\\', '/');
  const [dataPath] = entries
    .map(pathOf)
    .filter((path) => path === DATA || path.endsWith(`/${DATA}`))
    .sort((a, b) => a.length - b.length);
  if (dataPath === undefined) throw new BackupProblem('foreign');
  const root = dataPath.slice(0, -DATA.length);
  return new Map(
    entries
      .filter((entry) => pathOf(entry).startsWith(root))
      .map((entry) => [pathOf(entry).slice(root.length), entry]),
  );
};

const extract = (zip: Uint8Array, entries: Entry[]): Record<string, Uint8Array> => {
  const names = new Set(entries.map(({ name }) => name));
  try {
    // Deleting takes each name once, however often the directory repeats it.
    return unzipSync(zip, {
      filter: ({ name, size, originalSize }) =>
        Math.max(size, originalSize) <= limits.MAX_DATA_BYTES && names.delete(name),
    });
  } catch {
    throw new BackupProblem('damaged');
  }
};

const inBatches = <T extends Entry>(entries: T[]): T[][] => {
  const batches: T[][] = [];
  let bytes = Infinity;
  for (const entry of entries) {
    if (bytes + entry.size > limits.BATCH_BYTES) {
      batches.push([]);
      bytes = 0;
    }
    batches.at(-1)?.push(entry);
    bytes += entry.size;
  }
  return batches;
};

export type Archive = {
  data: BackupData;
  /** Unpacks and checks the photos that the records name, and no other entry. */
  eachPhoto: (
    take: (path: string, bytes: Uint8Array) => Promise<void>,
    onProgress: OnProgress,
  ) => Promise<void>;
};

/** Sizes are checked against the limits before anything is unpacked. */
export const openArchive = async (zip: Uint8Array): Promise<Archive> => {
  const entries = listEntries(zip);
  const find = (path: string, maxBytes: number): Entry => {
    const entry = entries.get(path);
    if (!entry) throw new BackupProblem('damaged');
    if (entry.size > maxBytes) throw new BackupProblem('too_large');
    return entry;
  };
  if ([...entries.values()].reduce((sum, { size }) => sum + size, 0) > limits.MAX_UNPACKED_BYTES)
    throw new BackupProblem('too_large');

  const dataEntry = find(DATA, limits.MAX_DATA_BYTES);
  const sumsEntry = entries.has(SUMS) ? find(SUMS, limits.MAX_PHOTO_BYTES) : null;
  const files = extract(zip, sumsEntry ? [dataEntry, sumsEntry] : [dataEntry]);
  const sumsFile = sumsEntry && files[sumsEntry.name];
  const sums = sumsFile && new Set(new TextDecoder().decode(sumsFile).split(/\r?\n/));
  const verified = async (path: string, bytes: Uint8Array | undefined): Promise<Uint8Array> => {
    if (!bytes || (sums && !sums.has(`${await sha256(bytes)}  ${path}`))) throw new BackupProblem('damaged');
    return bytes;
  };

  const json = files[dataEntry.name];
  const data = parseBackupData(json ?? new Uint8Array());
  await verified(DATA, json);
  const photos = photoPathsIn(data.records).map((path) => ({
    path,
    ...find(PHOTOS + path, limits.MAX_PHOTO_BYTES),
  }));

  return {
    data,
    eachPhoto: async (take, onProgress) => {
      let done = 0;
      for (const batch of inBatches(photos)) {
        const unpacked = extract(zip, batch);
        for (const { path, name } of batch) {
          await take(path, await verified(PHOTOS + path, unpacked[name]));
          onProgress(++done / photos.length);
        }
      }
    },
  };
};
