import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createSecureContext } from 'node:tls';

import * as z from 'zod/mini';

import { parseFields } from '@domain/records/validation';

import type { ServerOptions } from './buildServer';

export type Settings = Pick<
  ServerOptions,
  'operator' | 'tls' | 'trustedProxies' | 'webDirectory'
> & {
  databaseUrl: string;
  host: string;
  port: number;
  smtpUrl: string;
  mailFrom: string;
};

type Environment = Record<string, string | undefined>;

/** The server cannot start. `message` is one line that names the settings to correct. */
export class SettingsError extends Error {
  override name = 'SettingsError';

  static fromCause(problem: string, cause: unknown): SettingsError {
    // The AggregateError of a failed connection to several addresses has a code but no message.
    const { message, code } = cause as NodeJS.ErrnoException;
    return new SettingsError(`${problem}: ${message || code}`, { cause });
  }
}

const MAX_PORT = 65_535;

/** Names of address ranges that Fastify's `trustProxy` accepts. */
const PRIVATE_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

/** A /0 range would let any client choose its own address, and Fastify throws on it. */
const proxySchema = z
  .union([z.enum(PRIVATE_RANGES), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .check(z.refine((proxy) => !proxy.endsWith('/0')));

function describeExpected(expected: string) {
  return (issue: { input: unknown }) =>
    `${issue.input === undefined ? 'is not set' : 'is not valid'} (expected ${expected})`;
}

function createVariable(expected: string, isValid: (value: string) => boolean = () => true) {
  const error = describeExpected(expected);
  return z.string({ error }).check(z.refine(isValid, { error }));
}

function resolveTrustedProxies(value: string | undefined): string | undefined {
  if (value === 'false' || value === '0') return undefined;
  return value === 'true' || value === '1' ? PRIVATE_RANGES.join() : value;
}

function isProxyList(value: string): boolean {
  const proxies = resolveTrustedProxies(value)?.split(',') ?? [];
  return proxies.every((proxy) => proxySchema.safeParse(proxy.trim()).success);
}

/** The address in a mailbox such as `Name <address>`. */
function extractAddress(mailbox: string): string | undefined {
  return mailbox.match(/[^\s<>]+@[^\s<>]+/g)?.at(-1);
}

const environmentSchema = z.object({
  DATABASE_URL: createVariable('a postgres:// URL', (value) => /^postgres(ql)?:\/\//.test(value)),
  HOST: createVariable('the address to listen on'),
  PORT: createVariable(
    'a port number',
    (value) => /^\d+$/.test(value) && Number(value) <= MAX_PORT,
  ),
  SMTP_URL: createVariable(
    'an smtp:// or smtps:// URL',
    (value) => /^smtps?:\/\/./.test(value) && URL.canParse(value),
  ),
  MAIL_FROM: createVariable("the sender's e-mail address", (value) => /.@./.test(value)),
  OPERATOR_EMAIL: z.optional(
    createVariable('an e-mail address', (value) => extractAddress(value) === value),
  ),
  TRUST_PROXY: z.optional(
    createVariable("true, or the proxies' addresses or ranges other than /0", isProxyList),
  ),
});

function listTransportProblems({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
  TRUST_PROXY,
}: Environment): string[] {
  if (TLS_CERT_FILE && !TLS_KEY_FILE) return ['TLS_KEY_FILE is not set (TLS_CERT_FILE needs it)'];
  if (TLS_KEY_FILE && !TLS_CERT_FILE) return ['TLS_CERT_FILE is not set (TLS_KEY_FILE needs it)'];
  if (TLS_CERT_FILE || resolveTrustedProxies(TRUST_PROXY)) return [];
  return ['set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY if a proxy terminates TLS'];
}

function readSettingFile(variable: string, filePath: string): string {
  try {
    return readFileSync(filePath, 'utf8');
  } catch (error) {
    throw SettingsError.fromCause(`${variable} cannot be read`, error);
  }
}

function readTls({ TLS_CERT_FILE, TLS_KEY_FILE }: Environment): Settings['tls'] {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return undefined;

  const tls = {
    cert: readSettingFile('TLS_CERT_FILE', TLS_CERT_FILE),
    key: readSettingFile('TLS_KEY_FILE', TLS_KEY_FILE),
  };
  try {
    createSecureContext(tls);
  } catch (error) {
    throw SettingsError.fromCause('TLS_CERT_FILE and TLS_KEY_FILE are not a PEM key pair', error);
  }
  return tls;
}

/** Throws a `SettingsError` that names every missing or invalid variable. Empty means unset. */
export function readSettings(processEnvironment: Environment): Settings {
  const environment: Environment = Object.fromEntries(
    Object.entries(processEnvironment).filter(([, value]) => value),
  );
  const parsed = parseFields(environmentSchema, environment);
  const problems = [
    ...Object.entries(parsed.ok ? {} : parsed.errors).map(([name, error]) => `${name} ${error}`),
    ...listTransportProblems(environment),
  ];
  if (!parsed.ok || problems.length > 0) throw new SettingsError(problems.join('; '));

  const webDirectory = environment.WEB_DIR;
  if (webDirectory) readSettingFile('WEB_DIR', path.join(webDirectory, 'index.html'));

  const email = parsed.value.OPERATOR_EMAIL ?? extractAddress(parsed.value.MAIL_FROM);
  return {
    databaseUrl: parsed.value.DATABASE_URL,
    host: parsed.value.HOST,
    port: Number(parsed.value.PORT),
    smtpUrl: parsed.value.SMTP_URL,
    mailFrom: parsed.value.MAIL_FROM,
    operator: email ? { name: environment.OPERATOR_NAME, email } : undefined,
    tls: readTls(environment),
    trustedProxies: resolveTrustedProxies(parsed.value.TRUST_PROXY),
    webDirectory,
  };
}
