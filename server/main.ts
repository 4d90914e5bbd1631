// Compiles each schema on first use, which speeds up large pushes. It must be the first import.
import 'zod/compile';

import closeWithGrace from 'close-with-grace';

import { buildServer } from './buildServer';
import { createSmtpMailer } from './mail/smtpMailer';
import { readSettings, SettingsError } from './settings';
import { openPostgresStore } from './store/postgres/postgresStore';

/** Longer than the app waits for a response, so no request is aborted while a client waits. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

async function startServer(): Promise<void> {
  const { databaseUrl, host, port, smtpUrl, mailFrom, ...options } = readSettings(process.env);

  const store = await openPostgresStore(databaseUrl).catch((error: unknown) => {
    throw SettingsError.fromCause('the database at DATABASE_URL cannot be opened', error);
  });
  const app = buildServer({
    ...options,
    store,
    mailer: createSmtpMailer(smtpUrl, mailFrom),
    clock: Date.now,
    logStream: process.stdout,
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ signal, err }) => {
    if (err) app.log.fatal({ err }, 'Shutting down after an unhandled error');
    else app.log.info({ signal }, 'Shutting down');
    await app.close();
    await store.close();
  });

  await app.listen({ host, port }).catch((error: unknown) => {
    throw SettingsError.fromCause('HOST and PORT cannot be bound', error);
  });
}

startServer().catch((error: unknown) => {
  console.error('The server cannot start:', error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
