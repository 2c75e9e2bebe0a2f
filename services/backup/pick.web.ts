import { getDocumentAsync } from 'expo-document-picker';
import { duringExcursion } from '../lock/excursion';
import { MAX_FILE_BYTES } from './limits';
import { BackupProblem } from './problem';

export const pickFile = async (): Promise<Uint8Array | null> => {
  const file = (await duringExcursion(() => getDocumentAsync({ base64: false }))).assets?.[0]?.file;
  if (!file) return null;
  if (file.size > MAX_FILE_BYTES) throw new BackupProblem('too_large');
  return new Uint8Array(await file.arrayBuffer());
};
