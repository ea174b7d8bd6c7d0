import { rmSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { tempFolder } from '../../../test/cli';
import { Saves } from './saves';

function watched() {
  const folder = tempFolder();
  const saves = new Saves(folder, (_path, cause) => expect.fail(cause));
  let now = 0;
  return {
    saves,
    path: join(folder, 'live'),
    /** What is taken once the file has held this text for so long. */
    async after(ms: number, text?: string) {
      if (text !== undefined) writeFileSync(this.path, text);
      utimesSync(this.path, 1e9, 1e9);
      const taken = [...(await saves.look(now)), ...(await saves.look((now += ms)))];
      return taken.map(({ bytes }) => String(bytes));
    },
  };
}

test('a save is taken once, when it has stood still, even with the size and date of the last', async () => {
  const file = watched();
  expect(await file.after(100, 'a,1\n')).toEqual([]);
  expect(await file.after(100)).toEqual(['a,1\n']);
  expect(await file.after(300, 'a,2\n')).toEqual(['a,2\n']);
  expect(await file.after(300, 'a,2\n')).toEqual([]);
  expect(file.saves.unfinished).toEqual([]);
});

test.each([
  ['a page', '<html>Ann 50.1</html>', '<html>Ann 50.123 Bo 51.2', '</html>'],
  [
    'an unclosed page',
    '<html><td>Ann</td></table>\n',
    '<html><td>Ann</td>\n<td>Bo</td>\n',
    '</table>\n',
  ],
  ['a sheet', 'Ann,50.123\n', 'Ann,50.123\nBo,51', '.234\n'],
  ['an emptied file', 'Ann,50.123', '', 'Ann,50.123,49.000'],
])('%s that is half written is waited out', async (_, whole, half, rest) => {
  const file = watched();
  expect(await file.after(300, whole)).toEqual([whole]);
  expect(await file.after(5000, half)).toEqual([]);
  expect(file.saves.unfinished).toEqual([file.path]);
  expect(await file.after(300, half + rest)).toEqual([half + rest]);
});

test('a page with an odd ending is slow only at its first save', async () => {
  const file = watched();
  expect(await file.after(5000, '<html>Ann')).toEqual([]);
  expect(await file.after(5000)).toHaveLength(1);
  expect(await file.after(300, '<html>Ann Bo')).toHaveLength(1);
});

test('a temporary file that has gone is not waited for', async () => {
  const file = watched();
  await file.after(100, 'half');
  rmSync(file.path);
  expect(await file.saves.look()).toEqual([]);
  expect(file.saves.unfinished).toEqual([]);
});

test.each([
  ['a page', '<html>Ann 50.123+1</html>', '<html>Ann 50.123</html>', 1],
  ['JSON', '{"Ann":"50.123+1"}', '{"Ann":"50.123"}', 1],
  ['a sheet', 'Ann,50.123\nBo,51.234\n', 'Ann,50.123\n', 0],
])('%s that has shrunk is taken at once only if it is plainly whole', async (_, was, is, taken) => {
  const file = watched();
  await file.after(300, was);
  expect(await file.after(300, is)).toHaveLength(taken);
});
