import CircleCheck from '@lucide/icons/icons/circle-check';
import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';

import { describeAddition } from '@/hooks/todos/messages';
import { useQuickAdd } from '@/hooks/todos/useQuickAdd';
import { announceMessage } from '@/shared/announcements';
import { useToday } from '@/shared/clock';
import { MetaItem } from '@/shared/components/MetaItem';
import { Sheet } from '@/shared/components/sheet/Sheet';
import { BarScope } from '@/theme/BarScope';
import type { Todo } from '@domain/records/types';
import type { TodoDefaults } from '@domain/todos/quickAdd';

import { QuickAddForm } from './QuickAddForm';

type QuickAddSheetProps = { defaults: TodoDefaults; onClose: () => void };

/** Stays open after each to-do, and confirms it, because the keyboard covers the list. */
export function QuickAddSheet({ defaults, onClose }: QuickAddSheetProps) {
  const today = useToday();
  const inputRef = useRef<TextInput>(null);
  const [addedTodos, setAddedTodos] = useState<Todo[]>([]);
  const quickAdd = useQuickAdd(defaults, (todos) => {
    setAddedTodos(todos);
    announceMessage(describeAddition(todos, today));
  });

  return (
    <Sheet title="Add a to-do" isDirty={quickAdd.lineCount > 0} onClose={onClose}>
      <BarScope>
        {addedTodos.length > 0 && (
          <View role="status" aria-live="polite">
            <MetaItem
              icon={CircleCheck}
              tone="success"
              label={describeAddition(addedTodos, today)}
            />
          </View>
        )}
        <QuickAddForm autoFocus quickAdd={quickAdd} inputRef={inputRef} />
      </BarScope>
    </Sheet>
  );
}
