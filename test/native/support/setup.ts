/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports. */
import 'react-native-gesture-handler/jestSetup';

import { NativeModules } from 'react-native';

import { notifeeModule } from './notifeeModule';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomBytes: require('node:crypto').randomBytes,
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: true, timeZone: 'UTC' }],
}));

NativeModules.NotifeeApiModule = notifeeModule;
beforeEach(() => notifeeModule.reset());
