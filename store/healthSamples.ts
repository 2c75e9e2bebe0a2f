/** Keeps the device's health store in step with the activities. A failure here never undoes an activity. */
import { create } from 'zustand';
import { activities } from '@/db/tables';
import { readDatabase } from '@/services/database';
import { healthStore } from '@/services/healthStore';
import type { HealthAccess } from '@/services/healthStore/types';
import { t } from '@/services/i18n';
import { duringExcursion } from '@/services/lock/excursion';
import { createQueue } from '@/services/queue';
import type { Activity } from '@/types/diary';
import { commit } from './commit';
import { tell } from './feedback';

type SampleRef = Pick<Activity, 'id' | 'healthSampleId'>;

/** `access` is null until it has been read. `syncing` holds the ids of the activities that are being written. */
export const useHealthSamples = create<{ access: HealthAccess | null; syncing: string[] }>(() => ({
  access: null,
  syncing: [],
}));

export const healthStoreName = (): string => t(`healthStore.names.${healthStore.kind}`);

export const readHealthAccess = async (): Promise<HealthAccess> => {
  const found = await healthStore.access().catch((): HealthAccess => 'unavailable');
  // Android reports a refusal only at the moment it is given.
  const access =
    found === 'undetermined' && useHealthSamples.getState().access === 'denied' ? 'denied' : found;
  useHealthSamples.setState({ access });
  return access;
};

/** Asks only if the user has not answered yet. Resolves with whether the app may write. */
export const requestHealthAccess = async (): Promise<boolean> => {
  const known = await readHealthAccess();
  if (known !== 'undetermined') return known === 'granted';
  const access = await duringExcursion(healthStore.requestAccess).catch((): HealthAccess => 'unavailable');
  useHealthSamples.setState({ access });
  return access === 'granted';
};

const queue = createQueue();

/** Runs changes in order, so that the last one wins. Resolves with whether this one succeeded. */
const inTurn = (change: () => Promise<void>): Promise<boolean> =>
  queue(change).then(
    () => true,
    () => false,
  );

const record = (id: string, changes: Partial<Activity>): Promise<void> =>
  commit((db) => activities.update(db, changes, 'WHERE id = ?', [id]));

const removeSample = async ({ id, healthSampleId }: SampleRef): Promise<void> => {
  if (healthSampleId !== null) return healthStore.remove(id);
  // A crash between a write and its record leaves a sample whose id was never stored.
  if ((await readHealthAccess()) === 'granted') await healthStore.remove(id).catch(() => undefined);
};

const matchSample = async (id: string): Promise<void> => {
  const activity = await readDatabase((db) => activities.first(db, 'WHERE id = ?', [id]));
  if (!activity) return;
  if (activity.savedToHealth) await record(id, { savedToHealth: false });
  if (activity.healthWanted) {
    await record(id, { healthSampleId: await healthStore.write(activity), savedToHealth: true });
  } else {
    await removeSample(activity);
    if (activity.healthSampleId !== null) await record(id, { healthSampleId: null });
  }
};

/** Makes the sample match the activity as it now is, or removes it. Resolves with whether that worked. */
export const syncHealthSample = async (activityId: string): Promise<boolean> => {
  useHealthSamples.setState(({ syncing }) => ({ syncing: [...syncing, activityId] }));
  const matched = await inTurn(() => matchSample(activityId));
  // Turns end in the order in which they began.
  useHealthSamples.setState(({ syncing }) => ({ syncing: syncing.slice(1) }));
  return matched;
};

/** For a deleted activity. Nothing is left to retry from, so a failure tells the user where to remove the sample. */
export const removeHealthSample = async (activity: SampleRef): Promise<boolean> => {
  const removed = await inTurn(() => removeSample(activity));
  const store = healthStoreName();
  if (!removed) {
    void tell(t('healthStore.status.notRemoved', { store }), t('healthStore.status.removeThere', { store }));
  }
  return removed;
};

/** Call it before the database is erased. Resolves with false if a sample may remain. */
export const removeAllHealthSamples = (): Promise<boolean> =>
  inTurn(async () => {
    if ((await readHealthAccess()) === 'granted') return healthStore.removeAll();
    if (await readDatabase((db) => activities.first(db, 'WHERE healthSampleId IS NOT NULL'))) {
      throw new Error('The samples are out of reach');
    }
  });
