import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { API_PATHS } from '@domain/sync/protocol';

import { ApiClient, signUpUser } from '../support/ApiClient';
import { startMemoryServer } from '../support/server';

const HASH = '0123456789abcdef0123456789abcdef';
const SCRIPT_PATH = `/_expo/static/js/web/index-${HASH}.js`;
const FONT_PATH = `/assets/node_modules/@fontsource/inter/files/inter.${HASH}.woff2`;

const FILES = {
  '/index.html': 'page',
  '/index.html.br': brotliCompressSync('page'),
  '/.hidden.txt': 'private',
  '/../outside.txt': 'private',
  [FONT_PATH]: 'font',
  [SCRIPT_PATH]: 'identity script',
  [`${SCRIPT_PATH}.br`]: brotliCompressSync('br script'),
  [`${SCRIPT_PATH}.gz`]: gzipSync('gzip script'),
};

let directory, server, http;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'waylight-'));
  const webDirectory = path.join(directory, 'web');
  for (const [urlPath, contents] of Object.entries(FILES)) {
    const filePath = path.join(webDirectory, urlPath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, contents);
  }
  server = await startMemoryServer({ webDirectory, tls: true });
  ({ http } = new ApiClient(server));
});

afterAll(async () => {
  await server.close();
  await rm(directory, { recursive: true });
});

test.each(['/', '/plan', '/plan/', '/diary/2027-01-07', '/search?text=notes.txt'])(
  '%s is the app, revalidated on every visit',
  async (url) => {
    expect(await http.get(url)).toMatchObject({
      status: 200,
      data: 'page',
      headers: { 'content-type': 'text/html; charset=utf-8', 'cache-control': 'no-cache' },
    });
  },
);

test.each([SCRIPT_PATH, FONT_PATH])('%s is immutable', async (url) => {
  const { headers } = await http.get(url);
  expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

test.each(['br', 'gzip', 'identity'])(
  'a client that accepts %s gets that file',
  async (encoding) => {
    const response = await http.get(SCRIPT_PATH, { headers: { 'accept-encoding': encoding } });
    expect(response).toMatchObject({
      data: `${encoding} script`,
      headers: { vary: 'accept-encoding' },
    });
  },
);

test.each(['/missing.js', '/v1/missing', '/.hidden.txt'])('%s is not found', async (url) => {
  expect(await http.get(url)).toMatchObject({
    status: 404,
    data: { error: { code: 'not_found' } },
  });
});

test.each([
  ['leaves the directory', '/..%2foutside.txt'],
  ['contains NUL', '/a%00.js'],
  ['is too long for a file name', `/${'a'.repeat(5000)}.js`],
])('a path that %s is a client error', async (_description, url) => {
  expect([400, 404]).toContain((await http.get(url)).status);
});

test('a page path with a malformed escape redirects to the not-found page', async () => {
  expect(await http.get('/goals/%E0%A4%A')).toMatchObject({
    status: 302,
    headers: { location: '/not-found' },
  });
});

test('the content security policy allows scripts only from the same origin', async () => {
  const { headers } = await http.get('/plan');
  expect(headers['content-security-policy'].split(';')).toEqual(
    expect.arrayContaining(["default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"]),
  );
});

test('API responses are not cached', async () => {
  const { client } = await signUpUser(server);
  expect((await client.pull()).headers['cache-control']).toBe('no-store');
});

test.each([
  ['/', 400],
  [API_PATHS.pull, 400],
  [API_PATHS.health, 200],
])('%s gets status %i if a proxy received it without TLS', async (url, expectedStatus) => {
  const { status } = await http.get(url, { headers: { 'x-forwarded-proto': 'http' } });
  expect(status).toBe(expectedStatus);
});
