import { describe, expect, it } from 'vitest';
import { importEvent, resultsOf, upload } from '../../test/results';
import { sharedTestServer } from '../../test/server';

const server = sharedTestServer();
const ok = async call => {
  const { status, body } = await call;
  expect(status, body.message).toBe(200);
  return body;
};
const edit = (id, change) => server.operator.patch(`/operator/results/${id}`, change);
const detail = id => server.guest.get(`/results/${id}`);
const standing = async (eventId, code) =>
  (await resultsOf(server, eventId, code)).map(
    ({ driverName, position, trophy, time }) =>
      `${position}${trophy ? 'T' : ''} ${driverName} ${time}`,
  );

let day = 0;
/** Each has times of its own, in a run that never counts, so that none is taken for another. */
async function newEvent() {
  const event = {
    name: `Round ${++day}`,
    date: `2026-03-${String(day).padStart(2, '0')}`,
    classes: {
      AS: [
        ['Ann Lee', 50, 51.5, 60 + day],
        ['Bo Ray', 51, 53, 61 + day],
        ['Cy Dunn', 52, 54, 62 + day],
      ],
      BS: [['Di Fox', 51.2, 55, 63 + day]],
    },
  };
  const { eventId } = await importEvent(server, event);
  const [ann, bo, cy, di] = (await resultsOf(server, eventId)).map(({ id }) => id);
  const again = classes =>
    importEvent(
      server,
      { ...event, classes: { ...event.classes, ...classes } },
      { replace: eventId },
    );
  return { eventId, ann, bo, cy, di, again, ...event.classes };
}

describe('an edit', () => {
  it('places the class again, with trophy, PAX time and rating, and can be undone', async () => {
    const { eventId, cy, ann } = await newEvent();
    const before = await resultsOf(server, eventId);
    const reply = await ok(edit(cy, { time: 49 }));
    expect(await standing(eventId, 'AS')).toEqual(['1T Cy Dunn 49', '2 Ann Lee 50', '3 Bo Ray 51']);
    const winner = await ok(detail(cy));
    expect(winner).toMatchObject({ corrected: true, overallPosition: 1, ratingDelta: 24 });
    expect(winner.paxTime / 49).toBeCloseTo(before[2].paxTime / 52, 4);
    expect(await ok(detail(ann))).toMatchObject({ corrected: false, driverName: 'Ann Lee' });
    expect(
      (await ok(server.operator.get(`/operator/edits?eventId=${eventId}`))).items,
    ).toMatchObject([{ resultId: cy, subject: 'Cy Dunn (AS)', description: 'time: 49.000' }]);
    await ok(server.operator.delete(`/operator/edits/${reply.edit.id}`));
    expect(await resultsOf(server, eventId)).toEqual(before);
    expect((await ok(detail(cy))).corrected).toBe(false);
  });

  it.each([
    [{ cones: 1 }, { time: 51.5, position: 2, cones: 0 }],
    [{ runs: [{ run: 2, raw: 47, cones: 1 }] }, { time: 49, bestRaw: 47, position: 1 }],
    [{ runs: [{ run: 1, status: 'dnf' }] }, { time: 51.5, position: 2 }],
    [{ runs: [{ run: 4, raw: 48 }] }, { time: 48 }],
    [{ status: 'dsq' }, { status: 'dsq', time: null, position: null, trophy: false }],
    [{ classCode: 'bs' }, { classCode: 'BS', carClass: 'BS', position: 1 }],
    [{ classCode: 'TO' }, { classCode: 'TO', position: null, ratingDelta: null }],
    [
      { name: 'Ed Gale', car: 'Honda Civic' },
      { driverName: 'Ed Gale', car: 'Honda Civic', position: 1 },
    ],
  ])('of %j holds through a new file', async (change, expected) => {
    const { ann, again } = await newEvent();
    await ok(edit(ann, change));
    expect(await ok(detail(ann))).toMatchObject(expected);
    await again({ CS: [['Flo Hart', 58]] });
    expect(await ok(detail(ann))).toMatchObject({ ...expected, corrected: true });
  });

  it("keeps the club's own number of trophies, its index and its tie-break", async () => {
    const sheet = `Class,Pos,Trophy,Driver,Total,PAX Time
      AS,1,T,Ann Lee,40.000,36.000\nAS,2,T,Bo Ray,41.000,36.900\nAS,3,T,Cy Dunn,41.000,36.900
      AS,4,,Di Fox,43.000,38.700\nAS,5,T,Ed Gale,44.000,39.600`;
    const { eventId } = await ok(
      upload(server, 'marked.csv', sheet, { date: '2025-06-01', status: 'final' }),
    );
    const { results } = await ok(edit(`${eventId}-3`, { time: 39 }));
    expect(results[0].paxTime).toBe(35.1);
    expect(await standing(eventId)).toEqual([
      '1T Di Fox 39',
      '2T Ann Lee 40',
      '3T Bo Ray 41',
      '4 Cy Dunn 41',
      '5T Ed Gale 44',
    ]);
  });

  it('adds and removes results, whose IDs go to nobody else', async () => {
    const { eventId, ann, again, AS } = await newEvent();
    const add = name =>
      ok(
        server.operator.post(`/operator/events/${eventId}/results`, {
          name,
          classCode: 'AS',
          time: 50.5,
        }),
      );
    const mistake = (await add('Gus Iver')).edit;
    await ok(server.operator.delete(`/operator/edits/${mistake.id}`));
    const added = (await add('Ed Gale')).edit.resultId;
    await ok(server.operator.delete(`/operator/results/${ann}`));
    await again({ AS: [['Ed Gale', 50.5], ['Flo Hart', 58], ...AS] });
    expect(await standing(eventId, 'AS')).toEqual([
      '1T Ed Gale 50.5',
      '2T Bo Ray 51',
      '3 Cy Dunn 52',
      '4 Flo Hart 58',
    ]);
    expect((await ok(detail(added))).driverName).toBe('Ed Gale');
    for (const id of [ann, mistake.resultId]) expect((await detail(id)).status).toBe(404);
  });

  it('waits, with a warning, while a file lacks its result', async () => {
    const { bo, again, AS } = await newEvent();
    await ok(edit(bo, { time: 49 }));
    expect((await again({ AS: [AS[0], AS[2]] })).warnings).toContain(
      `Result ${bo} was corrected, but is no longer in the event.`,
    );
    await again({});
    expect(await ok(detail(bo))).toMatchObject({ driverName: 'Bo Ray', time: 49 });
  });

  it('is refused with its reason, and changes nothing', async () => {
    const { eventId, ann } = await newEvent();
    const before = await resultsOf(server, eventId);
    for (const [id, change, message] of [
      [ann, {}, 'Say what to change'],
      [ann, { time: 4 }, 'A time is from 10'],
      [ann, { name: ' 7 ' }, 'A name needs a letter'],
      [ann, { runs: [{ run: 9, raw: 50 }] }, 'There is no run 9'],
      [ann, { runs: [{ run: 4, cones: 1 }] }, 'There is no run 4'],
      [`${eventId}-99`, { time: 50 }, 'There is no such result'],
      ['nonsense', { time: 50 }, 'There is no such result'],
    ]) {
      expect((await edit(id, change)).body.message).toContain(message);
    }
    expect(await resultsOf(server, eventId)).toEqual(before);
  });
});

it('warns where a result moves to a class that has no index', async () => {
  const { cy } = await newEvent();
  expect((await ok(edit(cy, { time: 49 }))).warnings.join()).not.toContain('no index');
  expect((await ok(edit(cy, { classCode: 'ZZ' }))).warnings.join()).toMatch(/no index.*ZZ/);
});

it('restores a deleted event with its IDs and edits', async () => {
  const { eventId, cy } = await newEvent();
  await ok(edit(cy, { time: 49 }));
  await ok(server.operator.patch(`/operator/events/${eventId}`, { name: 'Renamed' }));
  const before = await resultsOf(server, eventId);
  const deleted = async () => (await ok(server.operator.get('/operator/events/deleted'))).items;
  await ok(server.operator.delete(`/operator/events/${eventId}`));
  expect(await deleted()).toMatchObject([{ id: eventId, name: 'Renamed' }]);
  const restore = () => server.operator.post(`/operator/events/${eventId}/restore`);
  await ok(restore());
  expect(await resultsOf(server, eventId)).toEqual(before);
  expect(await deleted()).toEqual([]);
  expect((await restore()).status).toBe(404);
});
