import { Platform } from 'react-native';
import { healthConnect } from './healthConnect';
import { healthKit } from './healthKit';
import type { HealthStore } from './types';

export const healthStore: HealthStore = Platform.OS === 'ios' ? healthKit : healthConnect;
