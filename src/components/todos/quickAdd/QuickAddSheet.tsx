import CircleCheck from '@lucide/icons/icons/circle-check';
import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { describeAddition } from '@/hooks/todos/messages';
import { useQuickAdd, type TodoAddition } from '@/hooks/todos/useQuickAdd';
import { announceMessage } from '@/shared/announcements';
import { useToday } from '@/shared/clock';
import { MetaItem } from '@/shared/components/MetaItem';
import { Sheet } from '@/shared/components/sheet/Sheet';
import { TextButton } from '@/shared/components/TextButton';
import { BarScope } from '@/theme/BarScope';
import type { TodoDefaults } from '@domain/todos/quickAdd';

import { QuickAddForm } from './QuickAddForm';

type QuickAddSheetProps = { defaults: TodoDefaults; onClose: () => void };

/** Stays open after each to-do, and confirms it, because the keyboard covers the list. */
export function QuickAddSheet({ defaults, onClose }: QuickAddSheetProps) {
  const today = useToday();
  const inputRef = useRef<TextInput>(null);
  const [addition, setAddition] = useState<TodoAddition | null>(null);
  const quickAdd = useQuickAdd(defaults, (nextAddition) => {
    setAddition(nextAddition);
    announceMessage(describeAddition(nextAddition.todos, today));
  });

  function undoAddition() {
    addition?.undo?.();
    setAddition(null);
    inputRef.current?.focus();
  }

  return (
    <Sheet title="Add a to-do" isDirty={quickAdd.lineCount > 0} onClose={onClose}>
      <BarScope>
        {addition && (
          <View role="status" aria-live="polite" style={styles.confirmation}>
            <MetaItem
              icon={CircleCheck}
              tone="success"
              label={describeAddition(addition.todos, today)}
            />
            {addition.undo && <TextButton label="Undo" onPress={undoAddition} />}
          </View>
        )}
        <QuickAddForm autoFocus quickAdd={quickAdd} inputRef={inputRef} />
      </BarScope>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  confirmation: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
