import { readActivity } from '@/db/activityRecord';
import { readDatabase } from '@/services/database';
import { saveActivity } from '@/store/activities';
import { savePartner } from '@/store/partners';
import { clock } from '../support/clock';

export const STRANGER = { partnerId: null, name: null, trusted: false, hivStatus: 'unknown' };

/** Stores a partner, and returns them as a participant. */
export const meet = async (name, { trusted = false, hivStatus = 'unknown' } = {}) => ({
  partnerId: await savePartner({ name, trusted, hivStatus, gender: 'undisclosed', info: null }),
  name,
  trusted,
  hivStatus,
});

export const log = (draft = {}) => saveActivity({ at: clock.now, solo: false, participants: [], ...draft });

export const stored = (id) => readDatabase((db) => readActivity(db, id));
