import CalendarDays from '@lucide/icons/icons/calendar-days';
import CircleCheck from '@lucide/icons/icons/circle-check';
import SquareCheck from '@lucide/icons/icons/square-check';

import { selectCheckedRoutines } from '@/db/selectors/diary';
import { selectDayOccurrences } from '@/db/selectors/events';
import { selectTodosDoneOn } from '@/db/selectors/todos';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import { formatNumber, formatTime } from '@/shared/format';
import type { LocalDate } from '@domain/dates/localDate';

const MAX_ROW_COUNT = 20;

const KINDS = {
  event: { icon: CalendarDays, tone: 'event' },
  routine: { icon: CircleCheck, tone: 'success' },
  todo: { icon: SquareCheck, tone: 'todo' },
} as const;

function getTitle(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'The day so far';
  return date < today ? 'The day as it was' : 'The day ahead';
}

type RecordedDayProps = { date: LocalDate };

/** The day's events, check-offs and finished to-dos, as a prompt for the writer. */
export function RecordedDay({ date }: RecordedDayProps) {
  const today = useToday();
  const occurrences = useAppSelector((state) => selectDayOccurrences(state, date));
  const routines = useAppSelector((state) => selectCheckedRoutines(state, date));
  const todos = useAppSelector((state) => selectTodosDoneOn(state, date));
  const rows = [
    ...occurrences.map(({ key, event }) => ({
      key,
      kind: KINDS.event,
      title: event.title,
      detail: event.start_time ? formatTime(event.start_time) : 'All day',
    })),
    ...routines.map(({ id, title }) => ({ key: id, kind: KINDS.routine, title, detail: 'Kept' })),
    ...todos.map(({ id, title }) => ({ key: id, kind: KINDS.todo, title, detail: 'Done' })),
  ];
  if (rows.length === 0) return null;

  return (
    <Section title={getTitle(date, today)}>
      <Card variant="list">
        {rows.slice(0, MAX_ROW_COUNT).map(({ key, kind, title, detail }) => (
          <ListRow
            key={key}
            title={title}
            titleVariant="subtitle"
            prefix={<Icon {...kind} />}
            status={
              <Text variant="detail" tone="secondary">
                {detail}
              </Text>
            }
          />
        ))}
        {rows.length > MAX_ROW_COUNT && (
          <ListRow
            title={`and ${formatNumber(rows.length - MAX_ROW_COUNT)} more`}
            titleVariant="detail"
            titleTone="secondary"
          />
        )}
      </Card>
    </Section>
  );
}
