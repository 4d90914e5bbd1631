import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode } from 'react';

type ScreenActivityProps = { children: ReactNode };

/**
 * Suspends the effects of `children` while their screen is covered. A covered screen has
 * `display: none`, in which FlashList measures every row as 0 high and mounts them all.
 */
export function ScreenActivity({ children }: ScreenActivityProps) {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
