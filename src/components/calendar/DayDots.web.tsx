import { applyOpacity } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import type { DayDotsProps } from './DayDots';
import { BAND_OPACITY, DOT_SHAPE, DOTS_LAYOUT } from './dayDotsStyle';

/** Plain elements, because a browser paints each `View` as a layer and a month has up to 168. */
export function DayDots({ dots, band, isFaint }: DayDotsProps) {
  const { colors, opacity } = useTheme();
  return (
    <div
      data-testid={band ? 'band' : undefined}
      style={{
        ...DOTS_LAYOUT.row,
        ...(band && { backgroundColor: applyOpacity(colors.event, BAND_OPACITY) }),
        ...(band?.isStart && DOTS_LAYOUT.bandStart),
        ...(band?.isEnd && DOTS_LAYOUT.bandEnd),
        ...(isFaint && { opacity: opacity.disabled }),
      }}
    >
      {dots.map((kind) => (
        <div
          key={kind}
          data-testid={`dot-${kind}`}
          style={{ ...DOT_SHAPE, backgroundColor: colors[kind] }}
        />
      ))}
    </div>
  );
}
