import type { MapObstacle } from '.';

export const useMapObstacle = (): MapObstacle | null => 'browser';
