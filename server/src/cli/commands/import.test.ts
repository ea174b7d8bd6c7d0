import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { axrFile } from '../../../../e2e/support/events';
import { builtCli, folderOf, newHome } from '../../../test/cli';

const cli = builtCli();

test('a folder import carries on past a bad file, and its events can be corrected', async () => {
  const home = await newHome();
  const round = (name, date) =>
    axrFile({
      name,
      date,
      classes: {
        AS: [
          ['Ann Lee', 50.1],
          ['Bo Diaz', 51.2],
        ],
      },
    });
  const folder = folderOf({
    'a.json': round('Opener', '2026-04-12'),
    'b.pdf': '%PDF-1.7',
    'c.json': round('Finale', '2026-09-13'),
    '.DS_Store': 'x',
  });

  const imported = await cli.run(home, 'import', folder, '--region', 'Hill Region');
  expect(imported.code).toBe(1);
  expect(imported.stderr).toMatch(/b\.pdf: refused\. .*PDF/);
  expect(imported.stdout).toContain(
    '2 events added, 0 replaced, 0 unchanged; 4 results, 2 new drivers, 0 warnings, 1 file refused.',
  );

  await cli.serve(home);
  await cli.run(home, 'events', 'edit', '1', '--name', 'Practice', '--unrated');
  await cli.run(home, 'events', 'delete', '2');
  const { stdout } = await cli.run(home, 'events', 'list');
  expect(stdout.trim().split('\n').slice(1)).toEqual([
    expect.stringMatching(/^1 +2026-04-12 +Practice +Hill Region .*final, unrated/),
  ]);

  expect(await cli.run(home, 'events', 'list', 'x'.repeat(20_000))).toMatchObject({
    code: 1,
    stderr: 'The server refused: Request Header Fields Too Large.\n',
  });
});

test('the later of two versions in a folder stands, and importing it again changes nothing', async () => {
  const home = await newHome();
  await cli.serve(home);
  const version = (time, status = 'final') =>
    `Event,Opener\nDate,2026-04-12\nStatus,${status}\nClass,Driver,Run 1\nAS,Ann Lee,50.1\nAS,Bo Diaz,${time}`;
  const folder = folderOf({
    'a.csv': version(51),
    'b.csv': version(52),
    'c.csv': version('', 'live'),
  });
  const outcomes = async (path = folder) => (await cli.run(home, 'import', path)).stdout;

  expect(await outcomes()).toContain('1 event added, 1 replaced, 1 unchanged');
  expect(await outcomes()).toContain('0 events added, 0 replaced, 3 unchanged');
  writeFileSync(join(folder, 'b-v2.csv'), version(53));
  expect(await outcomes()).toContain('0 events added, 1 replaced, 3 unchanged');
  expect(await outcomes(join(folder, 'b-v2.csv'))).toContain('0 replaced, 1 unchanged');
  expect(await outcomes(join(folder, 'a.csv'))).toContain('1 replaced');

  const edited = await cli.run(home, 'events', 'edit', '1', '--status', 'live');
  expect(edited.stdout).toMatch(/Opener .* live/);
});
