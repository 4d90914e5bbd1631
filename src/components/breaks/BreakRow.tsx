import Coffee from '@lucide/icons/icons/coffee';

import { selectRow } from '@/db/selectors/rows';
import { useBreakActions } from '@/hooks/routines/useBreakActions';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Chip } from '@/shared/components/Chip';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import type { Break } from '@domain/records/types';
import { getBreakState } from '@domain/routines/breaks';

import { describeBreak } from './describeBreak';

function useBreakTitle(row: Break): string {
  return useAppSelector(
    (state) => selectRow(state, 'routines', row.routine_id)?.title ?? 'All routines',
  );
}

type EndBreakButtonProps = { row: Break };

/** Renders nothing unless the break is on today. */
export function EndBreakButton({ row }: EndBreakButtonProps) {
  const today = useToday();
  const title = useBreakTitle(row);
  const { endBreak } = useBreakActions();
  if (getBreakState(row, today) !== 'current') return null;
  return <Chip label="End" aria-label={`End break: ${title}`} onPress={() => endBreak(row)} />;
}

type BreakRowProps = { row: Break; onPress: () => void };

export function BreakRow({ row, onPress }: BreakRowProps) {
  const today = useToday();
  const title = useBreakTitle(row);
  return (
    <ListRow
      title={title}
      meta={describeBreak(row, today)}
      picture={<Icon icon={Coffee} tone="muted" />}
      action={getBreakState(row, today) === 'current' && <EndBreakButton row={row} />}
      onPress={onPress}
    />
  );
}
