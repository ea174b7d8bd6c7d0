import { beforeAll, describe, expect, test, vi } from 'vitest';
import { axrFile, type Entry } from '../../../e2e/support/events';
import type { Caller } from '../../test/caller';
import { routes } from '../../test/routes';
import { everyRow, ok } from '../../test/sample-data';
import { sharedTestServer } from '../../test/server';

const server = sharedTestServer();
const CLUB = 'Lakeside Region';
const lockAt = '2090-05-01T08:00:00Z';
let lakeside: Caller, hilltop: Caller, user: Caller;

beforeAll(async () => {
  lakeside = await server.newOperator(CLUB, 'Kim');
  hilltop = await server.newOperator('Hilltop Motor Club', 'Lou');
  user = await server.newUser();
});

const send = (as: Caller, file: string, query = '') =>
  as.post(`/operator/events?file=results${query}`, Buffer.from(file));

let day = 0;
function fileOf(names: string[], region = CLUB) {
  const date = new Date(Date.UTC(2026, 0, ++day)).toISOString().slice(0, 10);
  const AS = names.map((name, at): Entry => [name, 40 + at + day / 100, 'DNF']);
  return axrFile({ name: `Round ${day}`, date, region, classes: { AS } });
}

const driverId = async (name: string) =>
  (await ok(server.guest.get(`/drivers?q=${name}`))).items[0].id as string;

/** One of everything, for Lakeside. */
async function stock(surname: string) {
  const owner = server.operator;
  const names = ['Ann', 'Bo', 'Robert'].map(first => `${first} ${surname}`);
  const file = fileOf(names);
  const event = (await ok(send(owner, file))).eventId;
  const lookalike = `Date,2020-05-${10 + day}\nRegion,${CLUB}\nClass,Driver,Run 1\nBS,Bob ${surname},50.1`;
  await ok(send(owner, lookalike));
  const list = `Event,${surname}\nDate,2090-05-${10 + day}\nRegion,${CLUB}\nClass,Driver\nAS,Cy ${surname}`;
  const listed = (await ok(send(owner, list))).eventId;
  const original = (await ok(owner.get(`/operator/originals?event=${event}`))).items[0].id;
  const driver = await driverId(names[0]!);
  const complaint = { kind: 'wrong-result', resultId: `${event}-0`, words: 'No cone.' };
  const report = (await ok(user.post('/me/reports', complaint))).id;
  return { file, event, listed, original, driver, report, result: `${event}-0`, surname };
}

/** `made` has the reply to each earlier call, by its route. */
type Stock = Awaited<ReturnType<typeof stock>> & { made: Record<string, any> }; // eslint-disable-line @typescript-eslint/no-explicit-any
type Call = (stock: Stock) => { id?: string; query?: string; body?: unknown };

const batch = (s: Stock) => s.made['POST /operator/imports'].id;
const contest = (s: Stock) => s.made['POST /operator/contests'].id;

/** Every route that is open to clubs, called on Lakeside's things, in an order that works. */
const CLUB_CALLS: Record<string, Call> = {
  'GET /operator/me': () => ({}),
  'POST /operator/me/invitations': () => ({}),
  'POST /operator/events': s => ({
    query: `file=again&replace=${s.event}`,
    body: Buffer.from(s.file),
  }),
  'POST /operator/imports': () => ({}),
  'POST /operator/imports/{id}/files': s => ({
    id: batch(s),
    query: 'file=again',
    body: Buffer.from(s.file),
  }),
  'POST /operator/imports/{id}/plan': s => ({ id: batch(s) }),
  'GET /operator/imports/{id}': s => ({ id: batch(s) }),
  'GET /operator/imports/{id}/results': s => ({ id: batch(s), query: 'file=again' }),
  'POST /operator/imports/{id}/publish': s => ({ id: batch(s) }),
  'DELETE /operator/imports/{id}': s => ({ id: batch(s) }),
  'POST /operator/publish': () => ({}),
  'GET /operator/originals': () => ({}),
  'GET /operator/originals/{id}': s => ({ id: s.original }),
  'POST /operator/events/{id}/reread': s => ({ id: s.event, body: { apply: true } }),
  'GET /operator/events': () => ({}),
  'GET /operator/events/{id}': s => ({ id: s.event }),
  'PATCH /operator/events/{id}': s => ({ id: s.event, body: { locationName: 'Pier 4' } }),
  'GET /operator/drivers': s => ({ query: `q=${s.surname}` }),
  'GET /operator/drivers/doubtful': () => ({}),
  'GET /operator/drivers/{id}': s => ({ id: s.driver }),
  'POST /operator/rulings': s => ({
    body: { kind: 'rename', driverId: s.driver, name: `Anne ${s.surname}` },
  }),
  'GET /operator/rulings': () => ({}),
  'DELETE /operator/rulings/{id}': s => ({ id: s.made['POST /operator/rulings'].ruling.id }),
  'PATCH /operator/results/{id}': s => ({ id: s.result, body: { car: 'Honda S2000' } }),
  'POST /operator/events/{id}/results': s => ({
    id: s.event,
    body: { name: `Di ${s.surname}`, classCode: 'AS', time: 55 },
  }),
  'DELETE /operator/results/{id}': s => ({ id: `${s.event}-1` }),
  'GET /operator/reports': () => ({}),
  'POST /operator/reports/{id}/ruling': s => ({ id: s.report, body: { ruling: 'corrected' } }),
  'GET /operator/edits': () => ({}),
  'DELETE /operator/edits/{id}': s => ({ id: s.made['PATCH /operator/results/{id}'].edit.id }),
  'POST /operator/contests': s => ({ body: { eventId: s.listed, lockAt } }),
  'GET /operator/contests': () => ({}),
  'PATCH /operator/contests/{id}': s => ({ id: contest(s) }),
  'DELETE /operator/contests/{id}': s => ({ id: contest(s) }),
  'GET /operator/contests/deleted': () => ({}),
  'POST /operator/contests/{id}/restore': s => ({ id: contest(s) }),
  'DELETE /operator/events/{id}': s => ({ id: s.event }),
  'GET /operator/events/deleted': () => ({}),
  'POST /operator/events/{id}/restore': s => ({ id: s.event }),
  'GET /operator/changes': s => ({ query: `eventId=${s.event}` }),
  'DELETE /operator/me/token': () => ({}),
};

/** These concern the caller alone. */
const PERSONAL = /^\w+ \/operator\/(me|imports$|publish$)/;
const CHANGES_NOTHING = /^GET |\/operator\/(imports|publish|me\/token)|\/(reread|events)$/;

const operatorRoutes = routes.filter(({ tags }) => tags[0] === 'operator');

function call(as: Caller, name: string, { id = '1', query = '', body }: ReturnType<Call> = {}) {
  const [method = '', path = ''] = name.split(' ');
  const address = `${path.replace(/\{\w+\}/g, id)}?${query}`;
  return as.call(method, address, /GET|DELETE/.test(method) ? undefined : (body ?? {}));
}

test('every route that is open to clubs is tried below', () => {
  const open = operatorRoutes.filter(route => route.openToClubs).map(({ name }) => name);
  expect(open.toSorted()).toEqual(Object.keys(CLUB_CALLS).toSorted());
});

test.each(operatorRoutes.filter(route => !route.openToClubs))(
  "$name is an owner's alone",
  async ({ name }) => {
    const owners = [server.operator, await server.newOperator()];
    for (const [as, status] of [
      [server.guest, 401],
      [user, 401],
      [lakeside, 403],
    ] as const) {
      expect((await call(as, name)).status).toBe(status);
    }
    for (const owner of owners) {
      expect([401, 403]).not.toContain((await call(owner, name, { id: '999' })).status);
    }
  },
);

describe.each([
  ["the club's operator", 'Farrow', CLUB],
  ['an owner', 'Whitlock', undefined],
])('%s', (_who, surname, club) => {
  let things: Stock;
  let rightful: Caller;
  beforeAll(async () => {
    things = { ...(await stock(surname)), made: {} };
    rightful = await server.newOperator(club, surname);
  });

  test.each(Object.entries(CLUB_CALLS))('may %s, and others may not', async (name, callOf) => {
    const given = callOf(things);
    if (club) {
      const before = await everyRow(server.services.db);
      for (const as of [server.guest, user]) expect((await call(as, name, given)).status).toBe(401);
      if (!PERSONAL.test(name)) {
        const { status, body } = await call(hilltop, name, given);
        if (status === 200) expect(body.items).toEqual([]);
        else expect(status).toBe(name.includes('/imports/') ? 404 : 403);
      }
      expect(await everyRow(server.services.db)).toEqual(before);
    }

    const last = async () => (await ok(server.operator.get('/operator/changes?limit=1'))).items[0];
    const before = await last();
    const reply = (things.made[name] = await ok(call(rightful, name, given)));
    if (reply.items) expect(reply.items).not.toEqual([]);
    if (CHANGES_NOTHING.test(name)) expect(await last()).toEqual(before);
    else expect(await last()).toMatchObject({ by: { name: surname } });
    if (!CHANGES_NOTHING.test(name)) expect(await last()).not.toEqual(before);
  });
});

describe("a club's import", () => {
  const NAMES = ['Ed Shaw', 'Flo Tern', 'Gus Vane'];
  const regionOf = async (id: string) => (await ok(server.guest.get(`/events/${id}`))).region;

  test('is filed under the club, which nobody but an owner can change', async () => {
    const { eventId } = await ok(send(lakeside, fileOf(NAMES, '')));
    expect(await regionOf(eventId)).toBe(CLUB);
    const path = `/operator/events/${eventId}`;
    for (const region of ['Hilltop Motor Club', '']) {
      expect((await lakeside.patch(path, { region })).status).toBe(403);
      expect((await send(lakeside, fileOf(NAMES), `&region=${region}`)).status).toBe(422);
    }
    expect((await hilltop.patch(path, { region: 'Hilltop Motor Club' })).status).toBe(403);
    await ok(server.operator.patch(path, { region: 'hilltop motor-club' }));
    await ok(hilltop.patch(path, { name: 'Ours now' }));
    expect((await lakeside.patch(path, { name: 'Ours' })).status).toBe(403);

    const { items } = await ok(hilltop.get(`/operator/changes?eventId=${eventId}`));
    expect(items).toMatchObject([
      { by: { name: 'Lou' }, summary: 'Set name to Ours now' },
      { by: { id: null } },
      { by: { name: 'Kim' }, summary: 'Imported final results' },
    ]);
  });

  test('is national only if an owner says so', async () => {
    const level = 'national-championship';
    const file = fileOf(['Una Quill']);
    expect((await send(lakeside, file, `&level=${level}`)).body.message).toMatch(/national level/);
    const path = `/operator/events/${(await ok(send(lakeside, file, '&level=regional'))).eventId}`;
    expect((await lakeside.patch(path, { level })).status).toBe(403);
    await ok(server.operator.patch(path, { level }));
    await ok(lakeside.patch(path, { level, name: 'The big one' }));
  });

  test("asks once about another name for the club, and each club's own", async () => {
    const file = fileOf(NAMES, 'LR-SCCA');
    expect((await send(lakeside, file)).body.message).toMatch(/names the club LR-SCCA/);
    expect((await send(lakeside, file, '&answer=club=no')).status).toBe(422);
    const { eventId } = await ok(send(lakeside, file, '&answer=club=LR-SCCA'));
    expect(await regionOf(eventId)).toBe(CLUB);
    await ok(send(lakeside, fileOf(NAMES, 'LR-SCCA')));
    expect((await send(hilltop, fileOf(NAMES, 'LR-SCCA'))).status).toBe(422);
  });

  test("neither replaces, copies nor revives another club's event", async () => {
    const file = fileOf(NAMES, '');
    const { eventId } = await ok(send(lakeside, file));
    const own = (await ok(send(hilltop, fileOf(['Hal Wynn'], '')))).eventId;
    const before = await everyRow(server.services.db);
    for (const [copy, query] of [
      [file, ''],
      [file.replace('"DNF"', '"39.000"'), ''],
      [file, `&event=${own}&answer=same-event=separate`],
    ]) {
      const { body } = await send(hilltop, copy!, query);
      expect(body.message).toContain(`event ${eventId}, which is not one of Hilltop`);
    }
    expect((await send(hilltop, file, `&event=${eventId}`)).status).toBe(403);
    expect(await everyRow(server.services.db)).toEqual(before);

    await ok(lakeside.delete(`/operator/events/${eventId}`));
    expect((await ok(send(hilltop, file))).eventId).not.toBe(eventId);
  });

  test("keeps its answers about a sheet's columns from other clubs", async () => {
    const sheet = (date: string, cones: number) =>
      `Event,Sheet\nDate,${date}\nClass,Driver,Run 1,Zork\nAS,Ida Yew,5${cones}.1,${cones}\nAS,Jo Zane,58.2,0`;
    const { message } = (await send(lakeside, sheet('2025-03-01', 1))).body;
    const [, id, answer] = /--answer (\S+)=ANSWER with (\S+)/.exec(message)!;
    await ok(send(lakeside, sheet('2025-03-01', 1), `&answer=${id}=${answer}`));
    await ok(send(lakeside, sheet('2025-04-01', 2)));
    for (const other of [hilltop, server.operator]) {
      expect((await send(other, sheet('2025-05-01', 1))).body.message).toBe(message);
    }
  });
});

test('a driver who also ran elsewhere is for an owner to see and rule on', async () => {
  await ok(send(lakeside, fileOf(['Max Orr', 'Nia Pike'])));
  await ok(send(hilltop, fileOf(['Max Orr'], '')));
  const [max, nia] = [await driverId('Max Orr'), await driverId('Nia Pike')];
  expect((await lakeside.get(`/operator/drivers/${max}`)).status).toBe(403);
  expect((await ok(lakeside.get('/operator/drivers?q=orr'))).items).toEqual([]);
  for (const ruling of [
    { kind: 'hide', driverId: max },
    { kind: 'merge', driverId: nia, otherId: max },
    { kind: 'merge', driverId: nia, otherId: '9999' },
  ]) {
    expect((await lakeside.post('/operator/rulings', ruling)).status).toBe(403);
  }
  const { ruling } = await ok(lakeside.post('/operator/rulings', { kind: 'hide', driverId: nia }));
  await ok(lakeside.delete(`/operator/rulings/${ruling.id}`));
});

test("a club's operator can neither undo nor overrule the owner's ruling", async () => {
  const names = ['Oda Rusk', 'Pia Sorn', 'Quin Tull', 'Rex Ulm'];
  await ok(send(lakeside, fileOf(names)));
  await ok(send(lakeside, fileOf(['Sy Voss'])));
  const [oda, pia, quin, rex, sy] = await Promise.all([...names, 'Sy Voss'].map(driverId));
  for (const [owners, against] of [
    [
      { kind: 'hide', driverId: oda },
      { kind: 'merge', driverId: sy, otherId: oda },
    ],
    [
      { kind: 'rename', driverId: pia, name: 'P. S.' },
      { kind: 'rename', driverId: pia, name: 'Pia' },
    ],
    [
      { kind: 'keep-apart', driverId: quin, otherId: sy },
      { kind: 'merge', driverId: sy, otherId: quin },
    ],
  ]) {
    const { ruling } = await ok(server.operator.post('/operator/rulings', owners));
    expect((await lakeside.delete(`/operator/rulings/${ruling.id}`)).status).toBe(403);
    const { status, body } = await lakeside.post('/operator/rulings', against);
    expect([status, body.message]).toEqual([403, expect.stringContaining(`ruling ${ruling.id}`)]);
  }
  expect((await ok(server.guest.get('/drivers?q=Oda Rusk'))).items).toEqual([]);
  await ok(lakeside.post('/operator/rulings', { kind: 'hide', driverId: pia }));
  await ok(lakeside.post('/operator/rulings', { kind: 'rename', driverId: rex, name: 'Rex Elm' }));
});

test('a change that is cut short after it was stored is still on record', async () => {
  const { eventId } = await ok(send(lakeside, fileOf(['Tam Wick'])));
  vi.spyOn(server.services.publisher, 'publish').mockRejectedValueOnce(new Error('Cut short'));
  expect((await lakeside.delete(`/operator/events/${eventId}`)).status).toBe(500);
  const { items } = await ok(lakeside.get(`/operator/changes?eventId=${eventId}`));
  expect(items[0]).toMatchObject({
    by: { name: 'Kim' },
    summary: expect.stringMatching(/^Not confirmed: /),
  });
});
