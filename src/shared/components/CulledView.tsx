import type { ReactNode } from 'react';

export type CulledViewProps = {
  /** Reserved until the content has been laid out once. */
  estimatedHeight: number;
  children: ReactNode;
};

/** A block that costs no drawing while it is off screen, as every view on a phone does already. */
export function CulledView({ children }: CulledViewProps) {
  return children;
}
