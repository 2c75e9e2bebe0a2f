import type { Preferences } from '@/types/preferences';
import type { PlannedReminder } from '@/types/reminder';
import type { Records, Situation } from '@/types/situation';
import type { InboxPress } from '@/types/surfaces';
import type { Present } from '@/types/time';

export type Publication = {
  records: Records;
  situation: Situation;
  plan: PlannedReminder[];
  present: Present;
};

export type SurfacePreferences = Pick<Preferences, 'discreetTheme' | 'liveStatusEnabled' | 'clockStyle'>;

export type InboxEntry = { file: string; press: InboxPress };

/** The widgets, the control and the live status, and the inbox that their presses go to. */
export type Surfaces = {
  /** False in a browser and in a build without the extensions, where the rest does nothing. */
  available: () => boolean;
  publish: (publication: Publication, preferences: SurfacePreferences) => Promise<void>;
  inboxFiles: () => string[];
  /** Oldest press first. A file that holds no press is set aside. */
  readInbox: (files: string[]) => InboxEntry[];
  /** Keeps a press until it is imported. Returns false if it could not. */
  post: (press: InboxPress) => boolean;
  removeFromInbox: (files: string[]) => void;
  countSetAside: () => number;
  discardSetAside: () => void;
  /** Removes every shared file, which blanks the widgets and ends the live status. */
  clear: () => void;
  exactAlarmsAllowed: () => boolean;
  /** Reports that native code has added to the inbox. Returns how to stop listening. */
  onPress: (listener: () => void) => () => void;
};
