import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { inspect } from '../../test/inspect';
import { workbook } from '../../test/workbook';
import { LIMITS } from '../sport/limits';

const PNG = '89504e470d0a1a0a0000000d49484452000000010000000108060000001f15c4890000000a49444154';
const HEADER = 'Class,Driver,Total\n';
const rows = (count: number, row: (at: number) => string) =>
  HEADER + Array.from({ length: count }, (_, at) => row(at)).join('\n');

it.each<[string, string | Buffer, string]>([
  ['a picture', Buffer.from(PNG, 'hex'), 'This is a picture. Import the results by class'],
  ['an old workbook', Buffer.from('d0cf11e0a1b11ae10000', 'hex'), 'Save it as .xlsx or CSV'],
  ['a zip', Buffer.from(zipSync({ 'a.csv': Buffer.from(HEADER) })), 'Unpack it'],
  ['an empty file', ' \n', 'The file is empty.'],
  ['a sheet with no names', `${HEADER}AS,,50`, "No entry in the file has a driver's name."],
  ['a letter', 'Dear members,\nsee you on Sunday.', 'use the spreadsheet template'],
])('refuses %s, and says what to use', async (_, file, message) => {
  await expect(inspect(file)).rejects.toThrow(message);
});

describe('limits', () => {
  const runs = Array.from({ length: LIMITS.runs + 1 }, (_, at) => `Run ${at + 1}`);
  it.each<[string, () => string | Buffer]>([
    ['larger than 8 MB', () => Buffer.alloc(LIMITS.fileBytes + 1, 'a')],
    ['20,000 rows', () => rows(LIMITS.rows, () => '') + '\nAS,A,50'],
    ['400 columns on line 2', () => HEADER + 'a,'.repeat(LIMITS.columns + 1)],
    ['1,000,000 cells', () => `${HEADER}${','.repeat(LIMITS.cells)}a`],
    ['5,000 entries', () => rows(LIMITS.entries + 1, at => `C${at % 10},D${at},50`)],
    ['500 classes', () => rows(LIMITS.classes + 1, at => `C${at},D,50`)],
    ['1,000 entries in class AS', () => rows(LIMITS.classSize + 1, at => `AS,D${at},50`)],
    ['100 runs', () => `Class,Driver,${runs}\nAS,A${',50'.repeat(runs.length)}`],
    ['200 characters in a name', () => `${HEADER}AS,${'a'.repeat(201)},50`],
    ['bytes when unpacked', () => workbook({ Padded: ' '.repeat(LIMITS.unpackedBytes) })],
  ])('refuses a file past %s', async (message, file) => {
    await expect(inspect(file())).rejects.toThrow(message);
  });

  it('drops times and cones that cannot be, and says so', async () => {
    const { results, warnings } = await inspect(
      'Class,Driver,Run 1,Run 2,Run 3,Total\nAS,A,5.1,50+51,52,88888',
    );
    expect(results).toMatchObject([{ time: 52, runs: [{ dnf: true }, { dnf: true }, {}] }]);
    expect(warnings).toHaveLength(3);
  });
});

it('keeps markup as text, and lets no control character through', async () => {
  const { results } = await inspect(
    `${HEADER}AS,<script>alert(1)</script>,49\nAS,=cmd(),50\nAS,"\x1b[31mAnn\x1b[0m\0\n\u202eLee",51`,
  );
  expect(results.map(({ name }) => name)).toEqual([
    '<script>alert(1)</script>',
    '=cmd()',
    'Ann Lee',
  ]);
});

it('reads numbers that were saved in exponent form', async () => {
  const { results } = await inspect(
    'Class;Number;Driver;Run 1;Run 1 cones;Index\nAS;1E2;Ann Lee;5,0500E+01;1.0e0;8.05E-01\n' +
      'AS;2;Bo Diaz;5.320400000000000063e+01;0E+00;8.05e-1',
  );
  expect(results).toMatchObject([
    { number: '1E2', time: 52.5, paxTime: 42.263 },
    { time: 53.204, paxTime: 42.829 },
  ]);
});
