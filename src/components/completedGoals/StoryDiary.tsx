import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { selectGoalDiaryEntries } from '@/db/selectors/goalHistory';
import { useAppSelector } from '@/hooks/store';
import { Card } from '@/shared/components/Card';
import { ExpandableCard } from '@/shared/components/ExpandableCard';
import { Section } from '@/shared/components/Section';
import { spacing } from '@/theme/tokens';
import { getActualRange, type CompletedGoal } from '@domain/goals/completedGoals';
import { formatCount } from '@domain/text/text';

import { DiaryRow } from '../diary/DiaryRow';
import { MoodLine } from '../diary/MoodLine';

type StoryDiaryProps = { goal: CompletedGoal };

export function StoryDiary({ goal }: StoryDiaryProps) {
  const entries = useAppSelector((state) => selectGoalDiaryEntries(state, goal), shallowEqual);
  if (entries.length === 0) return null;

  return (
    <Section title="From your diary" detail={formatCount(entries.length, 'entry', 'entries')}>
      {entries.some((entry) => entry.mood !== null) && (
        <Card style={styles.moods}>
          <MoodLine range={getActualRange(goal)} />
        </Card>
      )}
      <ExpandableCard
        items={entries}
        expandLabel="Show more entries"
        renderItem={(entry) => <DiaryRow key={entry.id} entry={entry} />}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ moods: { marginBottom: spacing.ms } });
