import { View } from 'react-native';

import { useFinalFigures } from '@/hooks/goals/useFinalFigures';
import { Divider } from '@/shared/components/Divider';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/theme/createStyles';
import type { CompletedGoal } from '@domain/goals/completedGoals';

import { CompletedGoalRow } from '../goals/CompletedGoalRow';
import { GoalFigures } from '../goals/GoalFigures';
import { OutcomeText } from '../goals/OutcomeText';

type FeaturedGoalProps = { goal: CompletedGoal };

/** The row of the latest achievement, with its figures and note. */
export function FeaturedGoal({ goal }: FeaturedGoalProps) {
  const styles = useStyles();
  const figures = useFinalFigures(goal);

  return (
    <>
      <CompletedGoalRow
        goal={goal}
        titleVariant="button"
        titleLineCount={4}
        hasChevron={false}
        meta={<OutcomeText goal={goal} />}
      />
      <View style={styles.details}>
        <Divider />
        <GoalFigures figures={figures} />
        {goal.closing_note ? (
          <Text variant="quote" tone="secondary" numberOfLines={3}>
            “{goal.closing_note}”
          </Text>
        ) : null}
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  details: { gap: spacing.ms, padding: spacing.md, paddingTop: 0 },
}));
