import { useState, type ReactNode } from 'react';

import { selectIsHistoryLoaded, selectSyncPhase } from '@/db/selectors/sync';
import { useAppSelector } from '@/hooks/store';
import { LoadingState } from '@/shared/components/LoadingState';

type HistoryGateProps = { children: ReactNode };

/**
 * Defers a screen while rows are still being read or pulled, so that it never shows a partial
 * count. A screen that has mounted stays mounted, because it may hold typed text.
 */
export function HistoryGate({ children }: HistoryGateProps) {
  const hasRows = useAppSelector(
    (state) => selectIsHistoryLoaded(state) && selectSyncPhase(state) !== 'receiving',
  );
  const [isOpen, setIsOpen] = useState(hasRows);
  if (hasRows && !isOpen) setIsOpen(true);
  return isOpen ? children : <LoadingState />;
}
