import { useLocalSearchParams } from 'expo-router';

import { TodoEditor } from '@/components/todos/editor/TodoEditor';
import { isValidDate } from '@domain/dates/localDate';

export function NewTodoScreen() {
  const { date, goalId } = useLocalSearchParams<{ date?: string; goalId?: string }>();
  const defaults = { date: date && isValidDate(date) ? date : null, goalId: goalId ?? null };
  return <TodoEditor defaults={defaults} />;
}
