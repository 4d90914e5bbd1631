// Enables Fast Refresh on the web, and must be the first import.
import '@expo/metro-runtime';

import { createCoreServices } from '@/services/createCoreServices';
import { createPlatformServices } from '@/services/createPlatformServices';
import { startApp } from '@/startApp';

import { createSampleDeviceCalendars } from './createSampleDeviceCalendars';
import { createTimerPushGateway } from './createTimerPushGateway';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Start the app with `npm run dev`.');

startApp({
  ...createCoreServices(apiUrl),
  // On a phone, the platform's own service replaces this one.
  deviceCalendars: createSampleDeviceCalendars(),
  ...createPlatformServices(),
  pushGateway: createTimerPushGateway(),
});
