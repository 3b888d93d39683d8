import { parseConfig } from './config';

const DATABASE_URL = 'postgresql://127.0.0.1/drone_airspace';

it('treats a blank variable as unset', () => {
  expect(parseConfig({ DATABASE_URL, PORT: ' ' }).PORT).toBe(8080);
});

it('names every invalid variable in one error', () => {
  const parseInvalidConfig = () => parseConfig({ PORT: 'http' });

  expect(parseInvalidConfig).toThrow('DATABASE_URL is required');
  expect(parseInvalidConfig).toThrow('PORT must be an integer from 0 to 65535, received http');
});

it('keeps the password of an invalid URL out of the error', () => {
  expect(() => parseConfig({ DATABASE_URL: 'mysql://user:secret@127.0.0.1/x' })).toThrow(
    new Error(
      'Invalid configuration:\n  DATABASE_URL must be a URL that starts with postgresql:// or postgres://',
    ),
  );
});

it('explains a password that makes the URL invalid', () => {
  expect(() => parseConfig({ DATABASE_URL: 'postgresql://user:se#cret@127.0.0.1/x' })).toThrow(
    'DATABASE_URL is not a valid URL. In a password, percent-encode #, / and ?',
  );
});

it('accepts addresses and ranges as trusted proxies', () => {
  const TRUSTED_PROXIES = '192.0.2.1, 2001:db8::/32';

  expect(parseConfig({ DATABASE_URL, TRUSTED_PROXIES })).toMatchObject({ TRUSTED_PROXIES });
});

it('refuses a trusted proxy that is not an address', () => {
  expect(() => parseConfig({ DATABASE_URL, TRUSTED_PROXIES: 'true' })).toThrow(
    'TRUSTED_PROXIES must be comma-separated IP addresses or CIDR ranges, received true',
  );
});
