import ArrowDown from '@lucide/icons/icons/arrow-down';
import ArrowUp from '@lucide/icons/icons/arrow-up';
import Pencil from '@lucide/icons/icons/pencil';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectTodoLists } from '@/db/selectors/todoLists';
import { selectOpenTodos } from '@/db/selectors/todos';
import { useAppSelector } from '@/hooks/store';
import { useCommit } from '@/hooks/useCommit';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet, type SheetHandle } from '@/shared/components/sheet/Sheet';
import { formatNumber } from '@/shared/format';
import { spacing } from '@/theme/tokens';
import { groupBy } from '@domain/collections';
import { reorderList } from '@domain/todos/manualOrder';
import { indexListsById, type NamedList } from '@domain/todos/namedLists';

import { ListDot } from '../ListDot';
import { ListSheet } from './ListSheet';

const MOVES = [
  { direction: 'up', icon: ArrowUp, offset: -1 },
  { direction: 'down', icon: ArrowDown, offset: 1 },
];

type ManageListsSheetProps = { onClose: () => void };

/** Reorders the lists, and opens one for editing. */
export function ManageListsSheet({ onClose }: ManageListsSheetProps) {
  const sheetRef = useRef<SheetHandle>(null);
  const commit = useCommit();
  const lists = useAppSelector(selectTodoLists);
  const openTodos = useAppSelector(selectOpenTodos);
  const listsById = indexListsById(lists);
  const todosByList = groupBy(openTodos, (todo) => listsById.get(todo.list_id));
  const [editedList, setEditedList] = useState<NamedList | null>(null);

  return (
    <Sheet ref={sheetRef} title="Lists" onClose={onClose}>
      <View style={styles.rows}>
        {lists.map((list, index) => (
          <ListRow
            key={list.id}
            aria-label={`Edit ${list.title}`}
            title={list.title}
            meta={`${formatNumber(todosByList.get(list)?.length ?? 0)} open`}
            prefix={<ListDot list={list} />}
            suffix={<Icon icon={Pencil} />}
            action={
              <View style={styles.buttons}>
                {MOVES.map(({ direction, icon, offset }) => (
                  <IconButton
                    key={direction}
                    icon={icon}
                    label={`Move ${list.title} ${direction}`}
                    variant="plain"
                    disabled={!lists[index + offset]}
                    onPress={() => commit(reorderList(lists, index, index + offset))}
                  />
                ))}
              </View>
            }
            onPress={() => setEditedList(list)}
          />
        ))}
      </View>
      {editedList && (
        <ListSheet
          list={editedList}
          // An open sheet would cover the toast that offers Undo.
          onDeleted={() => sheetRef.current?.close()}
          onClose={() => setEditedList(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.md },
  buttons: { flexDirection: 'row' },
});
