import type { TabCoordinator } from './TabCoordinator';

/** A phone runs one instance of the app, so it has no coordinator. */
export function createTabCoordinator(): TabCoordinator | undefined {
  return undefined;
}
