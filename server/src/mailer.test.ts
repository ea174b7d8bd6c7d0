import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { isLoopback } from './loopback';
import { createMailer } from './mailer';
import { readSettings } from './settings';

// Every mail server here is on loopback, so one stands in for another machine's.
vi.mock('./loopback', { spy: true });
const elsewhere = () => vi.mocked(isLoopback).mockReturnValueOnce(false);

const pem = execFileSync(
  'openssl',
  'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout - -subj /CN=mail -addext subjectAltName=IP:127.0.0.1'.split(
    ' ',
  ),
  { encoding: 'utf8', stdio: 'pipe' },
);
const cert = pem.slice(pem.indexOf('-----BEGIN CERTIFICATE'));
const trusting = `?tls.ca=${encodeURIComponent(cert)}`;

async function mailServer(options = {}) {
  const heard = [];
  const smtp = new SMTPServer({
    key: pem,
    cert,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ password }, { secure }, done) {
      heard.push({ password, secure });
      done(null, { user: 'mailer' });
    },
    onData(stream, { envelope }, done) {
      heard.push(envelope.rcptTo[0].address);
      stream.on('end', done).resume();
    },
    ...options,
  }).on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise(closed => smtp.close(closed)));

  async function send(protocol: string, query = '') {
    const SMTP_URL = `${protocol}://mailer:se%40cret@127.0.0.1:${listener.address().port}${query}`;
    const variables = { SMTP_URL, PUBLIC_URL: 'https://results.example.org' };
    const mailer = await createMailer(readSettings({ dataDir: 'data' }, variables));
    await mailer.send({ to: 'ann@example.org', subject: 'Hello', text: 'Hello' });
  }
  return { heard, send };
}

test.each(['smtp', 'smtps'])('%s:// signs in and sends over TLS', async protocol => {
  const { heard, send } = await mailServer({ secure: protocol === 'smtps' });
  elsewhere();
  await send(protocol, trusting);
  expect(heard).toEqual([{ password: 'se@cret', secure: true }, 'ann@example.org']);
});

test.each([
  ['no STARTTLS', { disabledCommands: ['STARTTLS'] }],
  ['an unknown certificate', {}],
])('another machine with %s hears neither the password nor the mail', async (_what, options) => {
  const { heard, send } = await mailServer(options);
  elsewhere();
  await expect(send('smtp')).rejects.toThrow(/STARTTLS|certificate/);
  expect(heard).toEqual([]);
});

test('this machine needs no TLS', async () => {
  const { heard, send } = await mailServer({ disabledCommands: ['STARTTLS'] });
  await send('smtp');
  expect(heard).toContain('ann@example.org');
  expect(['localhost', '[::1]', '::ffff:127.0.0.1'].every(isLoopback)).toBe(true);
  expect(['127.example.org', 'localhost.example.org', '10.0.0.1'].some(isLoopback)).toBe(false);
});
