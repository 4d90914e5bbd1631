import Plus from '@lucide/icons/icons/plus';
import Sparkle from '@lucide/icons/icons/sparkle';
import Target from '@lucide/icons/icons/target';
import { router } from 'expo-router';
import { useState } from 'react';

import { GoalActionSheet, type GoalAction } from '@/components/goals/GoalActionSheet';
import { CompletedGoalsButton } from '@/components/plan/CompletedGoalsButton';
import { PlanList } from '@/components/plan/PlanList';
import { VisionSheet } from '@/components/visions/VisionSheet';
import { selectActiveGoals } from '@/db/selectors/goals';
import { selectActiveVisions, selectVisions } from '@/db/selectors/visions';
import { useAppSelector } from '@/hooks/store';
import { EmptyArt } from '@/shared/art/EmptyArt';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { MenuSheet } from '@/shared/components/sheet/MenuSheet';
import { TitleBar } from '@/shared/components/TitleBar';
import { useIsNarrowWindow } from '@/theme/ThemeProvider';
import type { Id } from '@domain/records/ids';
import { formatCount } from '@domain/text/text';

/** On a small phone, the empty state's button must still end above the Completed button. */
const PICTURE_SIZES = { regular: 148, narrow: 80 };

export function PlanScreen() {
  const isNarrow = useIsNarrowWindow();
  const visions = useAppSelector(selectActiveVisions);
  const goals = useAppSelector(selectActiveGoals);
  const hasAnyVision = useAppSelector((state) => selectVisions(state).length > 0);
  const [addedVisionId, setAddedVisionId] = useState<Id>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [visionSheet, setVisionSheet] = useState<{ visionId?: Id } | null>(null);
  const [goalAction, setGoalAction] = useState<GoalAction | null>(null);
  const addVision = () => setVisionSheet({});
  const counts = `${formatCount(visions.length, 'vision')} · ${formatCount(goals.length, 'goal')} under way`;

  return (
    <Screen
      title="Plan"
      isScrollable={false}
      header={
        <TitleBar
          variant="large"
          title="Plan"
          subtitle={visions.length > 0 ? counts : 'From the dream to the day'}
          trailing={
            <IconButton
              icon={Plus}
              label="Add a vision or goal"
              onPress={() => setIsMenuOpen(true)}
            />
          }
        />
      }
      floating={<CompletedGoalsButton />}
    >
      <PlanList
        visions={visions}
        goals={goals}
        revealedVisionId={addedVisionId}
        onEditVision={(vision) => setVisionSheet({ visionId: vision.id })}
        onGoalAction={setGoalAction}
        empty={
          <EmptyState
            picture={
              <EmptyArt
                kind="visions"
                size={isNarrow ? PICTURE_SIZES.narrow : PICTURE_SIZES.regular}
              />
            }
            title="Where would you like to go?"
            message="Write down a vision, then set the goals that lead there. The path lights up as you go."
            action={{
              label: hasAnyVision ? 'Write your next vision' : 'Write your first vision',
              onPress: addVision,
            }}
          />
        }
      />
      {isMenuOpen && (
        <MenuSheet
          title="Add to your plan"
          items={[
            {
              label: 'New vision',
              detail: 'A dream to keep in sight',
              icon: Sparkle,
              onPress: addVision,
            },
            {
              label: 'New goal',
              detail: 'A step towards it, with a deadline',
              icon: Target,
              onPress: () => router.push('/goals/new'),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {visionSheet && (
        <VisionSheet
          {...visionSheet}
          onSaved={visionSheet.visionId ? undefined : ({ id }) => setAddedVisionId(id)}
          onClose={() => setVisionSheet(null)}
        />
      )}
      {goalAction && <GoalActionSheet {...goalAction} onClose={() => setGoalAction(null)} />}
    </Screen>
  );
}
