import type { Api } from './api/Api';
import type { BackgroundTask } from './backgroundTask/BackgroundTask';
import type { Clock } from './Clock';
import type { Connectivity } from './connectivity/Connectivity';
import type { CrashReporter } from './crashReporter/CrashReporter';
import type { DeviceCalendars } from './deviceCalendars/DeviceCalendars';
import type { FileService } from './files/FileService';
import type { Notifier } from './notifier/Notifier';
import type { PushGateway } from './PushGateway';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { TabCoordinator } from './tabs/TabCoordinator';
import type { TimeZoneMonitor } from './timeZone/TimeZoneMonitor';
import type { TokenStore } from './token/TokenStore';
import type { UnloadJournal } from './unloadJournal/UnloadJournal';

/** Only entry points construct services. They omit those that the platform or build lacks. */
export type Services = {
  api: Api;
  clock: Clock;
  connectivity: Connectivity;
  files: FileService;
  /** Without a trailing slash. */
  serverUrl: string;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  backgroundTask?: BackgroundTask;
  crashReporter?: CrashReporter;
  deviceCalendars?: DeviceCalendars;
  notifier?: Notifier;
  pushGateway?: PushGateway;
  tabCoordinator?: TabCoordinator;
  timeZoneMonitor?: TimeZoneMonitor;
  unloadJournal?: UnloadJournal;
};
