import { expect, test } from 'vitest';
import { bestEntry, eventDetailsSchema, nextRun, runDetailsSchema } from './notebook';

const run = (more = {}) => ({ ...nextRun(undefined), ...more });
const corners = { fl: 32, fr: 32, rl: 30, rr: null };

test.each([
  { rawTime: 5 },
  { rawTime: 600.001 },
  { cones: 51 },
  { cones: 1.5 },
  { runNumber: 0 },
  { pressuresHot: { ...corners, rr: 320 } },
  { shocks: { ...corners, fl: 2.5 } },
  { trackTemp: 900 },
  { notes: 'x'.repeat(2001) },
  { notes: 'a\0b' },
  { swayRear: 'cut \ud83d' },
])('a run is refused for %j', fault => {
  expect(runDetailsSchema.safeParse(run(fault)).error?.issues[0].path[0]).toBe(
    Object.keys(fault)[0],
  );
});

test('a run needs no time, and its notes can hold any writing', () => {
  const details = run({ notes: 'Läuft 🏁\n<b>"loose"</b>' });
  expect(runDetailsSchema.parse(details)).toEqual(details);
});

test('an event needs a title and a real date', () => {
  const event = { title: ' Points 1 ', date: '2024-02-29', eventId: null };
  expect(eventDetailsSchema.parse(event).title).toBe('Points 1');
  expect(eventDetailsSchema.safeParse({ ...event, title: ' ' }).success).toBe(false);
  expect(eventDetailsSchema.safeParse({ ...event, date: '2025-02-29' }).success).toBe(false);
});

test('the best run counts cones and skips DNFs', () => {
  const clean = run({ rawTime: 51 });
  const others = [run(), run({ rawTime: 45, dnf: true }), run({ rawTime: 50, cones: 1 })];
  expect(bestEntry([...others, clean])).toBe(clean);
  expect(bestEntry(others.slice(0, 2))).toBeUndefined();
});

test('the next run keeps the setup and none of the readings', () => {
  const setup = { pressuresCold: corners, shocks: corners, swayFront: 'Stiff', swayRear: '2' };
  const readings = { rawTime: 50, cones: 1, dnf: true, pressuresHot: corners, trackTemp: 90 };
  expect(nextRun(run({ ...setup, ...readings, runNumber: 3, notes: 'Push' }))).toEqual(
    run({ ...setup, runNumber: 4 }),
  );
});
