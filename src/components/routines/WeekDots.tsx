import { Path, Svg } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';
import type { DayStatus, RoutineDay } from '@domain/routines/routineDays';

type DayMark = 'checked' | 'open' | 'off' | 'break';

export const DAY_MARKS: Record<DayStatus, DayMark> = {
  checked: 'checked',
  missed: 'open',
  future: 'open',
  break: 'break',
  rest: 'off',
  outside: 'off',
};

const DOT_PITCH = 10;
const DOT_RADII = { checked: 3.5, open: 3, off: 1, break: 2.5 };

type WeekDotsProps = { days: readonly RoutineDay[]; color: string };

function buildDotsPath(days: readonly RoutineDay[], mark: DayMark): string {
  const radius = DOT_RADII[mark];
  const arc = `a${radius} ${radius} 0 1 0`;
  return days
    .map((day, index) => {
      if (DAY_MARKS[day.status] !== mark) return '';
      const left = (index + 0.5) * DOT_PITCH - radius;
      if (mark === 'break')
        return `M${left} ${DOT_PITCH / 2 + radius}l${2 * radius} ${-2 * radius}`;
      return `M${left} ${DOT_PITCH / 2}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
    })
    .join('');
}

/** Decorative: the count beside it carries the value. */
export function WeekDots({ days, color }: WeekDotsProps) {
  const { colors } = useTheme();
  const paints = {
    checked: { fill: color },
    open: { fill: 'none', stroke: colors.muted, strokeOpacity: 0.7 },
    off: { fill: colors.controlBorder },
    break: { stroke: colors.muted, strokeLinecap: 'round' },
  } as const;
  const marks = [...new Set(days.map(({ status }) => DAY_MARKS[status]))];
  return (
    <Svg aria-hidden width={days.length * DOT_PITCH} height={DOT_PITCH}>
      {marks.map((mark) => (
        <Path key={mark} d={buildDotsPath(days, mark)} {...paints[mark]} />
      ))}
    </Svg>
  );
}
