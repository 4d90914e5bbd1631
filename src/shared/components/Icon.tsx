import type { LucideIcon } from 'lucide-react-native';

import type { Tone } from '@/theme/theme';
import { useTheme } from '@/theme/ThemeProvider';

type IconProps = {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`, for vision colors. */
  color?: string;
  strokeWidth?: number;
};

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, size, tone = 'accent', color, strokeWidth = 1.75 }: IconProps) {
  const { colors, sizes } = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size ?? sizes.icon}
      color={color ?? colors[tone]}
      strokeWidth={strokeWidth}
      style={FIXED_SIZE}
    />
  );
}

const FIXED_SIZE = { flexShrink: 0 };
