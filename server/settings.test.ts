import { readSettings } from './settings';

const environment = {
  DATABASE_URL: 'postgres://127.0.0.1/waylight',
  HOST: '127.0.0.1',
  PORT: '8443',
  SMTP_URL: 'smtps://127.0.0.1',
  MAIL_FROM: 'Waylight <hello@example.com>',
  TRUST_PROXY: '192.0.2.0/24, ::1',
};

test('a complete environment is accepted', () => {
  expect(readSettings(environment)).toMatchObject({
    port: 8443,
    trustedProxies: '192.0.2.0/24, ::1',
  });
});

test.each([
  [{}, { email: 'hello@example.com' }],
  [
    { OPERATOR_NAME: 'Example Ltd', OPERATOR_EMAIL: 'privacy@example.com' },
    { name: 'Example Ltd', email: 'privacy@example.com' },
  ],
])('with %j the operator is %j', (variables, expected) => {
  expect(readSettings({ ...environment, ...variables }).operator).toEqual(expected);
});

test('every missing variable is named at once', () => {
  expect(() => readSettings({})).toThrow(/DATABASE_URL.*HOST.*PORT.*SMTP_URL.*MAIL_FROM/);
});

test('an empty variable counts as missing', () => {
  expect(() => readSettings({ ...environment, HOST: '' })).toThrow('HOST is not set');
});

test.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/waylight'],
  ['PORT', '65536'],
  ['PORT', 'https'],
  ['SMTP_URL', '127.0.0.1:25'],
  ['MAIL_FROM', 'Waylight'],
  ['OPERATOR_EMAIL', 'https://example.com'],
  ['TRUST_PROXY', 'nginx'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['TRUST_PROXY', 'loopback, ::/0'],
  ['TRUST_PROXY', '192.0.2.0/33'],
  ['TRUST_PROXY', 'loopback,'],
])('%s=%s is refused', (name, value) => {
  expect(() => readSettings({ ...environment, [name]: value })).toThrow(`${name} is not valid`);
});

test.each([undefined, 'false', '0'])('TRUST_PROXY=%s does not replace TLS', (TRUST_PROXY) => {
  expect(() => readSettings({ ...environment, TRUST_PROXY })).toThrow(
    /TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY/,
  );
});

test('TRUST_PROXY=true trusts only private addresses', () => {
  const { trustedProxies } = readSettings({ ...environment, TRUST_PROXY: 'true' });
  expect(trustedProxies).toBe('loopback,linklocal,uniquelocal');
});

test.each([
  [{ TLS_CERT_FILE: __filename }, 'TLS_KEY_FILE is not set'],
  [{ TLS_CERT_FILE: 'missing.pem', TLS_KEY_FILE: __filename }, 'TLS_CERT_FILE cannot be read'],
  [{ TLS_CERT_FILE: __filename, TLS_KEY_FILE: __filename }, 'not a PEM key pair'],
  [{ WEB_DIR: __dirname }, 'WEB_DIR cannot be read'],
])('unusable files are reported (%#)', (variables, expectedMessage) => {
  expect(() => readSettings({ ...environment, ...variables })).toThrow(expectedMessage);
});
