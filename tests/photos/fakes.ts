/** Each file's content by its URI. */
export const disk = new Map();

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = this.uri.split('/').at(-1);
  }
  covered = () => [...disk.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  get exists() {
    return this.covered().length > 0;
  }
  list = () => this.covered().map((uri) => new Entry(uri));
  delete = () => this.covered().forEach((uri) => disk.delete(uri));
  create = () => disk.set(this.uri, new Uint8Array());
  write = (bytes) => disk.set(this.uri, bytes);
  bytes = async () => disk.get(this.uri) ?? Promise.reject(new Error('No such file'));
}

export const fileSystem = {
  File: Entry,
  Directory: Entry,
  Paths: { document: 'file:///documents', cache: 'file:///cache' },
};

const release = () => {};

/** Its images are only their sizes. */
export const manipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (source) => {
      let [width, height] = disk.get(source).split('x').map(Number);
      const saveAsync = async () => {
        const uri = `file:///cache/ImageManipulator/${disk.size}.jpg`;
        disk.set(uri, `${width}x${height}`);
        return { uri, base64: btoa(disk.get(uri)) };
      };
      return {
        release,
        resize(size) {
          const scale = size.width ? size.width / width : size.height / height;
          [width, height] = [width * scale, height * scale];
          return this;
        },
        renderAsync: async () =>
          width ? { width, height, saveAsync, release } : Promise.reject(new Error('Not an image')),
      };
    },
  },
};
