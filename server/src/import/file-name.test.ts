import { expect, it } from 'vitest';
import { dateInFileName, datesInFileName, nameInFileName } from './file-name';

it.each([
  ['2026-05-17-opener.csv', '2026-05-17', 'opener'],
  ['3-2026-05-17.csv', '2026-05-17', '3'],
  ['2013_04_28__scores.txt', '2013-04-28', 'scores'],
  ['club-20220924.xlsx', '2022-09-24', 'club'],
  ['export 20220924153000.csv', '2022-09-24', 'export'],
  ['event-3-01-25-2026.csv', '2026-01-25', 'event 3'],
  ['25.1.2026 winter.csv', '2026-01-25', 'winter'],
  ['01252026.csv', '2026-01-25', '01252026'],
  ['05-05-2026 cup.csv', '2026-05-05', 'cup'],
  ['e7-071324_fin.htm', '2024-07-13', 'e7 fin'],
  ['points 7-13-24.csv', '2024-07-13', 'points'],
  ['Points 2 May 17th, 2026.csv', '2026-05-17', 'Points 2'],
  ['17sep2026_tour.csv', '2026-09-17', 'tour'],
  ['2026_september_5 cup.csv', '2026-09-05', 'cup'],
])('dates %s', (file, date, name) => {
  expect([dateInFileName(`2001-01-01/${file}`), nameInFileName(file)]).toEqual([date, name]);
});

it.each([
  '2022-event4.csv',
  '2008_may.csv',
  '2001_nov01.html',
  'Event 3 May 2026.csv',
  '2026-02-30.csv',
  'export-123456.csv',
  'export-102345.csv',
  'marathon 5 2026.csv',
  'e1-021024.htm',
])('finds no certain date in %s', file => expect(dateInFileName(file)).toBeNull());

it('offers both readings of a date that has two', () => {
  expect(datesInFileName('05-06-2026.csv')).toEqual(['2026-05-06', '2026-06-05']);
});
