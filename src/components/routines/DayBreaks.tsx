import ChevronDown from '@lucide/icons/icons/chevron-down';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { BreakRow } from '@/components/breaks/BreakRow';
import { selectSharedBreaks } from '@/db/selectors/routines';
import { useAppSelector } from '@/hooks/store';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import type { LocalDate } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';
import { formatCount } from '@domain/text/text';

import { RoutineRow } from './RoutineRow';
import type { OpenSheet } from './sheetRequest';

type DayBreaksProps = { date: LocalDate; routineIds: readonly Id[]; onOpenSheet: OpenSheet };

/** The routines that are on a break. Under a break from all of them, they start as one row. */
export function DayBreaks({ date, routineIds, onOpenSheet }: DayBreaksProps) {
  const sharedBreaks = useAppSelector((state) => selectSharedBreaks(state, date), shallowEqual);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Card variant="list">
      {sharedBreaks.map((row) => (
        <BreakRow key={row.id} row={row} onPress={() => onOpenSheet({ kind: 'break', row })} />
      ))}
      {sharedBreaks.length > 0 && routineIds.length > 0 && !isExpanded ? (
        <ListRow
          title={`Show ${formatCount(routineIds.length, 'routine')}`}
          titleVariant="subtitle"
          titleTone="secondary"
          suffix={<Icon icon={ChevronDown} tone="muted" />}
          onPress={() => setIsExpanded(true)}
        />
      ) : (
        routineIds.map((routineId) => (
          <RoutineRow key={routineId} routineId={routineId} date={date} onOpenSheet={onOpenSheet} />
        ))
      )}
    </Card>
  );
}
