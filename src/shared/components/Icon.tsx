import type { LucideIconData } from '@lucide/icons';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { Tone } from '@/theme/theme';
import { useTheme } from '@/theme/ThemeProvider';

import { getIconPath } from '../art/iconPath';

const VIEW_BOX = '0 0 24 24';

type IconProps = {
  icon: LucideIconData;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`, for vision colors. */
  color?: string;
  strokeWidth?: number;
};

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ icon, size, tone = 'accent', color, strokeWidth = 1.75 }: IconProps) {
  const { colors, sizes } = useTheme();
  const sideLength = size ?? sizes.icon;
  return (
    <Svg aria-hidden width={sideLength} height={sideLength} viewBox={VIEW_BOX} style={styles.icon}>
      <Path
        d={getIconPath(icon)}
        fill="none"
        stroke={color ?? colors[tone]}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
