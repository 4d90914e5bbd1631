import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { MoodIcon } from '@/components/diary/MoodIcon';
import { describeGoalCompletion } from '@/components/goals/describeGoal';
import { selectRangeDiaryEntries } from '@/db/selectors/diary';
import { selectRangeDoneTodoCount } from '@/db/selectors/followThrough';
import { selectLogsInRange } from '@/db/selectors/routines';
import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { useAppSelector } from '@/hooks/store';
import { Scene } from '@/shared/art/Scene';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Ring } from '@/shared/components/Ring';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import { formatWeekdayName } from '@/shared/format';
import { DarkThemeScope } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { MAX_GRID_FONT_SCALE } from '@/theme/typography';
import { getWeekday, listDates, type DateRange, type LocalDate } from '@domain/dates/localDate';
import { getMoodLabel } from '@domain/diary/moods';
import {
  describeCheckTotals,
  getMeanMood,
  getPreviousWeek,
  listGoalWeeks,
  sumChecks,
  type CheckTotals,
  type GoalWeek,
} from '@domain/followThrough/weekReview';
import { isCompleted } from '@domain/goals/completedGoals';
import { formatCount } from '@domain/text/text';

const MOOD_ICON_SIZE = 32;

function getKeptShare({ keptCount, plannedCount }: CheckTotals): number {
  return Math.min(keptCount / Math.max(plannedCount, 1), 1);
}

type WeekProps = { week: DateRange };

/** The check-offs, to-dos and moods of `week`, each beside those of the week before. */
export function WeekFigures({ week }: WeekProps) {
  const today = useToday();
  const previousWeek = getPreviousWeek(week);
  const logs = useAppSelector((state) =>
    selectLogsInRange(state, { start: previousWeek.start, end: week.end }),
  );
  const todoCount = useAppSelector((state) => selectRangeDoneTodoCount(state, week));
  const previousTodoCount = useAppSelector((state) =>
    selectRangeDoneTodoCount(state, previousWeek),
  );
  const totals = sumChecks(logs, week, today);
  const goalWeeks = listGoalWeeks(logs, week, today);

  return (
    <>
      <Card variant="flush" style={styles.banner}>
        <Scene seed={week.start} color="teal" progress={getKeptShare(totals)} style={styles.scene}>
          <DarkThemeScope>
            <View accessible>
              <Text variant="display">{describeCheckTotals(totals)}</Text>
              <Comparison value={describeCheckTotals(sumChecks(logs, previousWeek, today))} />
            </View>
            <View accessible>
              <Text variant="heading">{`${formatCount(todoCount, 'to-do')} done`}</Text>
              <Comparison value={String(previousTodoCount)} />
            </View>
          </DarkThemeScope>
        </Scene>
      </Card>
      {goalWeeks.length > 0 && (
        <Section title="Goals">
          <Card variant="list">
            {goalWeeks.map((goalWeek) => (
              <GoalWeekRow key={goalWeek.goal.id} {...goalWeek} />
            ))}
          </Card>
        </Section>
      )}
      <WeekMoods week={week} />
    </>
  );
}

function Comparison({ value }: { value: string }) {
  return <Text variant="detail" tone="secondary">{`Week before: ${value}`}</Text>;
}

function GoalWeekRow({ goal, totals, previousTotals }: GoalWeek) {
  const today = useToday();
  const color = useGoalColor(goal.id);
  return (
    <View style={styles.goal}>
      <View>
        <Text variant="rowTitle">{goal.title}</Text>
        {isCompleted(goal) && (
          <Text variant="detail" tone="secondary">
            {describeGoalCompletion(goal, today)}
          </Text>
        )}
      </View>
      <ProgressBar label={goal.title} progress={getKeptShare(totals)} color={color} />
      <View style={styles.comparisonRow}>
        <Text variant="label" color={color}>
          {describeCheckTotals(totals)}
        </Text>
        <Comparison value={describeCheckTotals(previousTotals)} />
      </View>
    </View>
  );
}

function WeekMoods({ week }: WeekProps) {
  const entries = useAppSelector((state) => selectRangeDiaryEntries(state, week), shallowEqual);
  const previousLabel = useAppSelector((state) =>
    getMoodLabel(getMeanMood(selectRangeDiaryEntries(state, getPreviousWeek(week)))),
  );
  const label = getMoodLabel(getMeanMood(entries));
  const getMood = (date: LocalDate) => entries.find((entry) => entry.date === date)?.mood ?? null;

  return (
    <Section title="Moods">
      <Card style={styles.moods}>
        <View style={styles.days}>
          {listDates(week).map((date) => (
            <DayMood key={date} date={date} mood={getMood(date)} />
          ))}
        </View>
        <View style={styles.comparisonRow}>
          <Text variant="label">{label ? `${label} on average` : 'No moods noted'}</Text>
          {previousLabel !== undefined && <Comparison value={previousLabel} />}
        </View>
      </Card>
    </Section>
  );
}

function DayMood({ date, mood }: { date: LocalDate; mood: number | null }) {
  const weekday = getWeekday(date);
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatWeekdayName(weekday)}: ${getMoodLabel(mood) ?? 'no mood'}`}
      style={styles.day}
    >
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
        {formatWeekdayName(weekday, 'narrow')}
      </Text>
      {mood === null ? (
        <Ring progress={null} size={MOOD_ICON_SIZE} strokeWidth={1.5} />
      ) : (
        <MoodIcon mood={mood} size={MOOD_ICON_SIZE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.xs },
  scene: { gap: spacing.ms, padding: spacing.md },
  goal: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.ms },
  comparisonRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.ms,
  },
  moods: { gap: spacing.ms },
  days: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: spacing.xs },
});
