import { expect, test } from 'vitest';
import { axrFile } from '../../../e2e/support/events';
import { importEvent, upload } from '../../test/results';
import { sharedTestServer } from '../../test/server';

const server = sharedTestServer();
const read = async () => (await server.guest.get('/revision')).body;
const round = day => ({
  name: `Round ${day}`,
  date: `2026-05-0${day}`,
  classes: { AS: [['Ann Lee', 50 + day]] },
});

test('an import changes the revision, and only a ruling changes the rulings', async () => {
  const empty = await read();
  await importEvent(server, round(1));
  const imported = await read();
  expect(imported.revision).not.toBe(empty.revision);
  expect(imported.rulings).toBe(empty.rulings);

  const [{ id }] = (await server.guest.get('/drivers?q=ann')).body.items;
  await server.operator.post('/operator/rulings', { kind: 'hide', driverId: id });
  await upload(server, 'two.json', axrFile(round(2)), { defer: 'true' });
  expect((await read()).rulings).toBeNull();
  await server.operator.post('/operator/publish');
  expect([null, imported.rulings]).not.toContain((await read()).rulings);
});
