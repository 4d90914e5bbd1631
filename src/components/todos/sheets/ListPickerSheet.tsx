import CircleDashed from '@lucide/icons/icons/circle-dashed';
import Hash from '@lucide/icons/icons/hash';
import Plus from '@lucide/icons/icons/plus';
import { useRef, useState } from 'react';

import { selectTodoLists } from '@/db/selectors/todoLists';
import { useAppSelector } from '@/hooks/store';
import { MenuSheet, type MenuItem } from '@/shared/components/sheet/MenuSheet';
import type { SheetHandle } from '@/shared/components/sheet/Sheet';
import { TextButton } from '@/shared/components/TextButton';
import { useTheme } from '@/theme/ThemeProvider';
import type { Id } from '@domain/records/ids';
import { findListById } from '@domain/todos/namedLists';
import { getVisionColor } from '@domain/visions/visionColor';

import { ListSheet } from '../namedLists/ListSheet';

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
  const sheetRef = useRef<SheetHandle>(null);
  const [isCreatingList, setIsCreatingList] = useState(false);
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
    isSelected: list === findListById(lists, value),
    onPress: () => onSelect(list.id),
  }));

  return (
    <MenuSheet ref={sheetRef} items={[nullItem, ...listItems]} {...props}>
      <TextButton label="New list" icon={Plus} onPress={() => setIsCreatingList(true)} />
      {isCreatingList && (
        <ListSheet
          onCreated={(list) => sheetRef.current?.close(() => onSelect(list.id))}
          onClose={() => setIsCreatingList(false)}
        />
      )}
    </MenuSheet>
  );
}
