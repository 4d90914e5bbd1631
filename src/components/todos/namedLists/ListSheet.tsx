import Trash from '@lucide/icons/icons/trash';
import { useRef } from 'react';

import { useListForm } from '@/hooks/todos/useListForm';
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete';
import { Button } from '@/shared/components/Button';
import { TitleField } from '@/shared/components/fields/TitleField';
import { Sheet, type SheetHandle } from '@/shared/components/sheet/Sheet';
import { TextButton } from '@/shared/components/TextButton';
import type { TodoListRow } from '@domain/records/types';
import { listRowIds, type NamedList } from '@domain/todos/namedLists';
import { getVisionColor } from '@domain/visions/visionColor';

import { VisionColorField } from '../../visions/VisionColorField';

type ListSheetProps = {
  /** Omit it to create a list. */
  list?: NamedList;
  /** Runs after the sheet has closed. */
  onCreated?: (list: TodoListRow) => void;
  /** Runs after the sheet has closed. */
  onDeleted?: () => void;
  onClose: () => void;
};

export function ListSheet({ list, onCreated, onDeleted, onClose }: ListSheetProps) {
  const sheetRef = useRef<SheetHandle>(null);
  const form = useListForm(list);
  const deleteList = useConfirmedDelete('todo_lists');

  async function saveAndClose() {
    const savedList = await form.saveList();
    if (savedList) sheetRef.current?.close(list ? undefined : () => onCreated?.(savedList));
  }

  async function deleteAndClose(savedList: NamedList) {
    const message = 'Its to-dos are kept, without a list.';
    const isDeleted = await deleteList(savedList, message, listRowIds(savedList));
    if (isDeleted) sheetRef.current?.close(onDeleted);
  }

  return (
    <Sheet
      ref={sheetRef}
      title={list ? 'Edit list' : 'New list'}
      isDirty={form.isDirty}
      footer={<Button label="Save list" onPress={saveAndClose} />}
      onClose={onClose}
    >
      <TitleField
        label="Name"
        placeholder="Work, Home, Shopping…"
        autoFocus={!list}
        onSubmitEditing={saveAndClose}
        {...form.getFieldProps('title')}
        error={form.titleError}
      />
      <VisionColorField
        value={getVisionColor(form.values)}
        onChange={(color) => form.setFields({ color })}
      />
      {list && (
        <TextButton
          label="Delete list"
          icon={Trash}
          tone="danger"
          onPress={() => deleteAndClose(list)}
        />
      )}
    </Sheet>
  );
}
