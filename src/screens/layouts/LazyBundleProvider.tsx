import type { ReactNode } from 'react';

import * as lazyBundle from '@/lazyBundle';
import { LazyBundleContext } from '@/shared/createLazyComponent';

export type LazyBundleProviderProps = { children: ReactNode };

/** A phone has a single script, in which inline requires evaluate each module on first use. */
export function LazyBundleProvider({ children }: LazyBundleProviderProps) {
  return <LazyBundleContext value={lazyBundle}>{children}</LazyBundleContext>;
}
