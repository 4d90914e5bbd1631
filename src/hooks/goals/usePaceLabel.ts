import { selectPaceStatus } from '@/db/selectors/progress';
import { useToday } from '@/shared/clock';
import type { Tone } from '@/theme/theme';
import { describePaceStatus, type PaceStatus } from '@domain/goals/pace';
import type { Goal } from '@domain/records/types';

import { useAppSelector } from '../store';

const TONES: Record<PaceStatus, Tone> = {
  on_pace: 'success',
  behind: 'secondary',
  slipping: 'accent',
};

/** Null for a goal without a pace status. */
export function usePaceLabel(goal: Goal) {
  const today = useToday();
  const status = useAppSelector((state) => selectPaceStatus(state, goal.id, today));
  return status && { status, text: describePaceStatus(goal, status), tone: TONES[status] };
}
