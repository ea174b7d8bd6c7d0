import { CONE_MS } from '@autocross/rules/run';
import { bareCode } from '../../../sport/class-codes';
import type { ParsedEntry, ParsedRun } from '../../../sport/parsed-event';
import { readRun, readTotalCell, resultStatusOf, runStatusOf } from '../run-text';
import { joined, type Line, type Span, textOf, wordsOf } from './lines';

/** Where the report's columns begin. They move from year to year. */
export interface Margins {
  name: number;
  runs: number;
  score: number;
}

/** One of an entry's lines, by column. */
export interface EntryLine {
  /** The trophy mark, place and number, or under them the car's class. */
  lead: string;
  texts: Span[];
  runs: (Span & { struck: boolean })[];
  score: string;
}

/** Keeps `(FP 0.866)`, `[.658/2.286]` and `No Time` whole. */
const WORD = /no time|\([^)]*\)|\[[^\]]*\]|\S+/gi;
const SLACK = 4;
const PLACE_AND_NUMBER = /^(T)? ?M? ?(?:(\d{1,3}) ?M? )?(\d{1,4}[a-z]?)$/i;
const CLASS_AND_INDEX = /^\((\S+) (\d?\.\d+)\)$/;
const MODEL_YEAR = /^(19|20)\d\d$/;

export function entryLineOf(
  { spans, page }: Line,
  margins: Margins,
  isStruck: (word: Span, page: number) => boolean,
): EntryLine {
  const [lead, texts, runs, score]: [Span[], Span[], EntryLine['runs'], Span[]] = [[], [], [], []];
  for (const span of spans) {
    const text: Span[] = [];
    for (const word of wordsOf(span, WORD)) {
      const isFigure = /^[\d([]/.test(word.text) || runStatusOf(word.text) !== null;
      if (word.right < margins.name + SLACK / 2 && span.left < margins.name - SLACK)
        lead.push(word);
      else if (word.right > margins.score + SLACK) score.push(word);
      else if (!isFigure || word.right < margins.runs + SLACK) text.push(word);
      // A sponsor's name may run on under the runs, and a bracket holds the reaction time.
      else if (!word.text.startsWith('[') && (text.length === 0 || /\.\d/.test(word.text)))
        runs.push({ ...word, struck: isStruck(word, page) });
    }
    const year = text.findIndex(word => MODEL_YEAR.test(word.text));
    const parts = year > 0 ? [text.slice(0, year), text.slice(year)] : [text];
    texts.push(...parts.filter(part => part.length).map(joined));
  }
  return { lead: textOf(lead), texts, runs, score: textOf(score) };
}

export function startsEntry({ lead }: EntryLine): boolean {
  return PLACE_AND_NUMBER.test(lead);
}

/** The score is given as `timeMs` unless the plain total is printed beside it. */
export function entryOf(lines: readonly EntryLine[], margins: Margins): ParsedEntry {
  const [first, ...lower] = lines as [EntryLine, ...EntryLine[]];
  const [, trophy, position, number = ''] = PLACE_AND_NUMBER.exec(first.lead) ?? [];
  const underName = (span: Span): boolean => span.left < margins.name + SLACK * 2;
  const [town, thirdLine] = lower.flatMap(({ texts }) => texts.filter(underName));
  const beside = first.texts.find(span => !underName(span));
  const [, indexClass, index] =
    lower.map(({ score }) => CLASS_AND_INDEX.exec(score)).find(Boolean) ?? [];
  const leadClass = lower.map(({ lead }) => lead.replace(/\[.*\]|\bM\b/g, '').trim()).find(Boolean);

  const courses = [first, ...lower.filter(line => line.runs.length)];
  const runs = courses.flatMap((line, at) => line.runs.flatMap(word => runOf(word, at + 1) ?? []));
  const { totalMs, paxMs } = readTotalCell(first.score.replace(/[[\]]/g, ''));
  return {
    name: textOf(first.texts.filter(underName)),
    town: town && /\p{L}.*,/u.test(town.text) ? town.text : null,
    memberNumber: null,
    region: null,
    // With reaction times, the car has a line of its own.
    car: (beside ?? thirdLine)?.text ?? '',
    number,
    carClass: bareCode(indexClass ?? leadClass ?? '') || null,
    position: Number(position) || null,
    trophy: trophy !== undefined,
    status: resultStatusOf(first.score, runs),
    timeMs: totalMs,
    paxMs,
    index: Number(index) || null,
    runs,
  };
}

/** Pronto prints a run with its cones added, and a void one as a word or struck through. */
function runOf({ text, struck }: EntryLine['runs'][number], course: number): ParsedRun | null {
  const run = readRun(text, course);
  if (!run || run.rawMs === null) return run;
  return { ...run, rawMs: run.rawMs - run.cones * CONE_MS, status: struck ? 'dnf' : run.status };
}
