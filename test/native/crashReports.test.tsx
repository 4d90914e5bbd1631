import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createCrashReporter } from '@/services/crashReporter/createCrashReporter';

const API_KEY = '0123456789abcdef0123456789abcdef';
const USER_ID = '6ba7b810-9dad-41d1-80b4-00c04fd430c8';
const DIARY_TEXT = 'Met the solicitor\n    at the harbour (10:30:00)\nsolicitor@harbour:10:30';

jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem: () => {} }));
jest.mock('expo-application', () => ({ nativeBuildVersion: '42' }));

const fetchMock = (globalThis.fetch = jest.fn(async () => ({ ok: true, text: async () => '' })));
let reporter;

async function sendReport(thrownValue) {
  fetchMock.mockClear();
  reporter.reportError(thrownValue);
  await waitFor(() => expect(fetchMock).toHaveBeenCalled());
  return JSON.parse(fetchMock.mock.lastCall[1].body).events[0];
}

beforeAll(async () => {
  reporter = createCrashReporter(API_KEY);
  await new Promise(setImmediate);
});

test('starting sends no usage ping', () => {
  expect(fetchMock).not.toHaveBeenCalled();
});

test('a report holds the error type, its stack and the user id', async () => {
  reporter.setUserId(USER_ID);
  const event = await sendReport(new TypeError('Unexpected value'));

  expect(event.user).toEqual({ id: USER_ID });
  expect(event.exceptions[0].errorClass).toBe('TypeError');
  expect(event.exceptions[0].stacktrace[0].file).toContain('crashReports.test.tsx');
});

test('a report names the platform and the build number', async () => {
  const { app } = await sendReport(new Error('Failed'));

  const buildField = Platform.select({ android: 'versionCode', ios: 'bundleVersion' });
  expect(app).toMatchObject({ type: Platform.OS, [buildField]: '42' });
});

test.each([
  ['an error message', new Error(`Cannot render "${DIARY_TEXT}"`)],
  ['the cause of an error', new Error('Failed', { cause: new Error(DIARY_TEXT) })],
  ['a cause that is not an error', new Error('Failed', { cause: { body: DIARY_TEXT } })],
  ['a thrown string', DIARY_TEXT],
  ['a thrown row', { body: DIARY_TEXT }],
])('a report omits diary text in %s', async (_source, thrownValue) => {
  expect(JSON.stringify(await sendReport(thrownValue))).not.toMatch(/solicitor|harbour/);
});

test('a signed-out report identifies neither a user nor the device', async () => {
  reporter.setUserId(undefined);
  const { user, device, breadcrumbs, metaData } = await sendReport(new Error('Failed'));

  expect({ user, device, breadcrumbs, metaData }).toEqual({
    user: {},
    device: {},
    breadcrumbs: [],
    metaData: {},
  });
});
