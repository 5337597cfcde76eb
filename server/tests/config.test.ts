import { expect, it } from 'vitest';

import appLockFile from '../../package-lock.json';
import serverLockFile from '../package-lock.json';
import { configSchema, loadConfig } from '../src/config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://db.example.test/kerfbench',
  SMTP_URL: 'smtps://mail.example.test',
  MAIL_FROM: 'no-reply@example.test',
};
const loadVariables = (overrides) =>
  loadConfig(configSchema, { ...REQUIRED_VARIABLES, ...overrides });

it('uses the default for an unset or empty variable', () => {
  expect(loadVariables({ PORT: '' })).toMatchObject({ PORT: 3000, TRUST_PROXY_HOPS: 0 });
});

it('splits GOOGLE_CLIENT_IDS at commas', () => {
  expect(loadVariables({ GOOGLE_CLIENT_IDS: 'web, ios' }).GOOGLE_CLIENT_IDS).toEqual([
    'web',
    'ios',
  ]);
});

it('names every missing variable', () => {
  expect(() => loadConfig(configSchema, {})).toThrow(/DATABASE_URL.*SMTP_URL.*MAIL_FROM/);
});

it('does not repeat an invalid value, which can hold a password', () => {
  expect(() => loadVariables({ DATABASE_URL: 'mysql://user:secret@db.example.test' })).toThrow(
    new Error('Invalid configuration. DATABASE_URL: must be a postgres:// URL'),
  );
});

it('refuses a partial Apple configuration', () => {
  expect(() => loadVariables({ APPLE_CLIENT_ID: 'app.kerfbench' })).toThrow('APPLE_PRIVATE_KEY');
});

it.each(['zod', 'three'])("locks the app's version of %s, because both run core/", (name) => {
  const getVersion = (lockFile) => lockFile.packages[`node_modules/${name}`].version;
  expect(getVersion(serverLockFile)).toBe(getVersion(appLockFile));
});
