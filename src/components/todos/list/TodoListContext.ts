import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { MenuItem } from '@/shared/components/sheet/MenuSheet';
import type { Todo } from '@domain/records/types';

export type DragControls = {
  /** `translation` is the vertical distance that the finger has moved since the drag started. */
  startDrag: (todo: Todo, translation: SharedValue<number>) => void;
  endDrag: (isDropped: boolean) => void;
};

/** What the full list adds to a row's menu. */
export const MenuItemsContext = createContext<(todo: Todo) => MenuItem[]>(() => []);

/** Null unless the row is in the full list, and that list is in manual order. */
export const DragControlsContext = createContext<DragControls | null>(null);
