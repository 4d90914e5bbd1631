import type { LocalDate } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';
import type { RowsByTable } from '@domain/records/types';

import { AccountBuilder } from './AccountBuilder';
import { addSampleAchievements } from './addSampleAchievements';
import { addSampleDiary } from './addSampleDiary';
import { addSampleEvents } from './addSampleEvents';
import { addSampleGoalMeasures } from './addSampleGoalMeasures';
import { addSampleImports } from './addSampleImports';
import { addSamplePlan } from './addSamplePlan';
import { addSampleRoutineChanges } from './addSampleRoutineChanges';
import { addSampleRoutineDays } from './addSampleRoutineDays';
import { addSampleTodos } from './addSampleTodos';

const SAMPLE_SEED = 7;

/** About a year of use, dated relative to `today`. */
export function buildSampleAccount(userId: Id, today: LocalDate): RowsByTable {
  const builder = new AccountBuilder({ userId, today, seed: SAMPLE_SEED });
  addSamplePlan(builder);
  addSampleTodos(builder);
  addSampleEvents(builder);
  addSampleDiary(builder);
  addSampleRoutineDays(builder);
  addSampleAchievements(builder);
  addSampleGoalMeasures(builder);
  addSampleRoutineChanges(builder);
  addSampleImports(builder);
  return builder.rows;
}
