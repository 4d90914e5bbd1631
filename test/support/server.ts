import { createCertificate, type Certificate } from './certificate';
import { createTestDatabase, type TestDatabase } from './database';
import { installFaults, type Faults } from '../../dev/server/faults';
import { createMemoryStore } from '../../dev/server/memoryStore';
import { buildServer, type ServerOptions } from '../../server/buildServer';
import { DEFAULT_LIMITS, type Limits } from '../../server/limits';
import type { MailMessage } from '../../server/mail/Mailer';
import { openPostgresStore } from '../../server/store/postgres/postgresStore';
import type { Store } from '../../server/store/Store';

type TestServerOptions = Partial<
  Pick<ServerOptions, 'webDirectory' | 'clock' | 'mailer' | 'logStream' | 'trustedProxies'>
> & {
  /** Serves HTTPS with a new self-signed certificate. */
  tls?: boolean;
  port?: number;
  /** Unless `throttles` is given, the per-address limits are lifted: all tests share loopback. */
  limits?: Partial<Limits>;
};

export type RunningServer = {
  /** The origin, without a trailing slash. */
  url: string;
  certificate: Certificate | undefined;
  /** Every message sent so far, unless a `mailer` was given. */
  mail: MailMessage[];
  faults: Faults;
  store: Store;
  close(): Promise<void>;
};

export type TestServer = RunningServer & { database: TestDatabase };

function liftAddressLimits(): Limits['throttles'] {
  const throttles = structuredClone(DEFAULT_LIMITS.throttles);
  for (const { address } of Object.values(throttles)) address.points = 1_000_000;
  return throttles;
}

async function startServer(
  store: Store,
  { tls, port = 0, limits, ...options }: TestServerOptions,
): Promise<RunningServer> {
  const certificate = tls ? await createCertificate() : undefined;
  const mail: MailMessage[] = [];
  const app = buildServer({
    store,
    mailer: { send: async (message) => void mail.push(message) },
    clock: () => Date.now(),
    tls: certificate,
    limits: { ...DEFAULT_LIMITS, throttles: liftAddressLimits(), ...limits },
    ...options,
  });
  const faults = installFaults(app);
  const url = await app.listen({ host: '127.0.0.1', port });

  async function close() {
    await app.close();
    await store.close();
  }
  return { url, certificate, mail, faults, store, close };
}

/** The real server on a throw-away database, or on `options.database`, which it does not drop. */
export async function startTestServer({
  database: sharedDatabase,
  ...options
}: TestServerOptions & { database?: TestDatabase } = {}): Promise<TestServer> {
  const database = sharedDatabase ?? (await createTestDatabase());
  const server = await startServer(await openPostgresStore(database.url), options);

  async function close() {
    await server.close();
    if (!sharedDatabase) await database.drop();
  }
  return { ...server, database, close };
}

/** The same routes over the in-memory store. */
export function startMemoryServer(options: TestServerOptions = {}): Promise<RunningServer> {
  return startServer(createMemoryStore(), options);
}
