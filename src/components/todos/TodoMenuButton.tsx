import Ellipsis from '@lucide/icons/icons/ellipsis';
import { use } from 'react';

import { IconButton } from '@/shared/components/IconButton';
import type { Todo } from '@domain/records/types';

import { DragHandle } from './list/DragHandle';
import { DragControlsContext } from './list/TodoListContext';

type TodoMenuButtonProps = { todo: Todo; onPress: () => void };

/** Opens the row's menu. In a list in manual order it is also the drag handle. */
export function TodoMenuButton({ todo, onPress }: TodoMenuButtonProps) {
  const dragControls = use(DragControlsContext);
  const label = `Actions for ${todo.title}`;
  if (dragControls && !todo.done) {
    return <DragHandle todo={todo} label={label} controls={dragControls} onPress={onPress} />;
  }
  return <IconButton icon={Ellipsis} label={label} variant="plain" onPress={onPress} />;
}
