import { applyOpacity, GOLD_GRADIENT } from '@/theme/colors';
import type { Theme } from '@/theme/theme';
import { useTheme } from '@/theme/ThemeProvider';

import {
  NUMBER_TEXT_VARIANTS,
  NUMBER_TONES,
  RING_GAP,
  RING_OPACITY,
  RING_WIDTH,
  type DayNumberProps,
  type DayNumberVariant,
} from './dayNumberStyle';
import { DAY_NUMBER_SIZES } from './gridMetrics';

const SELECTION_FILL = `linear-gradient(${GOLD_GRADIENT.join()})`;

function toFill(color: string): string {
  return `linear-gradient(${color}, ${color})`;
}

/** The ring is a conic gradient of which a disc in the card's color leaves only the border. */
function getBackground(
  { colors, opacity }: Theme,
  variant: DayNumberVariant,
  ringProgress: number | null,
): string | undefined {
  if (ringProgress === null) {
    if (variant === 'selected') return `${SELECTION_FILL} border-box`;
    return variant === 'today' ? colors.accentTint : undefined;
  }
  const arcColor = applyOpacity(
    colors.accent,
    variant === 'outside' ? opacity.disabled : RING_OPACITY,
  );
  const layers = [
    variant === 'selected' && `${SELECTION_FILL} content-box`,
    variant === 'today' && `${toFill(colors.accentTint)} padding-box`,
    `${toFill(colors.card)} padding-box`,
    `conic-gradient(${arcColor} ${ringProgress}turn, ${colors.track} 0) border-box`,
  ];
  return layers.filter(Boolean).join();
}

/** One element instead of a view, an SVG and a text, because a turn of the month redraws 42. */
export function DayNumber({ day, variant, size, ringProgress }: DayNumberProps) {
  const theme = useTheme();
  const { fontFamily, fontSize } = theme.typography[NUMBER_TEXT_VARIANTS[size]];
  const contentSize = DAY_NUMBER_SIZES[size] - 2 * (RING_WIDTH + RING_GAP);
  return (
    <div
      style={{
        width: contentSize,
        padding: RING_GAP,
        border: `${RING_WIDTH}px solid transparent`,
        borderRadius: theme.radius.pill,
        background: getBackground(theme, variant, ringProgress),
        boxShadow: variant === 'selected' ? theme.shadows.glow : undefined,
        color: theme.colors[NUMBER_TONES[variant]],
        font: `${fontSize}px/${contentSize}px ${fontFamily}`,
        textAlign: 'center',
      }}
    >
      {day}
    </div>
  );
}
