import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { caller } from '../../test/caller';
import {
  everyRow,
  fillWithSamples,
  ok,
  PASSWORD,
  PRIVATE_NOTE,
  signUp,
} from '../../test/sample-data';
import { sharedTestServer } from '../../test/server';
import { purgeSessions, SESSION_DAYS } from './sessions';

const server = sharedTestServer();
const DAY_MS = 86_400_000;
const logIn = (email: string, password = PASSWORD) =>
  server.guest.post('/auth/login', { email, password });

describe('passwords', () => {
  test('sign in whatever the case of the address', async () => {
    const { id } = await signUp(server, ' Ann@Example.org');
    const { token, user } = await ok(logIn('ANN@example.org '));
    expect(user).toMatchObject({ id: String(id), email: 'ann@example.org', driverId: null });
    expect(await ok(caller(server.url, token).get('/me'))).toEqual(user);
  });

  test.each([
    ['/auth/signup', 'ANN@example.org', PASSWORD, 409, /already has an account/],
    ['/auth/signup', 'ann', PASSWORD, 400, /^Enter a valid e-mail address\.$/],
    ['/auth/signup', 'new@example.org', 'short', 400, /^A password needs at least 8 characters\.$/],
    ['/auth/login', 'ann@example.org', 'wrong', 403, /not right/],
    ['/auth/login', 'nobody@example.org', PASSWORD, 404, /^account not found$/],
  ])('%s refuses %s with "%s"', async (path, email, password, status, message) => {
    const reply = await server.guest.post(path, { email, password });
    expect([reply.status, reply.body.message]).toEqual([status, expect.stringMatching(message)]);
  });

  test('of two sign-ups at once, one wins', async () => {
    const body = { email: 'twice@example.org', password: PASSWORD };
    const replies = await Promise.all([1, 2].map(() => server.guest.post('/auth/signup', body)));
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
  });

  test('a change needs the current password, and ends other sessions', async () => {
    const phone = await signUp(server, 'bo@example.org');
    const laptop = caller(server.url, (await ok(logIn(phone.email))).token);
    const password = 'caf\u00e9 racer';
    expect((await phone.put('/me/password', { password })).status).toBe(403);
    await ok(phone.put('/me/password', { password, currentPassword: PASSWORD }));

    expect((await laptop.get('/me')).status).toBe(401);
    expect((await logIn(phone.email)).status).toBe(403);
    await ok(phone.get('/me'));
    await ok(logIn(phone.email, password.normalize('NFD')));
  });

  test('neither passwords nor tokens are stored or logged', async () => {
    const { token } = await signUp(server, 'cy@example.org');
    const kept = JSON.stringify([await everyRow(server.services.db), server.logLines]);
    expect(kept).toContain('$argon2id$');
    for (const secret of [PASSWORD, token]) expect(kept).not.toContain(secret);
  });
});

describe('sessions', () => {
  test('signing out ends only that one', async () => {
    const phone = await signUp(server, 'di@example.org');
    const laptop = caller(server.url, (await ok(logIn(phone.email))).token);
    await ok(phone.post('/auth/logout'));
    expect((await phone.get('/me')).status).toBe(401);
    await ok(laptop.get('/me'));
  });

  test('they renew with use, and expire without', async () => {
    const [active, idle] = [await server.newUser(), await server.newUser()];
    server.clock.advance((SESSION_DAYS - 2) * DAY_MS);
    await ok(active.get('/me'));
    server.clock.advance(4 * DAY_MS);
    expect((await idle.get('/me')).status).toBe(401);
    await purgeSessions(server.services);
    expect((await everyRow(server.services.db)).sessions).toHaveLength(1);
    await ok(active.get('/me'));
  });
});

describe('an account', () => {
  test('keeps its units and its claim, which others can share', async () => {
    const user = await fillWithSamples(server, 'ed@example.org');
    await ok(user.patch('/me', { tempUnit: 'C' }));
    await ok((await server.newUser()).put('/me/driver', { driverId: '1' }));
    expect((await user.put('/me/driver', { driverId: '999' })).status).toBe(404);
    expect(await ok(user.get('/me'))).toMatchObject({
      pressureUnit: 'bar',
      tempUnit: 'C',
      driverId: '1',
    });
    expect((await ok(user.put('/me/driver', { driverId: null }))).driverId).toBeNull();
  });

  test('can be downloaded, without its secrets', async () => {
    const user = await fillWithSamples(server, 'flo@example.org');
    const data = await ok(user.get('/me/data'));
    expect(data.account.email).toBe(user.email);
    expect(data.notebook.runs[0].notes).toBe(PRIVATE_NOTE);
    expect(data.units).toMatchObject({ pressures: 'psi', temperatures: '°F', times: 'seconds' });
    const nameOf = async ({ driverId }) => (await ok(user.get(`/drivers/${driverId}`))).name;
    for (const item of [data.account, data.rivals[0], data.picks[0]]) {
      expect(item.driverName).toBe(await nameOf(item));
    }
    expect(data.picks[0].eventName).toEqual(expect.any(String));
    expect(JSON.stringify(data)).not.toMatch(/hash|argon2/i);
  });

  test('once deleted, is in no table and signs in no more', async () => {
    const user = await fillWithSamples(server, 'gone@example.org');
    await ok(user.delete('/account'));

    const rows = Object.values(await everyRow(server.services.db)).flat();
    const refersToThem = (row: string) =>
      row.includes(user.email) || JSON.parse(row).user_id === user.id;
    expect(rows.filter(refersToThem)).toEqual([]);
    expect((await user.get('/me')).status).toBe(401);
    expect(await logIn(user.email)).toMatchObject({
      status: 404,
      body: { message: 'account not found' },
    });
  });

  test('takes with it the rows of any table that names a user', async () => {
    const { rows } = await server.services.db.execute<{ name: string; cascades: boolean }>(sql`
      select relname || '.' || attname as name, exists (
        select from pg_constraint
        where conrelid = attrelid and attnum = any (conkey) and confdeltype = 'c'
      ) as cascades
      from pg_attribute join pg_class on pg_class.oid = attrelid
      where relnamespace = 'public'::regnamespace and relkind = 'r' and attname like '%user%'`);
    expect(rows).toContainEqual({ name: 'sessions.user_id', cascades: true });
    expect(rows.filter(row => !row.cascades)).toEqual([]);
  });
});
