import { expect, test } from 'vitest';
import { type Caller, caller } from '../../test/caller';
import { everyRow, ok } from '../../test/sample-data';
import { sharedTestServer } from '../../test/server';

const server = sharedTestServer({ settings: { publicUrl: 'https://results.example.org' } });

const secretOf = ({ link }: { link: string }) => link.split('#invite=')[1]!;
const redeem = (invitation: { link: string }) =>
  server.guest.post('/auth/invitation/redeem', { secret: secretOf(invitation) });
const join = async (invitation: { link: string }) =>
  caller(server.url, (await ok(redeem(invitation))).token);
const invite = (body: object = {}, by: Caller = server.operator) =>
  ok(by.post('/operator/operators', body));
const listed = async (id: string) =>
  (await ok(server.operator.get('/operator/operators'))).items.find(
    (one: { id: string }) => one.id === id,
  );

test('an invitation works once, and neither it nor its token is stored or logged', async () => {
  const invitation = await invite({ name: 'Kim', club: 'Lakeside Region' });
  const { id } = invitation.operator;
  expect(invitation.link).toMatch(/^https:\/\/results\.example\.org\/operator\/#invite=[\w-]{43}$/);
  expect(await listed(id)).toMatchObject({ status: 'invited', devices: 0 });
  expect((await caller(server.url, secretOf(invitation)).get('/operator/me')).status).toBe(401);
  expect(JSON.stringify(await everyRow(server.services.db))).not.toContain(secretOf(invitation));

  const replies = await Promise.all([redeem(invitation), redeem(invitation)]);
  expect(replies.map(({ status }) => status).toSorted()).toEqual([200, 410]);
  const { token } = replies.find(({ status }) => status === 200)!.body;
  const kim = caller(server.url, token);
  expect(await ok(kim.get('/operator/me'))).toEqual({ id, name: 'Kim', club: 'Lakeside Region' });
  expect((await kim.get('/me')).status).toBe(401);
  expect(await listed(id)).toMatchObject({ status: 'active', devices: 1 });
  expect(JSON.stringify([await everyRow(server.services.db), server.logLines])).not.toContain(
    token,
  );
});

test('an invitation expires, and can be made again', async () => {
  const invitation = await invite();
  const { id } = invitation.operator;
  server.clock.set(invitation.expiresAt);
  expect((await redeem(invitation)).status).toBe(410);
  expect(await listed(id)).toMatchObject({ status: 'expired' });
  const again = await join(await ok(server.operator.post(`/operator/operators/${id}/invitations`)));
  expect(await ok(again.get('/operator/me'))).toEqual({ id, name: `Operator ${id}`, club: null });
});

test.each([{ club: '' }, { club: ' - ' }, { region: 'Lakeside' }, { email: 'kim@example.org' }])(
  '%o makes no owner by mistake',
  async body => expect((await server.operator.post('/operator/operators', body)).status).toBe(400),
);

test('a second laptop has a token of its own, and withdrawal ends them all', async () => {
  const first = await server.newOperator('Lakeside Region');
  const another = () => ok(first.post('/operator/me/invitations'));
  const [second, third] = [await join(await another()), await join(await another())];
  expect((await ok(second.get('/operator/me'))).club).toBe('Lakeside Region');
  await ok(third.delete('/operator/me/token'));
  expect((await third.get('/operator/me')).status).toBe(401);

  const unused = await another();
  await ok(server.operator.delete(`/operator/operators/${first.id}`));
  for (const as of [first, second]) expect((await as.get('/operator/me')).status).toBe(401);
  expect((await redeem(unused)).status).toBe(410);
  expect((await server.operator.post(`/operator/operators/${first.id}/invitations`)).status).toBe(
    404,
  );
  expect(await listed(first.id)).toMatchObject({ status: 'withdrawn', devices: 0 });
});

test('a withdrawn owner cannot come back by an invitation that they made', async () => {
  const deputy = await server.newOperator(undefined, 'Dee');
  const spare = await invite({ name: 'Spare' }, deputy);
  await ok(server.operator.delete(`/operator/operators/${deputy.id}`));
  expect((await redeem(spare)).status).toBe(410);
  expect((await ok(server.operator.get('/operator/changes?limit=2'))).items).toMatchObject([
    { by: { name: 'The owner' }, summary: 'Withdrew Dee' },
    { by: { name: 'Dee' }, summary: 'Invited Spare for everything' },
  ]);
});

test('restoring an older backup lets no withdrawn operator in again', async () => {
  const [kept, withdrawn] = [await server.newOperator(), await server.newOperator()];
  const backup = await ok(server.operator.get('/operator/backup'));
  await ok(server.operator.delete(`/operator/operators/${withdrawn.id}`));
  await ok(kept.post('/operator/restore?replace=true', backup));
  expect((await withdrawn.get('/operator/me')).status).toBe(401);
  expect((await ok(kept.get('/operator/changes'))).items[0]).toMatchObject({
    by: { id: kept.id },
    summary: 'Restored a backup',
  });
});
