import { expect, it } from 'vitest';
import { linesOf } from './lines';
import { tableOf } from './table';

/** Each span is its baseline, left edge and text, with letters half as wide as they are high. */
const cellsIn = (...spans) =>
  tableOf(
    linesOf(
      spans.map(([baseline, left, text]) => {
        return { baseline, left, text, right: left + text.length * 5, height: 10 };
      }),
      1,
    ),
  ).map(({ cells }) => cells);

const HEADER = [
  [50, 20, 'Pos #'],
  [50, 90, 'Driver'],
  [50, 200, 'Car'],
  [50, 270, 'Run 1'],
];

it('keeps a wrapped name, car and run on their row', () => {
  const [, row] = cellsIn(
    ...HEADER,
    [70, 180, 'Ford'],
    [75, 60, 'Pat'],
    [75, 265, '45.100'],
    [81, 20, '1'],
    [81, 40, '7'],
    [81, 180, 'Mustang'],
    [87, 60, 'Lee'],
    [87, 265, '+1'],
    [92, 180, 'GT'],
  );
  expect(row).toEqual(['1', '7', 'Pat Lee', 'Ford Mustang GT', '45.100 +1']);
});

it("joins a name's ligature, and leaves out what the browser prints in the margins", () => {
  const rows = cellsIn(
    [10, 20, '5/19/26, 8:26 AM'],
    ...HEADER,
    [70, 20, '1'],
    [70, 40, '7'],
    [70, 60, 'Je'],
    [70, 70, 'ff'],
    [70, 83, 'Reed'],
    [70, 265, '45.100'],
    [700, 20, 'file:///results.htm'],
  );
  expect(rows.slice(1)).toEqual([['1', '7', 'Jeff Reed', '', '45.100']]);
  expect(rows[0]).toEqual(['Pos', '#', 'Driver', 'Car', 'Run 1']);
});
