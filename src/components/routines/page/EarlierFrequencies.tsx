import { selectWeekStart } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/Section';
import { formatDateRange } from '@/shared/format';
import { countExpectedChecks } from '@domain/routines/expectation';
import { describeFrequency, listFrequencySpans } from '@domain/routines/frequency';
import { listCheckDates, type RoutineLog } from '@domain/routines/routineLog';

type EarlierFrequenciesProps = { log: RoutineLog };

export function EarlierFrequencies({ log }: EarlierFrequenciesProps) {
  const today = useToday();
  const weekStart = useAppSelector(selectWeekStart);
  const spans = listFrequencySpans(log.routine, log.activeRange).slice(0, -1).reverse();
  if (spans.length === 0) return null;

  return (
    <Section title="Earlier frequencies">
      <Card variant="list">
        {spans.map((span) => (
          <ListRow
            key={span.start}
            title={describeFrequency(span.frequency, weekStart)}
            meta={`${formatDateRange(span.start, span.end, today)} · ${listCheckDates(log, span).length}/${countExpectedChecks(log, span)} check-offs`}
          />
        ))}
      </Card>
    </Section>
  );
}
