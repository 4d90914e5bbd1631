import Plus from '@lucide/icons/icons/plus';
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { CalendarItemRow } from '@/components/calendar/CalendarItemRow';
import { selectAgenda, selectAgendaMatches } from '@/db/selectors/agenda';
import { useLoadDeviceEvents } from '@/hooks/deviceCalendars/useLoadDeviceEvents';
import { useAppSelector } from '@/hooks/store';
import { EmptyArt } from '@/shared/art/EmptyArt';
import { useToday } from '@/shared/clock';
import { CardList } from '@/shared/components/CardList';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { TextButton } from '@/shared/components/TextButton';
import { TitleBar } from '@/shared/components/TitleBar';
import { formatLongDate, formatMonthYear, formatRelativeDay } from '@/shared/format';
import { addDays, addMonths, getMonthRange } from '@domain/dates/localDate';
import { parseSearchTerms } from '@domain/text/search';

const MONTHS_PER_PAGE = 12;
const EARLIER_SECTION = 'earlier';

const addEvent = () => router.push('/events/new');

export function AgendaScreen() {
  const today = useToday();
  const [query, setQuery] = useState('');
  const [monthCount, setMonthCount] = useState(MONTHS_PER_PAGE);
  const deferredQuery = useDeferredValue(query);
  const terms = parseSearchTerms(deferredQuery);
  const isSearching = terms.length > 0;
  const { end } = getMonthRange(addMonths(today, monthCount));
  useLoadDeviceEvents(today, end);
  const { days, earlierItems } = useAppSelector((state) =>
    isSearching
      ? selectAgendaMatches(state, today, deferredQuery)
      : selectAgenda(state, today, end),
  );

  const tomorrow = addDays(today, 1);
  const sections = [
    ...days.map(({ date, items }) => {
      const detail = date <= tomorrow ? formatRelativeDay(date, today) : undefined;
      return { key: date, heading: { title: formatLongDate(date, today), detail }, items };
    }),
    { key: EARLIER_SECTION, heading: { title: 'Earlier' }, items: earlierItems },
  ];

  return (
    <Screen
      title="Agenda"
      isScrollable={false}
      header={
        <>
          <TitleBar
            title="Agenda"
            subtitle="What’s coming"
            fallbackHref="/calendar"
            trailing={<IconButton icon={Plus} label="Add event" onPress={addEvent} />}
          />
          <SearchField label="Search the agenda" value={query} onChange={setQuery} />
        </>
      }
    >
      <CardList
        scrollResetKey={deferredQuery}
        sections={sections}
        getKey={(item) => item.key}
        renderItem={(item, key) => (
          <CalendarItemRow
            item={item}
            contextDate={key === EARLIER_SECTION ? undefined : key}
            terms={terms}
          />
        )}
        footer={
          isSearching ? undefined : (
            <TextButton
              label={`Look beyond ${formatMonthYear(end)}`}
              size="small"
              tone="secondary"
              onPress={() => setMonthCount(monthCount + MONTHS_PER_PAGE)}
            />
          )
        }
        empty={
          isSearching ? (
            <EmptyState
              picture={<EmptyArt kind="search" />}
              title="Nothing matches"
              message="Try another word, or part of one."
            />
          ) : (
            <EmptyState
              picture={<EmptyArt kind="events" />}
              title="Nothing ahead yet"
              message="Events, dated to-dos and goal deadlines line up here."
              action={{ label: 'Plan an event', onPress: addEvent }}
              secondaryAction={{
                label: 'Import a calendar',
                onPress: () => router.push('/import'),
              }}
            />
          )
        }
      />
    </Screen>
  );
}
