import Copy from '@lucide/icons/icons/copy';
import Trash from '@lucide/icons/icons/trash';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EventEditor } from '@/components/events/EventEditor';
import { selectEventTarget } from '@/db/selectors/events';
import { useDateParam } from '@/hooks/calendar/useDateParam';
import { useEventActions } from '@/hooks/events/useEventActions';
import { useEventForm } from '@/hooks/events/useEventForm';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { IconButton } from '@/shared/components/IconButton';
import { NotFound } from '@/shared/components/NotFound';
import { TextButton } from '@/shared/components/TextButton';
import { goBack } from '@/shared/navigation';
import { getEventFields } from '@domain/events/eventFields';
import { getOccurrenceRowId, type EventTarget } from '@domain/events/target';

export function EditEventScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const today = useToday();
  const date = useDateParam() ?? today;
  const storedTarget = useAppSelector((state) => selectEventTarget(state, id, date));

  // The editor keeps the first version that it sees, whatever is pulled or deleted afterwards.
  const [target, setTarget] = useState(storedTarget);
  if (!target && storedTarget) setTarget(storedTarget);

  return target ? <TargetEditor target={target} /> : <NotFound subject="event" />;
}

type TargetEditorProps = { target: EventTarget };

function TargetEditor({ target }: TargetEditorProps) {
  const { draft } = target;
  const form = useEventForm(getEventFields(draft), target);
  const { deleteTarget } = useEventActions();

  async function deleteAndLeave() {
    if (!(await deleteTarget(target))) return;
    form.allowLeaving();
    goBack(`/calendar?date=${draft.date}`);
  }

  return (
    <EventEditor
      title="Edit event"
      form={form}
      target={target}
      trailing={
        <IconButton icon={Trash} label="Delete event" tone="danger" onPress={deleteAndLeave} />
      }
    >
      <TextButton
        label="Duplicate"
        icon={Copy}
        onPress={() =>
          router.replace(`/events/new?copyOf=${getOccurrenceRowId(target)}&date=${draft.date}`)
        }
      />
    </EventEditor>
  );
}
