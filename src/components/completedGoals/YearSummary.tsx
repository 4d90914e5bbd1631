import Repeat from '@lucide/icons/icons/repeat';
import Trophy from '@lucide/icons/icons/trophy';
import { StyleSheet } from 'react-native';

import { selectRangeDiaryEntries } from '@/db/selectors/diary';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { EmptyPrompt } from '@/shared/components/EmptyPrompt';
import { ExpandableCard } from '@/shared/components/ExpandableCard';
import { Section } from '@/shared/components/Section';
import { Stat } from '@/shared/components/Stat';
import { formatMonthName, formatNumber } from '@/shared/format';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { getEarliestDate } from '@domain/dates/localDate';
import type { YearActivity } from '@domain/goals/yearActivity';
import { getYearRange, summarizeChecks, type YearReview } from '@domain/goals/yearReview';
import { formatCount, pluralizeNoun } from '@domain/text/text';

import { MonthBars } from './MonthBars';
import { VisionOutcomeBar } from './VisionOutcomeBar';
import { listYearFigures, YearHighlights } from './YearHighlights';
import { MoodLine } from '../diary/MoodLine';
import { CompletedGoalRow } from '../goals/CompletedGoalRow';
import { FigureGrid } from '../goals/GoalFigures';
import { StatRow } from '../goals/StatRow';
import { HistoryGrid } from '../routines/HistoryGrid';

type YearSummaryProps = { year: number; review: YearReview; activity: YearActivity };

export function YearSummary({ year, review, activity }: YearSummaryProps) {
  const figures = listYearFigures(activity);
  const today = useToday();
  const { start, end } = getYearRange(year);
  const range = { start, end: getEarliestDate(end, today) };
  const hasMoods = useAppSelector((state) =>
    selectRangeDiaryEntries(state, range).some((entry) => entry.mood !== null),
  );

  return (
    <>
      {figures.length > 0 && (
        <Card>
          <FigureGrid figures={figures} />
        </Card>
      )}
      <YearGoals year={year} review={review} />
      <YearHighlights activity={activity} />
      <YearChecks year={year} counts={activity.checkCounts} />
      {hasMoods && (
        <Section title="Moods">
          <Card>
            <MoodLine range={range} />
          </Card>
        </Section>
      )}
    </>
  );
}

function YearGoals({ year, review }: { year: number; review: YearReview }) {
  const { goals, byMonth, byVision } = review;
  const maxCount = Math.max(...byVision.map((entry) => entry.goals.length));

  if (goals.length === 0) {
    return (
      <Section title="The goals">
        <EmptyPrompt
          icon={Trophy}
          title={`No goals closed in ${year}`}
          message="Goals you achieve or let go appear here, by month and by vision."
        />
      </Section>
    );
  }

  return (
    <>
      <Section title="The goals" detail={`${formatCount(goals.length, 'goal')} closed`}>
        <ExpandableCard
          items={goals}
          expandLabel="Show more goals"
          renderItem={(goal) => <CompletedGoalRow key={goal.id} goal={goal} isYearHidden />}
        />
      </Section>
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
    </>
  );
}

function YearChecks({ year, counts }: { year: number; counts: YearActivity['checkCounts'] }) {
  const { colors } = useTheme();
  const range = getYearRange(year);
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
