import { selectContinuation } from '@/db/selectors/goalHistory';
import { selectRoutineLog } from '@/db/selectors/routines';
import { useAppStore } from '@/hooks/store';
import { useRecordForm } from '@/hooks/useRecordForm';
import { getNow, useToday } from '@/shared/clock';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import type { Id } from '@domain/records/ids';
import { updateRow, type Mutation } from '@domain/records/mutations';
import { pickFields } from '@domain/records/tables';
import type { Routine } from '@domain/records/types';
import { checkReachedAmount } from '@domain/routines/checks';
import { changeFrequency, needsFrequencyScope } from '@domain/routines/frequencyChange';
import { validateEndDate } from '@domain/routines/lineage';

type RoutineValues = Omit<Routine, 'id' | 'goal_id' | 'created_at' | 'updated_at'> & {
  goal_id: Id | null;
};

/** The form of an existing `routine`, or of a new one that starts from `defaults`. */
export function useRoutineForm(routine: Routine | undefined, defaults?: Partial<RoutineValues>) {
  const store = useAppStore();
  const today = useToday();
  const { choose } = useDialog();

  function validate({ end_date }: RoutineValues) {
    if (!routine || end_date === routine.end_date) return {};
    const continuation = selectContinuation(store.getState(), routine);
    return continuation ? validateEndDate(end_date, continuation) : {};
  }

  async function buildMutations(edited: Routine, mutation: Mutation): Promise<Mutation[] | null> {
    const log = selectRoutineLog(store.getState(), edited.id);
    if (!log || mutation.kind !== 'update') return [mutation];
    // The form's `earlier_frequencies` is stale if a pull has changed the frequency meanwhile.
    const fields = Object.keys(mutation.patch).filter((field) => field !== 'earlier_frequencies');
    const patch = pickFields(edited, fields);
    const checkMutations = checkReachedAmount(log, patch.daily_amount ?? null, today, getNow());
    if (!needsFrequencyScope(log, patch, today)) {
      return [updateRow('routines', edited.id, patch), ...checkMutations];
    }

    const scope = await choose({
      title: 'When does this change apply?',
      message:
        '“From now on” keeps your record as it is, and begins today. Correcting its history measures every past day by the new frequency.',
      options: [
        { value: 'fromNow', label: 'From now on' },
        { value: 'history', label: 'Correct its history' },
      ],
    });
    return scope && [...changeFrequency(log.routine, patch, scope, today), ...checkMutations];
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

  return useRecordForm({
    table: 'routines',
    row: routine,
    initialValues,
    validate,
    buildMutations,
  });
}
