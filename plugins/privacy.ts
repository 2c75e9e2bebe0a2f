import type { ExpoConfig } from 'expo/config';

export const addPrivacy = (config: ExpoConfig): ExpoConfig => config;
