import { Path, Svg } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';
import type { RoutineDay } from '@domain/routines/routineDays';

const DOT_PITCH = 10;
const DOT_RADII = { checked: 3.5, open: 3, off: 1 };

type WeekDotsProps = { days: readonly RoutineDay[]; color: string };

function buildDotsPath(days: readonly RoutineDay[], status: RoutineDay['status']): string {
  const radius = DOT_RADII[status];
  const arc = `a${radius} ${radius} 0 1 0`;
  return days
    .map((day, index) => {
      if (day.status !== status) return '';
      const left = (index + 0.5) * DOT_PITCH - radius;
      return `M${left} ${DOT_PITCH / 2}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
    })
    .join('');
}

/** Decorative: the count beside it carries the value. */
export function WeekDots({ days, color }: WeekDotsProps) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={days.length * DOT_PITCH} height={DOT_PITCH}>
      <Path d={buildDotsPath(days, 'checked')} fill={color} />
      <Path d={buildDotsPath(days, 'open')} fill="none" stroke={colors.muted} strokeOpacity={0.7} />
      <Path d={buildDotsPath(days, 'off')} fill={colors.controlBorder} />
    </Svg>
  );
}
