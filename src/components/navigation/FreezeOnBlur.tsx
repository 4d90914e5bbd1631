import type { ReactNode } from 'react';

import { DeferredThemeScope } from '@/theme/ThemeProvider';

import { PausableStoreProvider } from './PausableStoreProvider';
import { ScreenContainer, useIsScreenHidden } from './ScreenContainer';

type FreezeOnBlurProps = { children: ReactNode };

/** The navigators' `freezeOnBlur` option still runs every selector, and has no effect on the web. */
export function FreezeOnBlur({ children }: FreezeOnBlurProps) {
  const isHidden = useIsScreenHidden();
  return (
    <ScreenContainer>
      <PausableStoreProvider isPaused={isHidden}>
        <DeferredThemeScope isDeferred={isHidden}>{children}</DeferredThemeScope>
      </PausableStoreProvider>
    </ScreenContainer>
  );
}
