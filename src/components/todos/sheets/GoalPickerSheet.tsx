import CircleDashed from '@lucide/icons/icons/circle-dashed';
import Target from '@lucide/icons/icons/target';

import { describeGoalDetail } from '@/components/goals/describeGoal';
import { selectVisions } from '@/db/selectors/visions';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { MenuSheet, type MenuItem } from '@/shared/components/sheet/MenuSheet';
import { useTheme } from '@/theme/ThemeProvider';
import type { Id } from '@domain/records/ids';
import type { Goal } from '@domain/records/types';
import { getVisionColor } from '@domain/visions/visionColor';

type GoalPickerSheetProps = {
  title: string;
  goals: readonly Goal[];
  /** The label of the option that selects null. */
  nullLabel: string;
  /** Undefined marks no option as selected. */
  value: Id | null | undefined;
  onSelect: (goalId: Id | null) => void;
  onClose: () => void;
};

export function GoalPickerSheet({
  goals,
  nullLabel,
  value,
  onSelect,
  ...props
}: GoalPickerSheetProps) {
  const { colors, visionColors } = useTheme();
  const today = useToday();
  const visions = useAppSelector(selectVisions);
  const nullItem: MenuItem = {
    label: nullLabel,
    icon: CircleDashed,
    iconColor: colors.muted,
    isSelected: value === null,
    onPress: () => onSelect(null),
  };
  const goalItems = goals.map((goal): MenuItem => {
    const vision = visions.find(({ id }) => id === goal.vision_id);
    return {
      label: goal.title,
      detail: describeGoalDetail(goal, vision?.title, today),
      icon: Target,
      iconColor: visionColors[getVisionColor(vision)],
      isSelected: value === goal.id,
      onPress: () => onSelect(goal.id),
    };
  });
  return <MenuSheet items={[nullItem, ...goalItems]} {...props} />;
}
