import type * as HealthConnect from 'react-native-health-connect';
import { readClock } from '../clock';
import type { HealthStore } from './types';

const recordType = 'SexualActivity';

const library = (): Promise<typeof HealthConnect> => import('react-native-health-connect');

const connected = async (): Promise<typeof HealthConnect> => {
  const client = await library();
  if (!(await client.initialize())) throw new Error('Health Connect did not start');
  return client;
};

const mayWrite = (granted: { accessType: string; recordType: string }[]): boolean =>
  granted.some((permission) => permission.accessType === 'write' && permission.recordType === recordType);

export const healthConnect: HealthStore = {
  kind: 'healthConnect',
  // Health Connect does not tell a refusal from a question that was never asked.
  access: async () => {
    const { getSdkStatus, SdkAvailabilityStatus } = await library();
    if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable';
    return mayWrite(await (await connected()).getGrantedPermissions()) ? 'granted' : 'undetermined';
  },
  requestAccess: async () =>
    mayWrite(await (await connected()).requestPermission([{ accessType: 'write', recordType }]))
      ? 'granted'
      : 'denied',
  write: async ({ id, at, condom }) => {
    const { insertRecords, ProtectionUsed, RecordingMethod } = await connected();
    const known = condom ? ProtectionUsed.PROTECTED : ProtectionUsed.UNPROTECTED;
    const [sampleId] = await insertRecords([
      {
        recordType,
        time: new Date(at).toISOString(),
        protectionUsed: condom === null ? ProtectionUsed.UNKNOWN : known,
        // A record replaces the one with the same client id and a lower version.
        metadata: {
          clientRecordId: id,
          clientRecordVersion: readClock().now,
          recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
        },
      },
    ]);
    if (!sampleId) throw new Error('Health Connect did not save the record');
    return sampleId;
  },
  remove: async (activityId) => {
    await (await connected()).deleteRecordsByUuids(recordType, [], [activityId]);
  },
  // Health Connect deletes only what this app saved.
  removeAll: async () => {
    const startTime = new Date(0).toISOString();
    await (await connected()).deleteRecordsByTimeRange(recordType, { operator: 'after', startTime });
  },
  openSettings: async () => (await library()).openHealthConnectSettings(),
};
