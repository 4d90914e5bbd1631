import { createNotifier } from './notifier/createNotifier';
import type { Services } from './Services';
import { createTabCoordinator } from './tabs/createTabCoordinator';
import { createUnloadJournal } from './unloadJournal/createUnloadJournal';

export function createPlatformServices(): Partial<Services> {
  return {
    notifier: createNotifier(),
    tabCoordinator: createTabCoordinator(),
    unloadJournal: createUnloadJournal(),
  };
}
