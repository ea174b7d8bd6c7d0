import { describe, expect, test } from 'vitest';
import { caller } from '../../test/caller';
import { ok, PASSWORD, signUp } from '../../test/sample-data';
import { sharedTestServer, type TestServer } from '../../test/server';

async function logIn(server: TestServer, from: string, email: string, password = 'a guess') {
  const headers = { 'x-forwarded-for': from };
  return (await server.guest.call('POST', '/auth/login', { email, password }, headers)).status;
}

async function times(count: number, attempt: (index: number) => Promise<number>) {
  const statuses = new Set<number>();
  for (let index = 0; index < count; index++) statuses.add(await attempt(index));
  return [...statuses];
}

describe('behind a proxy on the same machine', () => {
  const server = sharedTestServer({ settings: { rateLimits: true } });
  const paddock = '192.0.2.1';

  test('guessing one password locks out neither the paddock nor its owner elsewhere', async () => {
    const [ann, bo] = [
      await signUp(server, 'ann@example.org'),
      await signUp(server, 'bo@example.org'),
    ];
    expect(await times(10, () => logIn(server, paddock, ann.email))).toEqual([403]);
    expect(await times(400, () => logIn(server, paddock, ' ANN@example.org'))).toEqual([429]);
    expect(await times(15, () => logIn(server, paddock, bo.email, PASSWORD))).toEqual([200]);
    expect(await logIn(server, '192.0.2.2', ann.email, PASSWORD)).toBe(200);
  });

  test('requests at once are no failures, and give no extra guesses', async () => {
    const { email } = await signUp(server, 'ed@example.org');
    const atOnce = (password?: string) =>
      Promise.all(Array.from({ length: 25 }, () => logIn(server, '192.0.2.5', email, password)));
    expect(await atOnce(PASSWORD)).toEqual(Array(25).fill(200));
    expect((await atOnce()).sort()).toEqual([...Array(10).fill(403), ...Array(15).fill(429)]);

    const tooShort = { email: 'new@example.org', password: 'short' };
    const from = { 'x-forwarded-for': '192.0.2.5' };
    const signUpWith = async (body: object) =>
      (await server.guest.call('POST', '/auth/signup', body, from)).status;
    const statuses = await Promise.all(Array.from({ length: 310 }, () => signUpWith(tooShort)));
    expect(new Set(statuses)).toEqual(new Set([400]));
    expect(await signUpWith({ ...tooShort, password: PASSWORD })).toBe(200);
  });

  test('a new password ends a lockout', async () => {
    const { email } = await signUp(server, 'flo@example.org');
    expect(await times(11, () => logIn(server, paddock, email))).toEqual([403, 429]);
    const { link } = await ok(server.operator.post('/operator/sign-in-links', { email }));
    const { token } = await ok(
      server.guest.post('/auth/magic-link/redeem', { token: link.split('=')[1] }),
    );
    await ok(caller(server.url, token).put('/me/password', { password: 'all my own' }));
    expect(await logIn(server, paddock, email, 'all my own')).toBe(200);
  });

  test('one address cannot go on asking who has an account', async () => {
    const ask = (index: number) => logIn(server, '192.0.2.3', `who${index}@example.org`);
    expect(await times(300, ask)).toEqual([404]);
    expect(await ask(300)).toBe(429);
    expect(await logIn(server, '192.0.2.4', 'who@example.org')).toBe(404);
  });
});

describe('with no proxy', () => {
  const server = sharedTestServer({ settings: { rateLimits: true, demo: true, trustProxy: 0 } });

  test('a forwarded address is not believed', async () => {
    const statuses = await times(11, index => logIn(server, `192.0.2.${index}`, 'cy@example.org'));
    expect(statuses).toEqual([404, 429]);
  });

  test('one mailbox cannot be flooded', async () => {
    server.services.mailer = { send: async () => {} };
    const ask = () => server.guest.post('/auth/magic-link', { email: 'di@example.org' });
    expect(await times(5, async () => (await ask()).status)).toEqual([200]);
    const { status, headers, body } = await ask();
    expect([status, headers.get('retry-after')]).toEqual([429, '900']);
    expect(body.message).toMatch(/Too many tries/);
  });
});
