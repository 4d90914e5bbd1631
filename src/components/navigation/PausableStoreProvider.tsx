import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { createPausableStore } from '@/db/pausableStore';
import { useAppStore } from '@/hooks/store';

type PausableStoreProviderProps = { isPaused: boolean; children: ReactNode };

/** Withholds store changes from hidden `children`, which catch up before they are painted again. */
export function PausableStoreProvider({ isPaused, children }: PausableStoreProviderProps) {
  const parentStore = useAppStore();
  const [store] = useState(() => createPausableStore(parentStore));

  useLayoutEffect(() => store.setPaused(isPaused), [store, isPaused]);

  return <Provider store={store}>{children}</Provider>;
}
