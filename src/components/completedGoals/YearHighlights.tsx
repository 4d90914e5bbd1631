import type { LucideIconData } from '@lucide/icons';
import Flag from '@lucide/icons/icons/flag';
import Flame from '@lucide/icons/icons/flame';
import TrendingUp from '@lucide/icons/icons/trending-up';
import { router } from 'expo-router';

import { selectRow } from '@/db/selectors/rows';
import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { ExpandableCard } from '@/shared/components/ExpandableCard';
import { IconCircle } from '@/shared/components/IconCircle';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/Section';
import { formatAmount, formatDateRange, formatShortDate } from '@/shared/format';
import type { YearActivity, YearAmount } from '@domain/goals/yearActivity';
import { summarizeChecks } from '@domain/goals/yearReview';
import type { Id } from '@domain/records/ids';
import { describeStreak } from '@domain/routines/streaks';
import { formatCount } from '@domain/text/text';

import { describeGoalDetail } from '../goals/describeGoal';
import { buildCountFigure, buildStreakFigure, type Figure } from '../goals/GoalFigures';

/** Omits the figures that are zero. */
export function listYearFigures(activity: YearActivity): Figure[] {
  const [bestStreak] = activity.bestStreaks;
  return [
    buildCountFigure(summarizeChecks(activity.checkCounts).checkCount, 'check-off'),
    bestStreak ? buildStreakFigure(bestStreak) : null,
    buildCountFigure(activity.doneTodoCount, 'to-do done', 'to-dos done'),
  ].filter((figure) => figure !== null);
}

function describeAmount({ amount, initialAmount, unit }: YearAmount): string {
  const text = formatAmount(amount, unit);
  return initialAmount === null ? text : `From ${formatAmount(initialAmount, unit)} to ${text}`;
}

export function YearHighlights({ activity }: { activity: YearActivity }) {
  const { amounts, bestStreaks, comebacks } = activity;
  return (
    <>
      {amounts.length > 0 && (
        <Section title="It added up">
          <ExpandableCard
            items={amounts}
            expandLabel="Show more amounts"
            renderItem={(item) => <AmountRow key={item.id} amount={item} />}
          />
        </Section>
      )}
      {bestStreaks.length > 0 && (
        <Section title="Best streaks">
          <ExpandableCard
            items={bestStreaks}
            expandLabel="Show more streaks"
            renderItem={({ routine, ...streak }) => (
              <HighlightRow
                key={routine.id}
                goalId={routine.goal_id}
                icon={Flame}
                title={describeStreak(streak)}
                meta={`${routine.title} · ${formatDateRange(streak.start, streak.end)}`}
              />
            )}
          />
        </Section>
      )}
      {comebacks.length > 0 && (
        <Section title="You came back" detail={formatCount(comebacks.length, 'comeback')}>
          <ExpandableCard
            items={comebacks}
            expandLabel="Show more comebacks"
            renderItem={({ goal, date, gapDayCount }) => (
              <HighlightRow
                key={`${goal.id}/${date}`}
                goalId={goal.id}
                icon={TrendingUp}
                title={`After ${formatCount(gapDayCount, 'day')}`}
                meta={`${goal.title} · ${formatShortDate(date)}`}
              />
            )}
          />
        </Section>
      )}
    </>
  );
}

function AmountRow({ amount }: { amount: YearAmount }) {
  const today = useToday();
  const goal = useAppSelector((state) => selectRow(state, 'goals', amount.goalId));
  return (
    <HighlightRow
      goalId={amount.goalId}
      icon={Flag}
      title={describeAmount(amount)}
      meta={goal ? describeGoalDetail(goal, amount.title, today) : amount.title}
    />
  );
}

type HighlightRowProps = { goalId: Id; icon: LucideIconData; title: string; meta: string };

function HighlightRow({ goalId, icon, ...text }: HighlightRowProps) {
  const color = useGoalColor(goalId);
  return (
    <ListRow
      {...text}
      titleVariant="button"
      titleLineCount={4}
      picture={<IconCircle icon={icon} color={color} />}
      hasChevron
      onPress={() => router.push(`/goals/${goalId}`)}
    />
  );
}
