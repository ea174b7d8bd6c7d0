import { expect, it } from 'vitest';
import { archiveOf } from '../../../test/archive';
import { searchDrivers } from './search-drivers';

const search = (archive, query) => searchDrivers(archive, query, 50, '2026-07-01').items;
const namesFor = (archive, query) => search(archive, query).map(({ name }) => name);

it('orders equal matches by rank, then by who drove last', async () => {
  const regulars = {
    AS: [
      ['Di Reed', 50],
      ['Cy Reed', 51],
    ],
  };
  const archive = await archiveOf([
    { date: '2010-05-01', classes: { AS: [['Al Reed', 50]] } },
    {
      date: '2011-05-01',
      classes: {
        AS: [
          ['Bo Reed', 50],
          ['Cy Reed', 51],
        ],
      },
    },
    ...['04', '05', '06'].map(month => ({ date: `2026-${month}-01`, classes: regulars })),
  ]);
  expect(namesFor(archive, 'reed')).toEqual(['Di Reed', 'Cy Reed', 'Bo Reed', 'Al Reed']);
});

it('narrows by the home region and by any class or car of a career', async () => {
  const archive = await archiveOf(
    [
      { date: '2010-05-01', classes: { DS: [['Al Reed', 50, { car: 'Acura Integra' }]] } },
      {
        date: '2026-05-01',
        classes: {
          ES: [
            ['Al Reed', 50],
            ['Bo Reed', 51],
          ],
        },
      },
    ],
    { 'Bo Reed': { region: 'Texas Region' } },
  );
  expect(namesFor(archive, 'reed DS')).toEqual(['Al Reed']);
  expect(namesFor(archive, 'reed integra')).toEqual(['Al Reed']);
  expect(namesFor(archive, 'reed texas')).toEqual(['Bo Reed']);
});

it('knows nicknames and other spellings, and forgets a driver who is hidden', async () => {
  const events = [{ date: '2026-05-01', classes: { AS: [['William Hale', 50]] } }];
  const archive = await archiveOf(events, { 'William Hale': { spellings: ['Wim Hale'] } });
  expect(namesFor(archive, 'billy')).toEqual(['William Hale']);
  expect(search(archive, 'wim')[0].match.spelling).toBe('Wim Hale');

  const hidden = await archiveOf(events, { 'William Hale': { name: 'Driver 1', hidden: true } });
  for (const query of ['hale', 'wim', 'driver', 'miata']) expect(search(hidden, query)).toEqual([]);
});

it('tells apart namesakes whose careers look alike', async () => {
  const namesake = { name: 'Al Reed' };
  const archive = await archiveOf(
    [
      {
        date: '2026-05-01',
        classes: {
          AS: [
            ['A', 50],
            ['B', 51],
          ],
          BS: [['Al Reed', 52]],
        },
      },
      { date: '2026-06-01', classes: { AS: [['C', 50]] } },
    ],
    { A: namesake, B: namesake, C: namesake },
  );
  expect(search(archive, 'al reed').map(row => row.lastEvent)).toEqual([
    'Event 2',
    'Event 1 (#1)',
    'Event 1 (#2)',
    undefined,
  ]);
});
