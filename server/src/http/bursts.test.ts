import { afterEach, expect, it, vi } from 'vitest';
import { spreadBursts } from './bursts';

afterEach(() => vi.useRealTimers());

it("spreads one caller's burst, and keeps nobody else waiting", () => {
  vi.useFakeTimers();
  const spread = spreadBursts(request => request.ip);
  const admitted = [];
  const send = ip => spread({ ip }, {}, () => admitted.push(ip));
  for (let count = 0; count < 100; count++) send('busy');
  send('other');
  expect(admitted).toEqual([...Array(20).fill('busy'), 'other']);
  vi.advanceTimersByTime(240);
  expect(admitted).toHaveLength(101);
});
