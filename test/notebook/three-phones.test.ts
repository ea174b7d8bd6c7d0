import { isNotebookEvent, isRunEntry } from '@autocross/rules/notebook';
import { stampOf } from '@autocross/rules/notebook-merge';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deleteRecord, restoreOffer } from '../../app/src/lib/notebook/edits';
import { startSession } from '../../server/src/accounts/sessions';
import { changesSince } from '../../server/src/notebook/changes';
import { purgeNotebooks } from '../../server/src/notebook/purge';
import { caller } from '../../server/test/caller';
import { sharedTestServer } from '../../server/test/server';
import { WriteHistory } from './write-history';
import { byId, DAY_MS, Phone } from './phone';
import { TypedValues } from './typed-values';

const server = sharedTestServer();

const EDITS = [
  'add event',
  'add run',
  'add run',
  'edit',
  'edit',
  'edit',
  'delete',
  'save unchanged',
  'restore',
] as const;
const weighted = (weight, ...values) => ({ weight, arbitrary: fc.constantFrom(...values) });

const step = fc.record({
  phone: fc.nat(2),
  action: fc.oneof(
    weighted(10, ...EDITS),
    weighted(10, 'sync'),
    weighted(2, 'restart', 'expire', 'purge'),
  ),
  target: fc.nat(1000),
  /** What befalls each of a sync's first requests. */
  mishaps: fc.array(
    fc.oneof(weighted(5, 'none'), weighted(3, 'reply lost'), weighted(3, '503', ...EDITS)),
    { minLength: 2, maxLength: 2 },
  ),
});
const skew = fc.constantFrom(0, 2500, -2500, 3_600_000, -3_600_000, 400 * DAY_MS, -400 * DAY_MS);

async function play(skews, steps) {
  const user = await server.newUser();
  const signIn = async () =>
    caller(server.url, (await startSession(server.services, user, 'password')).token);
  const history = new WriteHistory(() => server.clock.now().getTime());
  const values = new TypedValues();
  const phones: Phone[] = [];
  for (const skewMs of skews) {
    phones.push(await Object.assign(new Phone(server.clock, await signIn()), { skewMs }).start());
  }

  let serial = 0;
  async function edit(phone, action, target) {
    const pick = records => records[target % records.length];
    const [record, event] = [pick(phone.records), pick(phone.records.filter(isNotebookEvent))];
    const mark = `write ${++serial}`;
    const id = `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;
    const [shown, offered] = [phone.records, pick(phone.offers)];
    const save = edited =>
      isRunEntry(edited)
        ? phone.saveRun(phone.get(edited.notebookEventId), edited)
        : phone.saveEvent(edited);
    if (action === 'restore' && offered) await phone.notebook.edit(restoreOffer(offered.offer));
    else if (action === 'delete' && record) await phone.notebook.edit(deleteRecord(record.id));
    else if (action === 'save unchanged' && record) await save(record);
    else {
      values.typed(mark);
      if (action === 'add event' || !event) await phone.saveEvent({ id, title: mark });
      else if (action === 'add run') await phone.saveRun(event, { id, notes: mark });
      else if (!isRunEntry(record)) await save({ ...record, title: mark });
      else await save({ ...record, [serial % 2 ? 'notes' : 'swayFront']: mark });
    }
    values.edited(shown, phone.records);
    history.saved(phone.pending);
  }

  async function sync(phone, mishaps = [], target = 0) {
    const ahead = [...mishaps];
    phone.network = async ({ body }, deliver) => {
      const mishap = ahead.shift();
      if (mishap === '503') return { status: 503 };
      const reply = await deliver();
      if (body && reply.status === 200) history.arrived(body, reply.body);
      if (EDITS.includes(mishap)) await edit(phone, mishap, target);
      return mishap === 'reply lost' ? { status: 0 } : reply;
    };
    try {
      await phone.sync();
    } catch (error) {
      if (error.status === 401) phone.caller = await signIn();
      else if (error.status !== 0 && error.status !== 503) throw error;
    }
  }

  for (const { phone: at, action, target, mishaps } of steps) {
    const phone = phones[at];
    server.clock.advance(1000);
    if (action === 'sync') await sync(phone, mishaps, target);
    else if (action === 'restart') await phone.start();
    else if (action === 'expire') await phone.caller.post('/auth/logout');
    else if (action !== 'purge') await edit(phone, action, target);
    else {
      server.clock.advance(31 * DAY_MS);
      await purgeNotebooks(server.services);
      history.purged();
    }
  }

  // The first round may go on signing in, the second sends, and the third hears the others.
  for (const phone of [...phones, ...phones, ...phones]) {
    server.clock.advance(1000);
    await sync(phone);
  }
  const { events, runs } = await changesSince(server.services.db, user.id);
  const standing = [...events, ...runs].filter(record => !record.deleted).sort(byId);
  return { phones, history, values, standing };
}

test('three phones converge, the later write wins, and nothing typed vanishes unseen', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(skew, skew, skew),
      fc.array(step, { maxLength: 70, size: 'max' }),
      async (skews, steps) => {
        const { phones, history, values, standing } = await play(skews, steps);
        for (const phone of phones) {
          expect(phone.state.refusals.size).toBe(0);
          await phone.start();
          expect(phone.pending).toEqual([]);
          expect(phone.records).toEqual(standing);
        }
        const ids = standing.map(record => record.id);
        const now = server.clock.now().getTime();
        expect(
          standing.filter(isRunEntry).filter(run => !ids.includes(run.notebookEventId)),
        ).toEqual([]);
        expect(standing.filter(record => stampOf(record) > now)).toEqual([]);
        expect(history.wronglyLost(standing)).toEqual([]);
        const offers = phones.flatMap(phone => phone.offers);
        expect(values.vanished(standing, offers)).toEqual([]);
      },
    ),
    { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 15) },
  );
}, 3_600_000);
