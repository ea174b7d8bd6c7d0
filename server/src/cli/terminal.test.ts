import { expect, test } from 'vitest';
import { terminalSafe } from './terminal';

test('escapes, carriage returns and direction overrides become text', () => {
  expect(terminalSafe('Zoë\x1b[2J\r\u202e\n')).toBe('Zoë\\u001b[2J\\u000d\\u202e\n');
});

test('a line of JSON keeps its value', () => {
  const name = 'Ann\x9b\u202e\x1b';
  expect(JSON.parse(terminalSafe(JSON.stringify(name)))).toBe(name);
});
