// Stands in for modules/surfaces: the shared folder, in memory.
import { randomUUID } from 'node:crypto';
import { clock } from '../support/clock';

export const files = new Map();
export const listeners = new Set();

export const nativeModule = {
  list: (folder) => {
    const prefix = folder && `${folder}/`;
    const paths = [...files.keys()].filter((path) => path.startsWith(prefix));
    return [...new Set(paths.map((path) => path.slice(prefix.length).split('/')[0]))].sort();
  },
  read: (path) => files.get(path) ?? null,
  write: (path, text) => void files.set(path, text),
  remove: (path) =>
    [...files.keys()].filter((key) => `${key}/`.startsWith(`${path}/`)).forEach((key) => files.delete(key)),
  redraw: () => undefined,
  exactAlarmsAllowed: () => true,
  addListener: (_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export const readJson = (path) => JSON.parse(files.get(path) ?? 'null');
export const inbox = () => nativeModule.list('inbox').map((file) => readJson(`inbox/${file}`));

/** Writes a press as Swift and Kotlin do. Returns its path. */
export const post = (press) => {
  const id = randomUUID();
  files.set(
    `inbox/${id}.json`,
    JSON.stringify({ id, action: 'task', at: clock.now, zone: clock.zone.name, ...press }),
  );
  return `inbox/${id}.json`;
};
