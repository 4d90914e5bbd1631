import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'waylight-prebuild-'));
const resolvePath = (relativePath) => path.join(projectDirectory, relativePath);
const readOutput = (relativePath) => readFileSync(resolvePath(relativePath), 'utf8');

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(name, resolvePath(name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), resolvePath('node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  const readManifest = () => readOutput('android/app/src/main/AndroidManifest.xml');

  test('declares the Maven repository inside Notifee', () => {
    expect(readOutput('android/build.gradle')).toContain('@notifee/react-native/android/libs');
  });

  test('raises the async-storage limit', () => {
    expect(readOutput('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=1024');
  });

  test('installs the notification icon', () => {
    expect(
      existsSync(resolvePath('android/app/src/main/res/drawable-xxxhdpi/ic_notification.png')),
    ).toBe(true);
  });

  test('requests only the permissions that the app uses', () => {
    const tags = readManifest().matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"([^>]*)>/g);
    const requested = [...tags].filter((tag) => !tag[2].includes('"remove"')).map((tag) => tag[1]);

    expect(requested.sort()).toEqual([
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('keeps a left-to-right layout in a right-to-left locale', () => {
    expect(readOutput('android/app/src/main/res/values/strings.xml')).toMatch(
      /supportsRTL"[^>]*>false</,
    );
  });

  test('keeps the local store out of cloud backups', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });
});

describe('iOS', () => {
  const readInfoPlist = () => readOutput('ios/Waylight/Info.plist');

  test('permits the background task', () => {
    expect(readInfoPlist()).toContain('com.expo.modules.backgroundtask.processing');
  });

  test('adopts the scene life cycle', () => {
    expect(readInfoPlist()).toMatch(/UIApplicationSceneManifest[^]*UISceneDelegateClassName/);
  });

  test('has a privacy manifest that declares its data and no tracking', () => {
    const manifest = readOutput('ios/Waylight/PrivacyInfo.xcprivacy');

    expect(manifest).toContain('NSPrivacyCollectedDataTypeOtherUserContent');
    expect(manifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
  });

  test('explains its access to calendars', () => {
    expect(readInfoPlist()).toMatch(
      /NSCalendarsFullAccessUsageDescription<\/key>\s*<string>Waylight shows/,
    );
  });

  test('does not request access to Reminders', () => {
    expect(readInfoPlist()).not.toContain('NSReminders');
  });

  test('does not request Face ID', () => {
    expect(readInfoPlist()).not.toContain('NSFaceIDUsageDescription');
  });

  test('does not allow plain HTTP', () => {
    expect(readInfoPlist()).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });
});
