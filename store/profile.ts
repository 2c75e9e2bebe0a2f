import { profileTable } from '@/db/tables';
import type { Profile } from '@/types/profile';
import { commit } from './commit';

export const updateProfile = (changes: Partial<Profile>): Promise<void> =>
  commit((db) => profileTable.update(db, changes, ''));
