import type { TabCoordinator } from './TabCoordinator';

const RESOURCE_NAME = 'waylight-storage';

export function createTabCoordinator(): TabCoordinator {
  const channel = new BroadcastChannel(RESOURCE_NAME);
  return {
    runExclusive: async (task) => await navigator.locks.request(RESOURCE_NAME, task),
    notifyOtherTabs: () => channel.postMessage(null),
    onNotification: (listener) => channel.addEventListener('message', listener),
  };
}
