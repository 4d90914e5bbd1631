import { sql, type Kysely } from 'kysely';

import { ACCOUNT_KEY, createVersionIndex, RECORD_COLUMNS } from '../recordTables';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE users
      ADD absence_dismissed_on date,
      ADD slip_dismissed_on date,
      ADD deadline_dismissed_on date,
      ADD reviewed_week_end date;

    ALTER TABLE goals
      ADD star_position json,
      ADD target_amount numeric(14, 2),
      ADD start_amount numeric(14, 2) NOT NULL DEFAULT 0,
      ADD unit text,
      ADD measure text NOT NULL DEFAULT 'total' CHECK (measure IN ('total', 'latest'));

    CREATE TABLE goal_entries (
      ${RECORD_COLUMNS},
      goal_id uuid NOT NULL,
      date date NOT NULL,
      amount numeric(14, 2) NOT NULL,
      note varchar(10000),
      FOREIGN KEY (user_id, goal_id) REFERENCES goals ON DELETE CASCADE
    );
    CREATE INDEX ON goal_entries (goal_id, user_id);

    ALTER TABLE routines
      ADD earlier_frequencies json NOT NULL DEFAULT '[]',
      ADD daily_amount numeric(14, 2) CHECK (daily_amount > 0),
      ADD unit text,
      ADD sort_key text;

    CREATE TABLE routine_days (
      ${RECORD_COLUMNS},
      routine_id uuid NOT NULL,
      date date NOT NULL,
      amount numeric(14, 2) CHECK (amount > 0),
      increments json NOT NULL,
      note varchar(10000),
      planned boolean NOT NULL,
      UNIQUE (routine_id, user_id, date),
      FOREIGN KEY (user_id, routine_id) REFERENCES routines ON DELETE CASCADE
    );

    CREATE TABLE breaks (
      ${RECORD_COLUMNS},
      routine_id uuid,
      start_date date NOT NULL,
      end_date date CHECK (end_date >= start_date),
      reason varchar(80),
      FOREIGN KEY (user_id, routine_id) REFERENCES routines ON DELETE CASCADE,
      ${ACCOUNT_KEY}
    );
    CREATE INDEX ON breaks (routine_id, user_id) WHERE routine_id IS NOT NULL;

    CREATE TABLE todo_lists (
      ${RECORD_COLUMNS},
      title varchar(80) NOT NULL CHECK (title <> ''),
      color text NOT NULL,
      sort_key text,
      ${ACCOUNT_KEY}
    );

    -- These keys are deferred, because deleting an account may cascade to the parent first.
    ALTER TABLE todos
      ADD list_id uuid,
      ADD duration_min integer,
      ADD lead_days integer,
      ADD series_date date,
      ADD generated_hash text,
      ADD FOREIGN KEY (user_id, list_id) REFERENCES todo_lists DEFERRABLE INITIALLY DEFERRED;
    CREATE INDEX ON todos (list_id, user_id) WHERE list_id IS NOT NULL;

    ALTER TABLE events
      ADD color text,
      ADD goal_id uuid,
      ADD second_remind_min integer,
      ADD original_schedule jsonb,
      ADD this_and_following boolean NOT NULL DEFAULT false,
      ADD inherited jsonb,
      ADD series_properties jsonb,
      ADD detached boolean NOT NULL DEFAULT false,
      ADD cancelled_at timestamptz,
      ADD sequence integer NOT NULL DEFAULT 0,
      ADD FOREIGN KEY (user_id, goal_id) REFERENCES goals DEFERRABLE INITIALLY DEFERRED;
    CREATE INDEX ON events (goal_id, user_id) WHERE goal_id IS NOT NULL;
    DROP INDEX events_series_id_user_id_original_date_idx;
    CREATE UNIQUE INDEX ON events (series_id, user_id, original_date, this_and_following)
      WHERE series_id IS NOT NULL;

    CREATE TABLE import_sources (
      ${RECORD_COLUMNS},
      kind text NOT NULL,
      target_id uuid NOT NULL,
      snapshots json NOT NULL,
      modified_at timestamptz,
      ${ACCOUNT_KEY}
    );

    CREATE TABLE import_logs (
      ${RECORD_COLUMNS},
      import_id uuid NOT NULL,
      file_name text NOT NULL,
      summary text NOT NULL,
      changes text NOT NULL,
      ${ACCOUNT_KEY}
    );
  `.execute(db);

  const tables = [
    'goal_entries',
    'routine_days',
    'breaks',
    'todo_lists',
    'import_sources',
    'import_logs',
  ];
  for (const table of tables) {
    await createVersionIndex(db, table);
  }
}
