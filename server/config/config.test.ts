import { expect, test } from 'vitest';
import { readConfig } from './config';
import { decrypt, encrypt, keysFrom } from './secret';

function problemsIn(environment, serving?) {
  try {
    readConfig(environment, serving);
    return [];
  } catch ({ message }) {
    return [...message.matchAll(/^ {2}(\w+)/gm)].map(([, name]) => name);
  }
}

test('the sandbox needs no setting, and an empty one counts as unset', () => {
  expect(readConfig({ PORT: '', DATABASE_URL: '' }, 'sandbox')).toMatchObject({
    PORT: 4000,
    HOST: '127.0.0.1',
    RATE_LIMIT: 'on',
  });
});

test('every problem is named at once', () => {
  const environment = {
    PORT: '80a',
    DATABASE_URL: 'mysql://db',
    RATE_LIMIT: 'no',
    TRUSTED_PROXIES: 'proxy',
    S3_BUCKET: 'b',
  };
  expect(problemsIn(environment)).toEqual([
    'PORT',
    'DATABASE_URL',
    'RATE_LIMIT',
    'TRUSTED_PROXIES',
    'S3_ACCESS_KEY_ID',
    'S3_SECRET_ACCESS_KEY',
  ]);
});

test('live needs an https address, postage and email; a shared database needs a shared secret', () => {
  expect(problemsIn({ PUBLIC_URL: 'http://shop.example', DATABASE_URL: 'postgres://db/toyback' }, 'live')).toEqual([
    'PUBLIC_URL',
    'SECRET',
    'EASYPOST_API_KEY',
    'EASYPOST_WEBHOOK_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
  ]);
});

test('a provider is reached only by https', () => {
  expect(problemsIn({ BRICKSET_API_KEY: 'key', BRICKSET_URL: 'http://brickset.example' })).toEqual(['BRICKSET_URL']);
});

test('what one secret encrypts, another cannot read', () => {
  const sealed = encrypt(keysFrom('one'), 'token');
  expect(decrypt(keysFrom('one'), sealed)).toBe('token');
  expect(() => decrypt(keysFrom('two'), sealed)).toThrow();
});
