/** Encryption in the age format (age-encryption.org/v1), with a passphrase. */
import { Decrypter, Encrypter } from 'age-encryption';
import { getRandomValues } from 'expo-crypto';
import { strFromU8 } from 'fflate';
import { BackupProblem } from './problem';

export type Secret = { type: 'recovery_key' | 'passphrase'; text: string };

const MAGIC = 'age-encryption.org/v1';
/** scrypt's cost as a power of two. A recovery key has 120 random bits, so it needs no stretching. */
const WORK_FACTOR: Record<Secret['type'], number> = { passphrase: 17, recovery_key: 10 };
/** The age command's own default, which takes 256 MB. */
const MAX_WORK_FACTOR = 18;
const SLICE_BYTES = 1024 * 1024;

/** Crockford's base 32, which has no I, L, O or U. */
const KEY_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const KEY_LENGTH = 24;

const grouped = (key: string): string => key.replace(/(.{4})(?!$)/g, '$1-');

export const newRecoveryKey = (): string =>
  grouped(
    Array.from(
      getRandomValues(new Uint8Array(KEY_LENGTH)),
      (byte) => KEY_ALPHABET[byte % KEY_ALPHABET.length],
    ).join(''),
  );

const cleaned = (text: string): string => text.normalize('NFKC').trim();

/** What was typed, and the recovery key that it spells in any case, grouping or look-alike letters. */
const readingsOf = (text: string): Set<string> => {
  const key = cleaned(text)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/[IL]/g, '1')
    .replace(/O/g, '0');
  return new Set([...(key.length === KEY_LENGTH ? [grouped(key)] : []), cleaned(text)]);
};

const streamOf = (pieces: AsyncIterator<Uint8Array>): ReadableStream<Uint8Array> =>
  new ReadableStream({
    pull: async (controller) => {
      const { done, value } = await pieces.next();
      if (done) controller.close();
      else controller.enqueue(value);
    },
  });

async function* piecesOf(stream: ReadableStream<Uint8Array>): AsyncGenerator<Uint8Array> {
  const reader = stream.getReader();
  for (let next = await reader.read(); !next.done; next = await reader.read()) yield next.value;
}

export async function* encrypt(plain: AsyncIterator<Uint8Array>, secret: Secret): AsyncGenerator<Uint8Array> {
  // The library draws its keys from the Web Crypto global, which Hermes does not have.
  globalThis.crypto ??= { getRandomValues } as Crypto;
  const encrypter = new Encrypter();
  encrypter.setPassphrase(cleaned(secret.text));
  encrypter.setScryptWorkFactor(WORK_FACTOR[secret.type]);
  yield* piecesOf(await encrypter.encrypt(streamOf(plain)));
}

const headOf = (file: Uint8Array): string => strFromU8(file.subarray(0, 200), true);

export const isEncrypted = (file: Uint8Array): boolean => headOf(file).startsWith(MAGIC);

export const decrypt = async (
  file: Uint8Array,
  typed: string,
  onProgress: (fraction: number) => void,
): Promise<Uint8Array> => {
  const head = headOf(file);
  const workFactor = /^-> scrypt \S+ (\d+)$/m.exec(head)?.[1];
  if (workFactor === undefined) throw new BackupProblem(head.length < 200 ? 'cut_off' : 'foreign');
  if (Number(workFactor) > MAX_WORK_FACTOR) throw new BackupProblem('too_large');

  async function* slices(): AsyncGenerator<Uint8Array> {
    for (let start = 0; start < file.length; start += SLICE_BYTES) {
      onProgress(start / file.length);
      // Lets the screen draw the progress.
      await new Promise((resolve) => setTimeout(resolve, 0));
      yield file.subarray(start, start + SLICE_BYTES);
    }
  }
  const decrypter = new Decrypter();
  readingsOf(typed).forEach((reading) => decrypter.addPassphrase(reading));
  const plain = new Uint8Array(file.length);
  let length = 0;
  try {
    for await (const piece of piecesOf(await decrypter.decrypt(streamOf(slices())))) {
      plain.set(piece, length);
      length += piece.length;
    }
  } catch (error) {
    throw new BackupProblem(String(error).includes('no identity matched') ? 'wrong_key' : 'cut_off');
  }
  return plain.subarray(0, length);
};
