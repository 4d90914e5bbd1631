import Sunrise from '@lucide/icons/icons/sunrise';
import X from '@lucide/icons/icons/x';
import { router } from 'expo-router';

import type { GoalAction } from '@/components/goals/GoalActionSheet';
import { selectAbsence, selectSlippingLogs } from '@/db/selectors/followThrough';
import {
  selectActiveGoals,
  selectCompletedGoals,
  selectGoalColor,
  selectGoalVision,
} from '@/db/selectors/goals';
import { useAppSelector } from '@/hooks/store';
import { useCommit } from '@/hooks/useCommit';
import { useToday } from '@/shared/clock';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { useReportViewChange } from '@/shared/doubleTap/DoubleTapGuard';
import type { DateRange } from '@domain/dates/localDate';
import { dismissDeadlines, listDueGoals } from '@domain/followThrough/prompts';
import { findQuote } from '@domain/followThrough/quotes';
import { dismissAbsence } from '@domain/followThrough/resume';
import { dismissSlip } from '@domain/followThrough/slips';
import { getReviewWeek, markWeekReviewed } from '@domain/followThrough/weekReview';
import { isGoalOverdue } from '@domain/goals/deadline';
import type { Id } from '@domain/records/ids';
import type { User } from '@domain/records/types';
import { getVisionColor } from '@domain/visions/visionColor';

import { describeDeadline, describeDueGoals, describeLastCheck } from './messages';
import { PromptCard, PromptDetail, PromptFrame, QuoteBlock } from './PromptCard';

const SNOOZE_OPTIONS = { undoMessage: 'Hidden for a week' };

type AbsenceCardProps = { user: User; onOpen: (absence: DateRange) => void };

export function AbsenceCard({ user, onOpen }: AbsenceCardProps) {
  const today = useToday();
  const commit = useCommit();
  const absence = useAppSelector((state) => selectAbsence(state, today));
  const reportViewChange = useReportViewChange();
  if (!absence) return null;

  function handleDismiss() {
    reportViewChange();
    commit([dismissAbsence(user.id, today)], { undoMessage: 'Left as it is' });
  }

  return (
    <PromptFrame color="gold" variant="flush">
      <ListRow
        title="Welcome back"
        meta="Pick up from here"
        picture={<Icon icon={Sunrise} tone="accent" />}
        hasChevron
        trailing={<IconButton icon={X} label="Not now" variant="plain" onPress={handleDismiss} />}
        onPress={() => onOpen(absence)}
      />
    </PromptFrame>
  );
}

export function WeekReviewCard({ user }: { user: User }) {
  const today = useToday();
  const commit = useCommit();
  const week = getReviewWeek(today, user.week_start);
  return (
    <PromptCard
      title="How did your week go?"
      color="teal"
      actions={[{ label: 'Review the week', onPress: () => router.push('/week-in-review') }]}
      onDismiss={() =>
        commit(markWeekReviewed(user, week, today), { undoMessage: 'The review waits on Plan' })
      }
    >
      <PromptDetail>Two minutes to look back, and to plan the days ahead.</PromptDetail>
    </PromptCard>
  );
}

type SlipCardProps = {
  user: User;
  onEase: (routineId: Id) => void;
  onBreak: (routineId: Id) => void;
};

export function SlipCard({ user, onEase, onBreak }: SlipCardProps) {
  const today = useToday();
  const commit = useCommit();
  const log = useAppSelector((state) => selectSlippingLogs(state, today)[0]);
  const vision = useAppSelector((state) => selectGoalVision(state, log?.goal.id ?? null));
  const completedGoals = useAppSelector(selectCompletedGoals);
  if (!log || !vision) return null;

  const quote = findQuote([vision], completedGoals);
  return (
    <PromptCard
      title={describeLastCheck(log, today)}
      color={getVisionColor(vision)}
      actions={[
        { label: 'Make it easier', onPress: () => onEase(log.routine.id) },
        { label: 'Take a break', onPress: () => onBreak(log.routine.id) },
      ]}
      onDismiss={() => commit([dismissSlip(user.id, today)], SNOOZE_OPTIONS)}
    >
      {quote ? (
        <QuoteBlock quote={quote} />
      ) : (
        <PromptDetail>A smaller step counts, and so does a rest.</PromptDetail>
      )}
    </PromptCard>
  );
}

type DeadlineCardProps = { user: User; onAction: (action: GoalAction) => void };

export function DeadlineCard({ user, onAction }: DeadlineCardProps) {
  const today = useToday();
  const commit = useCommit();
  const [goal, ...otherGoals] = listDueGoals(useAppSelector(selectActiveGoals), user, today);
  const color = useAppSelector((state) => selectGoalColor(state, goal?.id ?? null));
  if (!goal) return null;

  const openAction = { label: 'Open goal', onPress: () => router.push(`/goals/${goal.id}`) };
  const moveAction = {
    label: 'New deadline',
    onPress: () => onAction({ kind: 'reschedule', goal }),
  };
  return (
    <PromptCard
      title={describeDeadline(goal, today)}
      color={color}
      actions={isGoalOverdue(goal, today) ? [moveAction, openAction] : [openAction]}
      onDismiss={() => commit([dismissDeadlines(user.id, today)], SNOOZE_OPTIONS)}
    >
      {otherGoals.length > 0 && <PromptDetail>{describeDueGoals(otherGoals, today)}</PromptDetail>}
    </PromptCard>
  );
}
