import { describe, expect, it } from 'vitest';
import { axwarePage, readAxwareHtml } from '../../../../test/axware-page';
import { decode } from '../decode';

const read = (rows: string) => readAxwareHtml(axwarePage(rows));
const outline = (rows: string) =>
  read(rows).classes.map(({ code, entries }) => [code, ...entries.map(entry => entry.name)]);
const HEADER = '^Pos.|Class|#|Driver|Car Model|Run 1|Run 2|Total';

describe('columns', () => {
  const ann = { name: 'Ann Ames', number: '05', position: 1, trophy: true, timeMs: 50000 };

  it.each([
    [`${HEADER}|Diff.`, '1T|as|05|Ann Ames|Miata|49.000+1|50.000|50.000|-'],
    ['^Pos.|Class|#|Driver|Total|Diff.|Times|', '1Tm|AS|05|Ann Ames|50.000|-|49.000+1|50.000'],
    [
      '^Pos|Class|No.|Team|Driver|Sponsor|Times<2>|Total',
      '1T|AS|05|Red Team|Ann Ames|Tires Inc|49.000+1|50.000|50.000',
    ],
    ['^||#|Driver|Car Model|Runs: 1-2||Total', '1T|as|05|Ann Ames|Miata|49.000+1|50.000|50.000'],
    [
      "^AS - 'A Street'<br>Total Entries: 1<5>|Car Color|Run 1..|Run 2..|Total",
      '1T|AS|05|Ann Ames|Miata|Red|49.000+1|50.000|50.000',
    ],
    [
      "^'A Stock' - Total Entries: 1 Trophies: 1<4>|Times||Total",
      '1T||05|Ann Ames|49.000+1|50.000|50.000',
    ],
    [
      "^AS - 'A Street' - Total Entries: 1<5>|Diff.|Run 1|Run 2",
      '1T|AS|05|Ann Ames|50.000|-|49.000+1|50.000',
    ],
    ['^<5>|Run 1|Run 2|Total', '1T|AS|05|Ann Ames|Miata|49.000+1|50.000|50.000'],
  ])('are read from %s', (header, row) => {
    const { classes, warnings } = read(`${header}\n${row}`);
    expect(classes).toMatchObject([{ code: 'AS', indexed: false, entries: [ann] }]);
    expect(classes[0]?.entries[0]?.runs).toEqual([
      { course: 1, rawMs: 49000, cones: 1, status: 'timed' },
      { course: 1, rawMs: 50000, cones: 0, status: 'timed' },
    ]);
    expect(warnings).toEqual([]);
  });

  it('does not take a colour for the car', () => {
    const { classes } = read(`^AS - 'A Street'<5>|Run 1|Total\n1|AS|5|Ann Ames|Red|50.000|50.000`);
    expect(classes[0]?.entries[0]?.car).toBe('');
  });

  it("finds the driver after a team's column", () => {
    expect(
      outline(`^AS - 'A Street'<5>|Run 1|Total
      1|AS|5|Red Team|Ann Ames|50.000|50.000
      2|AS|6||Bo Birch|51.000|51.000`),
    ).toEqual([['AS', 'Ann Ames', 'Bo Birch']]);
  });

  it("leaves out a live page's latest runs", () => {
    expect(
      outline(`^Class|#|Driver|Time|Pax Pos.
      AS|5|Ann Ames|50.000|1
      ${HEADER}
      1|AS|5|Ann Ames||50.000||50.000`),
    ).toEqual([['AS', 'Ann Ames']]);
  });

  it('keeps what tells namesakes apart, and a printed index and PAX time', () => {
    const { classes } = read(`
      ^Pos.|Class|#|Driver|Member #|Hometown|Region|Run 1|Total|Factor|Pax Time
      1|AS|5|Ann Ames|123456|Elk Falls|Lakeside|50.500|50.500|*0.805000|40.652`);
    expect(classes[0]?.entries[0]).toMatchObject({
      memberNumber: '123456',
      town: 'Elk Falls',
      region: 'Lakeside',
      trophy: null,
      timeMs: 50500,
      index: 0.805,
      paxMs: 40652,
    });
  });
});

describe('an entry', () => {
  it('wraps over rows whose Total is the gap and whose Driver is a sponsor', () => {
    const { classes } = read(`${HEADER}
      1T|AS|5|Ann Ames|Miata|53.000|52.000|50.000
      |||Tires Inc||50.000||-
      2|AS|6|Bo Birch|Miata|95.000|91.000|90.000
      |||||90.000||40.000`);
    expect(classes[0]?.entries.map(e => [e.name, e.timeMs, e.runs.length])).toEqual([
      ['Ann Ames', 50000, 3],
      ['Bo Birch', 90000, 3],
    ]);
  });

  it('may stack runs in a cell, a line at a time', () => {
    const { classes } = read(`${HEADER}
      1T<br>|AS|5|Ames, Ann<br>Tires Inc|Miata|53.000<br>50.000|52.000<br>|50.000<br>0.700`);
    const [entry] = classes[0]!.entries;
    expect(entry).toMatchObject({ name: 'Ames, Ann', timeMs: 50000 });
    expect(entry?.runs.map(run => run.rawMs)).toEqual([53000, 52000, 50000]);
  });

  it('may span rows with rowspan', () => {
    const tall = ['1', 'AS', '5', 'Ann Ames', 'Miata']
      .map(text => `<td rowspan=2>${text}`)
      .join('');
    const page = axwarePage(`${HEADER}\nROWS`)
      .toString()
      .replace('<td colspan=1>ROWS', `${tall}<td>53.000<td>52.000<td>50.000<tr><td>50.000`);
    expect(readAxwareHtml(page).classes[0]?.entries[0]?.runs).toHaveLength(3);
  });
});

describe('classes', () => {
  it('start where the places do, and end before the top times', () => {
    expect(
      outline(`${HEADER}
        1|cam-c|5|Ann Ames||50.000||50.000
        3|CAMC|6|Bo Birch||51.000||51.000
        1|ES|7|Cy Cole||52.000||52.000
        ^Top Times Of Day|Time|Class|#|Driver
        1|50.000|CAMC|5|Ann Ames`),
    ).toEqual([
      ['CAMC', 'Ann Ames', 'Bo Birch'],
      ['ES', 'Cy Cole'],
    ]);
  });

  it('carry on under a repeated header', () => {
    expect(
      outline(`${HEADER}
        1|ES|5|Ann Ames||50.000||50.000
        ${HEADER}
        2|ES|6|Bo Birch||51.000||51.000`),
    ).toEqual([['ES', 'Ann Ames', 'Bo Birch']]);
  });

  it.each([
    ["'C Stock Ladies'", 'CSL', true],
    ["'Street Touring X'", 'STX', true],
    ["'Street Touring (Tire)'", 'STS', true],
    ["'Street Modified II'", 'SM2', true],
    ["'Novice (pax)'", 'N', true],
    ["TO - 'Time Only'", 'TO', false],
    ["''", 'UNCLASSED', true],
  ])('headed %s are %s', (heading, code, counted) => {
    const { classes } = read(`${HEADER}
      ^${heading} - Total Entries: 1 Trophies: 1<5>|||
      1T||5|Ann Ames||50.000||50.000`);
    expect(classes).toMatchObject([{ code, counted }]);
  });

  it.each([
    ["X - 'Pro Class'", ['STX', 'XP', 'XSA'], 'X', ['STX', 'XP', 'XSA']],
    ["X - 'Pro Class'", ['XSTX', 'XXP', 'XSM'], 'X', ['STX', 'XP', 'SM']],
    ["CA - 'Muscle'", ['MS', 'CAMC'], 'CA', ['CAMS', 'CAMC']],
    ['', ['nes', 'NGSL'], 'N', ['ES', 'GSL']],
    ['', ['nstx'], 'N', ['STX']],
    ['', ['XB', 'XB'], 'XB', [null, null]],
    ['', ['BSP', 'STS'], 'BSP', [null, 'STS']],
  ])('headed "%s" with rows %j are %s', (heading, rowCodes, code, carClasses) => {
    const rows = rowCodes.map((own, at) => `${at + 1}|${own}|${at}|Ann Ames||50.000||50.000`);
    const { classes } = read([HEADER, `${heading}<8>`, ...rows].join('\n'));
    expect(classes.map(parsed => parsed.code)).toEqual([code]);
    expect(classes[0]?.entries.map(entry => entry.carClass)).toEqual(carClasses);
  });

  it("take an unmarked group's code from the page's links", () => {
    expect(
      outline(`<a href="#ES">ES</a>|<a href="#N">N</a>|
        ${HEADER}
        1|ES|5|Ann Ames||50.000||50.000
        1|GS|6|Bo Birch||50.000||40.000
        2|ES|7|Cy Cole||50.000||41.000`).map(([code]) => code),
    ).toEqual(['ES', 'N']);
  });
});

describe('a page saved inside a club website', () => {
  const inner = axwarePage(`${HEADER}\n1|ES|5|Zoë Ames||50.000||50.000`).toString();
  const site = `<title>Results | Our club</title><script>let row = '<tr>'</script>
    <table><tr><td><p>Home</p><p>Pax Results</p><td>${inner}</table><p>Contact us</p>`;

  it.each(['utf8', 'latin1'] as const)('is read from %s', encoding => {
    expect(readAxwareHtml(decode(Buffer.from(site, encoding)))).toMatchObject({
      name: 'Spring Points',
      classes: [{ code: 'ES', entries: [{ name: 'Zoë Ames' }] }],
    });
  });
});
