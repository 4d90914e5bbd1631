import { sql, type Kysely } from 'kysely';

import { ACCOUNT_KEY, createVersionIndex, RECORD_COLUMNS } from '../recordTables';

const RECORD_TABLES = [
  'users',
  'visions',
  'vision_reviews',
  'goals',
  'routines',
  'routine_checks',
  'events',
  'todos',
  'diary_entries',
  'tombstones',
];

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE accounts (
      id uuid PRIMARY KEY,
      email text NOT NULL UNIQUE CHECK (email = lower(email)),
      password_hash text NOT NULL,
      version bigint NOT NULL DEFAULT 0,
      nonce text NOT NULL DEFAULT '',
      row_count integer NOT NULL DEFAULT 0,
      byte_count bigint NOT NULL DEFAULT 0
    ) WITH (fillfactor = 50);

    CREATE TABLE sessions (
      token_hash text PRIMARY KEY,
      user_id uuid NOT NULL,
      last_used_at timestamptz NOT NULL,
      ${ACCOUNT_KEY}
    );
    CREATE INDEX ON sessions (user_id);

    CREATE TABLE reset_codes (
      user_id uuid PRIMARY KEY,
      code_hash text NOT NULL,
      attempt_count integer NOT NULL,
      expires_at timestamptz NOT NULL,
      ${ACCOUNT_KEY}
    );

    CREATE TABLE known_addresses (
      address_hash text PRIMARY KEY,
      user_id uuid NOT NULL,
      last_used_at timestamptz NOT NULL,
      ${ACCOUNT_KEY}
    );
    CREATE INDEX ON known_addresses (user_id);

    CREATE TABLE throttles (
      key varchar(255) COLLATE "C" PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );

    CREATE TABLE checkpoints (
      user_id uuid NOT NULL,
      version bigint NOT NULL,
      created_at timestamptz NOT NULL,
      nonce text NOT NULL,
      PRIMARY KEY (user_id, version),
      ${ACCOUNT_KEY}
    );

    CREATE TABLE tombstones (
      user_id uuid NOT NULL,
      id uuid NOT NULL,
      version bigint NOT NULL,
      size integer NOT NULL,
      table_name text NOT NULL,
      merge_state json NOT NULL,
      PRIMARY KEY (user_id, id, table_name),
      ${ACCOUNT_KEY}
    );

    CREATE TABLE users (
      ${RECORD_COLUMNS},
      email text NOT NULL,
      week_start text NOT NULL CHECK (week_start IN ('mon', 'sun')),
      review_time time,
      notify boolean NOT NULL,
      CHECK (id = user_id),
      ${ACCOUNT_KEY}
    );

    CREATE TABLE visions (
      ${RECORD_COLUMNS},
      title varchar(80) NOT NULL CHECK (title <> ''),
      description varchar(10000),
      color text NOT NULL,
      archived boolean NOT NULL,
      ${ACCOUNT_KEY}
    );

    CREATE TABLE vision_reviews (
      ${RECORD_COLUMNS},
      vision_id uuid NOT NULL,
      date date NOT NULL,
      UNIQUE (vision_id, user_id, date),
      FOREIGN KEY (user_id, vision_id) REFERENCES visions ON DELETE CASCADE
    );

    CREATE TABLE goals (
      ${RECORD_COLUMNS},
      vision_id uuid NOT NULL,
      title varchar(80) NOT NULL CHECK (title <> ''),
      start_date date NOT NULL,
      deadline date NOT NULL CHECK (deadline >= start_date),
      status text NOT NULL CHECK (status IN ('active', 'achieved', 'abandoned')),
      completed_at timestamptz,
      completed_on date,
      closing_note varchar(10000),
      CHECK ((status = 'active') = (completed_at IS NULL)),
      FOREIGN KEY (user_id, vision_id) REFERENCES visions ON DELETE CASCADE
    );
    CREATE INDEX ON goals (vision_id, user_id);

    CREATE TABLE routines (
      ${RECORD_COLUMNS},
      goal_id uuid NOT NULL,
      title varchar(80) NOT NULL CHECK (title <> ''),
      freq_type text NOT NULL,
      freq_count smallint,
      weekdays smallint[],
      start_date date NOT NULL,
      end_date date CHECK (end_date >= start_date),
      reminder_time time,
      predecessor_id uuid,
      CHECK (CASE freq_type
        WHEN 'daily' THEN true
        WHEN 'weekly_n' THEN freq_count BETWEEN 1 AND 7
        WHEN 'monthly_n' THEN freq_count BETWEEN 1 AND 31
        WHEN 'weekdays' THEN cardinality(weekdays) > 0
      END IS TRUE),
      FOREIGN KEY (user_id, goal_id) REFERENCES goals ON DELETE CASCADE
    );
    CREATE INDEX ON routines (goal_id, user_id);

    CREATE TABLE routine_checks (
      ${RECORD_COLUMNS},
      routine_id uuid NOT NULL,
      date date NOT NULL,
      UNIQUE (routine_id, user_id, date),
      FOREIGN KEY (user_id, routine_id) REFERENCES routines ON DELETE CASCADE
    );

    CREATE TABLE events (
      ${RECORD_COLUMNS},
      title varchar(80) NOT NULL CHECK (title <> ''),
      date date NOT NULL,
      end_date date CHECK (end_date > date),
      all_day boolean NOT NULL,
      start_time time,
      end_time time,
      note varchar(10000),
      location text,
      remind_min integer,
      rrule text,
      series_id uuid,
      original_date date,
      cancelled boolean NOT NULL,
      CHECK (all_day OR (end_time > start_time) IS TRUE),
      FOREIGN KEY (user_id, series_id) REFERENCES events ON DELETE CASCADE,
      ${ACCOUNT_KEY}
    );
    CREATE UNIQUE INDEX ON events (series_id, user_id, original_date) WHERE series_id IS NOT NULL;

    CREATE TABLE todos (
      ${RECORD_COLUMNS},
      title varchar(80) NOT NULL CHECK (title <> ''),
      goal_id uuid,
      note varchar(10000),
      priority text NOT NULL,
      checklist json NOT NULL,
      due_date date,
      due_time time,
      remind_min integer,
      rrule text,
      repeat_from text NOT NULL,
      sort_key text,
      done boolean NOT NULL,
      done_at timestamptz CHECK (done = (done_at IS NOT NULL)),
      -- Deferred, because deleting an account cascades to goals before it reaches to-dos.
      FOREIGN KEY (user_id, goal_id) REFERENCES goals DEFERRABLE INITIALLY DEFERRED,
      ${ACCOUNT_KEY}
    );
    CREATE INDEX ON todos (goal_id, user_id) WHERE goal_id IS NOT NULL;

    CREATE TABLE diary_entries (
      ${RECORD_COLUMNS},
      date date NOT NULL,
      mood smallint CHECK (mood BETWEEN 1 AND 5),
      body varchar(10000) NOT NULL,
      other_versions text[] NOT NULL,
      UNIQUE (date, user_id),
      ${ACCOUNT_KEY}
    );
  `.execute(db);

  for (const table of RECORD_TABLES) await createVersionIndex(db, table);
}
