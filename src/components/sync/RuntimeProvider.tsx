import { QueryClientProvider } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { RuntimeContext } from '@/hooks/useRuntime';
import { ServicesContext } from '@/services/ServicesContext';
import type { Runtime } from '@/sync/createRuntime';

type RuntimeProviderProps = { runtime: Runtime; children: ReactNode };

/** Provides the runtime and its parts, and keeps automatic sync running while mounted. */
export function RuntimeProvider({ runtime, children }: RuntimeProviderProps) {
  const { store, services, queryClient } = runtime;
  const isStorageReady = useSyncExternalStore(
    store.subscribe,
    () => store.getState().status.storage === 'ready',
  );

  // Sync starts by loading history, so it waits until the first screen has been painted.
  const canSync = useDeferredValue(isStorageReady);
  useEffect(() => (canSync ? runtime.startSync() : undefined), [runtime, canSync]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') runtime.requestSync();
      else void runtime.flushStorage();
    });
    return () => subscription.remove();
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <ServicesContext value={services}>
        <Provider store={store}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </Provider>
      </ServicesContext>
    </RuntimeContext>
  );
}
