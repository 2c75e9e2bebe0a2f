/** What a phone keeps for the database: its files, and its key in the keystore. */
import { getRandomValues } from 'expo-crypto';
import { File } from 'expo-file-system';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import { defaultDatabaseDirectory } from 'expo-sqlite';

const KEY_NAME = 'databaseKey';
const KEY_BYTES = 32;

const fileNamed = (name: string): File => new File(`file://${defaultDatabaseDirectory}`, name);

export const fileExists = (name: string): boolean => fileNamed(name).exists;

export const deleteFile = (name: string): void => fileNamed(name).delete();

/** In hexadecimal. Null when there is none; it rejects when the keystore cannot be read just now. */
export const readKey = (): Promise<string | null> => getItemAsync(KEY_NAME);

export const createKey = async (): Promise<string> => {
  const bytes = getRandomValues(new Uint8Array(KEY_BYTES));
  const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  // Readable while the phone is locked, for a Confirm on the lock screen. It never moves to another phone.
  await setItemAsync(KEY_NAME, key, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
  return key;
};

export const deleteKey = (): Promise<void> => deleteItemAsync(KEY_NAME);
