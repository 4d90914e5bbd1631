import { BreakSheet } from '@/components/breaks/BreakSheet';
import { selectRoutineLog } from '@/db/selectors/routines';
import { useAppSelector } from '@/hooks/store';

import { RoutineDaySheet } from './RoutineDaySheet';
import { RoutineMenu } from './RoutineMenu';
import type { SheetRequest } from './sheetRequest';

type RoutineSheetProps = {
  request: SheetRequest;
  /** Called with null when the sheet has closed, and with the next sheet that the menu asks for. */
  onChange: (request: SheetRequest | null) => void;
};

/** Rendered by a list and not by its rows, because a save can move or remove the row. */
export function RoutineSheet({ request, onChange }: RoutineSheetProps) {
  const { routineId } = request;
  const log = useAppSelector((state) => routineId && selectRoutineLog(state, routineId));
  const closeSheet = () => onChange(null);

  if (request.kind === 'break') {
    return <BreakSheet row={request.row} routineId={routineId} onClose={closeSheet} />;
  }
  if (!log) return null;
  return request.kind === 'menu' ? (
    <RoutineMenu log={log} date={request.date} onOpenSheet={onChange} onClose={closeSheet} />
  ) : (
    <RoutineDaySheet log={log} date={request.date} focus={request.focus} onClose={closeSheet} />
  );
}
