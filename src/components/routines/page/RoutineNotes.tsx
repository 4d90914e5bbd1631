import { useState } from 'react';

import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/Section';
import { TextButton } from '@/shared/components/TextButton';
import { formatAmount, formatWeekdayDate } from '@/shared/format';
import { listNotedDays } from '@domain/routines/routineDays';
import type { RoutineLog } from '@domain/routines/routineLog';

import type { OpenSheet } from '../sheetRequest';

const INITIAL_COUNT = 3;
const PAGE_SIZE = 20;

type RoutineNotesProps = { log: RoutineLog; onOpenSheet: OpenSheet };

export function RoutineNotes({ log, onOpenSheet }: RoutineNotesProps) {
  const today = useToday();
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  const days = listNotedDays(log);
  if (days.length === 0) return null;

  const { id: routineId, unit } = log.routine;
  return (
    <Section title="Notes">
      <Card variant="list">
        {days.slice(0, visibleCount).map(({ date, note, amount }) => (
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
        ))}
        {days.length > visibleCount && (
          <TextButton
            label="Earlier notes"
            size="small"
            tone="secondary"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Card>
    </Section>
  );
}
