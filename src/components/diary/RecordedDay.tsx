import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SquareCheck from 'lucide-react-native/icons/square-check';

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
    <Section title={date < today ? 'The day as it was' : 'The day so far'}>
      <Card variant="list">
        {rows.slice(0, MAX_ROW_COUNT).map(({ key, kind, title, detail }) => (
          <ListRow
            key={key}
            title={title}
            titleVariant="subtitle"
            prefix={<Icon {...kind} />}
            suffix={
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
