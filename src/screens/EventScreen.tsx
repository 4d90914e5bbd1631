import Pencil from '@lucide/icons/icons/pencil';
import Trash from '@lucide/icons/icons/trash';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventActions } from '@/components/events/EventActions';
import { EventDetails } from '@/components/events/EventDetails';
import { EventHeading } from '@/components/events/EventHeading';
import { OverlapNotice } from '@/components/events/OverlapNotice';
import { selectCurrentTarget, selectEventTarget } from '@/db/selectors/events';
import { useDateParam } from '@/hooks/calendar/useDateParam';
import { useEventActions } from '@/hooks/events/useEventActions';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { NoteLinks } from '@/shared/components/NoteLinks';
import { NotFound } from '@/shared/components/NotFound';
import { Screen } from '@/shared/components/Screen';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import { TitleBar } from '@/shared/components/TitleBar';
import { goBack } from '@/shared/navigation';
import { spacing } from '@/theme/tokens';
import type { LocalDate } from '@domain/dates/localDate';
import { getOccurrenceKey, getOccurrenceRowId, type EventTarget } from '@domain/events/target';
import { hasSameDateAndRule } from '@domain/events/trackTarget';
import type { Id } from '@domain/records/ids';

/** The occurrence that `id` and `date` first identified, even after an edit changes either. */
function useTrackedTarget(id: Id, date: LocalDate): EventTarget | undefined {
  const [shown, setShown] = useState<{ target: EventTarget; formerTarget?: EventTarget }>();
  const target = useAppSelector((state) =>
    shown
      ? selectCurrentTarget(state, shown.target, shown.formerTarget)
      : selectEventTarget(state, id, date),
  );
  if (target && target !== shown?.target) {
    const isUnmoved = shown && hasSameDateAndRule(shown.target, target);
    setShown({ target, formerTarget: isUnmoved ? shown.formerTarget : shown?.target });
  }
  return target;
}

export function EventScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const date = useDateParam();
  return <EventPage key={`${id}/${date}`} id={id} date={date} />;
}

type EventPageProps = { id: Id; date: LocalDate | null };

function EventPage({ id, date }: EventPageProps) {
  const today = useToday();
  const { deleteTarget } = useEventActions();
  const trackedTarget = useTrackedTarget(id, date ?? today);
  // Stays on screen while the page closes.
  const [deletedTarget, setDeletedTarget] = useState<EventTarget>();
  const target = deletedTarget ?? trackedTarget;
  if (!target) return <NotFound subject="event" />;

  const event = target.draft;
  const calendarHref = `/calendar?date=${event.date}` as const;
  const editorHref = `/events/${getOccurrenceRowId(target)}/edit?date=${event.date}` as const;

  const deleteAndLeave = async () => {
    if (deletedTarget || !(await deleteTarget(target))) return;
    setDeletedTarget(target);
    goBack(calendarHref);
  };

  return (
    <Screen
      title={event.title}
      header={
        <TitleBar
          title="Event"
          fallbackHref={calendarHref}
          trailing={
            <IconButton icon={Trash} label="Delete event" tone="danger" onPress={deleteAndLeave} />
          }
        />
      }
      footer={<Button label="Edit event" icon={Pencil} onPress={() => router.push(editorHref)} />}
    >
      <View style={styles.summary}>
        <EventHeading event={event} />
        <OverlapNotice event={event} ownKey={getOccurrenceKey(target)} />
        <EventActions target={target} />
        <EventDetails target={target} />
      </View>
      {event.note ? (
        <Section title="Note">
          <Card style={styles.note}>
            <Text selectable>{event.note}</Text>
            <NoteLinks text={event.note} />
          </Card>
        </Section>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.ms, paddingTop: spacing.xs },
  note: { gap: spacing.sm },
});
