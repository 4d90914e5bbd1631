import { createContext, use } from 'react';

export const IsPreloadingContext = createContext(false);

/** True while the calling screen is rendered ahead of its first visit. */
export function useIsPreloading(): boolean {
  return use(IsPreloadingContext);
}
