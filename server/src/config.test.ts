import { parseConfig } from './config';

const DATABASE_URL = 'postgresql://127.0.0.1/drone_airspace';

it('treats a blank variable as unset', () => {
  expect(parseConfig({ DATABASE_URL, PORT: ' ' }).PORT).toBe(8080);
});

it('names every invalid variable in one error', () => {
  const parse = () => parseConfig({ PORT: 'http' });

  expect(parse).toThrow('DATABASE_URL is required');
  expect(parse).toThrow('PORT must be an integer from 0 to 65535, received http');
});

it('keeps the password of an invalid URL out of the error', () => {
  expect(() => parseConfig({ DATABASE_URL: 'mysql://user:secret@127.0.0.1/x' })).toThrow(
    new Error(
      'Invalid configuration:\n  DATABASE_URL must be a URL that starts with postgresql:// or postgres://',
    ),
  );
});
