import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { MenuItem } from '@/shared/components/sheet/MenuSheet';
import type { Todo } from '@domain/records/types';

export type DragControls = {
  /** `translation` is the vertical distance that the finger has moved since the drag started. */
  startDrag: (todo: Todo, translation: SharedValue<number>) => void;
  endDrag: (isDropped: boolean) => void;
};

type TodoListContextValue = {
  listMenuItems: (todo: Todo) => MenuItem[];
  /** Null unless the list is in manual order. */
  dragControls: DragControls | null;
};

/** What the full list adds to its rows. Null for a row on any other screen. */
export const TodoListContext = createContext<TodoListContextValue | null>(null);
