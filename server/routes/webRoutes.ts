import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Expo puts a 32-digit content hash in the name of every bundle and asset. */
const HASHED_FILE_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Paths under /v1 and paths with a file extension are never routes of the app. */
const NON_PAGE_PATH = /^\/v1(\/|$)|\.[^/]*$/;

export function registerWebRoutes(app: FastifyInstance, webDirectory: string): void {
  app.register(fastifyStatic, {
    root: path.resolve(webDirectory),
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders(response, filePath) {
      const isHashed = HASHED_FILE_NAME.test(path.basename(filePath));
      const cacheControl = isHashed ? 'public, max-age=31536000, immutable' : 'no-cache';
      response.setHeader('cache-control', cacheControl);
      response.setHeader('vary', 'accept-encoding');
    },
  });
}

/** Whether a request that matches no route or file is served the single-page app. */
export function isPageRequest({ method, url }: FastifyRequest): boolean {
  return (method === 'GET' || method === 'HEAD') && !NON_PAGE_PATH.test(url.replace(/\?.*/, ''));
}
