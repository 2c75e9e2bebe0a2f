import type * as HealthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import type { HealthAccess, HealthStore } from './types';

const TYPE = 'HKCategoryTypeIdentifierSexualActivity';

/** Importing the library starts its native modules, so that waits until they are needed. */
const library = (): Promise<typeof HealthKit> => import('@kingstinct/react-native-healthkit');

const access = async (): Promise<HealthAccess> => {
  const { isHealthDataAvailable, authorizationStatusFor, AuthorizationStatus } = await library();
  if (!isHealthDataAvailable()) return 'unavailable';
  const status = authorizationStatusFor(TYPE);
  if (status === AuthorizationStatus.sharingAuthorized) return 'granted';
  return status === AuthorizationStatus.sharingDenied ? 'denied' : 'undetermined';
};

/** HealthKit deletes only what this app saved. Without a value, the filter matches every marked sample. */
const removeMarked = async (activityId?: string): Promise<void> => {
  const { deleteObjects } = await library();
  await deleteObjects(TYPE, { metadata: { withMetadataKey: 'HKExternalUUID', value: activityId } });
};

export const healthKit: HealthStore = {
  kind: 'healthKit',
  access,
  requestAccess: async () => {
    // Its result only says that the sheet was shown.
    await (await library()).requestAuthorization({ toShare: [TYPE] });
    return access();
  },
  write: async ({ id, at, condom }) => {
    const { saveCategorySample, CategoryValueNotApplicable } = await library();
    // Samples cannot be changed, so the earlier one goes first.
    await removeMarked(id);
    const time = new Date(at);
    const sample = await saveCategorySample(TYPE, CategoryValueNotApplicable.notApplicable, time, time, {
      HKExternalUUID: id,
      HKWasUserEntered: true,
      ...(condom !== null && { HKSexualActivityProtectionUsed: condom }),
    });
    if (!sample) throw new Error('HealthKit did not save the sample');
    return sample.uuid;
  },
  remove: removeMarked,
  removeAll: () => removeMarked(),
  openSettings: () => Linking.openURL('x-apple-health://'),
};
