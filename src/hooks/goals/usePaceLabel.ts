import { selectPaceStatus } from '@/db/selectors/progress';
import { useToday } from '@/shared/clock';
import type { Tone } from '@/theme/theme';
import { PACE_STATUS_LABELS, type PaceStatus } from '@domain/goals/pace';
import type { Id } from '@domain/records/ids';

import { useAppSelector } from '../store';

const TONES: Record<PaceStatus, Tone> = {
  on_pace: 'success',
  behind: 'secondary',
  slipping: 'accent',
};

/** Null for a goal without a pace status. */
export function usePaceLabel(goalId: Id) {
  const today = useToday();
  const status = useAppSelector((state) => selectPaceStatus(state, goalId, today));
  return status && { status, text: PACE_STATUS_LABELS[status], tone: TONES[status] };
}
