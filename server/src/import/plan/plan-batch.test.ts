import { eq } from 'drizzle-orm';
import { strToU8, zipSync } from 'fflate';
import { beforeEach, describe, expect, it } from 'vitest';
import { deleteEveryEvent, resultsOf, upload } from '../../../test/results';
import { everyRow, ok } from '../../../test/sample-data';
import { sharedTestServer } from '../../../test/server';
import { PRONTO_HEADER, prontoPage } from '../../../test/timing-pages';
import { operatorToken } from '../../data-folder';
import { originals } from '../../db/schema/originals';
import { packOriginal } from '../originals';

const server = sharedTestServer();
beforeEach(() => deleteEveryEvent(server));

const TITLE = 'Event,Opener\nDate,2020-05-17\n';
const sheet = (rows, title = TITLE, header = 'Class,Driver,Run 1,Run 2') =>
  `${title}${header}\n${rows.join('\n')}`;
const AS = ['AS,Ann Lee,51.204,50.101', 'AS,Bo Diaz,52.111,50.502', 'AS,Cy Park,53.001,53.002'];
const BS = ['BS,Di Moss,61.204,60.103', 'BS,Ed Shaw,62.111,60.504', 'BS,Flo Nash,63.001,63.005'];
const coned = [`${AS[0]}+1`, ...AS.slice(1)];

/** A Pronto page of one class. */
function page(code, drivers, time = '10:00:00') {
  const rows = drivers.map(
    ([name, first, second = ''], at) =>
      `\n|${at + 1}|${at + 1}|${name}<2>|Coupe<2>|\n|||${first}|${second}|||${second || first}`,
  );
  const heading = `Class standings for ${code} [${drivers.length} Cars] (${time} AM)`;
  return prontoPage(`${heading}\n${PRONTO_HEADER}${rows.join('')}`);
}

async function batchOf(files) {
  const path = `/operator/imports/${(await ok(server.operator.post('/operator/imports'))).id}`;
  for (const [file, content] of Object.entries(files)) {
    const query = new URLSearchParams({ file });
    await ok(server.operator.post(`${path}/files?${query}`, Buffer.from(content as string)));
  }
  const step =
    name =>
    async (said = {}) =>
      (await ok(server.operator.post(`${path}/${name}`, said))).items;
  return { path, plan: step('plan'), publish: step('publish') };
}
const publish = async (files, said = {}) => (await batchOf(files)).publish(said);
const events = async () => (await server.guest.get('/events')).body.items;
const times = async (eventId, code = 'AS') =>
  (await resultsOf(server, eventId, code)).map(({ driverName, time }) => `${driverName} ${time}`);
const codes = plans => plans.flatMap(({ questions }) => questions.map(({ code }) => code));

describe('a plan', () => {
  it('leaves a file out, or uses an older one, when told to of that file', async () => {
    const drivers = ['Ann Lee', 'Bo Diaz'];
    const at = (time, clock) =>
      page(
        'AS',
        drivers.map((name, n) => [name, `5${n}.${time}`]),
        clock,
      );
    const [{ eventId }] = await publish({ 'AS.html': at('100', '11:00:00') });
    const batch = await batchOf({ 'AS.html': at('900', '10:00:00'), 'old/AS.html': sheet(BS) });
    expect(await batch.plan({ files: { 'AS.html': { use: 'never' } } })).toMatchObject([
      { outcome: 'refused', message: 'You left it out.' },
      { outcome: 'added', event: { name: 'Opener', level: 'local', rated: true } },
    ]);
    expect((await batch.plan())[0]).toMatchObject({ outcome: 'unchanged', because: 'older' });
    await batch.publish({
      files: { 'AS.html': { use: 'anyway' }, 'old/AS.html': { use: 'never' } },
    });
    expect(await times(eventId)).toEqual(['Ann Lee 50.9', 'Bo Diaz 51.9']);
    expect(await events()).toHaveLength(1);
  });

  it('shows what would change, with edits in force, and writes nothing', async () => {
    const [{ eventId }] = await publish({ 'a.csv': sheet(AS) });
    const [, , cy] = await resultsOf(server, eventId);
    await ok(server.operator.patch(`/operator/results/${cy.id}`, { car: 'Elise' }));
    const before = await everyRow(server.services.db);

    const batch = await batchOf({ 'b.csv': sheet(coned) });
    expect(await batch.plan()).toMatchObject([
      {
        outcome: 'replaced',
        eventId,
        changes: [
          'Class AS, Bo Diaz: place 2, 50.502 becomes place 1, 50.502, trophy',
          'Class AS, Ann Lee: place 1, 50.101, trophy becomes place 2, 51.204',
        ],
      },
    ]);
    const { items } = await ok(server.operator.get(`${batch.path}/results?file=b.csv`));
    expect(items).toMatchObject([{ name: 'Bo Diaz' }, { name: 'Ann Lee' }, { car: 'Elise' }]);
    expect(await everyRow(server.services.db)).toEqual(before);
  });

  it.each([
    ['a.csv', 'b.csv'],
    ['b.csv', 'a.csv'],
  ])('publishes neither of two versions until told that %s stands', async (final, draft) => {
    const files = Object.fromEntries(
      [
        [final, sheet(coned)],
        [draft, sheet(AS)],
        ['a2.csv', sheet(AS.slice(1))],
      ].sort(),
    );
    expect(codes(await publish(files))).toContain('version');
    expect(await events()).toEqual([]);
    const [{ eventId }] = await publish(files, { answers: { version: final } });
    expect((await times(eventId))[1]).toBe('Ann Lee 51.204');
    expect((await publish(files)).map(({ outcome }) => outcome)).toEqual(
      Array(3).fill('unchanged'),
    );
  });

  it('asks about a new version that comes beside the stored one', async () => {
    await publish({ 'final.csv': sheet(coned) });
    const prelim = sheet(AS).replace('53.002', '53.012');
    expect(codes(await publish({ 'final.csv': sheet(coned), 'prelim.csv': prelim }))).toEqual([
      'version',
    ]);
  });

  it('asks once whether a retimed copy is a correction', async () => {
    const files = {
      'a.csv': sheet(AS),
      'b.csv': sheet(AS.map((row, at) => row.replaceAll(',5', `,${at + 6}`))),
    };
    expect(codes(await publish(files))).toEqual(['same-event']);
    const [{ eventId }] = await publish(files, { answers: { 'same-event': 'replace' } });
    expect((await times(eventId))[0]).toBe('Ann Lee 60.101');
    expect(await events()).toHaveLength(1);
  });

  it('asks before a file that contradicts itself replaces an event', async () => {
    const placed = (...places) =>
      sheet(
        [...AS, ...BS].map((row, at) => `${places[at] ?? at - 2},${row}`),
        TITLE,
        'Pos,Class,Driver,Run 1,Run 2',
      );
    const [{ eventId }] = await publish({ 'a.csv': placed(1, 2, 3) });
    const byHand = { 'a.csv': placed(1, 1, 3) };
    expect(await publish(byHand)).toMatchObject([
      { eventId, questions: [{ code: 'contradiction' }] },
    ]);
    expect(await publish(byHand, { answers: { contradiction: 'replace' } })).toMatchObject([
      { outcome: 'replaced' },
    ]);
  });

  it('keeps class results over a list of the same totals, whichever comes first', async () => {
    const totals = sheet(
      AS.map(row => row.replace(/,[\d.]+,/, ',').replace('53.002', '53.001')),
      TITLE,
      'Class,Driver,Total',
    );
    for (const files of [
      { a: totals, b: sheet(AS) },
      { a: sheet(AS), b: totals },
    ]) {
      await deleteEveryEvent(server);
      const [{ eventId }] = await publish(files);
      await publish({ a: totals });
      expect(await events()).toHaveLength(1);
      expect((await resultsOf(server, eventId))[0].runs).toHaveLength(2);
    }
  });

  it('makes an event final with a file that only confirms its live results', async () => {
    await publish({ 'a.csv': sheet(AS, `${TITLE}Status,live\n`), 'b.csv': sheet(AS) });
    expect(await events()).toMatchObject([{ status: 'final' }]);
  });

  it('takes a newer entry list for the same event', async () => {
    const list = (...names) =>
      sheet(
        names.map(name => `AS,${name}`),
        '',
        'Class,Driver',
      );
    const [{ eventId }] = await publish({ '20200517-export.csv': list('Ann Lee', 'Bo Diaz') });
    expect(await publish({ '20200517-export (1).csv': list('Ann Lee', 'Cy Park') })).toMatchObject([
      { outcome: 'replaced', eventId },
    ]);
  });
});

describe('dates', () => {
  const undated = { 'may.csv': sheet(AS, ''), 'june.csv': sheet(BS, '') };

  it('are asked for together, and remembered with the files', async () => {
    expect(codes(await publish(undated))).toEqual(['date', 'date']);
    const files = {
      'may.csv': { answers: { date: '2020-05-17' } },
      'june.csv': { date: '2020-06-14' },
    };
    await publish(undated, { files });
    expect((await events()).map(({ date }) => date)).toEqual(['2020-06-14', '2020-05-17']);
    expect(await publish(undated)).toMatchObject([
      { outcome: 'unchanged' },
      { outcome: 'unchanged' },
    ]);
  });

  it('are not given to several events at once', async () => {
    const seasons = { 'a.csv': sheet(AS), 'b.csv': sheet(BS, 'Event,Finale\nDate,2021-10-03\n') };
    for (const files of [undated, seasons]) {
      expect(codes(await publish(files, { date: '2020-06-14' }))).toEqual(['date', 'date']);
    }
    expect(await events()).toEqual([]);
  });
});

describe('a sheet saved during the day', () => {
  const firstHeat = [...AS, ...BS.map(row => row.replace(/,[\d.,]+$/, ',,'))];
  const firstRound = AS.map(row => row.replace(/[\d.]+$/, ''));

  it('is live on the day, and is asked about once its rounds are full', async () => {
    const today = `Event,Opener\nDate,${server.services.clock.now().toISOString().slice(0, 10)}\n`;
    for (const rows of [firstRound, firstHeat]) {
      expect(await publish({ 'a.csv': sheet(rows, today) })).toMatchObject([
        { event: { status: 'live' } },
      ]);
    }
    const full = sheet([...AS, ...BS], today);
    expect(codes(await publish({ 'a.csv': full }))).toEqual(['status']);
    expect(await events()).toMatchObject([{ status: 'live' }]);
    await publish({ 'a-final.csv': full });
    expect(await events()).toMatchObject([{ status: 'final', entrantCount: 6 }]);
  });

  it('is asked about later, unless it says that it is final', async () => {
    expect(codes(await publish({ 'a.csv': sheet(firstHeat) }))).toEqual(['status']);
    expect(await publish({ 'a.csv': sheet(firstHeat, `${TITLE}Status,final\n`) })).toMatchObject([
      { event: { status: 'final' } },
    ]);
  });

  it('does not replace the whole day', async () => {
    const [{ eventId }] = await publish({ 'a.csv': sheet(AS) });
    expect(await publish({ 'b.csv': sheet(firstRound) })).toMatchObject([
      { outcome: 'unchanged', because: 'older', eventId },
    ]);
  });
});

describe('an event in parts', () => {
  const live = rows => sheet(rows, `${TITLE}Status,live\n`);

  it('takes each heat, and keeps the newer page of each', async () => {
    const early = live(AS.map(row => row.replace(/[\d.]+$/, '')));
    for (const content of [early, live(BS), live(AS), early])
      await publish({ 'live.csv': content });
    const [{ id, entrantCount }, another] = await events();
    expect([entrantCount, another]).toEqual([6, undefined]);
    expect((await times(id))[0]).toBe('Ann Lee 50.101');
  });

  it('places a class that ran in two heats as one', async () => {
    const [{ eventId }] = await publish({
      'live.csv': live(BS.map(row => row.replace('BS', 'AS'))),
    });
    await publish({ 'live.csv': live(AS) }, { event: eventId, answers: { 'same-event': 'join' } });
    expect((await resultsOf(server, eventId)).map(({ position }) => position)).toEqual([
      1, 2, 3, 4, 5, 6,
    ]);
  });

  it('is asked about where each heat is final, and then stays whole', async () => {
    const heats = { '1.csv': sheet(AS), '2.csv': sheet(BS) };
    expect(codes(await publish(heats))).toEqual(['same-event']);
    await publish(heats, { answers: { 'same-event': 'join' } });
    expect(codes(await publish(heats))).toEqual([]);
    expect(codes(await publish({ '1.csv': sheet(coned) }))).toEqual(['part']);
    expect(await events()).toMatchObject([{ entrantCount: 6, status: 'final' }]);
  });

  it('can be a zip of class pages, of which a newer one updates its class', async () => {
    const zip = zipSync({
      'day/AS.php': strToU8(
        page('AS', [
          ['Ann Lee', '50.101'],
          ['Bo Diaz', '50.502'],
        ]),
      ),
      'day/BS.php': strToU8(page('BS', [['Di Moss', '60.103']])),
      '__MACOSX/day/._AS.php': strToU8('x'),
    });
    const { eventId } = await ok(upload(server, 'day.zip', Buffer.from(zip)));
    const later = page(
      'AS',
      [
        ['Bo Diaz', '50.502', '49.003'],
        ['Ann Lee', '50.101'],
      ],
      '11:00:00',
    );
    const older = page('AS', [['Ann Lee', '50.101']], '09:00:00');
    expect(await publish({ 'AS.php': later, 'AS (1).php': older })).toMatchObject([
      { outcome: 'replaced', eventId },
      { outcome: 'unchanged', because: 'older' },
    ]);
    expect(await times(eventId)).toEqual(['Bo Diaz 49.003', 'Ann Lee 50.101']);
    expect(await times(eventId, 'BS')).toEqual(['Di Moss 60.103']);
    const reread = await ok(server.operator.post(`/operator/events/${eventId}/reread`, {}));
    expect(reread.outcome).toBe('unchanged');
  });

  it('stays on the event that it is pinned to, and asks about another day', async () => {
    const [{ eventId: event }] = await publish({ 'live.csv': live(AS) });
    const retitled = live(coned).replace('Opener', 'Points 1');
    expect(await publish({ 'live.csv': retitled }, { event })).toMatchObject([
      { outcome: 'replaced', eventId: event },
    ]);
    const nextDay = live(BS).replace('05-17', '05-18');
    expect(codes(await publish({ 'live.csv': nextDay }, { event }))).toEqual(['same-event']);
  });
});

describe('a zip', () => {
  const refusal = async zip => (await publish({ 'a.zip': zip }))[0].message;

  it('of events gives each its plan', async () => {
    const zip = zipSync({
      '2020-05-17.csv': strToU8(sheet(AS, '')),
      '2020-06-14.csv': strToU8(sheet(BS, '')),
      'x.txt': strToU8('x'),
    });
    expect((await publish({ 'a.zip': zip })).map(({ file, outcome }) => [file, outcome])).toEqual([
      ['a.zip/2020-05-17.csv', 'added'],
      ['a.zip/2020-06-14.csv', 'added'],
      ['a.zip/x.txt', 'refused'],
    ]);
  });

  it('is refused past its limits, even where it understates its size', async () => {
    const many = Object.fromEntries(Array.from({ length: 2001 }, (_, at) => [at, strToU8('')]));
    expect(await refusal(zipSync(many))).toContain('more than 2,000 files');
    const large = Buffer.from(zipSync({ a: new Uint8Array(9 * 2 ** 20) }, { level: 1 }));
    expect(await refusal(large)).toContain('bytes in "a"');
    large.writeUInt32LE(10, large.lastIndexOf('PK\x01\x02') + 24);
    expect(await refusal(large)).toContain('damaged');
    expect(await refusal(large.subarray(0, 100))).toContain('damaged');
  });
});

describe('a kept file', () => {
  it('comes back byte for byte with its options, to the operator alone', async () => {
    const content = sheet(
      AS.map(row => `${row},ann@example.org`),
      TITLE,
      'Class,Driver,Run 1,Run 2,Email',
    );
    const [{ eventId }] = await publish({ 'day/a.csv': content }, { region: 'Hill' });
    const { items } = await ok(server.operator.get(`/operator/originals?event=${eventId}`));
    const kept = items.find(({ stands }) => stands);
    expect(kept).toMatchObject({ fileName: 'a.csv', given: { region: 'Hill' } });
    const download = headers =>
      fetch(`${server.url}/api/operator/originals/${kept.id}`, { headers });
    expect((await download({})).status).toBe(401);
    const reply = await download({
      authorization: `Bearer ${operatorToken(server.services.settings.dataDir)}`,
    });
    expect(await reply.text()).toBe(content);
  });

  it('is read again, and its changes are published when asked for', async () => {
    const [{ eventId }] = await publish({ 'a.csv': sheet(AS) }, { name: 'Points 1' });
    // As if the reader had missed a cone, and been mended.
    const packed = await packOriginal(Buffer.from(sheet(coned)));
    await server.services.db
      .update(originals)
      .set({ packed })
      .where(eq(originals.eventId, +eventId));
    const reread = said => ok(server.operator.post(`/operator/events/${eventId}/reread`, said));

    expect(await reread({})).toMatchObject({ outcome: 'replaced', changes: { length: 2 } });
    expect((await times(eventId))[0]).toBe('Ann Lee 50.101');
    await reread({ apply: true });
    expect((await times(eventId))[0]).toBe('Bo Diaz 50.502');
    expect(await events()).toMatchObject([{ name: 'Points 1' }]);
    expect((await reread({})).outcome).toBe('unchanged');
  });
});

it("remembers what a sheet's columns are, for files with its header", async () => {
  const own = (date, time) =>
    sheet(
      [`AS,Ann Lee,${time},2`, 'AS,Bo Diaz,52.111,0', 'AS,Cy Park,53.001,1'],
      `Date,${date}\n`,
      'Class,Driver,Run 1,Oops',
    );
  const [{ questions }] = await publish({ 'a.csv': own('2020-05-17', '50.101') });
  const [{ id, choices }] = questions;
  const answers = { [id]: choices.find(({ answer }) => /cones/.test(answer)).answer };
  await publish({ 'a.csv': own('2020-05-17', '50.101') }, { answers });
  const [{ eventId }] = await publish({ 'b.csv': own('2020-06-14', '40.101') });
  expect((await times(eventId))[0]).toBe('Ann Lee 44.101');
});
