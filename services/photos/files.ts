/** The photo folder. A path is a file name in it, because the folder itself moves when iOS updates the app. */
import { Directory, File, Paths } from 'expo-file-system';

const folder = (): Directory => new Directory(Paths.document, 'photos');
const fileAt = (path: string): File => new File(folder(), path);

export const readPhoto = async (path: string): Promise<Uint8Array> => fileAt(path).bytes();

export const writePhoto = async (path: string, bytes: Uint8Array): Promise<void> => {
  const file = fileAt(path);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
};

export const deletePhotos = async (paths: string[]): Promise<void> => {
  for (const file of paths.map(fileAt)) if (file.exists) file.delete();
};

export const listPhotos = async (): Promise<string[]> =>
  folder().exists
    ? folder()
        .list()
        .map(({ name }) => name)
    : [];

/** React Native's `Image` keeps only what it downloads in a disk cache, so a file URI leaves no copy. */
export const photoUri = async (path: string): Promise<string> => fileAt(path).uri;

/** Removes the copies that the picker and the encoder leave in the cache, also those of an interrupted pick. */
export const discardPickerCopies = (uris: string[]): void => {
  // On iOS the picker may put its copy straight into the cache, outside its own folder.
  const cached = uris.filter((uri) => /^file:.*\/caches?\//i.test(uri)).map((uri) => new File(uri));
  for (const copy of cached) if (copy.exists) copy.delete();
  for (const name of ['ImagePicker', 'ImageManipulator']) {
    const copies = new Directory(Paths.cache, name);
    if (copies.exists) copies.delete();
  }
};
