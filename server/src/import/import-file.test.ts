import { beforeEach, describe, expect, it } from 'vitest';
import { deleteEveryEvent, importEvent, resultsOf, upload } from '../../test/results';
import { sharedTestServer } from '../../test/server';

const server = sharedTestServer();
beforeEach(() => deleteEveryEvent(server));

const opener = {
  name: 'Spring Opener',
  date: '2026-04-12',
  classes: {
    AS: [
      ['Ann Lee', 50.1],
      ['Bo Diaz', 51.2],
      ['Cy Park', 52.3],
      ['Di Moss', 53.4],
    ],
    BS: [['Ed Shaw', 54.5]],
  },
};
const withClasses = classes => ({ ...opener, classes });
const events = async () => (await server.guest.get('/events')).body.items;
const places = async (eventId, code) =>
  (await resultsOf(server, eventId, code)).map(r => [r.driverName, r.position, r.trophy]);
const sheet = (status, rows, name = 'Club Day') =>
  [
    `Event,${name}`,
    'Date,2026-05-03',
    `Status,${status}`,
    `Class,Driver,Car${status === 'scheduled' ? '' : ',Run 1,Run 2'}`,
    ...rows,
  ].join('\n');

describe('importing a file', () => {
  it('adds its event', async () => {
    const report = await importEvent(server, opener);
    expect(report).toMatchObject({ outcome: 'added', name: 'Spring Opener', results: 5 });
    expect(await events()).toMatchObject([
      { id: report.eventId, date: '2026-04-12', entrantCount: 5, status: 'final' },
    ]);
  });

  it('changes nothing the second time, even with the title in other capitals', async () => {
    const { eventId } = await importEvent(server, opener);
    const { revision } = await server.services.publisher.archive();
    for (const name of [opener.name, 'SPRING OPENER']) {
      expect(await importEvent(server, { ...opener, name })).toMatchObject({
        outcome: 'unchanged',
        eventId,
      });
    }
    expect((await server.services.publisher.archive()).revision).toBe(revision);
  });

  it('moves a driver to another class when the file is corrected', async () => {
    const { eventId } = await importEvent(server, opener);
    const [ann, ...rest] = opener.classes.AS;
    const annId = (await resultsOf(server, eventId, 'AS'))[0].driverId;
    const report = await importEvent(
      server,
      withClasses({ AS: rest, BS: [...opener.classes.BS, ann] }),
    );
    expect(report).toMatchObject({ outcome: 'replaced', eventId });
    expect(await places(eventId, 'AS')).toEqual([
      ['Bo Diaz', 1, true],
      ['Cy Park', 2, false],
      ['Di Moss', 3, false],
    ]);
    expect(await places(eventId, 'BS')).toEqual([
      ['Ann Lee', 1, true],
      ['Ed Shaw', 2, false],
    ]);
    expect((await resultsOf(server, eventId, 'BS'))[0].driverId).toBe(annId);
  });

  it('knows a corrected title or date by the times', async () => {
    const classes = {
      AS: [
        ['Ann Lee', 50.1, 50.2, 50.3, 50.4],
        ['Bo Diaz', 51.1, 51.2, 51.3, 51.4],
      ],
    };
    const { eventId } = await importEvent(server, withClasses(classes));
    expect(await importEvent(server, { ...opener, name: 'Opener', classes })).toMatchObject({
      outcome: 'replaced',
      eventId,
    });
    await importEvent(server, { name: 'Opener', date: '2026-04-19', classes });
    expect(await events()).toMatchObject([{ id: eventId, name: 'Opener', date: '2026-04-19' }]);
  });

  it('keeps two events of one date', async () => {
    await importEvent(server, opener);
    await importEvent(server, {
      ...withClasses({
        AS: [
          ['Ann Lee', 40],
          ['Bo Diaz', 41],
        ],
      }),
      name: 'Afternoon',
    });
    expect(await events()).toHaveLength(2);
  });

  it('replaces the event that the operator names', async () => {
    const { eventId } = await importEvent(server, opener);
    await importEvent(server, withClasses({ AS: [['Ann Lee', 40]] }), { replace: eventId });
    expect(await resultsOf(server, eventId)).toMatchObject([{ time: 40 }]);
  });

  it("keeps the operator's corrections through a corrected file", async () => {
    const { eventId } = await importEvent(server, opener, { level: 'regional' });
    await server.operator.patch(`/operator/events/${eventId}`, {
      name: 'Points 1',
      date: '2025-04-13',
    });
    await importEvent(server, withClasses({ ...opener.classes, BS: [['Ed Shaw', 56.5]] }));
    expect(await events()).toMatchObject([
      { id: eventId, name: 'Points 1', date: '2025-04-13', level: 'regional' },
    ]);
    expect(await resultsOf(server, eventId, 'BS')).toMatchObject([{ time: 56.5 }]);
  });

  it('leaves a test and tune unrated unless told otherwise', async () => {
    const practice = { ...opener, name: "Test 'n Tune" };
    const { eventId } = await importEvent(server, practice);
    expect((await resultsOf(server, eventId))[0].ratingDelta).toBeNull();
    await importEvent(server, practice, { rated: 'true' });
    expect((await resultsOf(server, eventId))[0].ratingDelta).toBe(36);
  });

  it('rates a renamed event as importing it again would', async () => {
    const practice = { ...opener, name: 'Test and Tune' };
    const { eventId } = await importEvent(server, practice);
    await server.operator.patch(`/operator/events/${eventId}`, { name: 'Points 1' });
    expect(await events()).toMatchObject([{ rated: true }]);
    expect(await importEvent(server, practice)).toMatchObject({ outcome: 'unchanged' });
  });

  it('gives a deleted event and its drivers their IDs back', async () => {
    const { eventId } = await importEvent(server, opener);
    const before = await resultsOf(server, eventId);
    await server.operator.delete(`/operator/events/${eventId}`);
    expect((await server.guest.get(`/events/${eventId}`)).status).toBe(404);
    expect(await importEvent(server, opener)).toMatchObject({ outcome: 'added', eventId });
    expect(await resultsOf(server, eventId)).toEqual(before);
  });

  it('shows a deferred import only once it is published', async () => {
    const { eventId } = await importEvent(server, opener);
    await importEvent(server, withClasses({ ...opener.classes, BS: [['Ed Shaw', 56.5]] }), {
      defer: 'true',
    });
    expect(await resultsOf(server, eventId, 'BS')).toMatchObject([{ time: 54.5 }]);
    await server.operator.post('/operator/publish');
    expect(await resultsOf(server, eventId, 'BS')).toMatchObject([{ time: 56.5 }]);
  });

  it('fills an entry list with live and then final results, and never goes back', async () => {
    const list = sheet('scheduled', ['AS,Ann Lee,Miata', 'AS,Bo Diaz,Miata']);
    const live = sheet('live', ['AS,Ann Lee,Miata,50.1', 'AS,Bo Diaz,Miata'], 'Points 2');
    const final = sheet(
      'final',
      ['AS,Ann Lee,Miata,50.1,49.9', 'AS,Bo Diaz,Miata,49.5,52'],
      'Points 2',
    );
    const { eventId } = (await upload(server, 'entries.csv', list)).body;
    for (const [file, status] of [
      [live, 'live'],
      [final, 'final'],
      [live, 'final'],
      [list, 'final'],
    ]) {
      await upload(server, `${file.length}.csv`, file);
      expect(await events()).toMatchObject([{ id: eventId, status, entrantCount: 2 }]);
    }
  });

  it('takes a missing date from the file name, and otherwise asks for one', async () => {
    const undated = 'Class,Driver,Run 1\nAS,Ann Lee,50.1';
    expect((await upload(server, 'club.csv', undated)).body.message).toContain('--date');
    expect((await upload(server, '2026-06-07-june_cup.csv', undated)).body).toMatchObject({
      name: 'june cup',
      date: '2026-06-07',
    });
  });
});

describe('a live page that the operator marks final', () => {
  const page = (time = 51) => sheet('live', ['AS,Ann Lee,Miata,50', `AS,Bo Diaz,Miata,${time}`]);
  const send = async (text, query = {}) => (await upload(server, 'live.csv', text, query)).body;
  const edit = (id, status) => server.operator.patch(`/operator/events/${id}`, { status });
  const deltas = async id => (await resultsOf(server, id)).map(result => result.ratingDelta);

  it('is rated, and stays so when the page is imported again', async () => {
    const { eventId } = await send(page());
    expect(await deltas(eventId)).toEqual([null, null]);
    expect(await send(page(), { status: 'final' })).toMatchObject({ outcome: 'replaced', eventId });
    expect(await send(page())).toMatchObject({ outcome: 'unchanged', warnings: [] });
    await send(page(), { region: 'Hill' });
    expect(await events()).toMatchObject([{ status: 'final', region: 'Hill' }]);
    expect(await deltas(eventId)).toEqual([12, -12]);
  });

  it('gives way to another live page only if that is marked final too', async () => {
    const { eventId } = await send(page(), { status: 'final' });
    expect(await send(page(49))).toMatchObject({ outcome: 'unchanged', eventId });
    expect(await send(page(49), { status: 'final' })).toMatchObject({ outcome: 'replaced' });
  });

  it('can be marked later, and put back until its final file comes', async () => {
    const { eventId } = await send(page());
    expect((await edit(eventId, 'final')).body.status).toBe('final');
    expect(await deltas(eventId)).toEqual([12, -12]);
    await edit(eventId, 'live');
    expect(await deltas(eventId)).toEqual([null, null]);
    expect(await send(page().replace('live', 'final'))).toMatchObject({ status: 'final', eventId });
  });

  it('needs a time', async () => {
    const list = sheet('scheduled', ['AS,Ann Lee,Miata']);
    expect((await send(list, { status: 'final' })).message).toContain('Nobody has a time');
    const { eventId } = await send(list);
    expect((await edit(eventId, 'final')).body.message).toContain('Nobody has a time');
  });
});
