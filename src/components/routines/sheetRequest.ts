import type { LocalDate } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';
import type { Break } from '@domain/records/types';

/** The sheet that `RoutineSheet` shows. */
export type SheetRequest =
  | { kind: 'menu'; routineId: Id; date: LocalDate }
  | { kind: 'day'; routineId: Id; date: LocalDate; focus?: 'amount' | 'note' }
  | { kind: 'break'; routineId?: Id; row?: Break };

export type OpenSheet = (request: SheetRequest) => void;
