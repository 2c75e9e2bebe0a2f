import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { duringExcursion } from '../lock/excursion';

const outbox = (): Directory => new Directory(Paths.cache, 'outbox');

export const clearSharedFiles = (): void => {
  if (outbox().exists) outbox().delete();
};

/** Hands a file to the share sheet, then removes the temporary copy. `content` is written piece by piece. */
export const shareFile = async (
  name: string,
  mimeType: string,
  content: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): Promise<void> => {
  try {
    const file = new File(outbox(), name);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open();
    try {
      for await (const piece of content) handle.writeBytes(piece);
    } finally {
      handle.close();
    }
    await duringExcursion(() => shareAsync(file.uri, { mimeType }));
  } finally {
    clearSharedFiles();
  }
};
