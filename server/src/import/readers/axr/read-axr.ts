import type { EventLevel } from '@autocross/rules/event';
import { foldedWords } from '@autocross/rules/fold';
import { parseTime, toMs } from '@autocross/rules/time';
import type { ParsedClass, ParsedEntry, ParsedEvent, ParsedRun } from '../../../sport/parsed-event';
import { FileRefusal } from '../../../sport/refusal';
import { classCodeOf, isCountedClass, plainClassCode } from '../../../sport/class-codes';
import { datesIn } from '../dates';
import { settleGroups } from '../indexed-groups';
import { oneCourse, settleRunScoring } from '../run-scoring';
import { isBlank, readRun, resultStatusOf } from '../run-text';
import { type AxrClass, type AxrDriver, parseDocument } from './document';
import { indexedClasses, withIndexedScore } from './indexed-classes';

const LEVELS = new Map<string, EventLevel>([
  ['local', 'local'],
  ['regional', 'regional'],
  ['divisional', 'regional'],
  ['national', 'national-tour'],
  ['nationaltour', 'national-tour'],
  ['champtour', 'national-tour'],
  ['prosolo', 'prosolo'],
  ['prosolofinale', 'prosolo'],
  ['nationalchampionship', 'national-championship'],
]);

/** Reads Autocross Result Exchange, 0.1.0 to 0.3.0. */
export function readAxr(source: string): ParsedEvent {
  const document = parseDocument(source);
  const { event, organization, provenance } = document;
  const type = foldedWords(event.type ?? '').join('');
  const warnings = [
    ...(provenance?.warnings ?? []).map(note => `The file's converter warns: ${note}`),
    ...(provenance?.failedSections ?? []).map(part => `The file's converter left out: ${part}`),
  ];
  const indexed = indexedClasses(document);
  const classes = document.classes.map(axrClass =>
    readClass(axrClass, indexed?.has(axrClass) ?? false, document.specVersion >= '0.3.0'),
  );
  if (type === 'testandtune') for (const parsed of classes) parsed.counted = false;
  const entries = classes.flatMap(parsed => parsed.entries);
  if (event.format === 'BestRunAcrossDays') {
    for (const entry of entries) entry.runs = entry.runs.map(oneCourse);
  }
  settleRunScoring(entries);
  if (!indexed) settleGroups(classes);

  const [date = null, endDate = null] = event.startDate
    ? [event.startDate, event.endDate]
    : datesIn(event.dates ?? '');
  if (date && endDate && endDate < date) {
    throw new FileRefusal(`The event ends on ${endDate}, before it starts on ${date}.`);
  }
  return {
    format: 'AXR',
    name: event.name,
    date,
    endDate: endDate === date ? null : endDate,
    locationName: event.location ?? null,
    region: event.regionOrClub ?? organization?.name ?? null,
    level: LEVELS.get(type) ?? null,
    status: 'final',
    saysFinal: true,
    classes,
    warnings,
  };
}

function readClass(axrClass: AxrClass, indexed: boolean, marksUnplaced: boolean): ParsedClass {
  const { name, shortName, trophiesAwarded, drivers } = axrClass;
  const code = plainClassCode(shortName ?? '') || classCodeOf(name);
  const entries = drivers.map(driver => {
    const entry = readDriver(driver, trophiesAwarded ?? null);
    if (marksUnplaced && driver.position === null) entry.unplaced = true;
    return indexed ? withIndexedScore(entry, driver, code) : entry;
  });
  return { code, name, counted: isCountedClass(code, name), indexed, entries };
}

function readDriver(driver: AxrDriver, trophies: number | null): ParsedEntry {
  const runs = readRuns(driver);
  const total = driver.totalTime ?? (runs.length === 0 ? driver.bestTime : null) ?? null;
  const timeMs = typeof total === 'string' ? parseTime(total) : toMs(total);
  const word = typeof total === 'string' && timeMs === null && !isBlank(total) ? total.trim() : '';
  const status = word ? resultStatusOf(word, runs) : null;
  const position = driver.position ?? null;
  return {
    name: driver.name,
    town: driver.location ?? null,
    memberNumber: null,
    region: driver.rgn ?? null,
    car: driver.car ?? '',
    number: String(driver.carNumber ?? ''),
    carClass: null,
    position,
    trophy: driver.trophy ?? (trophies === null || !position ? null : position <= trophies),
    status,
    ...(word && !status && { oddMark: word }),
    timeMs,
    paxMs: toMs(driver.paxTime ?? null),
    index: null,
    runs,
  };
}

function readRuns(driver: AxrDriver): ParsedRun[] {
  const courses = [driver.course1Runs, driver.course2Runs, driver.course3Runs, driver.course4Runs];
  return courses.flatMap((texts, at) => (texts ?? []).flatMap(text => readRun(text, at + 1) ?? []));
}
