import Feather from '@lucide/icons/icons/feather';
import Pencil from '@lucide/icons/icons/pencil';
import Repeat from '@lucide/icons/icons/repeat';
import { router } from 'expo-router';

import { selectRoutineLog } from '@/db/selectors/routines';
import { useAppSelector } from '@/hooks/store';
import { useCommit } from '@/hooks/useCommit';
import { getNow, useToday } from '@/shared/clock';
import { MenuSheet, type MenuItem } from '@/shared/components/sheet/MenuSheet';
import { formatAmount } from '@/shared/format';
import { dismissSlip, findEasierAmount, listEasierFrequencies } from '@domain/followThrough/slips';
import type { Id } from '@domain/records/ids';
import { updateRow, type Mutation } from '@domain/records/mutations';
import type { User } from '@domain/records/types';
import { checkReachedAmount } from '@domain/routines/checks';
import { describeFrequency } from '@domain/routines/frequency';
import { changeFrequency } from '@domain/routines/frequencyChange';

type EaseRoutineSheetProps = { user: User; routineId: Id; onClose: () => void };

/** An eased routine is still slipping until its next check, so a choice also dismisses the card. */
export function EaseRoutineSheet({ user, routineId, onClose }: EaseRoutineSheetProps) {
  const today = useToday();
  const commit = useCommit();
  const log = useAppSelector((state) => selectRoutineLog(state, routineId));
  if (!log) return null;

  const { routine } = log;
  const buildItem = (label: string, icon: MenuItem['icon'], mutations: Mutation[]): MenuItem => ({
    label,
    icon,
    onPress: () =>
      commit([...mutations, dismissSlip(user.id, today)], { undoMessage: `${label} from now on` }),
  });

  const items = listEasierFrequencies(routine).map((frequency) =>
    buildItem(
      describeFrequency(frequency, user.week_start),
      Repeat,
      changeFrequency(routine, frequency, 'fromNow', today),
    ),
  );
  const amount = findEasierAmount(routine);
  if (amount !== null) {
    const mutations = [
      updateRow('routines', routineId, { daily_amount: amount }),
      ...checkReachedAmount(log, amount, today, getNow()),
    ];
    items.unshift(buildItem(`${formatAmount(amount, routine.unit)} a day`, Feather, mutations));
  }
  items.push({
    label: 'Edit the routine',
    detail: `${routine.title} · ${describeFrequency(routine, user.week_start)}`,
    icon: Pencil,
    onPress: () => router.push(`/routines/${routineId}/edit`),
  });

  return <MenuSheet title="Make it easier" items={items} onClose={onClose} />;
}
