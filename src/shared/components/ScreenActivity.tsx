import type { ReactNode } from 'react';

type ScreenActivityProps = { children: ReactNode };

/** A covered native screen keeps its layout, so its content needs no suspending. */
export function ScreenActivity({ children }: ScreenActivityProps) {
  return children;
}
