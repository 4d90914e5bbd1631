import { Client } from 'pg';

import { findChromium } from './findChromium';

const CONNECTION_TIMEOUT_MS = 5000;

async function checkDatabase(connectionString: string | undefined): Promise<void> {
  if (!connectionString) {
    throw new Error('DATABASE_URL is not set. Put the address of a PostgreSQL server in .env.');
  }
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot use PostgreSQL at DATABASE_URL: ${error.message || error.code}`);
  });
  const { rowCount } = await client.query(
    'SELECT FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)',
  );
  await client.end();
  if (rowCount === 0) throw new Error('The role in DATABASE_URL lacks the CREATEDB privilege.');
}

checkDatabase(process.env.DATABASE_URL)
  .then(findChromium)
  .catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
