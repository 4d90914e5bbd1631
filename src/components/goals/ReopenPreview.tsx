import ArrowRight from '@lucide/icons/icons/arrow-right';
import { shallowEqual } from 'react-redux';

import { selectOngoingContinuedRoutines } from '@/db/selectors/goalHistory';
import { selectDraftLogs } from '@/db/selectors/routines';
import { useGoalProgress } from '@/hooks/goals/useGoalProgress';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Stat } from '@/shared/components/Stat';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/theme/createStyles';
import { useIsLargeText } from '@/theme/ThemeProvider';
import { listUnendedRoutines, toReopenedGoal } from '@domain/goals/statusChange';
import { formatPercent, getGoalProgress } from '@domain/progress/progress';
import type { Goal } from '@domain/records/types';
import { formatCount } from '@domain/text/text';

import { ArchivedVisionNotice } from './ArchivedVisionNotice';
import { RoutineNames } from './RoutineNames';
import { StatRow } from './StatRow';

type ReopenPreviewProps = { goal: Goal };

/** What reopening the completed `goal` does to its progress and its routines. */
export function ReopenPreview({ goal }: ReopenPreviewProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const draft = toReopenedGoal(goal);
  const draftLogs = useAppSelector((state) => selectDraftLogs(state, draft));
  const continuedRoutines = useAppSelector(
    (state) => selectOngoingContinuedRoutines(state, goal.id, today),
    shallowEqual,
  );
  const routines = draftLogs.filter((log) => !log.isContinued).map((log) => log.routine);
  const before = useGoalProgress(goal.id);
  const after = getGoalProgress(draftLogs, today);
  const resumingRoutines = listUnendedRoutines(goal, routines, today);

  return (
    <>
      {after.percent !== null && (
        <Card style={styles.card}>
          <StatRow>
            <Stat value={formatPercent(before.percent)} label="progress now" />
            {!isLargeText && <Icon icon={ArrowRight} tone="muted" />}
            <Stat value={formatPercent(after.percent)} label="once reopened" tone="accent" />
          </StatRow>
          {after.expectedCount > before.expectedCount && (
            <Text variant="detail" tone="muted">
              The days since you closed it will count too. For a fresh start, choose Go again.
            </Text>
          )}
        </Card>
      )}
      {resumingRoutines.length > 0 ? (
        <RoutineNames
          label={formatCount(resumingRoutines.length, 'routine resumes', 'routines resume')}
          routines={resumingRoutines}
        />
      ) : (
        <Text variant="subtitle" tone="secondary">
          {routines.some((routine) => routine.end_date === goal.deadline)
            ? 'It returns to Plan. With a new deadline, its routines can carry on.'
            : 'It returns to Plan, with no routines to resume.'}
        </Text>
      )}
      <RoutineNames
        label={`${formatCount(continuedRoutines.length, 'routine carries', 'routines carry')} on under another goal`}
        routines={continuedRoutines}
      />
      <ArchivedVisionNotice goalId={goal.id} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ card: { gap: spacing.sm } }));
