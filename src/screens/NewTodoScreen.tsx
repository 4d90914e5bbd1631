import { useLocalSearchParams } from 'expo-router';

import { useDateParam } from '@/hooks/calendar/useDateParam';
import { TodoEditor } from '@/components/todos/editor/TodoEditor';

export function NewTodoScreen() {
  const date = useDateParam();
  const { goalId } = useLocalSearchParams<{ goalId?: string }>();
  const defaults = { date, goalId: goalId ?? null };
  return <TodoEditor defaults={defaults} />;
}
