import CalendarCheck from '@lucide/icons/icons/calendar-check';
import Plus from '@lucide/icons/icons/plus';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useToday } from '@/shared/clock';
import { CardList, type CardListRef, type CardListSection } from '@/shared/components/CardList';
import { Chip } from '@/shared/components/Chip';
import { TextButton } from '@/shared/components/TextButton';
import { spacing } from '@/theme/tokens';
import { groupBy } from '@domain/collections';
import { isGoalOverdue } from '@domain/goals/deadline';
import type { Id } from '@domain/records/ids';
import type { Goal, Vision } from '@domain/records/types';

import { GoalMeasure } from './GoalMeasure';
import { OverdueChoices } from './OverdueChoices';
import { PlanCover } from './PlanCover';
import { ActiveGoalRow } from '../goals/ActiveGoalRow';
import type { GoalAction } from '../goals/GoalActionSheet';

type PlanItem = { type: 'cover' | 'addGoal'; vision: Vision } | { type: 'goal'; goal: Goal };

function buildSections(
  visions: readonly Vision[],
  goals: readonly Goal[],
): CardListSection<PlanItem>[] {
  const goalsByVision = groupBy(goals, (goal) => goal.vision_id);
  return visions.map((vision) => ({
    key: vision.id,
    items: [
      { type: 'cover', vision },
      ...(goalsByVision.get(vision.id) ?? []).map((goal): PlanItem => ({ type: 'goal', goal })),
      { type: 'addGoal', vision },
    ],
  }));
}

type PlanListProps = {
  visions: readonly Vision[];
  goals: readonly Goal[];
  /** The list scrolls to this vision when the id changes. */
  revealedVisionId: Id | undefined;
  empty: ReactElement;
  onEditVision: (vision: Vision) => void;
  onGoalAction: (action: GoalAction) => void;
};

/** One card for each vision. Goals are virtualized individually, so a vision can have any number. */
export function PlanList({
  visions,
  goals,
  revealedVisionId,
  empty,
  onEditVision,
  onGoalAction,
}: PlanListProps) {
  const today = useToday();
  const listRef = useRef<CardListRef<PlanItem>>(null);

  useEffect(() => {
    const list = listRef.current;
    const index = list?.props.data?.findIndex((entry) => entry.sectionKey === revealedVisionId);
    if (index !== undefined && index >= 0) void list?.scrollToIndex({ index });
  }, [revealedVisionId]);

  function renderItem(item: PlanItem) {
    switch (item.type) {
      case 'cover':
        return <PlanCover vision={item.vision} onPress={() => onEditVision(item.vision)} />;
      case 'goal':
        return (
          <>
            <ActiveGoalRow goal={item.goal} />
            <GoalMeasure goal={item.goal} onAction={onGoalAction} />
            {isGoalOverdue(item.goal, today) && (
              <OverdueChoices goal={item.goal} onAction={onGoalAction} />
            )}
          </>
        );
      case 'addGoal':
        return (
          <TextButton
            label="Add a goal"
            aria-label={`Add a goal to ${item.vision.title}`}
            icon={Plus}
            size="small"
            tone="secondary"
            onPress={() => router.push(`/goals/new?visionId=${item.vision.id}`)}
            style={styles.addGoal}
          />
        );
    }
  }

  const isEmpty = visions.length === 0;
  const weekReview = (
    <Chip
      label="Week in review"
      icon={CalendarCheck}
      onPress={() => router.push('/week-in-review')}
      style={isEmpty ? styles.footerChip : styles.headerChip}
    />
  );

  return (
    <CardList
      ref={listRef}
      sections={buildSections(visions, goals)}
      getKey={(item) => (item.type === 'goal' ? item.goal.id : item.type)}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      header={isEmpty ? undefined : weekReview}
      footer={isEmpty ? weekReview : undefined}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({
  headerChip: { alignSelf: 'flex-start' },
  footerChip: { alignSelf: 'center' },
  addGoal: {
    justifyContent: 'flex-start',
    paddingHorizontal: spacing.md,
    outlineOffset: -spacing.xs,
  },
});
