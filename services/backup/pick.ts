import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { duringExcursion } from '../lock/excursion';
import { MAX_FILE_BYTES } from './limits';
import { BackupProblem } from './problem';

/** The bytes of a file that the user picks, or null if they cancel. The picker's copy is removed. */
export const pickFile = async (): Promise<Uint8Array | null> => {
  const [asset] =
    (await duringExcursion(() => getDocumentAsync({ copyToCacheDirectory: true }))).assets ?? [];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    if (copy.size > MAX_FILE_BYTES) throw new BackupProblem('too_large');
    return await copy.bytes();
  } finally {
    copy.delete();
  }
};
