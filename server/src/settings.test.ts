import { expect, test } from 'vitest';
import { readSettings } from './settings';

const read = (variables: Record<string, string>) => readSettings({ dataDir: 'data' }, variables);

test('by default the server is local, limited and trusts only a proxy beside it', () => {
  expect(read({ DATABASE_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    rateLimits: true,
    trustProxy: 'loopback',
    databaseUrl: undefined,
  });
});

test.each([
  [{ DATABASE_URL: 'mysql://ann:secret@db' }, /^DATABASE_URL: should look like postgres:/],
  [{ SMTP_URL: 'smtp://ann:secret@mail' }, /^PUBLIC_URL: is needed with SMTP_URL/],
  [{ PUBLIC_URL: 'results.example.org' }, /^PUBLIC_URL: should look like/],
  [{ TRUST_PROXY: 'true' }, /^TRUST_PROXY: should be/],
])('%j is refused by name, and its value is not repeated', (variables, message) => {
  expect(() => read(variables)).toThrow(message);
  expect(() => read(variables)).not.toThrow(/secret/);
});
