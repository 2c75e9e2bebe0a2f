import { Platform } from 'react-native';
import type { InboxPress, Snapshot } from '@/types/surfaces';
import { absentSurfaces } from './absent';
import { type NativeSurfaces, nativeSurfaces } from './native';
import { parsePress } from './parsePress';
import { buildQueue } from './queue';
import { buildSnapshot } from './snapshot';
import type { InboxEntry, Surfaces } from './types';

const SNAPSHOT = 'snapshot.json';
const QUEUE = 'queue.json';
const INBOX = 'inbox';
const SET_ASIDE = 'aside';

/** A file that is still being written has another ending. */
const inboxFiles = (native: NativeSurfaces): string[] =>
  native.list(INBOX).filter((file) => file.endsWith('.json'));

const readEntry = (native: NativeSurfaces, file: string): InboxEntry[] => {
  const text = native.read(`${INBOX}/${file}`);
  if (text === null) return [];
  const press = parsePress(text);
  if (press) return [{ file, press }];
  native.write(`${SET_ASIDE}/${file}`, text);
  native.remove(`${INBOX}/${file}`);
  return [];
};

const sharedThrough = (native: NativeSurfaces): Surfaces => ({
  available: () => true,
  publish: async (publication, preferences) => {
    try {
      const snapshot = JSON.stringify(buildSnapshot(publication, preferences));
      if (Platform.OS === 'ios') {
        const queue = buildQueue(publication.plan, preferences.discreetTheme, publication.present.now);
        native.write(QUEUE, JSON.stringify(queue));
      }
      native.write(SNAPSHOT, snapshot);
    } catch (error) {
      // The old files would go on offering a logged dose, perhaps in the words of a theme that was switched off.
      native.remove(SNAPSHOT);
      native.remove(QUEUE);
      throw error;
    } finally {
      native.redraw();
    }
  },
  inboxFiles: () => inboxFiles(native),
  readInbox: (files) =>
    files.flatMap((file) => readEntry(native, file)).sort((a, b) => a.press.at - b.press.at),
  post: (press) => {
    try {
      const path = `${INBOX}/${press.id}.json`;
      // A press that is reported twice keeps its first time.
      if (native.read(path) === null) native.write(path, JSON.stringify(press));
      return true;
    } catch {
      return false;
    }
  },
  removeFromInbox: (files) => {
    files.forEach((file) => native.remove(`${INBOX}/${file}`));
    native.redraw();
  },
  countSetAside: () => native.list(SET_ASIDE).length,
  discardSetAside: () => native.remove(SET_ASIDE),
  clear: () => {
    native.list('').forEach((name) => native.remove(name));
    native.redraw();
  },
  exactAlarmsAllowed: () => native.exactAlarmsAllowed(),
  onPress: (listener) => {
    const subscription = native.addListener('onPress', listener);
    return () => subscription.remove();
  },
});

const native = nativeSurfaces();

export const surfaces: Surfaces = native ? sharedThrough(native) : absentSurfaces;

/** What Android's widgets are drawn from, as native code reads it. */
export const readShared = (): { snapshot: Snapshot | null; presses: InboxPress[] } => ({
  snapshot: JSON.parse(native?.read(SNAPSHOT) ?? 'null') as Snapshot | null,
  presses: surfaces.inboxFiles().flatMap((file) => parsePress(native?.read(`${INBOX}/${file}`) ?? '') ?? []),
});
