import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { pdfOf, prontoEntry, prontoPage } from '../../../../test/pdf';
import { FileRefusal } from '../../../sport/refusal';
import { inspectFile } from '../../inspect-file';
import { readPdf } from './read-pdf';

const inspect = async (pages, options?) => inspectFile('results.pdf', await pdfOf(pages, options));
const table = ({ results }) =>
  results.map(r => [r.classCode, r.position, r.name, r.time, r.paxTime, r.trophy]);
const runs = result =>
  result.runs.map(run => `${run.course}:${run.raw}+${run.cones}${run.dnf ? ' void' : ''}`);

const pat = {
  lead: 'T 1 96',
  name: 'Pat Lee',
  left: ['~39.000', '42.50(1)', '_40.000'],
  right: ['RL', '41.000'],
  score: '81.000',
};
const sam = {
  lead: '2 196',
  name: 'Sam Reed',
  left: ['41.000'],
  right: ['41.500'],
  score: '82.500',
  under: '(1.500)',
  carClass: '[96]',
};
const kit = {
  lead: 'T 1 7',
  name: 'Kit Roy',
  left: ['45.000'],
  right: ['45.000'],
  score: '72.000',
  under: '(HS 0.800)',
};
const lou = {
  lead: '2 8',
  name: 'Lou Park',
  left: ['42.000'],
  right: ['43.000'],
  score: '72.250',
  under: '(0.250)',
  carClass: 'SS2',
};
const proSolo = (title = '2023 Lakeside ProSolo', courses?) => [
  prontoPage(
    title,
    [
      'Street Touring Category',
      'Street Touring Roadste Drivers: 2 Trophies: 1',
      ...prontoEntry(pat),
      ...prontoEntry(sam),
      'Street 1 (S1) Drivers: 2 Trophies: 1',
    ],
    courses,
  ),
  prontoPage(title, [...prontoEntry(kit), ...prontoEntry(lou)], courses),
];

describe("Pronto's class results", () => {
  it('reads a ProSolo, with a class that goes on over the page and one on index', async () => {
    const read = await inspect(proSolo());
    expect(read.event).toMatchObject({
      name: '2023 Lakeside ProSolo',
      date: '2023-05-06',
      endDate: '2023-05-07',
      level: 'prosolo',
    });
    expect(table(read)).toEqual([
      ['STR', 1, 'Pat Lee', 81, 67.311, true],
      ['STR', 2, 'Sam Reed', 82.5, 68.558, false],
      ['S1', 1, 'Kit Roy', 90, 72, true],
      ['S1', 2, 'Lou Park', 85, 72.25, false],
    ]);
    expect(read.results.map(({ carClass }) => carClass)).toEqual([null, null, 'HS', 'SS2']);
  });

  it('voids a red light and a struck run, but not an underlined one, and takes cones out', async () => {
    expect(runs((await inspect(proSolo())).results[0])).toEqual([
      '1:39+0 void',
      '1:40.5+1',
      '1:40+0',
      '2:null+0 void',
      '2:41+0',
    ]);
  });

  it('reads a Tour, whose lines are its days', async () => {
    const read = await inspect(proSolo('2023 Lakeside National Tour', 'Top Day 1, Bottom Day 2'));
    expect([read.event.level, read.results[0].time]).toEqual(['national-tour', 81]);
  });

  it('takes a Tour that was printed after its first day as live', async () => {
    const lines = ['A Street Drivers: 1', ...prontoEntry({ ...pat, right: [], score: '40.000' })];
    const read = await inspect([prontoPage('Lakeside Tour', lines, 'Top Day 1, Bottom Day 2')]);
    expect(read.event.status).toBe('live');
  });

  it('refuses a class that has lost a page', async () => {
    await expect(inspect(proSolo().slice(0, 1))).rejects.toThrow(
      'Street 1 is headed "Drivers: 2", but 0',
    );
  });

  it.each([
    ['plain', { score: '70.123' }],
    ['indexed', { score: '70.123', carClass: 'HS' }],
  ])('does not publish %s scores that the runs do not give', async (_, odd) => {
    const entries = ['Ann', 'Bo', 'Cy', 'Di', 'Ed', 'Flo'].flatMap((name, at) =>
      prontoEntry({
        ...pat,
        ...odd,
        lead: `${at + 1} 9${at}`,
        name: `${name} Lee`,
        score: `7${at}.123`,
      }),
    );
    const page = prontoPage('2023 Lakeside National Tour', ['A Street Drivers: 6', ...entries]);
    await expect(inspect([page])).rejects.toThrow(/runs/);
  });
});

describe('an index list', () => {
  const at = [45, 65, 200, 250, 300, 365, 405];
  const row = (...cells) =>
    cells.map((text, column) => [at[column], text]).filter(([, text]) => text);
  const list = title => [
    [
      'Overall Indexed Results',
      title,
      row('Pos Name', '', 'Class', 'Number', 'Total Time', 'Index', 'Index Time'),
      row('1    Pat Lee', '', 'S3/SST', '9', '90.000', '0.800', '72.000'),
      row('2', 'Sam Reed', 'AS', '19', '88.000', '0.825', '72.600'),
      row('3', 'Kit Roy', 'S3/BST', '7', '86.000', '0.850', '73.100'),
      row('4', 'Lou Park', 'AS', '8', '', '0.825', 'No Time'),
    ],
  ];

  it('gives places in class, and not the overall ones that it prints', async () => {
    const read = await inspect(list('2026 Lakeside Champ Tour 05/06/2026 - 05/07/2026'));
    expect(read.event).toMatchObject({ name: '2026 Lakeside Champ Tour', level: 'national-tour' });
    expect(table(read)).toEqual([
      ['S3', 1, 'Pat Lee', 90, 72, true],
      ['S3', 2, 'Kit Roy', 86, 73.1, false],
      ['AS', 1, 'Sam Reed', 88, 72.6, true],
      ['AS', null, 'Lou Park', null, null, false],
    ]);
  });

  it("is refused where it is one day's", async () => {
    await expect(inspect(list('Lakeside Tour, Saturday Only'))).rejects.toThrow('part of an event');
  });
});

describe("AXWare's final results", () => {
  const header = [
    [274, 'Car Color'],
    [335, 'Run 1..'],
    [373, 'Run 2..'],
    [450, 'Total'],
  ];
  const pages = [
    [
      'Lakeside Region - #3 - Points 3 - Sun 05-17-2026',
      'Final Results',
      "n - 'Novice'",
      header,
      'Total Entries: 2',
      [
        [52, '1T'],
        [70, 'n 411 Pat Lee'],
        [168, '2003 Mazda Miata'],
        [274, 'Red'],
        [335, '45.268 43.725+dnf'],
        [450, '45.268'],
      ],
      [[447, '[-]1.732']],
      'file:///results.htm 1/2',
    ],
    [
      '5/19/26, 8:26 AM',
      [
        [52, '2'],
        [90, '7 Sam Reed'],
        [168, '1999 Honda Civic'],
        [330, '45.8+1'],
        [385, '47'],
        [462, '47'],
      ],
    ],
  ];

  it.each([false, true])(
    'parts cells that touch, and goes on over pages (sideways: %s)',
    async sideways => {
      const { event, results } = await inspect(pages, { sideways });
      expect(event).toMatchObject({
        name: 'Points 3',
        date: '2026-05-17',
        region: 'Lakeside Region',
      });
      expect(
        results.map(r => [r.classCode, r.position, r.number, r.name, r.car, r.time, ...runs(r)]),
      ).toEqual([
        ['N', 1, '411', 'Pat Lee', '2003 Mazda Miata', 45.268, '1:45.268+0', '1:43.725+0 void'],
        ['N', 2, '7', 'Sam Reed', '1999 Honda Civic', 47, '1:45.8+1', '1:47+0'],
      ]);
    },
  );

  const twoDays = (...lines) => [
    'Lakeside Region - #3 - Points 3 - Sun 05-17-2026',
    '2 Day: Total Registered: 2, with Times: 2',
    [
      [20, 'Pos. Class'],
      [80, '# Driver'],
      [200, 'Car Model'],
      [300, 'Day Times'],
      [450, 'Total'],
    ],
    ...lines,
  ];

  it('reads runs under one label, a session on each line, and a name that runs into its car', async () => {
    const { results } = await inspect([
      twoDays(
        [
          [20, '1Tm SS'],
          [80, '4 Pat Lee'],
          [200, 'Corvette'],
          [300, 'D1'],
          [320, '50.000'],
          [370, '49.000+1'],
          [445, '98.000'],
        ],
        [
          [300, 'D2'],
          [320, '48.000'],
          [370, '47.000+DNF'],
          [445, '[-]3.000'],
        ],
        [
          [20, '2 m'],
          [45, 'SS'],
          [80, '14 Alexandria Featherstonehaugh Lotus Elise'],
          [300, 'D1'],
          [320, '51.000'],
          [445, '101.000'],
        ],
        'https://lakeside.example/points-3.htm 1/2',
      ),
      [
        '5/19/26, 8:26 AM Event 10',
        [
          [300, 'D2'],
          [320, '50.000'],
          [445, '+3.000'],
        ],
        [[150, 'Current Day - Top Times Of Day']],
        [
          [20, 'Raw time'],
          [320, '48.000'],
          [370, 'ss 44'],
        ],
      ],
    ]);
    expect(results.map(r => [r.position, r.trophy, r.name, r.car, r.time, ...runs(r)])).toEqual([
      [1, true, 'Pat Lee', 'Corvette', 98, '1:50+0', '1:49+1', '2:48+0', '2:47+0 void'],
      [2, false, 'Alexandria Featherstonehaugh', 'Lotus Elise', 101, '1:51+0', '2:50+0'],
    ]);
  });

  it('refuses a page that is cut off before its totals', async () => {
    const cutOff = pages[0].map(line => (line === header ? header.slice(0, -1) : line));
    await expect(inspect([cutOff])).rejects.toThrow('cut off at its right edge');
  });
});

it("reads a club's own table as it would the spreadsheet", async () => {
  const row = (...cells) => cells.map((text, column) => [40 + column * 90, text]);
  const read = await inspect([
    [
      row('Class', 'Driver', 'Run 1', 'Run 2', 'Best'),
      row('AS', 'Pat Lee', '50.100+1', '51.000', '51.000'),
      row('AS', 'Sam Reed', '50.500', 'DNF', '50.500'),
    ],
  ]);
  expect(read.results.map(r => [r.position, r.name, r.time])).toEqual([
    [1, 'Sam Reed', 50.5],
    [2, 'Pat Lee', 51],
  ]);
});

it('refuses a scan, a damaged file and one of too many pages, each as such', async () => {
  await expect(inspect([[]])).rejects.toThrow('is a scan');
  await expect(readPdf((await pdfOf(proSolo())).subarray(0, 300), {})).rejects.toThrow('damaged');
  await expect(inspect(Array(201).fill([]))).rejects.toThrow('more than 200 pages');
});

it('reads or refuses any jumble of a report, and never fails otherwise', async () => {
  const words = [
    'Pos',
    "Driver's name",
    'Score',
    'Driver',
    'Class',
    'Run 1',
    'Total',
    'AXWare',
    "as - 'A'",
    'A Drivers: 1',
    'Overall Indexed Results',
    '1',
    '1T',
    '96',
    'Pat Lee',
    '45.100',
    '~44.1(1)',
    'DNF',
    '(HS 0.8)',
    '[',
    '2003',
  ];
  const line = fc.array(fc.tuple(fc.nat(560), fc.constantFrom(...words)), {
    minLength: 1,
    maxLength: 6,
  });
  const start = fc.constantFrom(
    [],
    proSolo()[0].slice(0, 6),
    [
      [
        [40, 'Class'],
        [90, 'Driver'],
        [200, 'Total'],
      ],
    ],
    [
      'AXWare',
      [
        [300, 'Run 1'],
        [400, 'Total'],
      ],
    ],
  );
  await fc.assert(
    fc.asyncProperty(start, fc.array(line, { maxLength: 8 }), async (first, lines) => {
      const outcome = await readPdf(await pdfOf([[...first, ...lines]]), {}).catch(error => error);
      expect(outcome instanceof FileRefusal || 'classes' in outcome, outcome.stack).toBe(true);
    }),
    { seed: 1, numRuns: Number(process.env.FUZZ_RUNS ?? 60) },
  );
});

it("gives a ProSolo's raw-time class the index that its cars have in a group", async () => {
  const pages = title => [
    prontoPage(title, [
      'H Street (HS) Drivers: 1',
      ...prontoEntry(pat),
      'Ladies 1 (L1) Drivers: 1',
      ...prontoEntry(kit),
    ]),
  ];
  const paxTimeAt = async title => (await inspect(pages(title))).results[0].paxTime;
  expect(await paxTimeAt('2023 Lakeside ProSolo')).toBe(64.8);
  expect(await paxTimeAt('2023 Lakeside National Tour')).not.toBe(64.8);
});

it.each([
  [
    'a plain table',
    [
      [20, 'Pos'],
      [38, 'Class'],
      [62, '#'],
      [80, 'Driver'],
      [160, 'Car'],
      [330, 'Run 1'],
      [380, 'Run 2'],
      [530, 'Total'],
    ],
  ],
  [
    'AXWare',
    [
      [20, "as - 'A Street' - Total Entries: 3"],
      [330, 'Times'],
      [530, 'Total'],
    ],
  ],
])('parts a long name from the car that it touches or covers (%s)', async (_, header) => {
  const drivers = [
    ['Pat Lee', 'Mazda Miata'],
    ['William Montgomery III', 'Ford Focus'],
    ['Christopher Vanderheyden', 'Honda S2000'],
  ];
  const lines = drivers.map(([name, car], at) => [
    [20, `${at + 1}`],
    [38, 'as'],
    [62, `${at + 7}`],
    [80, name],
    [160, car],
    [330, `5${at}.500`],
    [380, '55.000'],
    [530, `5${at}.500`],
  ]);
  const { results } = await inspect([
    ['Final Results, #3 - Event 3 - Sun 05-17-2026', header, ...lines],
  ]);
  expect(results.map(({ name, car }) => [name, car])).toEqual(drivers);
});

it('voids a struck run in a plain table', async () => {
  const line = (...cells) => cells.map((text, at) => [20 + at * 90, text]);
  const { results } = await inspect([
    [line('Class', 'Driver', 'Run 1', 'Run 2'), line('AS', 'Pat Lee', '~45.100', '50.100')],
  ]);
  expect(runs(results[0])).toEqual(['1:45.1+0 void', '1:50.1+0']);
});
