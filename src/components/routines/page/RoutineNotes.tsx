import { useToday } from '@/shared/clock';
import { ExpandableCard } from '@/shared/components/ExpandableCard';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/Section';
import { formatAmount, formatWeekdayDate } from '@/shared/format';
import { listNotedDays } from '@domain/routines/routineDays';
import type { RoutineLog } from '@domain/routines/routineLog';

import type { OpenSheet } from '../sheetRequest';

const INITIAL_ROW_COUNT = 3;

type RoutineNotesProps = { log: RoutineLog; onOpenSheet: OpenSheet };

export function RoutineNotes({ log, onOpenSheet }: RoutineNotesProps) {
  const today = useToday();
  const days = listNotedDays(log);
  if (days.length === 0) return null;

  const { id: routineId, unit } = log.routine;
  return (
    <Section title="Notes">
      <ExpandableCard
        items={days}
        initialRowCount={INITIAL_ROW_COUNT}
        expandLabel="Earlier notes"
        renderItem={({ date, note, amount }) => (
          <ListRow
            key={date}
            title={note}
            titleVariant="quote"
            titleLineCount={4}
            meta={[formatWeekdayDate(date, today), amount && formatAmount(amount, unit)]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => onOpenSheet({ kind: 'day', routineId, date })}
          />
        )}
      />
    </Section>
  );
}
