import Repeat from '@lucide/icons/icons/repeat';
import { StyleSheet } from 'react-native';

import { selectCompletedGoals } from '@/db/selectors/goals';
import { selectCheckCountsByDate } from '@/db/selectors/progress';
import { useAppSelector } from '@/hooks/store';
import { EmptyArt } from '@/shared/art/EmptyArt';
import { Card } from '@/shared/components/Card';
import { EmptyPrompt } from '@/shared/components/EmptyPrompt';
import { EmptyState } from '@/shared/components/EmptyState';
import { Section } from '@/shared/components/Section';
import { Stat } from '@/shared/components/Stat';
import { formatMonthName, formatNumber } from '@/shared/format';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { countOutcomes } from '@domain/goals/completedGoals';
import { buildYearReview, getYearRange, summarizeChecks } from '@domain/goals/yearReview';
import { formatCount, pluralizeNoun } from '@domain/text/text';

import { ExpandableCard } from './ExpandableCard';
import { MonthBars } from './MonthBars';
import { TotalsBanner } from './TotalsBanner';
import { VisionOutcomeBar } from './VisionOutcomeBar';
import { CompletedGoalRow } from '../goals/CompletedGoalRow';
import { StatRow } from '../goals/StatRow';
import { HistoryGrid } from '../routines/HistoryGrid';

type YearSummaryProps = { year: number };

export function YearSummary({ year }: YearSummaryProps) {
  const { goals, byMonth, byVision } = buildYearReview(useAppSelector(selectCompletedGoals), year);
  const maxCount = Math.max(...byVision.map((entry) => entry.goals.length));
  const facts = [
    `${formatCount(goals.length, 'goal')} closed`,
    `across ${formatCount(byVision.length, 'vision')}`,
  ];

  if (goals.length === 0) {
    return (
      <>
        <EmptyState
          picture={<EmptyArt kind="completed" />}
          title={`No goals closed in ${year}`}
          message="Goals you achieve or let go appear here, by month and by vision."
        />
        <YearChecks year={year} />
      </>
    );
  }

  return (
    <>
      <TotalsBanner
        seed={String(year)}
        achievedCount={countOutcomes(goals).achieved}
        facts={facts}
      />
      <Section title="By month">
        <MonthBars months={byMonth} />
      </Section>
      <Section title="By vision">
        <ExpandableCard
          items={byVision}
          expandLabel="Show more visions"
          renderItem={(entry) => (
            <VisionOutcomeBar key={entry.visionId} {...entry} maxCount={maxCount} />
          )}
        />
      </Section>
      <YearChecks year={year} />
      <Section title="The goals">
        <ExpandableCard
          items={goals}
          expandLabel="Show more goals"
          renderItem={(goal) => <CompletedGoalRow key={goal.id} goal={goal} isYearHidden />}
        />
      </Section>
    </>
  );
}

function YearChecks({ year }: YearSummaryProps) {
  const { colors } = useTheme();
  const range = getYearRange(year);
  const counts = useAppSelector((state) => selectCheckCountsByDate(state, range));
  const { checkCount, activeDayCount, busiestMonth } = summarizeChecks(counts);

  return (
    <Section title="Check-offs">
      {busiestMonth === null ? (
        <EmptyPrompt
          icon={Repeat}
          title={`No check-offs in ${year}`}
          message="Each routine you check off lights up its day here."
        />
      ) : (
        <Card style={styles.card}>
          <StatRow>
            <Stat value={formatNumber(checkCount)} label="in all" />
            <Stat
              value={formatNumber(activeDayCount)}
              label={pluralizeNoun(activeDayCount, 'active day')}
            />
            <Stat value={formatMonthName(busiestMonth, 'short')} label="best month" />
          </StatRow>
          <HistoryGrid
            range={range}
            counts={counts}
            color={colors.accent}
            label={`${formatCount(checkCount, 'check-off')} on ${formatCount(activeDayCount, 'day')} in ${year}`}
          />
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
