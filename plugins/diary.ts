import type { ExpoConfig } from 'expo/config';

export const addDiary = (config: ExpoConfig): ExpoConfig => config;
