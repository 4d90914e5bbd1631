import Hash from '@lucide/icons/icons/hash';
import { useState } from 'react';

import { selectTodoLists } from '@/db/selectors/todoLists';
import { useAppSelector } from '@/hooks/store';
import { PickerButton } from '@/shared/components/fields/PickerButton';
import { useTheme } from '@/theme/ThemeProvider';
import type { Id } from '@domain/records/ids';
import { findListById } from '@domain/todos/namedLists';
import { getVisionColor } from '@domain/visions/visionColor';

import { ListPickerSheet } from '../sheets/ListPickerSheet';

type ListFieldProps = { value: Id | null; onChange: (listId: Id | null) => void };

/** Renders nothing for a user without lists. */
export function ListField({ value, onChange }: ListFieldProps) {
  const { visionColors } = useTheme();
  const lists = useAppSelector(selectTodoLists);
  const [isOpen, setIsOpen] = useState(false);
  const list = findListById(lists, value);
  if (lists.length === 0 && !isOpen) return null;

  return (
    <PickerButton
      label="List"
      icon={Hash}
      iconColor={list && visionColors[getVisionColor(list)]}
      text={list?.title ?? null}
      placeholder="No list"
      onPress={() => setIsOpen(true)}
    >
      {isOpen && (
        <ListPickerSheet
          title="List"
          value={list?.id ?? null}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerButton>
  );
}
