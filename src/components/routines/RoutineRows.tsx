import { useDeferredValue } from 'react';

import { Card } from '@/shared/components/Card';
import { useIsFirstRender } from '@/shared/useIsFirstRender';
import type { LocalDate } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';

import { RoutineRow } from './RoutineRow';

/** About as many rows as fit on a phone. */
const URGENT_ROW_COUNT = 7;

type RoutineRowsProps = {
  routineIds: readonly Id[];
  date: LocalDate;
  hasBreadcrumbs: boolean;
  onToggle: () => void;
};

/** A card of routines. Rows after `URGENT_ROW_COUNT` mount and change date in a background render. */
export function RoutineRows({ routineIds, date, hasBreadcrumbs, onToggle }: RoutineRowsProps) {
  const rowLimit = useIsFirstRender() ? URGENT_ROW_COUNT : undefined;
  const deferredDate = useDeferredValue(date);
  return (
    <Card variant="list">
      {routineIds.slice(0, rowLimit).map((routineId, index) => (
        <RoutineRow
          key={routineId}
          routineId={routineId}
          date={index < URGENT_ROW_COUNT ? date : deferredDate}
          hasBreadcrumb={hasBreadcrumbs}
          onToggle={onToggle}
        />
      ))}
    </Card>
  );
}
