import { resolveInstant, type Instant } from '@domain/dates/instant';
import { addDays, type LocalDate } from '@domain/dates/localDate';
import { deriveId, type Id } from '@domain/records/ids';
import { mapTables } from '@domain/records/tables';
import type { Row, RowInput, TableName } from '@domain/records/types';
import { buildRow } from '@domain/records/validation';

import { SeededRandom } from './SeededRandom';

export type AccountOptions = { userId: Id; today: LocalDate; seed: number };

/** Collects valid rows for one generated account. */
export class AccountBuilder {
  readonly options: AccountOptions;
  readonly random: SeededRandom;
  readonly rows: { [Table in TableName]: Row<Table>[] } = mapTables(() => []);

  private nextCreationMs: number;

  constructor(options: AccountOptions) {
    this.options = options;
    this.random = new SeededRandom(options.seed);
    this.nextCreationMs = Date.parse(this.getInstant(-2));
  }

  /** The date `dayOffset` days from today. */
  getDate(dayOffset: number): LocalDate {
    return addDays(this.options.today, dayOffset);
  }

  getInstant(dayOffset: number): Instant {
    return resolveInstant(this.getDate(dayOffset), dayOffset < 0 ? '18:00' : '00:00');
  }

  /** Rows get ascending creation times, so lists show them in the order they were added. */
  addRow<Table extends TableName>(
    table: Table,
    fields: Omit<RowInput<Table>, 'id'>,
    id: Id = this.random.nextId(),
  ): Row<Table> {
    const createdAt = new Date(this.nextCreationMs++).toISOString();
    const row = buildRow(table, { ...fields, id } as RowInput<Table>, createdAt);
    this.rows[table].push(row);
    return row;
  }

  getRow<Table extends 'visions' | 'goals' | 'routines'>(table: Table, title: string): Row<Table> {
    const rows: Row<Table>[] = this.rows[table];
    const row = rows.find((candidate) => candidate.title === title);
    if (!row) throw new Error(`The table ${table} has no row titled "${title}".`);
    return row;
  }

  addCheck(routineId: Id, date: LocalDate): void {
    const check = this.addRow(
      'routine_checks',
      { routine_id: routineId, date },
      deriveId(routineId, date),
    );
    // Welcome back reads the days on which checks were created.
    check.created_at = resolveInstant(date, '00:00');
  }

  addReview(visionId: Id, date: LocalDate): void {
    this.addRow('vision_reviews', { vision_id: visionId, date }, deriveId(visionId, date));
  }

  addDiaryEntry(fields: Omit<RowInput<'diary_entries'>, 'id'>): void {
    this.addRow('diary_entries', fields, deriveId(this.options.userId, fields.date));
  }
}
