import type { HealthStore } from './types';

const lacking = (): Promise<never> => Promise.reject(new Error('A browser has no health store'));

export const healthStore: HealthStore = {
  kind: 'none',
  access: async () => 'unavailable',
  requestAccess: async () => 'unavailable',
  write: lacking,
  remove: lacking,
  removeAll: lacking,
  openSettings: lacking,
};
