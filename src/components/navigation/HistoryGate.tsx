import type { ReactNode } from 'react';

import { selectIsHistoryLoaded } from '@/db/selectors/sync';
import { useAppSelector } from '@/hooks/store';
import { LoadingState } from '@/shared/components/LoadingState';

type HistoryGateProps = { children: ReactNode };

/** Defers a screen until every stored row is loaded, so that it never shows a partial count. */
export function HistoryGate({ children }: HistoryGateProps) {
  return useAppSelector(selectIsHistoryLoaded) ? children : <LoadingState />;
}
