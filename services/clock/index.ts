import type { Present } from '@/types/time';
import { deviceZone } from './zone';

/** The only place that reads the device's time. */
export const readClock = (): Present => ({ now: Date.now(), zone: deviceZone() });
