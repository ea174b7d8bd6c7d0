import { expect, it } from 'vitest';
import { inspectFile } from '../import/inspect-file';
import { generateHistory, historyDates } from './history';

const options = { drivers: 150, results: 1000, events: 20, seasons: 2, seed: 1 };

const inspectAll = (today: string) =>
  Promise.all(
    [...generateHistory({ ...options, today })].map(file => inspectFile(file.fileName, file.bytes)),
  );

it('gives the same files for a seed, and others for another', () => {
  const files = (seed: number) =>
    [...generateHistory({ ...options, seed, today: '2026-06-10' })].map(file => `${file.bytes}`);
  expect(files(1)).toEqual(files(1));
  expect(files(2)).not.toEqual(files(1));
});

it('reads without a warning, at about the size asked for', async () => {
  const files = await inspectAll('2026-06-10');
  const finals = files.filter(({ event }) => event.status === 'final');
  const results = finals.flatMap(file => file.results);
  expect(files.flatMap(({ warnings }) => warnings)).toEqual([]);
  expect(finals).toHaveLength(20);
  expect(results.length).toBeGreaterThan(900);
  expect(results.length).toBeLessThan(1100);
  expect(new Set(finals.map(({ event }) => event.level)).size).toBe(3);
  expect(results.some(({ runs }) => runs.some(run => run.cones > 0))).toBe(true);
  expect(results.some(({ status }) => status === 'dnf')).toBe(true);
});

it('ends with last Sunday, a live event and a scheduled one', async () => {
  const events = (await inspectAll('2026-06-10')).map(({ event }) => event);
  expect(events.slice(-3)).toMatchObject([
    { date: '2026-06-07', status: 'final' },
    { date: '2026-06-10', status: 'live' },
    { date: '2026-06-20', status: 'scheduled' },
  ]);
  const dates = historyDates({ ...options, today: '2026-06-10' });
  expect(events.map(({ date }) => date)).toEqual([...dates.values()]);
});

it('has PAX times in seasons that have no index table yet', async () => {
  const results = (await inspectAll('2040-06-10')).flatMap(file => file.results);
  expect(results.filter(({ time, paxTime }) => time !== null && paxTime === null)).toEqual([]);
});
