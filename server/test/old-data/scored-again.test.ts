import { expect, test } from 'vitest';
import { nextEditions } from '../../src/corrections/save-event';
import { originals } from '../../src/db/schema/originals';
import { readPrinted } from '../../src/store/class-sheets';
import { readEventRecord } from '../../src/store/event-record';
import { storeEvents } from '../../src/store/store-event';
import { importEvent, resultsOf } from '../results';
import { sharedTestServer } from '../server';

const server = sharedTestServer();

const NAMES = ['Ann', 'Bo', 'Cy', 'Di', 'Ed', 'Flo', 'Gus', 'Hal', 'Ivy', 'Jo'];
const EVENT = {
  name: 'Opener',
  date: '2026-05-17',
  classes: {
    AS: NAMES.map((name, at) => [`${name} Fictional`, 60 + at]),
    BS: [['Kit Halfway', 37]],
  },
};

/** As 0.1.0 left it: no kept file, and the short total in the overall order. */
async function makeOld(eventId) {
  const { publisher } = server.services;
  await publisher.write(async store => {
    const record = await readEventRecord(store.db, Number(eventId));
    const classes = await readPrinted(store.db, record);
    const [edition] = await nextEditions(store.db, [{ record, classes }]);
    edition.classes[1].results[0].overallPosition = 1;
    await storeEvents(store, [edition], tx => tx.delete(originals));
  });
  await publisher.publish();
}

test("importing an old event's file again scores it by today's rules, once", async () => {
  const { eventId } = await importEvent(server, EVENT);
  await makeOld(eventId);
  const [before] = await resultsOf(server, eventId, 'BS');
  expect(before.overallPosition).toBe(1);

  expect(await importEvent(server, EVENT)).toMatchObject({ outcome: 'replaced', eventId });
  expect(await resultsOf(server, eventId, 'BS')).toMatchObject([
    { id: before.id, overallPosition: null },
  ]);
  expect(await importEvent(server, EVENT)).toMatchObject({ outcome: 'unchanged' });
});
