import { createContext, use, type ComponentType, type ReactNode } from 'react';

import type * as lazyBundle from '@/lazyBundle';

export type LazyBundle = typeof lazyBundle;

/** Undefined until the bundle has loaded. */
export const LazyBundleContext = createContext<LazyBundle | undefined>(undefined);

/** The export `name` of the lazy bundle, without a static import. Renders `fallback` until loaded. */
export function createLazyComponent<Name extends keyof LazyBundle>(
  name: Name,
  fallback: ReactNode = null,
): LazyBundle[Name] {
  function LazyComponent(props: object) {
    const Component = use(LazyBundleContext)?.[name] as ComponentType | undefined;
    return Component ? <Component {...props} /> : fallback;
  }
  return LazyComponent as LazyBundle[Name];
}
