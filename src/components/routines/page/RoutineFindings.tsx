import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { MoodIcon } from '@/components/diary/MoodIcon';
import { selectRangeDiaryEntries } from '@/db/selectors/diary';
import { selectWeekStart } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { WeekdayNames } from '@/shared/components/pickers/WeekdayNames';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import { formatNumber, formatWeekdayName } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import { sumBy } from '@domain/collections';
import {
  findMoodFinding,
  findSampleRange,
  findWeekdayFinding,
  type MoodFinding,
  type WeekdayFinding,
} from '@domain/routines/findings';
import type { RoutineLog } from '@domain/routines/routineLog';
import { formatList, pluralizeNoun } from '@domain/text/text';

const BAR_WIDTH = 22;
const MAX_BAR_HEIGHT = 48;
const MOOD_ICON_SIZE = 38;

type RoutineFindingsProps = { log: RoutineLog; color: string };

/** Renders nothing until there are enough days for a finding. */
export function RoutineFindings({ log, color }: RoutineFindingsProps) {
  const today = useToday();
  const weekStart = useAppSelector(selectWeekStart);
  const range = findSampleRange(log, today);
  const entries = useAppSelector(
    (state) => (range ? selectRangeDiaryEntries(state, range) : []),
    shallowEqual,
  );
  const weekdayFinding = findWeekdayFinding(log, today, weekStart);
  const moodFinding = findMoodFinding(log, entries, today);
  if (!weekdayFinding && !moodFinding) return null;

  return (
    <Section title="What your days say">
      <Card variant="list">
        {weekdayFinding && <WeekdayBars finding={weekdayFinding} color={color} />}
        {moodFinding && <MoodRow {...moodFinding} />}
      </Card>
    </Section>
  );
}

function describeWeekdayFinding({ kind, outliers }: WeekdayFinding): string {
  if (outliers.length === 0) return 'No one day of the week stands out.';
  const names = formatList(outliers.map(({ weekday }) => formatWeekdayName(weekday)));
  const subject = `${names} ${outliers.length === 1 ? 'is' : 'are'}`;
  const checkCount = sumBy(outliers, (outlier) => outlier.checkCount);
  const dayCount = sumBy(outliers, (outlier) => outlier.dayCount);
  return kind === 'hardest'
    ? `${subject} hardest: ${checkCount} of ${dayCount} kept.`
    : `${subject} your usual ${pluralizeNoun(outliers.length, 'day')}: ${checkCount} of ${dayCount}.`;
}

function WeekdayBars({ finding, color }: { finding: WeekdayFinding; color: string }) {
  const styles = useStyles();
  const { counts, kind, outliers } = finding;
  const hardestWeekdays = kind === 'hardest' ? outliers.map(({ weekday }) => weekday) : [];
  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.bars}>
        {counts.map(({ weekday, share }) => (
          <View
            key={weekday}
            style={[
              styles.bar,
              share > 0 && { height: share * MAX_BAR_HEIGHT, backgroundColor: color },
              hardestWeekdays.includes(weekday) && styles.hardest,
            ]}
          />
        ))}
      </View>
      <WeekdayNames />
      <Text variant="detail" tone="secondary" style={styles.caption}>
        {describeWeekdayFinding(finding)}
      </Text>
    </View>
  );
}

function describeMoodDifference(difference: number): string {
  if (difference === 0) return 'The same mood either way';
  return `${difference > 0 ? 'Higher' : 'Lower'} mood on days with it`;
}

function MoodRow({ checked, unchecked }: MoodFinding) {
  return (
    <ListRow
      title={describeMoodDifference(checked.meanMood - unchecked.meanMood)}
      meta={`Mood ${formatNumber(checked.meanMood)} on ${checked.dayCount} days with, ${formatNumber(unchecked.meanMood)} on ${unchecked.dayCount} without`}
      picture={<MoodIcon mood={Math.round(checked.meanMood)} size={MOOD_ICON_SIZE} />}
    />
  );
}

const useStyles = createStyles(({ colors, opacity, radius, spacing }) => ({
  chart: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.ms },
  bars: {
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
  },
  bar: {
    width: BAR_WIDTH,
    minHeight: spacing.xs,
    borderRadius: radius.small,
    backgroundColor: colors.track,
  },
  hardest: { opacity: opacity.disabled },
  caption: { marginTop: spacing.xs, paddingHorizontal: spacing.ms },
}));
