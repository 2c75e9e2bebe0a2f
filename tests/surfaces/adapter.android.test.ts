import { describeAdapter } from './adapter';

describe('expo-notifications on android', () => describeAdapter('android'));
