/** A browser keeps photos in the origin's private file system, beside the database. */
const folder = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('photos', { create: true });

const uris = new Map<string, string>();

const forget = (path: string): void => {
  const uri = uris.get(path);
  if (uri) URL.revokeObjectURL(uri);
  uris.delete(path);
};

const fileAt = async (path: string): Promise<File> => (await (await folder()).getFileHandle(path)).getFile();

export const readPhoto = async (path: string): Promise<Uint8Array> =>
  new Uint8Array(await (await fileAt(path)).arrayBuffer());

export const writePhoto = async (path: string, bytes: Uint8Array): Promise<void> => {
  const stream = await (await (await folder()).getFileHandle(path, { create: true })).createWritable();
  await new Blob([bytes as Uint8Array<ArrayBuffer>]).stream().pipeTo(stream);
  forget(path);
};

export const deletePhotos = async (paths: string[]): Promise<void> => {
  const photos = await folder();
  for (const path of paths) {
    forget(path);
    await photos.removeEntry(path).catch((error: DOMException) => {
      if (error.name !== 'NotFoundError') throw error;
    });
  }
};

export const listPhotos = async (): Promise<string[]> => {
  const paths: string[] = [];
  for await (const path of (await folder()).keys()) paths.push(path);
  return paths;
};

export const photoUri = async (path: string): Promise<string> => {
  const uri = uris.get(path) ?? URL.createObjectURL(await fileAt(path));
  uris.set(path, uri);
  return uri;
};

export const discardPickerCopies = (copies: string[]): void =>
  copies.forEach((uri) => URL.revokeObjectURL(uri));
