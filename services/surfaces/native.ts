import { requireOptionalNativeModule } from 'expo';

/** modules/surfaces: a folder that the app shares with its extensions. Paths are relative to it. */
export type NativeSurfaces = {
  list: (folder: string) => string[];
  /** Null for a file that does not exist. */
  read: (path: string) => string | null;
  /** Atomic, so that a reader never sees half a file. */
  write: (path: string, text: string) => void;
  /** Removes a file or a folder, if it exists. */
  remove: (path: string) => void;
  /** Has the widgets, the control and the live status read the folder again. */
  redraw: () => void;
  exactAlarmsAllowed: () => boolean;
  addListener: (event: 'onPress', listener: () => void) => { remove: () => void };
};

let found: NativeSurfaces | null | undefined;

/** Null in a build without the extensions. */
export const nativeSurfaces = (): NativeSurfaces | null => {
  if (found === undefined) found = requireOptionalNativeModule<NativeSurfaces>('TendSurfaces');
  return found;
};
