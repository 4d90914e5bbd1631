import { useState } from 'react';

import { selectCurrentTarget, selectEventTarget } from '@/db/selectors/events';
import type { LocalDate } from '@domain/dates/localDate';
import type { EventTarget } from '@domain/events/target';
import type { Id } from '@domain/records/ids';

import { useAppSelector } from '../store';

/** The occurrence that `id` and `date` first identified, even after an edit changes either. */
export function useTrackedTarget(id: Id, date: LocalDate): EventTarget | undefined {
  const [initialTarget, setInitialTarget] = useState<EventTarget>();
  const target = useAppSelector((state) =>
    initialTarget ? selectCurrentTarget(state, initialTarget) : selectEventTarget(state, id, date),
  );
  if (!initialTarget && target) setInitialTarget(target);
  return target;
}
