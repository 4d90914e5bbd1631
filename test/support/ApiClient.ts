import { randomUUID } from 'node:crypto';
import { Agent } from 'node:https';

import axios, { type AxiosInstance } from 'axios';

import { splitIntoChunks } from '@domain/collections';
import { TABLE_NAMES } from '@domain/records/tables';
import type { Row, RowsByTable, TableName } from '@domain/records/types';
import { buildUpsertOp } from '@domain/sync/ops';
import {
  API_PATHS,
  INITIAL_CURSOR,
  MAX_PUSH_OPS,
  type AuthResponse,
  type Change,
  type Cursor,
  type PullResponse,
  type PushResponse,
} from '@domain/sync/protocol';

export const TEST_PASSWORD = 'correct horse battery';

type ServerAddress = { url: string; certificate?: { cert: string } };

/** Calls the API directly. Its `http` resolves for every status. */
export class ApiClient {
  readonly http: AxiosInstance;

  constructor({ url, certificate }: ServerAddress, token?: string) {
    this.http = axios.create({
      baseURL: url,
      headers: token ? { authorization: `Bearer ${token}` } : {},
      httpsAgent: new Agent({ ca: certificate?.cert }),
      proxy: false,
      maxRedirects: 0,
      validateStatus: null,
    });
  }

  push(ops: readonly unknown[], cursor?: Cursor) {
    return this.http.post<PushResponse>(API_PATHS.push, { ops, cursor });
  }

  pull(cursor?: Cursor) {
    return this.http.get<PullResponse>(API_PATHS.pull, { params: { cursor } });
  }

  /** Pushes whole rows in batches, parents first, and throws if any is rejected. */
  async pushRows(rows: Partial<RowsByTable>): Promise<void> {
    const ops = TABLE_NAMES.flatMap((table) =>
      (rows[table] ?? []).map((row) => buildUpsertOp(randomUUID(), table, row)),
    );
    for (const batch of splitIntoChunks(ops, MAX_PUSH_OPS)) getData(await this.push(batch));
  }

  async pullAll(cursor = INITIAL_CURSOR): Promise<{ changes: Change[]; cursor: Cursor }> {
    const page = getData(await this.pull(cursor));
    if (!page.more) return page;
    const rest = await this.pullAll(page.cursor);
    return { changes: page.changes.concat(rest.changes), cursor: rest.cursor };
  }

  async readRows<Table extends TableName>(table: Table): Promise<Row<Table>[]> {
    const { changes } = await this.pullAll();
    return changes
      .filter((change) => change.table === table && change.op === 'upsert')
      .map((change) => change.payload as Row<Table>);
  }
}

function getData<Data>({ status, data }: { status: number; data: Data }): Data {
  if (status !== 200)
    throw new Error(`Expected status 200, got ${status}: ${JSON.stringify(data)}`);
  return data;
}

/** Signs up a new user whose password is `TEST_PASSWORD`. */
export async function signUpUser(server: ServerAddress, email = `${randomUUID()}@example.com`) {
  const credentials = { email, password: TEST_PASSWORD };
  const response = await new ApiClient(server).http.post<AuthResponse>(
    API_PATHS.signUp,
    credentials,
  );
  const { token, user } = getData(response);
  return { ...credentials, token, user, client: new ApiClient(server, token) };
}
