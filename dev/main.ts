import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';

import cors from '@fastify/cors';

import { FORMAT_HEADER } from '@domain/sync/protocol';

import { installFaults } from './server/faults';
import { createMemoryStore } from './server/memoryStore';
import { ABSENCE_DAY_COUNT, RETURNING_LOGIN, seedTestLogins, TEST_LOGIN } from './testLogin';
import { buildServer } from '../server/buildServer';
import type { Mailer } from '../server/mail/Mailer';
import { openPostgresStore } from '../server/store/postgres/postgresStore';
import type { Store } from '../server/store/Store';

const LOOPBACK_HOST = '127.0.0.1';

const OPTIONS = {
  port: { type: 'string', default: '8081' },
  /** This computer's LAN address, for a phone that cannot reach its loopback interface. */
  host: { type: 'string', default: LOOPBACK_HOST },
} as const;

const terminalMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);
  },
};

async function openStore(databaseUrl: string | undefined): Promise<Store> {
  if (!databaseUrl) return createMemoryStore();
  return openPostgresStore(databaseUrl).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot use PostgreSQL at DATABASE_URL: ${error.message || error.code}`);
  });
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({ options: OPTIONS });
  const appPort = Number(values.port);
  const databaseUrl = process.env.DATABASE_URL;

  const store = await openStore(databaseUrl);
  let isSeeded = false;
  const mailer: Mailer = {
    // The mail for the sign-ups of the test logins is not worth printing.
    send: async (message) => (isSeeded ? terminalMailer.send(message) : undefined),
  };
  const server = buildServer({ store, mailer, clock: Date.now });
  server.register(cors, {
    origin: [`http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`],
    exposedHeaders: ['retry-after', FORMAT_HEADER],
  });
  installFaults(server);
  const apiUrl = await server.listen({ host: values.host, port: appPort + 1 });
  await seedTestLogins(server, store);
  isSeeded = true;

  console.log(`
  App       http://localhost:${appPort}
  API       ${apiUrl}
  E-mail    ${TEST_LOGIN.email}
            ${RETURNING_LOGIN.email} (back after ${ABSENCE_DAY_COUNT} days away, e-mail unconfirmed)
  Password  ${TEST_LOGIN.password}
  Data      ${databaseUrl ? 'PostgreSQL at DATABASE_URL' : 'In memory: nothing is kept. Set DATABASE_URL to use PostgreSQL.'}
`);

  const hostFlag = values.host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const bundler = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--dev-client', hostFlag, '--port', values.port],
    {
      cwd: __dirname,
      stdio: 'inherit',
      // Metro cannot serve a lazily bundled module that lies outside this directory.
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_METRO_LAZY: '1',
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    },
  );
  bundler.on('exit', (exitCode) => process.exit(exitCode));
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => bundler.kill(signal));
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
