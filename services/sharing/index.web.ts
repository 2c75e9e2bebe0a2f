import { MINUTE } from '@/constants/time';

/** A download leaves no copy behind. */
export const clearSharedFiles = (): void => undefined;

/** A browser downloads the file. */
export const shareFile = async (
  name: string,
  mimeType: string,
  content: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): Promise<void> => {
  const parts: Blob[] = [];
  for await (const piece of content) parts.push(new Blob([piece as Uint8Array<ArrayBuffer>]));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
};
