import { createBackgroundTask } from './backgroundTask/createBackgroundTask';
import { createCrashReporter } from './crashReporter/createCrashReporter';
import { createDeviceCalendars } from './deviceCalendars/createDeviceCalendars';
import { createNotifier } from './notifier/createNotifier';
import type { Services } from './Services';
import { createTimeZoneMonitor } from './timeZone/createTimeZoneMonitor';

/** The optional services that this platform and build have. */
export function createPlatformServices(): Partial<Services> {
  const bugsnagApiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
  return {
    backgroundTask: createBackgroundTask(),
    crashReporter: bugsnagApiKey ? createCrashReporter(bugsnagApiKey) : undefined,
    deviceCalendars: createDeviceCalendars(),
    notifier: createNotifier(),
    timeZoneMonitor: createTimeZoneMonitor(),
  };
}
