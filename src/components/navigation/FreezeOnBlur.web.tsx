import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { createPausableStore } from '@/db/pausableStore';
import { useAppStore } from '@/hooks/store';

import type { FreezeOnBlurProps } from './FreezeOnBlur';
import { useKeyboardFocus } from './useKeyboardFocus';

/**
 * The navigators' `freezeOnBlur` option has no effect in a browser. Here, a hidden screen runs no
 * selectors and is excluded from layout, paint and the tab order. It keeps its scroll position,
 * and catches up with the store before it is painted again.
 */
export function FreezeOnBlur({ children }: FreezeOnBlurProps) {
  const isFocused = useIsFocused();
  const handleFocus = useKeyboardFocus(isFocused);
  const appStore = useAppStore();
  const [store] = useState(() => createPausableStore(appStore));

  useLayoutEffect(() => store.setPaused(!isFocused), [store, isFocused]);

  return (
    <div
      onFocus={handleFocus}
      style={{ ...CONTAINER_STYLE, contentVisibility: isFocused ? 'visible' : 'hidden' }}
    >
      <Provider store={store}>{children}</Provider>
    </div>
  );
}

const CONTAINER_STYLE = {
  display: 'flex',
  flex: 1,
  flexDirection: 'column',
  contain: 'strict',
} as const;
