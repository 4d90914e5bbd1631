import Trash from '@lucide/icons/icons/trash';
import { useRef } from 'react';
import { View, type TextInput } from 'react-native';

import { useTodoActions } from '@/hooks/todos/useTodoActions';
import { useTodoForm } from '@/hooks/todos/useTodoForm';
import { useToday } from '@/shared/clock';
import { EditorScreen } from '@/shared/components/EditorScreen';
import { ChoiceField } from '@/shared/components/fields/ChoiceField';
import { SwitchField } from '@/shared/components/fields/SwitchField';
import { TextField } from '@/shared/components/fields/TextField';
import { TitleField } from '@/shared/components/fields/TitleField';
import { IconButton } from '@/shared/components/IconButton';
import { NoteLinks } from '@/shared/components/NoteLinks';
import { formatWeekdayDate } from '@/shared/format';
import { goBack } from '@/shared/navigation';
import { toLocalDate } from '@domain/dates/instant';
import { PRIORITIES } from '@domain/records/constants';
import type { Todo } from '@domain/records/types';
import { MAX_TEXT_LENGTH } from '@domain/text/text';
import { PRIORITY_LABELS } from '@domain/todos/labels';
import type { TodoDefaults } from '@domain/todos/quickAdd';

import { ChecklistField } from './ChecklistField';
import { ListField } from './ListField';
import { DueFields, PlanningFields } from './ScheduleFields';
import { GoalSelectField } from '../../goals/GoalSelectField';

const PRIORITY_OPTIONS = PRIORITIES.map((value) => ({ value, label: PRIORITY_LABELS[value] }));

type TodoEditorProps = {
  /** Omit it to create a to-do from `defaults`. */
  todo?: Todo;
  defaults?: TodoDefaults;
};

export function TodoEditor({ todo, defaults }: TodoEditorProps) {
  const today = useToday();
  const form = useTodoForm(todo, defaults);
  const { deleteTodos } = useTodoActions();
  const invalidStepRef = useRef<TextInput>(null);
  const doneDate = todo?.done_at && toLocalDate(todo.done_at);

  /** A step that blocks the save gets the focus, which also scrolls it into view. */
  async function submitForm() {
    const savedTodo = await form.submit();
    if (!savedTodo) invalidStepRef.current?.focus();
    return savedTodo;
  }

  async function saveAndClose() {
    if (await submitForm()) goBack('/todos');
  }

  function deleteAndClose(savedTodo: Todo) {
    deleteTodos([savedTodo]);
    form.allowLeaving();
    goBack('/todos');
  }

  return (
    <EditorScreen
      title={todo ? 'Edit to-do' : 'New to-do'}
      subtitle={doneDate ? `Done ${formatWeekdayDate(doneDate, today)}` : undefined}
      form={{ ...form, submit: submitForm }}
      saveLabel="Save to-do"
      fallbackHref="/todos"
      trailing={
        todo && (
          <IconButton
            icon={Trash}
            label="Delete to-do"
            tone="danger"
            onPress={() => deleteAndClose(todo)}
          />
        )
      }
    >
      <TitleField
        placeholder="What needs doing?"
        autoFocus={!todo}
        onSubmitEditing={saveAndClose}
        {...form.getFieldProps('title')}
      />
      {todo && <SwitchField label="Done" {...form.getFieldProps('done')} />}
      <DueFields schedule={form.values} onChange={form.setFields} />
      <ListField {...form.getFieldProps('list_id')} />
      <ChoiceField
        label="Priority"
        options={PRIORITY_OPTIONS}
        {...form.getFieldProps('priority')}
      />
      <View>
        <TextField
          multiline
          label="Note"
          placeholder="Anything worth remembering"
          maxLength={MAX_TEXT_LENGTH}
          {...form.getFieldProps('note')}
        />
        <NoteLinks text={form.values.note} />
      </View>
      <ChecklistField invalidStepRef={invalidStepRef} {...form.getFieldProps('checklist')} />
      <PlanningFields
        schedule={form.values}
        doneDate={form.values.done ? doneDate : null}
        onChange={form.setFields}
      />
      <GoalSelectField isOptional {...form.getFieldProps('goal_id')} />
    </EditorScreen>
  );
}
