import { useLocalSearchParams } from 'expo-router';

import { TodoEditor } from '@/components/todos/editor/TodoEditor';
import { useRetainedRow } from '@/hooks/useRetainedRow';
import { NotFound } from '@/shared/components/NotFound';

export function EditTodoScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const todo = useRetainedRow('todos', id);
  return todo ? <TodoEditor key={todo.id} todo={todo} /> : <NotFound subject="to-do" />;
}
