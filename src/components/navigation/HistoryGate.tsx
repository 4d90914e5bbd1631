import { useState, type ReactNode } from 'react';

import { selectHasAllRows } from '@/db/selectors/sync';
import { useAppSelector } from '@/hooks/store';
import { LoadingState } from '@/shared/components/LoadingState';

type HistoryGateProps = { children: ReactNode };

/**
 * Defers a screen while rows are still being read or pulled, so that it never shows a partial
 * count. A screen that has mounted stays mounted, because it may hold typed text.
 */
export function HistoryGate({ children }: HistoryGateProps) {
  const hasAllRows = useAppSelector(selectHasAllRows);
  const [isOpen, setIsOpen] = useState(hasAllRows);
  if (hasAllRows && !isOpen) setIsOpen(true);
  return isOpen ? children : <LoadingState />;
}
