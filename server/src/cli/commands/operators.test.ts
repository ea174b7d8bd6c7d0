import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { Command } from 'commander';
import { expect, onTestFinished, test } from 'vitest';
import { builtCli, folderOf } from '../../../test/cli';
import { sampleEvent } from '../../../test/sample-data';
import { sharedTestServer } from '../../../test/server';
import { commands } from '../commands';

const cli = builtCli();
const server = sharedTestServer();

test('every command that calls the API takes --server', () => {
  const leaves = (command: Command): Command[] =>
    command.commands.length ? command.commands.flatMap(leaves) : [command];
  const without = commands
    .flatMap(leaves)
    .filter(({ options }) => !options.some(({ long }) => long === '--server'));
  expect(without.map(command => command.name())).toEqual(['serve', 'demo', 'inspect', 'join']);
});

test('a volunteer joins, imports from another machine, and is withdrawn', async () => {
  const owner = (...args: string[]) => cli.run({ dataDir: server.dataDir }, 'operators', ...args);
  const invited = await owner('invite', 'Kim', '--club', 'Lakeside Region');
  expect(invited.stderr).toContain('check the spelling');
  const joined = await cli.run({}, 'operators', 'join', invited.stdout.trim());
  const env = { AUTOCROSS_TOKEN: joined.stdout };
  const kim = (...args: string[]) => cli.run({ env }, ...args, '--server', server.url);

  const folder = folderOf({ 'round.json': sampleEvent(1) });
  expect((await kim('import', folder)).stdout).toContain('1 event added');
  expect(await kim('backup', join(folder, 'backup'))).toMatchObject({
    code: 1,
    stderr: 'Only the owner can do this.\n',
  });
  expect((await owner('changes')).stdout).toMatch(/Kim +1 +Imported final results/);
  expect((await owner('withdraw', '1')).stdout).toBe('Withdrew Kim.\n');
  expect((await kim('import', folder)).stderr).toContain('withdrawn');
});

test('a token follows no redirect, and the folder is not used in its place', async () => {
  const asked: string[] = [];
  const proxy = createServer((request, response) => {
    asked.push(request.url!);
    response.writeHead(307, { location: '/elsewhere' }).end('<html>Moved</html>');
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void proxy.close());
  await once(proxy, 'listening');
  const args = [
    'operators',
    'list',
    '--server',
    `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
  ];

  const env = { AUTOCROSS_TOKEN: 'made-up' };
  expect((await cli.run({ env }, ...args)).stderr).toContain('redirects to /elsewhere');
  expect((await cli.run({}, ...args)).stderr).toContain('AUTOCROSS_TOKEN');
  expect((await cli.run({ env, dataDir: server.dataDir }, ...args)).stderr).toContain(
    'cannot be used',
  );
  expect(asked).toEqual(['/api/operator/operators']);
});
