import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import ChevronUp from '@lucide/icons/icons/chevron-up';
import Feather from '@lucide/icons/icons/feather';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { selectOccurrences } from '@/db/selectors/events';
import { selectGoalDiaryEntries } from '@/db/selectors/goalHistory';
import { selectWeekStart } from '@/db/selectors/rows';
import { useGoalHistory } from '@/hooks/goals/useFinalFigures';
import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { IconCircle } from '@/shared/components/IconCircle';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { Touchable } from '@/shared/components/Touchable';
import { applyOpacity } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useIsLargeText, useLineCount, useTheme } from '@/theme/ThemeProvider';
import type { LocalDate } from '@domain/dates/localDate';
import { getActualRange, type CompletedGoal } from '@domain/goals/completedGoals';
import {
  listHighlights,
  listMilestoneNotes,
  listMilestones,
  type Milestone,
} from '@domain/goals/milestones';

import { describeMilestone } from './describeMilestone';

const MARKER_SIZE = 38;

const TITLES = { achieved: 'The way there', abandoned: 'The way you came' };

type GoalTimelineProps = { goal: CompletedGoal; onEditNote: () => void };

export function GoalTimeline({ goal, onEditNote }: GoalTimelineProps) {
  const styles = useStyles();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const history = useGoalHistory(goal);
  const weekStart = useAppSelector(selectWeekStart);
  const occurrences = useAppSelector((state) => selectOccurrences(state, getActualRange(goal)));
  const diaryEntries = useAppSelector((state) => selectGoalDiaryEntries(state, goal), shallowEqual);

  const milestones = listMilestones(history, occurrences, weekStart);
  const highlights = listHighlights(milestones);
  const visibleMilestones = isExpanded ? milestones : highlights;
  const notes = listMilestoneNotes(visibleMilestones, history, diaryEntries);
  const expandAction = {
    label: isExpanded ? 'See less' : `See all ${milestones.length}`,
    icon: isExpanded ? ChevronUp : ChevronDown,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <Section
      title={TITLES[goal.status]}
      action={milestones.length > highlights.length ? expandAction : undefined}
    >
      <Card style={styles.card}>
        {visibleMilestones.map((milestone, index) => (
          <MilestoneRow
            key={milestones.indexOf(milestone)}
            goal={goal}
            milestone={milestone}
            referenceDate={visibleMilestones[index - 1]?.date ?? today}
            note={notes[index]}
          />
        ))}
        <TextButton
          label={goal.closing_note?.trim() ? 'Edit note' : 'Add a note'}
          icon={Feather}
          size="small"
          onPress={onEditNote}
          style={styles.noteButton}
        />
      </Card>
    </Section>
  );
}

type MilestoneRowProps = {
  goal: CompletedGoal;
  milestone: Milestone;
  referenceDate: LocalDate;
  note?: string | null;
};

function MilestoneRow({ goal, milestone, referenceDate, note }: MilestoneRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const weekStart = useAppSelector(selectWeekStart);
  const color = useGoalColor(goal.id);
  const isLargeText = useIsLargeText();
  const { icon, tone, title, detail } = describeMilestone(
    milestone,
    goal,
    referenceDate,
    weekStart,
  );
  const isFinish = milestone.kind === 'finish';
  const noteLineCount = useLineCount(3);
  const litStyle = {
    backgroundColor: color,
    boxShadow: `0 0 10px 1px ${applyOpacity(color, 0.5)}`,
  };

  return (
    <Touchable
      accessibilityHint="Opens this day in the calendar"
      onPress={() => router.navigate(`/calendar?date=${milestone.date}`)}
      style={styles.row}
    >
      <View style={styles.rail}>
        {isFinish && goal.status === 'achieved' ? (
          <View style={[styles.finishMarker, litStyle]}>
            <Icon icon={icon} color={colors.card} strokeWidth={2} />
          </View>
        ) : (
          <IconCircle icon={icon} color={tone ? colors[tone] : color} size={MARKER_SIZE} />
        )}
        {!isFinish && <View style={[styles.line, milestone.kind !== 'break' && litStyle]} />}
      </View>
      <View style={[styles.text, !isFinish && styles.spacedText]}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="detail" tone="secondary">
          {detail}
        </Text>
        {note ? (
          <Text variant="quote" numberOfLines={isFinish ? undefined : noteLineCount}>
            “{note}”
          </Text>
        ) : null}
      </View>
      {!isLargeText && <Icon icon={ChevronRight} tone="muted" />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: { paddingBottom: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.ms },
  rail: { width: MARKER_SIZE, alignItems: 'center' },
  line: { flex: 1, width: 2, opacity: 0.75, backgroundColor: colors.track },
  finishMarker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  text: { flex: 1, gap: spacing.xxs },
  spacedText: { paddingBottom: spacing.md },
  noteButton: { alignSelf: 'flex-start', marginLeft: MARKER_SIZE + spacing.ms },
}));
