import CircleDashed from '@lucide/icons/icons/circle-dashed';
import Hash from '@lucide/icons/icons/hash';

import { selectTodoLists } from '@/db/selectors/todoLists';
import { useAppSelector } from '@/hooks/store';
import { MenuSheet, type MenuItem } from '@/shared/components/sheet/MenuSheet';
import { useTheme } from '@/theme/ThemeProvider';
import type { Id } from '@domain/records/ids';
import { getVisionColor } from '@domain/visions/visionColor';

type ListPickerSheetProps = {
  title: string;
  /** Undefined marks no option as selected. */
  value: Id | null | undefined;
  onSelect: (listId: Id | null) => void;
  onClose: () => void;
};

export function ListPickerSheet({ value, onSelect, ...props }: ListPickerSheetProps) {
  const { colors, visionColors } = useTheme();
  const lists = useAppSelector(selectTodoLists);
  const nullItem: MenuItem = {
    label: 'No list',
    icon: CircleDashed,
    iconColor: colors.muted,
    isSelected: value === null,
    onPress: () => onSelect(null),
  };
  const listItems = lists.map((list): MenuItem => ({
    label: list.title,
    icon: Hash,
    iconColor: visionColors[getVisionColor(list)],
    isSelected: value === list.id,
    onPress: () => onSelect(list.id),
  }));
  return <MenuSheet items={[nullItem, ...listItems]} {...props} />;
}
