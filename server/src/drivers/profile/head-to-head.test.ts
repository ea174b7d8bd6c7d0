import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { archiveOf, idOf } from '../../../test/archive';
import { headToHead } from './head-to-head';

async function annAgainstBo(events) {
  const archive = await archiveOf(
    events.map((event, day) => ({ date: `2026-05-1${day}`, ...event })),
  );
  return headToHead(archive, idOf(archive, 'Ann'), idOf(archive, 'Bo'));
}

describe('headToHead', () => {
  it('goes by overall PAX position, whatever the classes', async () => {
    const { overall, inClass, meetings } = await annAgainstBo([
      {
        classes: {
          AS: [
            ['Ann', 50],
            ['Bo', 51],
          ],
        },
      },
      {
        classes: {
          AS: [
            ['Cy', 49],
            ['Ann', 50],
          ],
          BS: [['Bo', 52]],
        },
      },
      { classes: { AS: [['Ann', 50]], BS: [['Bo', 49]] } },
      {
        classes: {
          AS: [
            ['Ann', 50],
            ['Bo', 50],
          ],
        },
      },
      {
        classes: {
          AS: [
            ['Ann', 50],
            ['Cy', 51],
          ],
        },
      },
    ]);
    expect(overall).toEqual({ ahead: 2, behind: 1, tied: 1 });
    expect(inClass).toEqual({ ahead: 1, behind: 0, tied: 1 });
    expect(meetings.map(meeting => meeting.event.id)).toEqual([1, 2, 3, 4]);
  });

  it('lists an event where one has no time, and scores it only in class', async () => {
    const { overall, inClass, meetings } = await annAgainstBo([
      {
        classes: {
          AS: [
            ['Ann', 50],
            ['Bo', null],
          ],
        },
      },
      {
        classes: {
          AS: [
            ['Ann', null],
            ['Bo', null],
            ['Cy', 50],
          ],
        },
      },
    ]);
    expect(overall).toEqual({ ahead: 0, behind: 0, tied: 0 });
    expect(inClass).toEqual({ ahead: 1, behind: 0, tied: 0 });
    expect(meetings).toHaveLength(2);
  });

  it('takes the better of two entries, once', async () => {
    const { overall } = await annAgainstBo([
      {
        classes: {
          AS: [
            ['Bo', 50],
            ['Ann', 51],
          ],
          BS: [['Ann', 49]],
        },
      },
    ]);
    expect(overall).toEqual({ ahead: 1, behind: 0, tied: 0 });
  });

  it('leaves out unrated and live events, and time-only classes', async () => {
    const both = [
      ['Ann', 50],
      ['Bo', 51],
    ];
    const { meetings } = await annAgainstBo([
      { rated: false, classes: { AS: both } },
      { status: 'live', classes: { AS: both } },
      { classes: { TO: both } },
    ]);
    expect(meetings).toEqual([]);
  });

  it('is the same from either side', async () => {
    const entry = fc.tuple(
      fc.constantFrom('Ann', 'Bo', 'Cy'),
      fc.option(fc.integer({ min: 50, max: 53 })),
    );
    const entries = fc.array(entry, { minLength: 1, maxLength: 4 });
    const event = fc.record({
      date: fc.constant('2026-05-01'),
      classes: fc.record({ AS: entries, BS: entries }),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(event, { maxLength: 4 }), async events => {
        const archive = await archiveOf(events);
        const [ours, theirs] = [headToHead(archive, 1, 2), headToHead(archive, 2, 1)];
        for (const by of ['overall', 'inClass']) {
          const { ahead, behind, tied } = theirs[by];
          expect(ours[by]).toEqual({ ahead: behind, behind: ahead, tied });
        }
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});
