import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { filesUnder } from './files-under';

it('lists a correction after the file that it corrects', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'autocross-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const names = ['e1.csv', 'e1-v2.csv', 'e1-v10.csv', 'e2.csv', 'e2 (1).csv', 'e10.csv'];
  for (const name of names) await writeFile(join(folder, name), '');
  expect((await filesUnder([folder])).map(file => basename(file))).toEqual(names);
});
