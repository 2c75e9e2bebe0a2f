import { createHash, randomFillSync } from 'node:crypto';

/** The photo folder and the share sheet, in memory. `beforeWrite` can inject a fault. */
export const device = { photos: new Map(), shared: null, beforeWrite: null };

export const photoFiles = {
  listPhotos: async () => [...device.photos.keys()],
  readPhoto: async (path) => device.photos.get(path),
  writePhoto: async (path, bytes) => {
    device.beforeWrite?.();
    device.photos.set(path, Uint8Array.from(bytes));
  },
  deletePhotos: async (paths) => paths.forEach((path) => device.photos.delete(path)),
};

export const sharing = {
  shareFile: async (name, _, content) => {
    const pieces = [];
    for await (const piece of content) pieces.push(piece);
    device.shared = { name, bytes: Uint8Array.from(Buffer.concat(pieces)) };
  },
};

export const crypto = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digest: async (algorithm, bytes) => Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer,
  getRandomValues: randomFillSync,
};
