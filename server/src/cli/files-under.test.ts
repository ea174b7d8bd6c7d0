import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { filesUnder } from './files-under';

it('lists files as people count them, and no hidden file', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'autocross-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const names = ['e1.csv', 'e1-v2.csv', 'e1-v10.csv', 'e2.csv', 'e2 (1).csv', 'e10.csv'];
  const hidden = ['.DS_Store', '~$e1.xlsx', 'Thumbs.db', 'desktop.ini'];
  for (const name of [...names, ...hidden]) await writeFile(join(folder, name), '');
  expect((await filesUnder([folder])).map(file => basename(file))).toEqual(names);
});
