import { shallowEqual } from 'react-redux';

import { selectReviewLogs } from '@/db/selectors/goalHistory';
import { selectRows, selectWeekStart } from '@/db/selectors/rows';
import { useToday } from '@/shared/clock';
import { getYearActivity, type YearActivity } from '@domain/goals/yearActivity';
import { getYearRange } from '@domain/goals/yearReview';

import { useAppSelector } from '../store';

export function useYearActivity(year: number): YearActivity {
  const today = useToday();
  const weekStart = useAppSelector(selectWeekStart);
  const goals = useAppSelector((state) => selectRows(state, 'goals'));
  const entries = useAppSelector((state) => selectRows(state, 'goal_entries'));
  const todos = useAppSelector((state) => selectRows(state, 'todos'));
  const logs = useAppSelector((state) => selectReviewLogs(state, getYearRange(year)), shallowEqual);
  return getYearActivity({ goals, logs, entries, todos }, year, today, weekStart);
}
