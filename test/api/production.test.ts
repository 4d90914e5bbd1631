import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { API_PATHS } from '@domain/sync/protocol';

import { ApiClient, signUpUser } from '../support/ApiClient';
import { createCertificate } from '../support/certificate';
import { createTestDatabase } from '../support/database';
import { blockTodoWrites } from '../support/databaseFaults';
import { buildPut } from '../support/ops';
import { buildTodo } from '../support/rows';
import { spawnServerProcess, startServerProcess } from '../support/serverProcess';
import { startSmtpServer } from '../support/smtpServer';

let database;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

describe('with a certificate', () => {
  let directory, smtpServer, server;

  beforeAll(async () => {
    const certificate = await createCertificate();
    directory = await mkdtemp(path.join(tmpdir(), 'waylight-'));
    const certPath = path.join(directory, 'cert.pem');
    const keyPath = path.join(directory, 'key.pem');
    await writeFile(certPath, certificate.cert);
    await writeFile(keyPath, certificate.key);

    smtpServer = await startSmtpServer(certificate);
    const serverProcess = await startServerProcess({
      DATABASE_URL: database.url,
      SMTP_URL: smtpServer.url,
      TLS_CERT_FILE: certPath,
      TLS_KEY_FILE: keyPath,
      TRUST_PROXY: '',
      NODE_EXTRA_CA_CERTS: certPath,
    });
    server = { ...serverProcess, certificate };
  });

  afterAll(async () => {
    await server.kill();
    await smtpServer.close();
    await rm(directory, { recursive: true });
  });

  test('the server responds over HTTPS with HSTS', async () => {
    const { status, headers } = await new ApiClient(server).http.get(API_PATHS.health);
    expect(server.url).toMatch(/^https:/);
    expect(status).toBe(200);
    expect(headers['strict-transport-security']).toBe('max-age=63072000; includeSubDomains');
  });

  test('the server does not serve plain HTTP', async () => {
    const client = new ApiClient({ url: server.url.replace('https:', 'http:') });
    await expect(client.http.get(API_PATHS.health)).rejects.toThrow();
  });

  test('a reset code arrives by SMTP over TLS, and works', async () => {
    const signUpDelivery = smtpServer.waitForMessage();
    const { client, email } = await signUpUser(server);
    await signUpDelivery;
    const delivery = smtpServer.waitForMessage();
    await client.http.post(API_PATHS.requestReset, { email });
    const message = await delivery;
    expect(message).toMatchObject({ isSecure: true, from: 'hello@example.com', to: [email] });

    const [code] = /^\d{8}$/m.exec(message.source);
    const confirmation = { email, code, password: 'a different password' };
    expect((await client.http.post(API_PATHS.confirmReset, confirmation)).status).toBe(204);
  });

  test('a second server on the same port stops with one line', async () => {
    const PORT = new URL(server.url).port;
    await expectStartFailure({ DATABASE_URL: database.url, PORT }, 'PORT');
  });
});

async function expectStartFailure(environment, expectedSetting) {
  const server = spawnServerProcess(environment);
  expect(await server.exitCode).toBe(1);
  expect(server.getOutput().trim().split('\n')).toEqual([expect.stringContaining(expectedSetting)]);
}

test('without TLS or a proxy the server stops with one line', async () => {
  await expectStartFailure({ DATABASE_URL: database.url, TRUST_PROXY: '' }, 'TLS_CERT_FILE');
});

test('without its database the server stops with one line', async () => {
  const DATABASE_URL = database.url.replace(database.name, `${database.name}_missing`);
  await expectStartFailure({ DATABASE_URL }, 'DATABASE_URL');
});

describe('on SIGTERM', () => {
  let server;

  beforeEach(async () => {
    server = await startServerProcess({ DATABASE_URL: database.url });
  });
  afterEach(() => server.kill());

  test('the server finishes a push that is in progress, and exits', async () => {
    const { client } = await signUpUser(server);
    const writeBlock = await blockTodoWrites(database);
    const push = client.push([buildPut('todos', buildTodo())]);
    await writeBlock.waitForWriter();

    const exitCode = server.kill('SIGTERM');
    await server.waitForOutput(/Shutting down/);
    await writeBlock.release();
    expect((await push).status).toBe(200);
    expect(await exitCode).toBe(0);
  });

  test('a connection without a request does not prevent a clean exit', async () => {
    const { port, hostname } = new URL(server.url);
    await once(connect(port, hostname), 'connect');
    await new ApiClient(server).http.get(API_PATHS.health);
    expect(await server.kill('SIGTERM')).toBe(0);
  });
});
