import { axwarePage, tableRows } from './axware-page';

/** A fictional event, which the functions below print as each timing program would. */
export interface FieldClass {
  code: string;
  /** Whether its cars are of other classes, and are placed on index. */
  indexed: boolean;
  drivers: FieldDriver[];
}

export interface FieldDriver {
  name: string;
  number: number;
  carClass: string;
  index: number;
  /** Each day's runs. Null is a DNF. */
  days: ({ ms: number; cones: number } | null)[][];
  ms: number;
  paxMs: number;
}

const INDEXES = { SS: 0.84, AS: 0.83, BS: 0.823, CS: 0.813, ES: 0.792, HS: 0.786 };
const CODES = Object.keys(INDEXES) as (keyof typeof INDEXES)[];
const FIRST = ['Ann', 'Bo', 'Cy', 'Dee', 'Eli', 'Fay', 'Gus'];
const letter = (at: number) => String.fromCharCode(97 + (at % 26));

/** Six open classes and the indexed group P, each of `size` drivers in finishing order. */
export function makeField({ size = 3, runs = 4, days = 1, seed = 1 } = {}): FieldClass[] {
  let state = seed;
  const below = (most: number) => (state = (state * 48271) % 2147483647) % most;
  const run = (at: number) =>
    at > 0 && below(8) === 0
      ? null
      : { ms: 45_000 + below(9000), cones: below(4) ? 0 : 1 + below(2) };
  return [...CODES, 'P' as const].map((code, classAt) => {
    const drivers = Array.from({ length: size }, (_, at): FieldDriver => {
      const number = classAt * size + at + 1;
      const carClass = code === 'P' ? CODES[at % CODES.length]! : code;
      const ran = Array.from({ length: days }, () =>
        Array.from({ length: runs }, (_, n) => run(n)),
      );
      const ms = ran.reduce((sum, day) => sum + Math.min(...day.map(withCones)), 0);
      const name = `${FIRST[number % 7]} Mar${letter(number)}${letter(number / 26)}ton`;
      const index = INDEXES[carClass];
      return { name, number, carClass, index, days: ran, ms, paxMs: Math.round(ms * index) };
    });
    return {
      code,
      indexed: code === 'P',
      drivers: drivers.sort((a, b) => a.paxMs - b.paxMs || a.ms - b.ms),
    };
  });
}

type FieldRun = FieldDriver['days'][number][number];
const withCones = (run: FieldRun) => (run ? run.ms + run.cones * 2000 : Infinity);
const time = (ms: number) => (ms / 1000).toFixed(3);
const plusCones = (run: FieldRun) =>
  run ? time(run.ms) + (run.cones ? `+${run.cones}` : '') : '60.000+DNF';
const score = ({ indexed }: FieldClass, driver: FieldDriver) =>
  time(indexed ? driver.paxMs : driver.ms);
const eachDriver = <T>(group: FieldClass, print: (driver: FieldDriver, place: number) => T[]) =>
  group.drivers.flatMap((driver, at) => print(driver, at + 1));

/** With no header. A second day wraps onto a row of its own. */
function axwareLivePage(field: FieldClass[]) {
  const rows = field.flatMap(group => [
    `^${group.code} - 'Class ${group.code}' Total Entries: ${group.drivers.length}<12>`,
    ...eachDriver(group, (driver, place) =>
      driver.days.map((runs, day) => {
        const joined = (group.indexed ? group.code : '') + driver.carClass;
        const who = [place, joined, driver.number, driver.name, '2019 Roadster', 'Red'];
        const session = driver.days.length > 1 ? [`D${day + 1}`] : [];
        const total = day ? ['', ''] : [score(group, driver), '+0.100'];
        return [
          ...who.map(cell => (day ? '' : cell)),
          ...session,
          ...runs.map(plusCones),
          ...total,
        ].join('|');
      }),
    ),
  ]);
  return axwarePage(rows.join('\n')).replace(
    'Final Results',
    'Live Results - Generated: Tue 04-16-2024 21:19:26',
  );
}

export function prontoPage(
  rows: string,
  { date = '4/5/2026', banner = 'UNOFFICIAL RESULTS' } = {},
) {
  return `<html><title>Pronto Timing System Live Timing</title><table>${tableRows(
    `Lakeside Points 2\n${date}\n**** ${banner} ****\n${rows.trim()}`,
  )}</table></html>`;
}

export const PRONTO_HEADER = 'T|Pos|Car #|Name<2>|Car<2>|Time';

/** Runs go three to a row, and each day starts a row. */
export function prontoClassPages(field: FieldClass[]) {
  const text = (run: FieldRun) =>
    run ? time(withCones(run)) + (run.cones ? `(${run.cones})` : '') : 'DNF';
  const rows = field.flatMap(group => [
    `Class standings for ${group.code} [${group.drivers.length} Cars] (04:27:15 PM)`,
    PRONTO_HEADER,
    ...eachDriver(group, (driver, place) => [
      `${place === 1 ? 'T' : ''}|${place}|${driver.number}|${driver.name}<2>|2019 Roadster<2>|Hoosier`,
      ...driver.days
        .flatMap(runs =>
          runs.flatMap((_, at) => (at % 3 ? [] : [runs.slice(at, at + 3).map(text)])),
        )
        .map(([a = '', b = '', c = ''], row) => {
          const carClass = group.indexed && row === 0 ? driver.carClass : '';
          return `|${carClass}||${a}|${b}|${c}||${[score(group, driver), '(0.100)'][row] ?? ''}`;
        }),
    ]),
  ]);
  return prontoPage(rows.join('\n'));
}

export function axtimePage(field: FieldClass[]) {
  const line = (driver: FieldDriver, best: string) => {
    const runs = driver.days
      .flat()
      .map(run => `<div>${run ? plusCones(run).replace('+', ' <span>+') : 'OFF'}</div>`);
    return `${driver.name} #${driver.number}|2019 Roadster|${Number(best)}|-|-|${runs.join('')}`;
  };
  const header = 'Driver|Car|Best|Diff.|Diff. Prev.|Raw Times';
  const ranking = (title: string, key: 'ms' | 'paxMs') => [
    `^${title}<8>`,
    `^Rank|Class|${header}`,
    ...field.flatMap(group =>
      eachDriver(group, (driver, place) => [
        `${place}|${group.indexed ? `${group.code}-` : ''}${driver.carClass}|${line(driver, time(driver[key]))}`,
      ]),
    ),
  ];
  const byClass = field.flatMap(group => [
    `${group.code}<7>`,
    ...eachDriver(group, (driver, place) => [`${place}|${line(driver, score(group, driver))}`]),
  ]);
  const tables = [
    ['^Class<7>', `^Position|${header}`, ...byClass],
    ranking('Overall', 'ms'),
    ranking('PAX', 'paxMs'),
  ];
  return `<html><h1>Lakeside</h1><h2>Points 2</h2><h4>04/05/2026</h4>${tables
    .map(rows => `<table>${tableRows(rows.join('\n'))}</table>`)
    .join('\n')}</html>`;
}

export function mjtimingText(field: FieldClass[]) {
  const header = 'Car# Mbr Rky Class Driver           Car                   ';
  const right = (cell: string | number, width: number) => String(cell).padStart(width);
  const who = ({ number, carClass, name }: FieldDriver) =>
    `${right(number, 4)} Yes  No ${right(carClass, 5)} ${name.padEnd(16)} ${'2019 Roadster'.padEnd(22)}`;
  const runData = field.flatMap(group =>
    eachDriver(group, driver => [
      who(driver),
      ...driver.days.map(
        (runs, day) =>
          `${right(`Day ${day + 1}:`, 35)} ${runs.map(plusCones).join('   ')}  Fun-->  40.000`,
      ),
      `${right('Total (both days):', 35)} ${time(driver.ms)}`,
    ]),
  );
  const groups = field.flatMap(group => [
    `\nGroup: ${group.code} (Class ${group.code})`,
    `Rank ${header} Raw Time  PAX #  PAX Time  Score`,
    ...eachDriver(group, (driver, place) => [
      `${place === 1 ? 'T' : ' '}${right(place, 3)} ${who(driver)} ${right(time(driver.ms), 8)}  ${driver.index.toFixed(3)}  ${right(time(driver.paxMs), 8)}  100.000`,
    ]),
  ]);
  const rule = '-'.repeat(80);
  return [
    'Lakeside Points #2, April 5, 2026',
    rule,
    'Run data (ordered by car number):',
    `${header} Sponsor`,
  ]
    .concat(
      runData,
      rule,
      'Overall ranking by group and class:',
      groups,
      rule,
      'Rookie ranking by group and class:',
      groups,
    )
    .join('\n');
}

function mjtimingData(field: FieldClass[]) {
  const rows = field.flatMap(group =>
    eachDriver(group, ({ number, carClass, index, name, ms, paxMs, days }) => {
      const sets = days.map(runs => `${runs.map(plusCones).join(';')};`);
      const names = [name.replace(/(?<= .).*/, ''), ...name.split(' ')];
      return [
        [
          number,
          group.code,
          carClass,
          index,
          ...names,
          'Roadster',
          time(ms),
          time(paxMs),
          ...sets,
        ].join(),
      ];
    }),
  );
  const header = 'Car#,Group,Class,PAX,Driver,First Name,Last Name,Car,RAW time,PAX time';
  return [`${header},Day1Set1 Runs,Day1Set2 Runs,Day1Set3 Runs`, ...rows].join('\n');
}

function axrDocument(field: FieldClass[]) {
  const classes = field.map(group => ({
    name: group.code,
    drivers: eachDriver(group, (driver, position) => {
      const [course1Runs, course2Runs] = driver.days.map(runs =>
        runs.map(run => (run ? plusCones(run).replace(/\+(\d)/, '($1)') : 'DNF')),
      );
      const totalTime = Number(score(group, driver));
      const { name, number: carNumber, carClass: paxNote } = driver;
      return [{ position, name, carNumber, course1Runs, course2Runs, totalTime, paxNote }];
    }),
  }));
  return JSON.stringify({
    specVersion: '0.3.0',
    event: { name: 'Points 2', paxClasses: ['P'] },
    classes,
  });
}

export const PRINTERS = {
  'AXWare live page': axwareLivePage,
  'Pronto class page': prontoClassPages,
  'AXti.me page': axtimePage,
  'MJTiming text': mjtimingText,
  'MJTiming CSV': mjtimingData,
  'AXR 0.3.0': axrDocument,
};
