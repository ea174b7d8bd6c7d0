import { foldedWords } from '@autocross/rules/fold';

/** Labels as `labelOf` gives them. Where a table has several for a field, the earliest here wins. */
const LABELS = {
  name: 'driver drivername name fullname competitor entrant participant',
  firstName: 'firstname first givenname driverfirstname',
  lastName: 'lastname last surname familyname driverlastname',
  classCode: 'class classcode cls shortname',
  className: 'classname',
  carClass: 'carclass paxclass baseclass indexclass',
  /** Pro, Novice and the like, if the places show that it is scored. */
  group: 'group category cat division classindex subclass',
  number: 'carnumber carno carnum number no num nbr vehicleno vehiclenumber',
  car: 'car vehicle carmodel model makemodel yearmakemodel',
  carYear: 'caryear vehicleyear',
  carMake: 'carmake make',
  town: 'town hometown city citystate',
  region: 'region rgn homeregion club',
  memberNumber:
    'membernumber memberno memberid membershipnumber membershipno sccano sccamemberno ' +
    'sccamembernumber memno mbrno',
  position: 'pic classrank classposition classpos classplace position pos place pl rank finish',
  trophy: 'trophy t',
  disqualified: 'dsq dq disqualified',
  status: 'status',
  session: 'day course session side',
  total: 'total totaltime best besttime bestrun finaltime fastest fastesttime bestlap result',
  time: 'time rawtime raw bestraw bestrawtime rawbest rawtotal',
  cones: 'cones cone pen penalty penalties',
  runNumber: 'run runno runnumber',
  paxTime: 'paxtime bestindexed indexedtime indextime bestpax paxtotal indexed',
  index: 'index paxindex factor paxfactor',
  /** An index, a PAX time or the car's class, as its cells show. */
  pax: 'pax',
  gapToFirst: 'from1st fromfirst toleader',
  firstDayRuns: 'runsday1',
  runTriples: 'runstimeconespenalty',
  eventName: 'event eventname',
  eventDate: 'date eventdate',
};
export type Field = keyof typeof LABELS;

const FIELDS = new Map(
  Object.entries(LABELS).flatMap(([field, labels]) =>
    labels.split(' ').map((label, rank) => [label, { field: field as Field, rank }] as const),
  ),
);

const UNIT = /(?<=time|total|best|raw|\d)(sec|secs|seconds)$|(?<=total|best|raw|\d)s$/;
const COURSE = '(?:(?:day|d|course|c|session|heat|set)([1-9]))?';
const RUN = new RegExp(`^${COURSE}(?:runs?|r|times?|t|heat|lap)(?:no)?(\\d+)(?:time|raw)?$`);
const ORDINAL_RUN = new RegExp(`^${COURSE}(\\d+)(?:st|nd|rd|th)run$`);
const RUNS = new RegExp(`^${COURSE}(?:runs|times|runtimes|rawtimes)$`);
const PENALTY = '(?:pen|penalty|penalties|cones?|status|dnf|off|offcourse)';
const PENALTY_AFTER = new RegExp(`^${COURSE}(?:run|r)(?:no)?(\\d+)${PENALTY}$`);
const PENALTY_BEFORE = new RegExp(`^${COURSE}${PENALTY}(?:run|r)?(\\d*)$`);

/** A label without case, spacing, punctuation or unit: "Member #" is "memberno". */
export function labelOf(cell: string): string {
  return foldedWords(cell.slice(0, 80).replace(/#/g, ' no ').replace(/\(s\)/i, ''))
    .join('')
    .replace(UNIT, '');
}

export function fieldOf(label: string): Field | undefined {
  return FIELDS.get(label)?.field;
}

const IDLE = new RegExp(
  '(pos|position|rank|place|points|pts|score|heat|(?<!val|vo)id|year|colou?r)$|' +
    '^(diff|gap|behind|margin|fromprev|age|grid|amnt|amount|paid|fee|price|barcode|sponsor|' +
    'tire|tyre|work|member|rookie|gender|classcategory|class2|codriver|email|phone|zip)',
);

/** Whether a label names something that results do not keep, such as points or a payment. */
export function isIdleLabel(label: string): boolean {
  return IDLE.test(label);
}

/** The column of each field that the labels name. */
export function fieldColumns(labels: readonly string[]): Partial<Record<Field, number>> {
  const named = labels.flatMap((label, at) => {
    const known = FIELDS.get(label);
    return known ? { ...known, at } : [];
  });
  const columns: Partial<Record<Field, number>> = {};
  for (const { field, at } of named.sort((a, b) => a.rank - b.rank)) columns[field] ??= at;
  return columns;
}

/** Which run a column is of. Null is what its label does not say. */
export interface RunLabel {
  course: number | null;
  number: number | null;
}

function runLabel(match: RegExpExecArray | null): RunLabel | null {
  return match && { course: Number(match[1]) || null, number: match[2] ? Number(match[2]) : null };
}

/** "Run 2", "Day 2 Run 1", "3rd run", or "Times" over several columns. */
export function runLabelOf(label: string): RunLabel | null {
  return runLabel(RUN.exec(label) ?? ORDINAL_RUN.exec(label) ?? RUNS.exec(label));
}

/** "Pen 2", "Run 2 cones", or a bare "Cones". */
export function penaltyLabelOf(label: string): RunLabel | null {
  return runLabel(PENALTY_AFTER.exec(label) ?? PENALTY_BEFORE.exec(label));
}
