import { useDeferredValue } from 'react';

import { Card } from '@/shared/components/Card';
import { CulledView } from '@/shared/components/CulledView';
import type { LocalDate } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';

import { RoutineRow } from './RoutineRow';
import { MIN_ROW_HEIGHT } from './useVisibleRowCount';

type RoutineRowsProps = {
  routineIds: readonly Id[];
  date: LocalDate;
  /** Later rows mount and change date in a background render. */
  urgentRowCount: number;
  hasBreadcrumbs: boolean;
  onToggle: (date: LocalDate) => void;
};

export function RoutineRows({
  routineIds,
  date,
  urgentRowCount,
  hasBreadcrumbs,
  onToggle,
}: RoutineRowsProps) {
  const deferredIds = useDeferredValue(routineIds, []);
  const deferredDate = useDeferredValue(date);
  const shownIds = [...new Set([...routineIds.slice(0, urgentRowCount), ...deferredIds])];
  return (
    <Card variant="list">
      {shownIds.map((routineId, index) => (
        <CulledView key={routineId} estimatedHeight={MIN_ROW_HEIGHT}>
          <RoutineRow
            routineId={routineId}
            date={index < urgentRowCount ? date : deferredDate}
            hasBreadcrumb={hasBreadcrumbs}
            onToggle={onToggle}
          />
        </CulledView>
      ))}
    </Card>
  );
}
