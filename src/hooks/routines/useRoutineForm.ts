import { selectRoutineLog } from '@/db/selectors/routines';
import { useAppStore } from '@/hooks/store';
import { useRecordForm } from '@/hooks/useRecordForm';
import { getNow, useToday } from '@/shared/clock';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { createId } from '@/shared/createId';
import { formatLongDate } from '@/shared/format';
import type { Id } from '@domain/records/ids';
import type { Mutation } from '@domain/records/mutations';
import type { Routine } from '@domain/records/types';
import {
  changeFrequencyFromNow,
  getSuccessorStart,
  needsFrequencyChoice,
} from '@domain/routines/frequencyChange';

type RoutineValues = Omit<
  Routine,
  'id' | 'goal_id' | 'predecessor_id' | 'created_at' | 'updated_at'
> & {
  goal_id: Id | null;
};

/** The form of an existing `routine`, or of a new one that starts from `defaults`. */
export function useRoutineForm(routine: Routine | undefined, defaults?: Partial<RoutineValues>) {
  const store = useAppStore();
  const today = useToday();
  const { choose } = useDialog();

  async function buildMutations(edited: Routine, mutation: Mutation): Promise<Mutation[] | null> {
    const log = selectRoutineLog(store.getState(), edited.id);
    if (!log || !needsFrequencyChoice(log, edited, today)) return [mutation];

    const start = getSuccessorStart(log, edited, today);
    const startLabel = start === today ? 'today' : `on ${formatLongDate(start, today)}`;
    const choice = await choose({
      title: 'When does this change apply?',
      message: `“From now on” keeps your record as it is, and begins ${startLabel}. Correcting its history measures every past day by the new frequency.`,
      options: [
        { value: 'fromNow', label: 'From now on' },
        { value: 'history', label: 'Correct its history' },
      ],
    });
    if (choice === null) return null;
    if (choice === 'history') return [mutation];
    return changeFrequencyFromNow(log, edited, { successorId: createId(), today, now: getNow() });
  }

  const initialValues: RoutineValues = routine ?? {
    goal_id: null,
    title: '',
    freq_type: 'daily',
    freq_count: null,
    weekdays: null,
    earlier_frequencies: [],
    start_date: today,
    end_date: null,
    reminder_time: null,
    daily_amount: null,
    unit: null,
    sort_key: null,
    ...defaults,
  };

  return useRecordForm({ table: 'routines', row: routine, initialValues, buildMutations });
}
