import { type Row, labelOf } from '../table/table';

/** Labels as `labelOf` gives them. Where a sheet has several for a field, the earliest here wins. */
const LABELS = {
  name: 'driver drivername name fullname competitor entrant participant',
  firstName: 'firstname first givenname driverfirstname',
  lastName: 'lastname last surname familyname driverlastname',
  classCode: 'class classcode cls shortname',
  className: 'classname',
  carClass: 'carclass paxclass baseclass indexclass',
  number: 'carnumber carno number no num nbr vehicleno vehiclenumber',
  car: 'car vehicle carmodel model makemodel yearmakemodel',
  carYear: 'caryear vehicleyear',
  carMake: 'carmake make',
  town: 'town hometown city citystate',
  region: 'region rgn homeregion',
  memberNumber: 'membernumber memberno memberid membershipnumber sccano',
  position: 'classrank classposition classpos classplace position pos place rank finish',
  trophy: 'trophy t',
  disqualified: 'dsq dq disqualified',
  status: 'status',
  total: 'total totaltime best besttime bestrun finaltime fastest fastesttime bestlap result',
  time: 'time rawtime raw bestraw',
  cones: 'cones cone pen penalty penalties',
  runNumber: 'run runno runnumber',
  paxTime: 'paxtime bestindexed indexedtime indextime bestpax paxtotal indexed',
  index: 'index paxindex factor paxfactor',
  /** Either an index or a PAX time, as its numbers show. */
  pax: 'pax',
  firstDayRuns: 'runsday1',
  runTriples: 'runstimeconespenalty',
  eventName: 'event eventname',
  eventDate: 'date eventdate',
};
export type Field = keyof typeof LABELS;

export interface RunColumns {
  course: number;
  /** Where the run comes in its course, whatever the order of the columns. */
  number?: number;
  time: number;
  penalties: number[];
}

export interface Columns {
  header: Row;
  labels: string[];
  fields: Partial<Record<Field, number>>;
  runs: RunColumns[];
}

const FIELDS = Object.entries(LABELS).map(
  ([field, text]) => [field as Field, text.split(' ')] as const,
);
const KNOWN = new Set(FIELDS.flatMap(([, labels]) => labels));
const UNIT = /(?<=time|total|best|raw|\d)(s|sec|secs|seconds)$/;
const COURSE = '(?:(?:day|d|course|c|session|heat)([1-9]))?';
const RUN = new RegExp(`^${COURSE}(?:run|r|time|t)(?:no)?(\\d+)(?:time|raw)?$`);
const ORDINAL_RUN = new RegExp(`^${COURSE}(\\d+)(?:st|nd|rd|th)run$`);
const PENALTY = '(?:pen|penalty|penalties|cones?|status)';
const PENALTY_AFTER = new RegExp(`^${COURSE}(?:run|r)(?:no)?(\\d+)${PENALTY}$`);
const PENALTY_BEFORE = new RegExp(`^${COURSE}${PENALTY}(?:run|r)?(\\d+)$`);
const BARE_PENALTY = new RegExp(`^${PENALTY}$`);
/** A header lower than this is not looked for. */
const MOST_ROWS_ABOVE = 40;

const labelsOf = ({ cells }: Row): string[] => cells.map(cell => labelOf(cell).replace(UNIT, ''));

function knownLabels(row: Row): number {
  return labelsOf(row).filter(label => KNOWN.has(label) || RUN.test(label)).length;
}

/** How much the best of the first rows looks like a header. */
export function headerMerit(rows: readonly Row[]): number {
  return Math.max(0, ...rows.slice(0, MOST_ROWS_ABOVE).map(knownLabels));
}

/** The columns of the first row that names a driver's column and something else. */
export function findColumns(rows: readonly Row[]): Columns | null {
  return (
    rows
      .slice(0, MOST_ROWS_ABOVE)
      .filter(row => knownLabels(row) >= 2)
      .map(columnsOf)
      .find(({ fields }) => (fields.name ?? fields.lastName) !== undefined) ?? null
  );
}

function columnsOf(header: Row): Columns {
  const labels = labelsOf(header);
  const fields: Columns['fields'] = {};
  for (const [field, names] of FIELDS) {
    const at = names.map(name => labels.indexOf(name)).find(found => found >= 0);
    if (at !== undefined) fields[field] = at;
  }
  const runs = runColumnsOf(labels);
  const { time, cones, runNumber } = fields;
  if (runs.length === 0 && time !== undefined && (cones ?? runNumber) !== undefined) {
    runs.push({ course: 1, time, penalties: cones === undefined ? [] : [cones] });
  } else {
    fields.total ??= time;
    fields.runNumber = undefined;
  }
  return { header, labels, fields, runs };
}

function runColumnsOf(labels: readonly string[]): RunColumns[] {
  const runs = new Map<string, RunColumns>();
  let repeats = 0;
  labels.forEach((label, time) => {
    const [, course, number] = RUN.exec(label) ?? ORDINAL_RUN.exec(label) ?? [];
    if (!number) return;
    // Run 1 to 3, then Run 1 to 3 again, are two courses.
    if (!course && runs.has(`${repeats + 1}.${number}`)) repeats++;
    const on = Number(course ?? repeats + 1);
    runs.set(`${on}.${number}`, { course: on, number: Number(number), time, penalties: [] });
  });

  const all = [...runs.values()];
  const follows = (run: RunColumns, at: number): boolean =>
    run.time + run.penalties.length + 1 === at;
  labels.forEach((label, at) => {
    const before = all.findLast(run => run.time < at);
    const [, course, number] = PENALTY_AFTER.exec(label) ?? PENALTY_BEFORE.exec(label) ?? [];
    const onCourse = course ?? (repeats > 0 ? before?.course : 1);
    if (number) runs.get(`${onCourse}.${number}`)?.penalties.push(at);
    // One bare "Cones" after the last of several runs is the day's count, not that run's.
    else if (BARE_PENALTY.test(label) && before && follows(before, at)) {
      if (before === all[0] || all[0]?.penalties.length) before.penalties.push(at);
    }
  });
  return all.sort((a, b) => a.course - b.course || (a.number ?? 0) - (b.number ?? 0));
}

const BLANK = /^([-–—.]*|#?n\/?a|null|none|nan)$/i;

/** A cell's text, and empty where it holds only a mark for nothing. */
export function cellAt({ cells }: Row, at: number | undefined): string {
  const text = (at !== undefined && cells[at]) || '';
  return BLANK.test(text) ? '' : text;
}
