import type { ReactNode } from 'react';
import { Circle, Svg } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

type ChartCanvasProps = {
  width: number;
  height: number;
  /** The last recorded point, which is drawn over `children`. */
  marker: [x: number, y: number];
  color: string;
  children: ReactNode;
};

export function ChartCanvas({ width, height, marker: [x, y], color, children }: ChartCanvasProps) {
  const { colors } = useTheme();
  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="none"
      fill="none"
    >
      {children}
      <Circle cx={x} cy={y} r={4} fill={colors.card} stroke={color} strokeWidth={2.25} />
    </Svg>
  );
}
