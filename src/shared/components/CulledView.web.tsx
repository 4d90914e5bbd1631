import { spacing } from '@/theme/tokens';

import type { CulledViewProps } from './CulledView';

/** The browser skips layout, paint and hit tests off screen. Focus and find in page still work. */
export function CulledView({ estimatedHeight, children }: CulledViewProps) {
  return (
    <div
      style={{
        contentVisibility: 'auto',
        containIntrinsicHeight: `auto ${estimatedHeight}px`,
        // Leaves room for focus rings.
        overflowClipMargin: `${spacing.md}px`,
      }}
    >
      {children}
    </div>
  );
}
