import type { ExpoConfig } from 'expo/config';

export const addSurfaces = (config: ExpoConfig): ExpoConfig => config;
