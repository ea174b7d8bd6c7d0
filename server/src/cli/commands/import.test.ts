import { readFileSync } from 'node:fs';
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

test('a folder is planned, asked about, kept and read again', async () => {
  const home = await newHome();
  await cli.serve(home);
  const sheet = (time, title = 'Event,Opener\nDate,2026-04-12\n') =>
    `${title}Class,Driver,Run 1\nAS,Ann Lee,50.1\nAS,Bo Diaz,${time}`;
  const folder = folderOf({
    'final.csv': sheet(49),
    'prelim.csv': sheet(52),
    'june.csv': sheet(53, ''),
    'july.csv': sheet(54, ''),
  });

  const asked = await cli.run(home, 'import', folder);
  expect(asked.code).toBe(1);
  expect(asked.stderr).toMatch(/Which stands\?\n.*--answer version=/);
  expect(asked.stderr).toMatch(/2 files refused for want of a date.*\n.*july.csv\n.*june.csv/);

  const answers = ['version=final.csv', 'june.csv#date=2026-06-07', 'july.csv#date=2026-07-05'];
  const answered = ['import', folder, ...answers.flatMap(answer => ['--answer', answer])];
  expect((await cli.run(home, ...answered, '--dry-run')).stdout).toContain('would add event 1');
  expect((await cli.run(home, ...answered)).stdout).toContain('3 events added, 0 replaced, 1 unch');
  const again = await cli.run(home, 'import', folder);
  expect(again).toMatchObject({ code: 0, stdout: expect.stringContaining('4 unchanged') });

  const copy = join(folder, 'copy');
  await cli.run(home, 'originals', 'save', '1', copy);
  expect(readFileSync(copy, 'utf8')).toBe(sheet(49));
  expect((await cli.run(home, 'reread')).stdout).toContain('0 events would change, 3 unchanged');
});
