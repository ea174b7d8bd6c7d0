import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { archiveOf, idOf } from '../../test/archive';
import { deleteEveryEvent, importEvent } from '../../test/results';
import { sharedTestServer } from '../../test/server';
import { backtest } from '../backtest/backtest';

const ratingsIn = archive =>
  Object.fromEntries(archive.drivers.map(({ id, name }) => [name, archive.rating(id)]));
const after = async (classes, details = {}) =>
  ratingsIn(await archiveOf([{ date: '2026-05-01', classes, ...details }]));

describe('which entries are rated', () => {
  it('draws equal times', async () => {
    expect(
      await after({
        AS: [
          ['Ann', 50],
          ['Bo', 50],
          ['Cy', 51],
        ],
      }),
    ).toEqual({ Ann: 1512, Bo: 1512, Cy: 1476 });
  });

  it('leaves out an entrant with no time or no name', async () => {
    expect(
      await after({
        AS: [
          ['', 49],
          ['Ann', 50],
          ['Bo', 51],
          ['Cy', null],
        ],
      }),
    ).toEqual({ Ann: 1512, Bo: 1488, Cy: 1500 });
  });

  it('leaves out time-only classes, and events that are unrated or not final', async () => {
    const pair = [
      ['Ann', 50],
      ['Bo', 51],
    ];
    const level = { Ann: 1500, Bo: 1500 };
    expect(await after({ TO: pair })).toEqual(level);
    expect(await after({ AS: pair }, { rated: false })).toEqual(level);
    expect(await after({ AS: pair }, { status: 'live' })).toEqual(level);
  });

  it('rates the better of two entries in one class', async () => {
    expect(
      await after({
        AS: [
          ['Ann', 50],
          ['Bo', 51],
          ['Ann', 52],
        ],
      }),
    ).toEqual({ Ann: 1512, Bo: 1488 });
  });

  it('rates both of two classes from the rating held before the event', async () => {
    const archive = await archiveOf([
      {
        date: '2026-05-01',
        classes: {
          AS: [
            ['Ann', 50],
            ['Bo', 51],
          ],
          BS: [
            ['Ann', 50],
            ['Cy', 51],
          ],
        },
      },
    ]);
    expect(archive.entriesOf(idOf(archive, 'Ann')).map(entry => entry.ratingDelta)).toEqual([
      12, 12,
    ]);
    expect(ratingsIn(archive).Ann).toBe(1524);
  });
});

describe('the order of imports', () => {
  const server = sharedTestServer();
  const names = ['Ann Lee', 'Bo Diaz', 'Cy Park', 'Di Moss', 'Ed Shaw', 'Flo Kim'];
  const field = fc.shuffledSubarray(names, { minLength: 3 });
  const eventOf = (number, order) => ({
    name: `Round ${number}`,
    // Two events share each date, so that the name decides.
    date: `2026-05-0${1 + (number >> 1)}`,
    classes: { AS: order.map((name, place) => [name, 40 + number * 10 + place]) },
  });

  it('does not matter, nor do corrections and deletions on the way', async () => {
    const round = fc.record({
      final: field,
      draft: field,
      detour: fc.constantFrom('none', 'corrected', 'deleted'),
    });
    const shuffled = fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 });
    const property = fc.asyncProperty(
      fc.array(round, { minLength: 5, maxLength: 5 }),
      shuffled,
      async (rounds, order) => {
        await deleteEveryEvent(server);
        const drafts = new Map();
        for (const number of order.filter(each => rounds[each].detour !== 'none')) {
          drafts.set(
            number,
            (await importEvent(server, eventOf(number, rounds[number].draft))).eventId,
          );
        }
        for (const number of order) {
          const { final, detour } = rounds[number];
          if (detour === 'deleted')
            await server.operator.delete(`/operator/events/${drafts.get(number)}`);
          await importEvent(
            server,
            eventOf(number, final),
            detour === 'corrected' ? { replace: drafts.get(number) } : {},
          );
        }
        const fresh = await archiveOf(rounds.map(({ final }, number) => eventOf(number, final)));
        const archive = await server.services.publisher.archive();
        expect(ratingsIn(archive)).toEqual(ratingsIn(fresh));
        expect(await backtest(archive)).toEqual(await backtest(fresh));
      },
    );
    await fc.assert(property, { seed: 2027, numRuns: 8 });
  });
});
