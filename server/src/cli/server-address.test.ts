import { expect, test } from 'vitest';
import { safeOrigin } from './server-address';

test.each([
  ['https://results.example.org/operator/', 'https://results.example.org'],
  ['results.example.org:8443', 'https://results.example.org:8443'],
  ['http://localhost:3000/', 'http://localhost:3000'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
  ['http://results.example.org@127.1', 'http://127.0.0.1'],
])('%s may be sent a token', (address, origin) => expect(safeOrigin(address)).toBe(origin));

test.each([
  'http://results.example.org',
  'HTTP://192.0.2.7:3000',
  'http://127.0.0.1.example.org',
  'http://localhost.example.org',
  'http://127.0.0.1@example.org',
  'http://example.org#localhost',
])('%s may not', address => expect(() => safeOrigin(address)).toThrow(/Nothing was sent/));

test.each(['', 'ftp://example.org', 'https://'])('"%s" is no address', address =>
  expect(() => safeOrigin(address)).toThrow(/looks like/),
);
