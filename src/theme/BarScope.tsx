import { createContext, type ReactNode } from 'react';

import { MAX_BAR_FONT_SCALE } from './typography';

/** The font scale limit of every `Text` below. Null leaves each variant its own limit. */
export const MaxFontScaleContext = createContext<number | null>(null);

/** Limits the text of a bar that does not scroll, which must leave room for the content. */
export function BarScope({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
