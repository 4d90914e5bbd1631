import type { LucideIconData } from '@lucide/icons';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import Check from '@lucide/icons/icons/check';
import Coffee from '@lucide/icons/icons/coffee';
import Compass from '@lucide/icons/icons/compass';
import Flag from '@lucide/icons/icons/flag';
import Flame from '@lucide/icons/icons/flame';
import Footprints from '@lucide/icons/icons/footprints';
import Moon from '@lucide/icons/icons/moon';
import Repeat from '@lucide/icons/icons/repeat';
import TrendingUp from '@lucide/icons/icons/trending-up';
import Trophy from '@lucide/icons/icons/trophy';

import { formatAmount, formatDateRange, formatShortDate } from '@/shared/format';
import type { Tone } from '@/theme/theme';
import type { LocalDate, WeekStart } from '@domain/dates/localDate';
import { countDaysEarly, describeTiming, type CompletedGoal } from '@domain/goals/completedGoals';
import type { Quantity } from '@domain/goals/finalFigures';
import type { Milestone } from '@domain/goals/milestones';
import { describeFrequency } from '@domain/routines/frequency';
import { describeStreak } from '@domain/routines/streaks';
import { formatCount } from '@domain/text/text';

type MilestoneDescription = {
  icon: LucideIconData;
  /** Absent for the goal's color. */
  tone?: Tone;
  title: string;
  detail: string;
};

function formatQuantity({ amount, unit }: Quantity): string {
  return formatAmount(amount, unit);
}

/** "5 km", or "2 logged" in place of a bare number. */
function describeLoggedQuantity(quantity: Quantity): string {
  return quantity.unit ? formatQuantity(quantity) : `${formatQuantity(quantity)} logged`;
}

/** Dates name their year if it is not that of `referenceDate`. */
export function describeMilestone(
  milestone: Milestone,
  goal: CompletedGoal,
  referenceDate: LocalDate,
  weekStart: WeekStart,
): MilestoneDescription {
  const formatDetail = (...parts: (string | false | null)[]) =>
    [formatShortDate(milestone.date, referenceDate), ...parts].filter(Boolean).join(' · ');

  switch (milestone.kind) {
    case 'start':
      return { icon: Compass, title: 'You set out', detail: formatDetail() };
    case 'firstStep': {
      const { routineTitle, quantity } = milestone;
      const detail = formatDetail(quantity && describeLoggedQuantity(quantity), routineTitle);
      return { icon: Footprints, title: 'First step', detail };
    }
    case 'bestStreak':
      return {
        icon: Flame,
        title: `Best streak: ${describeStreak(milestone.streak)}`,
        detail: formatDateRange(milestone.streak.start, milestone.streak.end, referenceDate),
      };
    case 'break':
      return {
        icon: Coffee,
        tone: 'muted',
        title: milestone.reason ? `A break: ${milestone.reason}` : 'A break',
        detail: formatDateRange(milestone.date, milestone.endDate, referenceDate),
      };
    case 'comeback':
      return {
        icon: TrendingUp,
        tone: 'success',
        title: 'Back on the path',
        detail: formatDetail(`after ${formatCount(milestone.gapDayCount, 'day')}`),
      };
    case 'frequencyChange':
      return {
        icon: Repeat,
        title: `A new pace: ${describeFrequency(milestone.frequency, weekStart)}`,
        detail: formatDetail(milestone.routineTitle),
      };
    case 'halfAmount': {
      const label = milestone.isPastMidpoint ? 'Past halfway' : 'Halfway';
      const title = `${label}: ${formatQuantity(milestone.quantity)}`;
      return { icon: Flag, title, detail: formatDetail() };
    }
    case 'halfTime': {
      const detail = formatDetail(`${formatCount(milestone.checkCount, 'check-off')} so far`);
      return { icon: Flag, title: 'Halfway', detail };
    }
    case 'todo':
    case 'event': {
      const { kind, title, repeatCount } = milestone;
      const detail = formatDetail(repeatCount > 1 && `the first of ${repeatCount}`);
      return { icon: kind === 'todo' ? Check : CalendarDays, tone: kind, title, detail };
    }
    case 'finish':
      if (goal.status === 'abandoned') {
        return { icon: Moon, tone: 'muted', title: 'Set aside', detail: formatDetail() };
      }
      return {
        icon: Trophy,
        title: 'Achieved',
        detail: formatDetail(countDaysEarly(goal) >= 0 && describeTiming(goal)),
      };
  }
}
