import { Circle, Path, Svg } from 'react-native-svg';

import { STAR_PATH } from '@/shared/components/StarDivider';
import { useTheme } from '@/theme/ThemeProvider';

const HALO_OPACITY = 0.14;

type AchievementStarProps = { size: number };

export function AchievementStar({ size }: AchievementStarProps) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 16 16" fill={colors.accent}>
      <Circle cx={8} cy={8} r={7} opacity={HALO_OPACITY} />
      <Circle cx={8} cy={8} r={4.5} opacity={HALO_OPACITY} />
      <Path d={STAR_PATH} />
    </Svg>
  );
}
