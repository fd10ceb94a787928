import { expect, test } from 'vitest';
import { readConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgresql://potluck@localhost/potluck',
  SESSION_SECRET: 'a-session-secret-that-only-tests-use',
  PUBLIC_URL: 'https://Potluck.example/',
  SUPPORT_EMAIL: 'support@potluck.example',
  SMS_ALLOWED_REGIONS: ' us, ca ',
};

test('settings are normalized, and no proxy is trusted by default', () => {
  expect(readConfig(ENVIRONMENT)).toMatchObject({
    publicUrl: 'https://potluck.example',
    smsAllowedRegions: ['US', 'CA'],
    trustedProxies: [],
  });
});

test.each([
  ...Object.keys(ENVIRONMENT).map((name) => [name, '']),
  ['DATABASE_URL', 'mysql://secret-value'],
  ['SESSION_SECRET', 'secret-value'],
  ['PUBLIC_URL', 'potluck.example'],
  ['PUBLIC_URL', 'https://potluck.example/app'],
  ['PORT', 'secret-value'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, 0.0.0.0/0'],
  ['SMS_ALLOWED_REGIONS', 'USA'],
])('%s=%s is refused in one line that names the setting and not its value', (name, value) => {
  expect(() => readConfig({ ...ENVIRONMENT, [name]: value })).toThrow(
    new RegExp(`^${name} (?!.*secret-value).*$`),
  );
});
