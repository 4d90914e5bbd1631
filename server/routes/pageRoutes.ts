import { readFile } from 'node:fs/promises';

import type { FastifyInstance } from 'fastify';

import { signInSchema } from '@domain/accounts/credentials';
import { PAGE_PATHS } from '@domain/accounts/privacyPolicy';

import { deleteAccount } from '../accounts/manageAccount';
import { authenticate } from '../accounts/sessions';
import { signIn } from '../accounts/signIn';
import { ApiError } from '../ApiError';
import { parseInput } from '../http/parseInput';
import { HEADING_FONT_PATH } from '../pages/layout';
import {
  renderDeletedPage,
  renderDeletionPage,
  renderPrivacyPage,
  type Operator,
} from '../pages/pages';
import type { ServerContext } from '../ServerContext';

const HTML_TYPE = 'text/html; charset=utf-8';

type FormBody = Record<string, string> | undefined;

/** `app` must be a plugin scope of its own, because it accepts forms instead of JSON. */
export function registerPageRoutes(
  app: FastifyInstance,
  context: ServerContext,
  operator: Operator | undefined,
): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request: unknown, body: string) => Object.fromEntries(new URLSearchParams(body)),
  );

  app.get(PAGE_PATHS.privacy, (_request, reply) =>
    reply.type(HTML_TYPE).send(renderPrivacyPage(operator)),
  );

  app.get(PAGE_PATHS.deleteAccount, (_request, reply) =>
    reply.type(HTML_TYPE).send(renderDeletionPage(operator)),
  );

  app.post<{ Body: FormBody }>(PAGE_PATHS.deleteAccount, async ({ body, ip, log }, reply) => {
    reply.type(HTML_TYPE).header('cache-control', 'no-store');
    try {
      const credentials = parseInput(signInSchema, body);
      const { token } = await signIn(context, credentials, ip);
      const session = await authenticate(context, `Bearer ${token}`, ip);
      await deleteAccount(context, session, credentials, ip);
      return renderDeletedPage();
    } catch (error) {
      if (!(error instanceof ApiError)) log.error({ err: error }, 'Request failed');
      const { status, message } =
        error instanceof ApiError ? error : new ApiError('internal_error');
      reply.code(status);
      return renderDeletionPage(operator, { email: body?.email, message });
    }
  });

  app.get(HEADING_FONT_PATH, async (_request, reply) => {
    reply.type('font/ttf').header('cache-control', 'public, max-age=86400');
    return readFile(require.resolve('@expo-google-fonts/lora/500Medium/Lora_500Medium.ttf'));
  });
}
