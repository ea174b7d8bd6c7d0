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
  const [early, late] = [await linkFor('bo@example.org'), await linkFor('bo@example.org')];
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

test('deleting an account voids its links', async () => {
  const user = await signUp(server, 'di@example.org');
  const link = await linkFor(user.email);
  await ok(user.delete('/account'));
  expect((await redeem(link)).status).toBe(410);
});

test('with no SMTP server, no link is offered', async () => {
  const { guest, close } = await startTestServer();
  onTestFinished(close);
  expect((await ok(guest.get('/server'))).magicLink).toBe(false);
  expect((await guest.post('/auth/magic-link', { email: 'ed@example.org' })).status).toBe(404);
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
