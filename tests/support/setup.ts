// Every test runs the app's own code on real SQLite, with the device's services replaced.
jest.mock('expo-sqlite', () => require('./sqlite'));
jest.mock('@/services/database/vault', () => require('./sqlite').vault);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@/services/ids', () => ({ newId: () => require('node:crypto').randomUUID() }));
jest.mock('@/services/clock', () => require('./clock'));
jest.mock('@/services/reminders/center', () => require('./notifications'));
