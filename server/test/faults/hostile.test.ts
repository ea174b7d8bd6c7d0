import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { axrFile } from '../../../e2e/support/events';
import { Mailbox } from '../../../e2e/support/mailbox';
import { LIMITS } from '../../src/sport/limits';
import { builtCli, folderOf } from '../cli';
import { testOnce } from '../database';
import { ok } from '../sample-data';
import { sharedTestServer } from '../server';
import { workbook } from '../workbook';

const cli = builtCli();
const mailbox = new Mailbox();
const publicUrl = 'http://results.example.org';
const server = sharedTestServer({ settings: { smtpUrl: await mailbox.open(), publicUrl } });
afterAll(() => mailbox.close());

const NAMES = ['<script>alert(1)</script>', '=cmd()'];

/** As large as a file may be. */
const filled = (start: string, piece: string) =>
  start + piece.repeat(Math.floor((LIMITS.fileBytes - start.length) / piece.length));

testOnce('the largest files past each limit are refused, and the next file is read', async () => {
  const header = 'Class,Driver,Total\n';
  const folder = folderOf({
    'rows.csv': filled(header, 'AS,A,50\n'),
    'columns.csv': filled(header, 'a,'),
    'nested.json': filled('', '{"a":'),
    'values.json': filled('{"a":[', '{},'),
    'nested.htm': `<html><table><tr><td>${'<span>'.repeat(20_000)}`,
    'cells.txt': filled('Class  Driver  Total\n', `${'a  '.repeat(300)}\n`),
    'far.xlsx': workbook({ Far: '<row r="999999999"><c r="A999999999"><v>1</v></c></row>' }),
    'padded.xlsx': workbook({ Padded: ' '.repeat(LIMITS.unpackedBytes * 2) }),
  });
  const files = readdirSync(folder).map(name => join(folder, name));
  const good = join(folderOf({ 'good.csv': `${header}AS,Ann Lee,50` }), 'good.csv');
  const { code, stdout, stderr } = await cli.run({ env: {} }, 'inspect', '--json', ...files, good);

  expect(code, stderr).toBe(1);
  expect(
    stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toMatchObject([
    ...files.map(file => ({ file, error: expect.stringMatching(/more than|not valid JSON/) })),
    { results: [{ name: 'Ann Lee' }] },
  ]);
});

test('names stay text in the terminal, and in the download of an account', async () => {
  const classes = { AS: NAMES.map((name, place): [string, number] => [name, 50 + place]) };
  const event = axrFile({ name: NAMES.join(' '), date: '2026-05-01', classes });
  const home = { dataDir: server.dataDir, env: {} };
  const { stdout } = await cli.run(home, 'import', folderOf({ '\x1b[2J.json': event }));
  expect(stdout).not.toContain('\x1b');
  expect(stdout).toContain(`.json: added event 1, ${NAMES.join(' ')}`);
  expect((await cli.run(home, 'drivers', 'find', 'cmd')).stdout).toMatch(/ =cmd\(\) /i);

  const user = await server.newUser({ email: `${NAMES[0]}@example.org` });
  const { headers, body } = await user.get('/me/data');
  expect(body.account.email).toBe(user.email);
  expect(headers.get('content-type')).toMatch(/^application\/json/);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

test('a name cannot forge a line of the log', () => {
  const message = `${NAMES.join()}\n{"level":60}\x1b[2J`;
  server.services.log.warn({ err: new Error(message) }, 'Failed');
  const line = server.logLines.at(-1)!.trimEnd();
  expect(line).not.toMatch(/\p{Cc}/u);
  expect(JSON.parse(line).err.message).toBe(message);
});

test('an address cannot add markup, a header or a recipient to a mail', async () => {
  for (const email of [
    `${NAMES[0]}@example.org`,
    'ann@example.org\r\nBcc: bo@example.org',
    'ann@example.org, bo@example.org',
    '"Ann" <bo@example.org>',
  ]) {
    expect((await server.guest.post('/auth/magic-link', { email })).status, email).toBe(400);
  }
  await ok(server.guest.post('/auth/magic-link', { email: "o'dell+1@example.org" }));
  expect(await mailbox.linkFor("o'dell+1@example.org")).toContain(publicUrl);
});
