import Coffee from '@lucide/icons/icons/coffee';
import Hash from '@lucide/icons/icons/hash';
import NotebookPen from '@lucide/icons/icons/notebook-pen';
import TrendingUp from '@lucide/icons/icons/trending-up';

import { LIST_DESCRIPTORS } from '../info/listDescriptors';

/** The heading, icon and color of each searched table. */
export const RESULT_KINDS = {
  ...LIST_DESCRIPTORS,
  todo_lists: { label: 'Lists', icon: Hash, color: 'gold' },
  goal_entries: { label: 'Goal entries', icon: TrendingUp, color: LIST_DESCRIPTORS.goals.color },
  routine_days: { label: 'Logged days', icon: NotebookPen, color: 'teal' },
  breaks: { label: 'Breaks', icon: Coffee, color: 'teal' },
} as const;
