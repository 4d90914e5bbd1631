import { useLocalSearchParams } from 'expo-router';

import { TodoEditor } from '@/components/todos/editor/TodoEditor';
import { useDateParam } from '@/hooks/calendar/useDateParam';

export function NewTodoScreen() {
  const date = useDateParam();
  const { goalId } = useLocalSearchParams<{ goalId?: string }>();
  const defaults = { date, goalId: goalId ?? null };
  return <TodoEditor defaults={defaults} />;
}
