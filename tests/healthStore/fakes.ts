// Stand-ins for the two health libraries, built from their types. They share one device, which can refuse.
export const device = {
  reset() {
    Object.assign(this, { available: true, permission: 'unasked', answer: 'granted', fault: null });
    Object.assign(this, { samples: [], requests: [], nextId: 1 });
  },
};

const guard = () => {
  if (device.permission !== 'granted') throw new Error('Not authorized');
  if (device.fault === 'throws') throw new Error('The store is busy');
};
const ask = (request) => {
  device.requests.push(request);
  device.permission = device.answer;
};
const add = (sample) => {
  const id = `sample-${device.nextId++}`;
  device.samples.push({ ...sample, id });
  return id;
};
const drop = (matches) => {
  guard();
  device.samples = device.samples.filter((sample) => !matches(sample));
};

export const healthKitLibrary = {
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  CategoryValueNotApplicable: { notApplicable: 0 },
  isHealthDataAvailable: () => device.available,
  authorizationStatusFor: () => ({ unasked: 0, denied: 1, granted: 2 })[device.permission],
  requestAuthorization: async (request) => {
    ask(request);
    return true;
  },
  saveCategorySample: async (_type, _value, start, _end, metadata) => {
    guard();
    if (device.fault === 'empty') return undefined;
    const condom = metadata.HKSexualActivityProtectionUsed ?? null;
    return { uuid: add({ at: start.getTime(), condom, metadata }) };
  },
  deleteObjects: async (_type, { metadata: { withMetadataKey: key, value } }) =>
    drop(({ metadata }) => key in metadata && (value === undefined || metadata[key] === value)),
};

const granted = () =>
  device.permission === 'granted' ? [{ accessType: 'write', recordType: 'SexualActivity' }] : [];

export const healthConnectLibrary = {
  ...jest.requireActual('react-native-health-connect/src/constants'),
  ...jest.requireActual('react-native-health-connect/src/types/metadata.types'),
  getSdkStatus: async () => (device.available ? 3 : 1),
  initialize: async () => device.available,
  getGrantedPermissions: async () => granted(),
  requestPermission: async (request) => {
    ask(request);
    return granted();
  },
  insertRecords: async ([{ time, protectionUsed, metadata }]) => {
    guard();
    if (device.fault === 'empty') return [];
    const sample = { at: Date.parse(time), condom: [null, true, false][protectionUsed], metadata };
    const old = device.samples.find((other) => other.metadata.clientRecordId === metadata.clientRecordId);
    if (!old) return [add(sample)];
    if (metadata.clientRecordVersion > old.metadata.clientRecordVersion) Object.assign(old, sample);
    return [old.id];
  },
  deleteRecordsByUuids: async (_type, ids, clientIds) =>
    drop(({ id, metadata }) => ids.includes(id) || clientIds.includes(metadata.clientRecordId)),
  deleteRecordsByTimeRange: async (_type, { startTime }) => drop(({ at }) => at >= Date.parse(startTime)),
};
