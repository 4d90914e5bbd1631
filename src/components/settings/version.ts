import Constants from 'expo-constants';

export const VERSION_LABEL = `Version ${Constants.expoConfig?.version ?? 'unknown'}`;
