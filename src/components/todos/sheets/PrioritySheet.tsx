import Flag from '@lucide/icons/icons/flag';

import { MenuSheet } from '@/shared/components/sheet/MenuSheet';
import { useTheme } from '@/theme/ThemeProvider';
import { PRIORITIES, type Priority } from '@domain/records/constants';
import { PRIORITY_LABELS } from '@domain/todos/labels';

import { PRIORITY_TONES } from '../priorityTones';

type PrioritySheetProps = {
  value: Priority | undefined;
  onSelect: (priority: Priority) => void;
  onClose: () => void;
};

export function PrioritySheet({ value, onSelect, onClose }: PrioritySheetProps) {
  const { colors } = useTheme();
  const items = [...PRIORITIES].reverse().map((priority) => ({
    label: PRIORITY_LABELS[priority],
    icon: Flag,
    iconColor: colors[PRIORITY_TONES[priority]],
    isSelected: priority === value,
    onPress: () => onSelect(priority),
  }));
  return <MenuSheet title="Priority" items={items} onClose={onClose} />;
}
