import { describeAdapter } from './adapter';

describe('expo-notifications on ios', () => describeAdapter('ios'));
