import type { ReactNode } from 'react';

export type FreezeOnBlurProps = { children: ReactNode };

/** The native navigators freeze a hidden screen themselves, through the `freezeOnBlur` option. */
export function FreezeOnBlur({ children }: FreezeOnBlurProps) {
  return children;
}
