import ChevronDown from '@lucide/icons/icons/chevron-down';
import { useState } from 'react';

import { selectDayGroups } from '@/db/selectors/routines';
import { useDayItems } from '@/hooks/calendar/useDayItems';
import { useDayCompletion } from '@/hooks/routines/useDayCompletion';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Ring } from '@/shared/components/Ring';
import { Section } from '@/shared/components/Section';
import { sizes } from '@/theme/tokens';
import type { LocalDate } from '@domain/dates/localDate';
import { describeCompletion, getCompletionShare } from '@domain/routines/dueRule';

import { DayRoutines } from '../routines/DayRoutines';

const MAX_UNFOLDED_COUNT = 6;

type DayRoutinesFoldProps = { date: LocalDate };

/** The day's routines, apart from the planned ones in `DayList`. A long list starts as one row. */
export function DayRoutinesFold({ date }: DayRoutinesFoldProps) {
  const today = useToday();
  const completion = useDayCompletion(date);
  const plannedIds = useDayItems(date).flatMap((item) =>
    item.kind === 'session' && item.isPlanned ? item.routine.id : [],
  );
  const groups = useAppSelector((state) => selectDayGroups(state, date, today));
  const routineCount = Object.values(groups)
    .flat()
    .filter((id) => !plannedIds.includes(id)).length;
  const [unfoldedDate, setUnfoldedDate] = useState<LocalDate | null>(null);

  if (routineCount === 0) return null;
  if (routineCount <= MAX_UNFOLDED_COUNT || unfoldedDate === date) {
    return <DayRoutines date={date} excludedIds={plannedIds} />;
  }
  return (
    <Section title="Routines">
      <Card variant="flush">
        <ListRow
          title={`Show ${routineCount} routines`}
          meta={date <= today && completion.totalCount > 0 && describeCompletion(completion)}
          prefix={<Ring progress={getCompletionShare(completion)} size={sizes.iconLarge} />}
          suffix={<Icon icon={ChevronDown} tone="muted" />}
          onPress={() => setUnfoldedDate(date)}
        />
      </Card>
    </Section>
  );
}
