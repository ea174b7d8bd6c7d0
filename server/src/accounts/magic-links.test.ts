import { afterAll, expect, onTestFinished, test } from 'vitest';
import { Mailbox } from '../../../e2e/support/mailbox';
import { caller } from '../../test/caller';
import { freePort } from '../../test/free-port';
import { everyRow, ok, PASSWORD, signUp } from '../../test/sample-data';
import { sharedTestServer, startTestServer } from '../../test/server';

const publicUrl = 'http://results.example.org';
const mailbox = new Mailbox();
const server = sharedTestServer({ settings: { smtpUrl: await mailbox.open(), publicUrl } });
afterAll(() => mailbox.close());

async function linkFor(email: string) {
  await ok(
    server.guest.call(
      'POST',
      '/auth/magic-link',
      { email },
      { 'x-forwarded-host': 'other.example' },
    ),
  );
  return mailbox.linkFor(email);
}

const tokenIn = (link: string) => new URL(link).searchParams.get('token');
const redeem = (link: string) =>
  server.guest.post('/auth/magic-link/redeem', { token: tokenIn(link) });

test('a link points at the public address, makes the account and works once', async () => {
  expect(await ok(server.guest.get('/server'))).toMatchObject({ demo: false, magicLink: true });
  const link = await linkFor('ann@example.org');
  expect(link).toBe(`${publicUrl}/magic-link?token=${tokenIn(link)}`);
  expect(JSON.stringify([await everyRow(server.services.db), server.logLines])).not.toContain(
    tokenIn(link),
  );

  // As a mail scanner would.
  await fetch(link.replace(publicUrl, server.url));
  const replies = await Promise.all([redeem(link), redeem(link)]);
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 410]);
  expect(replies.find(reply => reply.status === 200)?.body.user.email).toBe('ann@example.org');
});

test('a link lasts 15 minutes', async () => {
  const [early, late] = [await linkFor('bo@example.org'), await linkFor('bea@example.org')];
  server.clock.advance(15 * 60_000 - 1);
  await ok(redeem(early));
  server.clock.advance(1);
  expect((await redeem(late)).status).toBe(410);
});

test('only the first link drops the password and sessions from before', async () => {
  const email = 'cy@example.org';
  const logIn = (password: string) => server.guest.post('/auth/login', { email, password });
  const squatter = await signUp(server, email);
  const owner = caller(server.url, (await ok(redeem(await linkFor(email)))).token);
  expect((await squatter.get('/me')).status).toBe(401);
  expect((await logIn(PASSWORD)).status).toBe(403);

  await ok(owner.put('/me/password', { password: 'all my own' }));
  await ok(redeem(await linkFor(email)));
  await ok(owner.get('/me'));
  await ok(logIn('all my own'));
});

test('the mail and the replies say what a link does to the account', async () => {
  const follow = async (email: string) => {
    const asked = await ok(server.guest.post('/auth/magic-link', { email }));
    const mail = await mailbox.mailFor(email);
    const { newAccount, passwordDropped } = await ok(redeem(/http:\S+/.exec(mail)[0]));
    const warnings = [/make a new one/.test(mail), /removes your password/.test(mail)];
    expect([asked, warnings]).toEqual([{ newAccount }, [newAccount, passwordDropped]]);
    return { newAccount, passwordDropped };
  };
  expect(await follow('gus@example.org')).toEqual({ newAccount: true, passwordDropped: false });
  const { email } = await signUp(server, 'hal@example.org');
  expect(await follow(email)).toEqual({ newAccount: false, passwordDropped: true });
  expect(await follow(email)).toEqual({ newAccount: false, passwordDropped: false });
});

test('older links end with a sign-in by link, and with a new password', async () => {
  const email = 'ida@example.org';
  const links = [await linkFor(email), await linkFor(email)];
  const replies = await Promise.all(links.map(redeem));
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 410]);

  const owner = caller(server.url, replies.find(reply => reply.status === 200).body.token);
  const unused = await linkFor(email);
  await ok(owner.put('/me/password', { password: 'all my own' }));
  expect((await redeem(unused)).status).toBe(410);
});

test('deleting an account voids its links', async () => {
  const user = await signUp(server, 'di@example.org');
  const link = await linkFor(user.email);
  await ok(user.delete('/account'));
  expect((await redeem(link)).status).toBe(410);
});

test('with no SMTP server, the operator is named and can make a link', async () => {
  const operator = { name: 'Fictional Region', contact: 'timing@example.org' };
  const plain = await startTestServer({ settings: { operator } });
  onTestFinished(plain.close);
  const { guest } = plain;
  expect(await ok(guest.get('/server'))).toMatchObject({ magicLink: false, operator });
  const email = 'ed@example.org';
  expect((await guest.post('/auth/magic-link', { email })).status).toBe(404);

  expect((await plain.operator.post('/operator/sign-in-links', { email })).status).toBe(404);
  await signUp(plain, email);
  const { link } = await ok(plain.operator.post('/operator/sign-in-links', { email }));
  expect(link).toBe(`${plain.url}/magic-link?token=${tokenIn(link)}`);
  const { user } = await ok(guest.post('/auth/magic-link/redeem', { token: tokenIn(link) }));
  expect(user).toMatchObject({ email, needsCurrentPassword: false });
});

test('a dead SMTP server gives a clear error, until it is back', async () => {
  const port = await freePort();
  const smtpUrl = `smtp://mailer:smtp-secret@127.0.0.1:${port}`;
  const { guest, logLines, close } = await startTestServer({ settings: { smtpUrl, publicUrl } });
  onTestFinished(close);
  const ask = () => guest.post('/auth/magic-link', { email: 'flo@example.org' });

  expect(await ask()).toMatchObject({
    status: 503,
    body: { message: expect.stringMatching(/could not be sent/) },
  });
  expect(logLines.join()).toContain('ECONNREFUSED');
  expect(logLines.join()).not.toMatch(/smtp-secret|token=/);

  const revived = new Mailbox();
  await revived.open(port);
  onTestFinished(() => revived.close());
  await ok(ask());
  expect(await revived.linkFor('flo@example.org')).toContain(publicUrl);
});
