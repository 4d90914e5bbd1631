import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { createPausableStore } from '@/db/pausableStore';
import { useAppStore } from '@/hooks/store';

import { ScreenContainer, useIsScreenHidden } from './ScreenContainer';

type FreezeOnBlurProps = { children: ReactNode };

/**
 * Withholds store changes from a hidden screen, which catches up before it is painted again. The
 * navigators' `freezeOnBlur` option still runs every selector, and has no effect in a browser.
 */
export function FreezeOnBlur({ children }: FreezeOnBlurProps) {
  const isHidden = useIsScreenHidden();
  const appStore = useAppStore();
  const [store] = useState(() => createPausableStore(appStore));

  useLayoutEffect(() => store.setPaused(isHidden), [store, isHidden]);

  return (
    <ScreenContainer>
      <Provider store={store}>{children}</Provider>
    </ScreenContainer>
  );
}
