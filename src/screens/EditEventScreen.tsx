import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EventEditor } from '@/components/events/EventEditor';
import { selectEventTarget } from '@/db/selectors/events';
import { useDateParam } from '@/hooks/calendar/useDateParam';
import { useEventForm } from '@/hooks/events/useEventForm';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { NotFound } from '@/shared/components/NotFound';
import { getEventFields } from '@domain/events/eventFields';
import type { EventTarget } from '@domain/events/target';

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
  const form = useEventForm(getEventFields(target.draft), target);
  return <EventEditor title="Edit event" form={form} target={target} />;
}
