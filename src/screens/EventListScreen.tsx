import { router } from 'expo-router';

import { EventRow } from '@/components/events/EventRow';
import { RecordList } from '@/components/info/RecordList';
import { selectEventList, selectSearchableOccurrences } from '@/db/selectors/events';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { isPastOccurrence } from '@domain/events/occurrences';

export function EventListScreen() {
  const today = useToday();
  const occurrences = useAppSelector((state) => selectEventList(state, today));
  const searchableItems = useAppSelector((state) => selectSearchableOccurrences(state, today));

  return (
    <RecordList
      title="Events"
      items={occurrences}
      searchableItems={searchableItems}
      getRow={({ event }) => event}
      getSectionKey={(occurrence) => (isPastOccurrence(occurrence, today) ? 'Past' : 'Coming up')}
      renderItem={(occurrence, terms) => <EventRow occurrence={occurrence} terms={terms} />}
      addLabel="Add an event"
      onAdd={() => router.push('/events/new')}
      emptyPrompt={{
        art: 'events',
        title: 'No events yet',
        message: 'Appointments, birthdays and trips all show up here.',
        actionLabel: 'Add your first event',
      }}
    />
  );
}
