import type { Connectivity } from './Connectivity';

/** NetInfo ignores these window events in browsers that have `navigator.connection`. */
export function createConnectivity(): Connectivity {
  return {
    subscribe(listener) {
      const notifyListener = () => listener(navigator.onLine);
      window.addEventListener('online', notifyListener);
      window.addEventListener('offline', notifyListener);
      notifyListener();
      return () => {
        window.removeEventListener('online', notifyListener);
        window.removeEventListener('offline', notifyListener);
      };
    },
  };
}
