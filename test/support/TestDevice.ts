import { commitMutations } from '@/db/commitMutations';
import { selectRow, selectRows } from '@/db/selectors/rows';
import { selectTodoIndex } from '@/db/selectors/todos';
import type { RootState } from '@/db/store';
import type { Api } from '@/services/api/Api';
import { ApiError } from '@/services/api/ApiError';
import { createApi } from '@/services/api/createApi';
import type { Services } from '@/services/Services';
import type { SessionToken, TokenStore } from '@/services/token/TokenStore';
import { createRuntime, type Runtime } from '@/sync/createRuntime';
import type { Id } from '@domain/records/ids';
import type { Mutation } from '@domain/records/mutations';
import { TABLE_NAMES } from '@domain/records/tables';
import type { Row, RowsByTable, TableName } from '@domain/records/types';
import type { Credentials, SyncOp } from '@domain/sync/protocol';
import type { TodoIndex } from '@domain/todos/rounds';

import { MemoryStorage } from './MemoryStorage';

type DeviceOptions = Partial<Omit<Services, 'storage'>> & { storage?: MemoryStorage };

export function createMemoryTokenStore(): TokenStore {
  let stored: SessionToken | null = null;
  return {
    readToken: async () => stored,
    writeToken: async (sessionToken) => void (stored = sessionToken),
    clearToken: async () => void (stored = null),
  };
}

/** Routes every method call of `service` through `intercept`. */
function interceptCalls<Service extends object>(
  service: Service,
  intercept: (call: () => Promise<unknown>) => Promise<unknown>,
): Service {
  return new Proxy(service, {
    get:
      (target, name) =>
      (...parameters: unknown[]) =>
        intercept(() =>
          Reflect.apply(Reflect.get(target, name) as () => unknown, target, parameters),
        ),
  });
}

/** The app's real runtime over HTTP, on in-memory storage. It syncs only when told to. */
export class TestDevice {
  readonly api: Api;
  readonly storage: MemoryStorage;
  readonly tokenStore: TokenStore;
  runtime: Runtime;
  /** With `lossy`, the server handles each request but its response is lost. */
  network: 'online' | 'offline' | 'lossy' = 'online';
  /** Added to the device's clock. */
  clockErrorMs = 0;
  private readonly options: DeviceOptions;
  private processId = 0;

  /** Starts the app without waiting for its storage. Most tests use `TestDevice.start`. */
  constructor(apiUrl: string, options: DeviceOptions = {}) {
    this.options = options;
    this.api = options.api ?? createApi(apiUrl);
    this.storage = options.storage ?? new MemoryStorage();
    this.tokenStore = options.tokenStore ?? createMemoryTokenStore();
    this.runtime = this.startProcess();
  }

  static async start(apiUrl: string, options?: DeviceOptions): Promise<TestDevice> {
    const device = new TestDevice(apiUrl, options);
    await device.runtime.loadHistory();
    return device;
  }

  signUp(credentials: Credentials): Promise<void> {
    return this.runtime.session.signUp(credentials);
  }

  signIn(credentials: Credentials): Promise<void> {
    return this.runtime.session.signIn(credentials);
  }

  /** Returns the mutations that undo the commit. */
  commit(mutations: readonly Mutation[]): Mutation[] {
    return this.runtime.store.dispatch(commitMutations(mutations));
  }

  /** Makes one attempt, and resolves to whether it succeeded. */
  sync(): Promise<boolean> {
    return this.runtime.syncNow();
  }

  async restart(): Promise<void> {
    await this.runtime.flushStorage();
    await this.killAndRestart();
  }

  /** Changes that have not been stored yet are lost. */
  async killAndRestart(): Promise<void> {
    this.runtime = this.startProcess();
    await this.runtime.loadHistory();
  }

  /** Runs `task`, kills the app once `changeCount` storage keys have changed, and restarts it. */
  async killDuring(changeCount: number, task: () => Promise<unknown>): Promise<void> {
    let remainingCount = changeCount;
    const killed = new Promise<void>((resolve) => {
      this.storage.beforeChange = () => {
        if (remainingCount-- > 0) return;
        this.processId += 1;
        resolve();
        throw new Error('The process was killed');
      };
    });
    await Promise.race([killed, task()]);
    this.storage.beforeChange = () => {};
    await this.killAndRestart();
  }

  getState(): RootState {
    return this.runtime.store.getState();
  }

  getUserId(): Id {
    const { account } = this.getState().sync;
    if (!account) throw new Error('The device has no account');
    return account.userId;
  }

  getRow<Table extends TableName>(table: Table, id: Id): Row<Table> | undefined {
    return selectRow(this.getState(), table, id);
  }

  get todoIndex(): TodoIndex {
    return selectTodoIndex(this.getState());
  }

  /** Sorted by id. */
  listRows<Table extends TableName>(table: Table): Row<Table>[] {
    return [...selectRows(this.getState(), table)].sort((left, right) =>
      left.id < right.id ? -1 : 1,
    );
  }

  getAllRows(): RowsByTable {
    const entries = TABLE_NAMES.map((table) => [table, this.listRows(table)]);
    return Object.fromEntries(entries);
  }

  listUnsentOps(): SyncOp[] {
    return this.getState().sync.queue.flat();
  }

  private startProcess(): Runtime {
    const processId = (this.processId += 1);
    // Nothing that a killed process starts ever completes.
    const callUnlessKilled = (call: () => Promise<unknown>) =>
      processId === this.processId ? call() : new Promise(() => {});

    return createRuntime({
      connectivity: { subscribe: () => () => {} },
      files: {
        pickFile: async () => null,
        shareText: async () => {},
        sharePicture: async () => {},
      },
      ...this.options,
      api: interceptCalls(this.api, (call) => callUnlessKilled(() => this.sendRequest(call))),
      clock: {
        getEpochMs: () => (this.options.clock?.getEpochMs() ?? Date.now()) + this.clockErrorMs,
      },
      storage: interceptCalls(this.storage, callUnlessKilled),
      tokenStore: interceptCalls(this.tokenStore, callUnlessKilled),
    });
  }

  private async sendRequest(call: () => Promise<unknown>): Promise<unknown> {
    if (this.network === 'online') return call();
    if (this.network === 'lossy') await call().catch(() => {});
    throw new ApiError({ kind: 'unreachable' });
  }
}
