import { generateKeyPairSync } from 'node:crypto';
import { expect, it } from 'vitest';
import { parseConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/tonelle',
  SECRET_KEY: 'x'.repeat(32),
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Tonelle <hello@example.com>',
  MEDIA_DIRECTORY: 'media',
};

it.each(Object.keys(REQUIRED_VARIABLES))('refuses an empty %s', (name) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: ' ' })).toThrow(`${name} is required`);
});

it.each([
  ['DATABASE_URL', 'localhost:5432', 'must start with postgres://'],
  ['SECRET_KEY', 'short', 'must have at least 32 characters'],
  ['SMTP_URL', 'mail.example.com', 'must be an smtp:// or smtps:// URL'],
  ['MAIL_FROM', 'Tonelle', 'must hold an email address'],
  ['PORT', '70000', 'must be an integer from 0 to 65535'],
  ['TRUSTED_PROXIES', 'true', 'must list IP addresses or CIDR ranges'],
  ['APPLE_TEAM_ID', 'app.tonelle.mobile', 'must be 10 capital letters or digits'],
  ['APPLE_PRIVATE_KEY', 'AuthKey.p8', 'must be the PEM text of a P-256 private key'],
  ['ANALYSIS_WORKER_COUNT', '0', 'must be an integer from 1 to 64'],
])('refuses %s=%s', (name, value, expectedMessage) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name} ${expectedMessage}`);
});

it('splits a list at commas and spaces', () => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, TRUSTED_PROXIES: ' 127.0.0.1, 10.0.0.0/8,' });

  expect(config.TRUSTED_PROXIES).toEqual(['127.0.0.1', '10.0.0.0/8']);
});

it('names the missing parts of an Apple key', () => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, APPLE_TEAM_ID: 'ABCDE12345' })).toThrow(
    /APPLE_KEY_ID is required .*; APPLE_PRIVATE_KEY is required/,
  );
});

it('reads an Apple private key with escaped line breaks', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pemText = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();

  const config = parseConfig({
    ...REQUIRED_VARIABLES,
    APPLE_TEAM_ID: 'ABCDE12345',
    APPLE_KEY_ID: 'FGHIJ67890',
    APPLE_PRIVATE_KEY: pemText.replaceAll('\n', '\\n'),
  });

  expect(config.APPLE_PRIVATE_KEY).toBe(pemText);
});
