import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { Client, type QueryResultRow } from 'pg';

export type TestDatabase = {
  name: string;
  url: string;
  query<Row extends QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]>;
  /** The rows of every application table, by table name. */
  readAllTables(): Promise<Record<string, QueryResultRow[]>>;
  drop(): Promise<void>;
};

function getServerUrl(): string {
  const envFile: { DATABASE_URL?: string } = existsSync('.env')
    ? parseEnv(readFileSync('.env', 'utf8'))
    : {};
  const url = process.env.DATABASE_URL ?? envFile.DATABASE_URL;
  if (!url) throw new Error('Set DATABASE_URL to a PostgreSQL role that has CREATEDB.');
  return url;
}

async function runQuery<Row extends QueryResultRow>(url: string, text: string, values?: unknown[]) {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Runs a statement about a test database from outside it. */
export function runAdminQuery(text: string, values?: unknown[]) {
  return runQuery(getServerUrl(), text, values);
}

/** Creates a throw-away database on the DATABASE_URL server: empty, or a copy of `templateName`. */
export async function createTestDatabase(templateName = 'template0'): Promise<TestDatabase> {
  const name = `waylight_test_${randomBytes(8).toString('hex')}`;
  await runAdminQuery(`CREATE DATABASE ${name} TEMPLATE ${templateName} ENCODING 'UTF8'`);

  const databaseUrl = new URL(getServerUrl());
  databaseUrl.pathname = name;
  const url = databaseUrl.href;

  return {
    name,
    url,
    query: (text, values) => runQuery(url, text, values),
    async readAllTables() {
      const tables = await runQuery<{ name: string }>(
        url,
        `SELECT tablename AS name FROM pg_tables
         WHERE schemaname = 'public' AND tablename NOT LIKE 'kysely%'`,
      );
      const columns = tables.map(
        (table) => `ARRAY(SELECT to_json(t) FROM ${table.name} t) AS ${table.name}`,
      );
      const [rowsByTable = {}] = await runQuery(url, `SELECT ${columns.join(', ')}`);
      return rowsByTable;
    },
    async drop() {
      await runAdminQuery(`DROP DATABASE IF EXISTS ${name}`);
    },
  };
}
