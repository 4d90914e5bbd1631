import Target from '@lucide/icons/icons/target';

import { selectGoals } from '@/db/selectors/goals';
import { selectVisions } from '@/db/selectors/visions';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { SelectField } from '@/shared/components/fields/SelectField';
import type { SelectOption } from '@/shared/components/fields/SelectOptionCell';
import { useTheme } from '@/theme/ThemeProvider';
import type { Id } from '@domain/records/ids';
import { getVisionColor } from '@domain/visions/visionColor';

import { describeGoalDetail } from './describeGoal';

type GoalSelectFieldProps = {
  value: Id | null | undefined;
  onChange: (value: Id | null) => void;
  error?: string;
  /** Adds `nullOption`, which by default is "No goal". */
  isOptional?: boolean;
  nullOption?: SelectOption<null>;
};

/** Offers the active goals and the current one, in the order of their visions. */
export function GoalSelectField({
  isOptional = false,
  nullOption,
  ...fieldProps
}: GoalSelectFieldProps) {
  const { colors, visionColors } = useTheme();
  const today = useToday();
  const noGoalOption = {
    value: null,
    label: 'No goal',
    icon: Target,
    color: colors.muted,
    isPlaceholder: true,
  };
  const visions = useAppSelector(selectVisions);
  const goals = useAppSelector(selectGoals).filter(
    (goal) => goal.status === 'active' || goal.id === fieldProps.value,
  );
  const options = visions.flatMap((vision) =>
    goals
      .filter((goal) => goal.vision_id === vision.id)
      .map((goal) => ({
        value: goal.id,
        label: goal.title,
        detail: describeGoalDetail(goal, vision.title, today),
        icon: Target,
        color: visionColors[getVisionColor(vision)],
      })),
  );

  return (
    <SelectField<Id | null>
      label="Goal"
      placeholder="Choose a goal"
      options={isOptional ? [nullOption ?? noGoalOption, ...options] : options}
      {...fieldProps}
    />
  );
}
