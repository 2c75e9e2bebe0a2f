import type { ComponentType, ReactElement } from 'react';
import { chunk, deferred } from '../deferred';

export type Backup = typeof import('@/store/backup');

const backupChunk = chunk(() => import('@/store/backup'));

/** Hands a screen the export and restore commands once their chunk is there. */
export const withBackup = (Screen: ComponentType<{ backup: Backup }>): ComponentType => {
  const Bound = (): ReactElement | null => {
    const backup = backupChunk.loaded();
    return backup ? <Screen backup={backup} /> : null;
  };
  return deferred(backupChunk, () => Bound);
};
