import { button } from './app';

/** An Exif segment that says "turn right by 90°" and "taken at 52°31′12″ N, 13°24′ E". */
const GPS_EXIF = Buffer.from(
  [
    'ffe1 0094 457869660000 4d4d002a00000008',
    '0002 011200030000000100060000 882500040000000100000026 00000000',
    '0004 00010002000000024e000000 00020005000000030000005c',
    '000300020000000245000000 000400050000000300000074 00000000',
    '0000003400000001 0000001f00000001 0000000c00000001',
    '0000000d00000001 0000001800000001 0000000000000001',
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

/** A JPEG as a camera makes it, with GPS tags. */
export const cameraPhoto = async (page, { width = 120, height = 90, hue = 0 } = {}) => {
  const uri = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      context.fillStyle = `hsl(${size.hue} 45% 60%)`;
      context.fillRect(0, 0, size.width, size.height);
      return canvas.toDataURL('image/jpeg');
    },
    { width, height, hue },
  );
  const plain = Buffer.from(uri.split(',')[1], 'base64');
  const buffer = Buffer.concat([plain.subarray(0, 2), GPS_EXIF, plain.subarray(2)]);
  return { name: `${hue}.jpg`, mimeType: 'image/jpeg', buffer };
};

export const choosePhotos = async (page, files, label = 'Add photos') => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(files);
};

/** The files in the app's photo folder, each with its size in pixels and its bytes as Latin-1 text. */
export const storedPhotos = (page) =>
  page.evaluate(async () => {
    const folder = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('photos', { create: true });
    const photos = [];
    for await (const handle of folder.values()) {
      const file = await handle.getFile();
      const { width, height } = await createImageBitmap(file);
      photos.push({ width, height, bytes: new TextDecoder('latin1').decode(await file.arrayBuffer()) });
    }
    return photos;
  });
