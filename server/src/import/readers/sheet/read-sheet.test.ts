import { describe, expect, it } from 'vitest';
import { TEMPLATE, inspect, standings } from '../../../../test/inspect';
import { workbook } from '../../../../test/workbook';

it('reads the template', async () => {
  expect((await inspect(TEMPLATE)).event).toMatchObject({
    name: 'Example Spring Opener (fictional)',
    date: '2026-05-17',
    locationName: 'Example Airfield',
    region: 'Example Region',
    status: 'final',
  });
  expect((await standings(TEMPLATE)).map(row => row.slice(0, 4))).toEqual([
    ['AS', 1, 'Ann Lee', 49.93],
    ['AS', 2, 'Jérôme Roy', 50.377],
    ['ES', 1, 'Lee, Jr., Pat', 54.012],
    ['P', 1, 'Sam Reed', 50.48],
    ['P', 2, "Kit O'Dell", 49.118],
  ]);
});

describe('the template gives the same result', () => {
  const separated = (mark: string) => TEMPLATE.replace(/,(?! )/g, mark);
  it.each<[string, string | Buffer]>([
    ['with semicolons and decimal commas', separated(';').replace(/(\d)\.(\d)/g, '$1,$2')],
    ['with tabs', separated('\t')],
    ['with a separator line', `sep=;\n${separated(';')}`],
    ['with a byte order mark', `\ufeff${TEMPLATE}`],
    ['from Excel on Windows', Buffer.from(TEMPLATE.replaceAll('\n', '\r\n'), 'latin1')],
    ['as Unicode text', Buffer.from(`\ufeff${separated('\t')}`, 'utf16le')],
    ['under a title', `BMW Club results, printed 2020-01-01\n\n${TEMPLATE}`],
    ['with empty rows', TEMPLATE.replaceAll('\n', ',,\n,,,,\n\n')],
    ['with the header in capitals', TEMPLATE.replace(/^Class.*/m, row => row.toUpperCase())],
    ['with other labels', TEMPLATE.replace('Number,Driver', '#,Name').replaceAll('Run ', 'R')],
    ['with the header repeated', TEMPLATE.replace(/^(Class.*\n)([^]*)^ES/m, '$1$2$1ES')],
    ['with merged class cells', TEMPLATE.replace('AS,7', ',7')],
    ['with a class typed loosely', TEMPLATE.replace('AS,7', ' as. ,7.0')],
    ['with the date as Excel writes it', TEMPLATE.replace('17 May 2026', '17-May-26')],
    ['with a US date', TEMPLATE.replace('17 May 2026', '5/17/2026')],
  ])('%s', async (_, file) => {
    expect(await inspect(file)).toEqual(await inspect(TEMPLATE));
  });
});

describe('other layouts', () => {
  it.each([
    ['a cones column a run', 'Class,Driver,Run 1,Cones,Run 2,Cones\nV,A,49,1,52,0\nV,B,50,,48,2'],
    ['numbered cones', 'Class,Driver,Run 1,Run 2,Cones 1,Cones 2\nV,A,49,52,1,\nV,B,50,48,,2'],
    ["the day's count of cones", 'Class,Driver,Run 1,Run 2,Cones\nV,A,49+1,52,1\nV,B,54+3,50,3'],
    ['one time and its cones', 'Class,Driver,Time,Cones\nV,A,49,1\nV,B,50,0'],
    ['a row a run', 'Class,Driver,Run,Time,Cones\nV,A,1,49,1\nV,B,1,50,0\nV,A,2,52,0'],
    ['totals alone', 'Class,Driver,Total,Points\nV,A,0:51.000,7\nV,B,50,9\nAverage,,50.5'],
    ['class headings', 'Driver,Best time\nV\nA,51\nB,50'],
    ['two days', 'Class,Driver,Day 1 Run 1,Day 2 Run 1\nV,A,25,26\nV,B,30,20'],
    ['run numbers that start again', 'Class,Driver,R1,R2,R1,R2\nV,A,25,27,26,28\nV,B,30,,,20'],
  ])('%s', async (_, file) => {
    expect(await standings(file)).toEqual([
      ['V', 1, 'B', 50, null],
      ['V', 2, 'A', 51, null],
    ]);
  });

  it.each([
    ['an index column', 'Class,Driver,Time,PAX\nPro,B,46,0.900\nPro,A,48,0.850'],
    ['a PAX time column', 'Class,Driver,Time,PAX\nPro,B,46,41.4\nPro,A,48,40.8'],
    ['an indexed total', 'Class,Driver,Run 1,Total\nPRO-SS,B,46,41.4\nPRO-AS,A,48,40.8'],
  ])('a group with %s', async (_, file) => {
    expect(await standings(file)).toEqual([
      ['PRO', 1, 'A', 48, 40.8],
      ['PRO', 2, 'B', 46, 41.4],
    ]);
  });

  it('does not take overall places for places in class', async () => {
    const file = 'Pos,Class,Driver,Total\n1,V,A,50\n2,W,B,51\n3,V,C,52';
    expect((await standings(file)).map(([, place, name]) => `${name}${place}`)).toEqual([
      ...['A1', 'C2', 'B1'],
    ]);
  });

  it('keeps trophy marks', async () => {
    const { results } = await inspect('Pos,Class,Driver,Total\n1T,V,A,50\n2T,V,B,51\n1,W,C,52');
    expect(results.map(({ trophy }) => trophy)).toEqual([true, true, false]);
  });

  it('is live when it says so', async () => {
    expect((await inspect(`Status: Live\n${TEMPLATE}`)).event.status).toBe('live');
  });
});

it("reads a workbook's first sheet of entries, with Excel's dates and times", async () => {
  const header = ['Class', 'Driver', 'Run 1', 'Run 2'];
  const { event, results, warnings } = await inspect(
    workbook({
      Notes: [['Thanks to our sponsors']],
      Results: [
        ['Date', { as: 'date', days: 46_159 }],
        [],
        header,
        ['V', 'Zoë Park', { as: 'time', days: 62.345 / 86_400 }, 64.1 - 2],
      ],
      Raw: [header, ['V', 'Bo Marsh', 50]],
    }),
  );
  expect(event.date).toBe('2026-05-17');
  expect(results).toMatchObject([{ name: 'Zoë Park', runs: [{ raw: 62.345 }, { raw: 62.1 }] }]);
  expect(warnings).toEqual(['The sheet "Raw" is left out.']);
});

it('reads a workbook with empty formatted rows, and a note beside the table', async () => {
  const row = (line: number, ...texts: string[]) => {
    const cells = texts.map((text, at) => `<c r="${'ABCD'[at]}${line}" t="str"><v>${text}</v></c>`);
    return `<row r="${line}">${cells.join('') || `<c r="A${line}" s="1"/>`}</row>`;
  };
  const rows = [row(1, 'Class', 'Driver', 'Total'), row(2, 'V', 'Ann Lee', '50.1', 'see steward')];
  const Results = [...rows, row(3), row(30_000), row(1_048_576)].join('');
  expect(await standings(workbook({ Results }))).toEqual([['V', 1, 'Ann Lee', 50.1, null]]);
});

it('takes a space after a closing quote for nothing', async () => {
  expect(await standings('Class,Driver,Total\nV,"Lee, Ann" ,50')).toEqual([
    ['V', 1, 'Lee, Ann', 50, null],
  ]);
});

it.each([
  [
    'Class,Driver,Run 1\r\r\n\r\r\nAS,Ann Lee,5O.1',
    '"5O.1" is not a time or a known penalty (Class AS, Ann Lee)',
  ],
  ['Class,Driver,Total\nAS,Ann Lee,#REF!', '"#REF!" is not a time'],
  ['Class,Driver,Run 1,Cones\nAS,Ann Lee,50,lots', '"lots" is not a time or a known penalty'],
  ['Class,Driver,Total\nAS,Ann Lee,50,123', 'Line 2: the row has more cells than the header.'],
  ['Class,Driver,Total\nAS,"Ann Lee,50\nAS,Bo,51', 'Line 2: a quotation mark'],
  ['Driver,Total\nAnn Lee,50', 'Line 1: there is no Class column.'],
  ['Class,Driver,Zeit\nAS,Ann Lee,50.123', 'Line 1: what is column 3 ("Zeit"), with "50.123"?'],
  ['Pos,Class,Driver\n1,AS,Ann Lee', 'places but no times'],
  ['Date,05/06/2026\nClass,Driver,Total\nAS,A,50', 'Line 1: the day, month and year'],
  ['Level,galactic\nClass,Driver,Total\nAS,A,50', 'should be one of local, regional'],
  ['Event,Class,Driver,Total\nOne,AS,A,50\nTwo,AS,A,51', 'Give each event a file of its own.'],
  ['Class,Driver,Event 1,Event 2,Total\nAS,A,98.5,100,198.5', 'season points table'],
  ['Class,Driver,Total points\nAS,A,41', 'season points table'],
])('refuses %j', async (file, message) => {
  await expect(inspect(file)).rejects.toThrow(message);
});
