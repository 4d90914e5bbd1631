import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { build } from 'esbuild';
import { generateSW } from 'workbox-build';

import { PAGE_PATHS } from '@domain/accounts/privacyPolicy';

const WEB_DIRECTORY = 'dist/web';
const MAX_CACHED_FILE_BYTES = 16 * 1024 * 1024;
const COMPRESSIBLE_FILE = /\.(css|html|js|ttf)$/;
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

function exportWebApp(): void {
  const args = ['export', '--platform', 'web', '--output-dir', WEB_DIRECTORY];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}

/** The service worker caches the app, so that it opens without a network. */
async function generateServiceWorker(): Promise<void> {
  await generateSW({
    swDest: path.join(WEB_DIRECTORY, 'service-worker.js'),
    globDirectory: WEB_DIRECTORY,
    globPatterns: ['**/*.{css,html,ico,js,ttf}'],
    // The default ignores node_modules, which is part of the fonts' paths.
    globIgnores: [],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: MAX_CACHED_FILE_BYTES,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: ['/v1/', ...Object.values(PAGE_PATHS)].map(
      (prefix) => new RegExp(`^${prefix}`),
    ),
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
  });
}

/** The server sends these variants to browsers that accept them. */
async function compressWebFiles(): Promise<void> {
  const fileNames = await readdir(WEB_DIRECTORY, { recursive: true });
  const filePaths = fileNames
    .filter((name) => COMPRESSIBLE_FILE.test(name))
    .map((name) => path.join(WEB_DIRECTORY, name));
  await Promise.all(
    filePaths.flatMap((filePath) =>
      Object.entries(COMPRESSORS).map(async ([extension, compress]) =>
        writeFile(`${filePath}.${extension}`, await compress(await readFile(filePath))),
      ),
    ),
  );
}

async function bundleServer(): Promise<void> {
  await build({
    entryPoints: ['server/main.ts'],
    outfile: 'dist/server/main.js',
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
  });
}

exportWebApp();
void Promise.all([generateServiceWorker().then(compressWebFiles), bundleServer()]);
