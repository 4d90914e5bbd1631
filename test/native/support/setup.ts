/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports. */
import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeModules, Platform } from 'react-native';

import { notifeeModule } from './notifeeModule';
import { resetPlatformModules } from './platformModules';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// Expo Router installs Reanimated's mock, which lacks parts and resets shared values on each render.
jest.mock('react-native-reanimated/mock', () => {
  const mock = jest.requireActual('react-native-reanimated/mock');
  const { useState } = require('react');
  const makeMutable = mock.useSharedValue;
  return {
    ...mock,
    makeMutable,
    useSharedValue: (value) => useState(() => makeMutable(value))[0],
    useReducedMotion: () => false,
    clamp: (value, min, max) => Math.min(Math.max(value, min), max),
  };
});
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./platformModules').netInfoModule);
jest.mock('expo-secure-store', () => require('./platformModules').secureStoreModule);
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: require('./platformModules').appStateModule,
}));
jest.mock('react-native/Libraries/Modal/Modal', () => ({ default: require('./Modal').Modal }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomBytes: require('node:crypto').randomBytes,
}));
jest.mock('expo-haptics');
// The package's own jestSetup.js also replaces FlashList with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  ...require('./platformModules').listLayoutModule,
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: true, timeZone: 'UTC' }],
}));

// With a cold cache, a file's first test also transforms the modules that it loads.
jest.setTimeout(300_000);

// Expo Router reads this constant, which only Expo's Babel preset inlines.
process.env.EXPO_OS = Platform.OS;

NativeModules.NotifeeApiModule = notifeeModule;
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  NativeModules[`RNC${name}`] = { open: jest.fn() };
}

/** The bottom sheet warns that the test renderer's views have no native tags. */
const EXPECTED_WARNING = "Couldn't find the scrollable node handle id!";

let consoleMessages;

beforeEach(async () => {
  await AsyncStorage.clear();
  resetPlatformModules();
  notifeeModule.reset();
  consoleMessages = [];
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

afterEach(() => {
  expect(consoleMessages.filter((message) => message !== EXPECTED_WARNING)).toEqual([]);
});
