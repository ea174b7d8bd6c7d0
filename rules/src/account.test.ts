import { expect, test } from 'vitest';
import { isEmail, normalEmail } from './account';

test.each([' Ann@Example.org ', "o'dell+solo@mail.example.org", 'zoë@exämple.org'])(
  '%j is an address',
  text => expect(isEmail(text)).toBe(true),
);

test.each([
  '',
  'ann',
  'ann@example',
  'ann@example..org',
  'ann@example.org, bo@example.org',
  'Ann <ann@example.org>',
  'ann@example.org\r\nBcc: bo@example.org',
  `${'a'.repeat(250)}@example.org`,
])('%j is not', text => expect(isEmail(text)).toBe(false));

test('case and spaces make no second address', () => {
  expect(normalEmail(' Ann@Example.ORG\n')).toBe('ann@example.org');
});
