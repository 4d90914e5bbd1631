import type { ReactNode } from 'react';

export const STACK_PRESENTATION = 'card';

export type ScreenContainerProps = { children: ReactNode };

/** The native navigators detach a hidden screen's views themselves. */
export function ScreenContainer({ children }: ScreenContainerProps) {
  return children;
}
