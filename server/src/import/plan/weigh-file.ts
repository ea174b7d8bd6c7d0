import type { FindingCode } from '../../sport/finding';
import type { ParsedClass } from '../../sport/parsed-event';
import { OpenQuestions } from '../../sport/question';
import { stands } from '../originals';
import { answerTo, contradiction, losesRuns, onlyPart, twoVersions } from './doubts';
import { type Arrival, type Draft, labelOf, type Source } from './draft';
import { entriesOf, sameResults } from './overlap';
import { leftOutBy } from './parts';
import type { Share } from './take-file';
import { type Comparison, compareVersions, hasRuns } from './versions';

/** A correction may take this many drivers out of even the smallest event. */
const FEW_DRIVERS = 4;
const BY_HAND: FindingCode[] = ['two-winners', 'place-against-time', 'total-against-runs'];

/** Why an event takes nothing from a file. */
export type LeftOut = 'earlier-stage' | 'thinner' | 'older' | 'superseded' | 'skipped';

export interface Terms {
  /** The operator has said that the file replaces the event, or is a part of it. */
  order?: 'replace' | 'join';
  /** That was said of this file, and not of the whole batch. */
  answered?: boolean;
  /** The files are sent as they are saved. */
  underWay?: boolean;
  /** The path of each of the batch's files, by its digest. */
  batch: ReadonlyMap<string, string>;
}

const isStaying = (comparison: Comparison): comparison is Comparison & LeftOut =>
  ['earlier-stage', 'thinner', 'older'].includes(comparison);

function compare(
  arrival: Arrival,
  arriving: ParsedClass[],
  draft: Draft,
  code?: string,
): {
  comparison: Comparison;
  source?: Source;
} {
  const { title, parsed } = arrival;
  const { record, classes, sources } = draft;
  const source = sources
    .filter(({ classCodes }) => (code ? classCodes.includes(code) : classCodes.length))
    .sort((a, b) => (a.writtenAt ?? '').localeCompare(b.writtenAt ?? ''))
    .at(-1);
  const comparison = compareVersions(
    {
      classes: arriving,
      status: title.status,
      writtenAt: parsed.writtenAt ?? null,
      format: title.sourceFormat,
    },
    {
      classes: code ? classes.filter(other => other.code === code) : classes,
      status: code && source && record.status === 'live' ? source.status : record.status,
      writtenAt: source?.writtenAt ?? null,
      format: record.sourceFormat,
    },
  );
  return { comparison, source };
}

/** The same file again, with fewer times but all of its drivers: a run was struck or made a DNF. */
function hasRunStruck({ title, parsed }: Arrival, draft: Draft, source?: Source): boolean {
  if (parsed.writtenAt || source?.fileName !== title.sourceFile) return false;
  const itsClasses = draft.classes.filter(({ code }) => source.classCodes.includes(code));
  return leftOutBy(parsed.classes, itsClasses).length === 0;
}

/** Whether a version gives way to the one that stands. A file's name never decides. */
function givesWay(
  arrival: Arrival,
  draft: Draft,
  { comparison, source }: ReturnType<typeof compare>,
  { order, answered, underWay, batch }: Terms,
): LeftOut | undefined {
  const { digest, path } = arrival.upload;
  const rival = source && source.digest !== digest ? batch.get(source.digest) : undefined;
  if (order === 'replace' && (answered || !rival)) return undefined;
  if (underWay && comparison === 'older' && hasRunStruck(arrival, draft, source)) return undefined;
  if (isStaying(comparison)) return comparison;
  if (!rival || (comparison !== 'unordered' && comparison !== 'same')) return undefined;

  const chosen = arrival.answers.version;
  if (chosen === path) return undefined;
  const settled =
    comparison === 'same' ||
    // It was weighed against the others when it was imported.
    (draft.stored && draft.kept.some(original => original.digest === digest)) ||
    // Of three versions, the operator may have named the one that is still to come.
    [...batch.values()].includes(chosen ?? '');
  if (!settled) throw new OpenQuestions([twoVersions(path, rival)]);
  return 'superseded';
}

/** A live page of one heat need not say so, but it lacks those who ran in the others. */
function isPart({ upload, parsed, title }: Arrival, draft: Draft): boolean {
  const standing = draft.sources.filter(stands);
  if (parsed.partial) return true;
  if (standing.length > 1 && standing.some(({ digest }) => digest === upload.digest)) return true;
  if (title.status !== 'live' || draft.record.status !== 'live') return false;
  const leftOut = leftOutBy(parsed.classes, draft.classes).length;
  return leftOut >= Math.max(2, entriesOf(draft.classes).length / 10);
}

function weighPart(arrival: Arrival, draft: Draft, terms: Terms): Share | LeftOut {
  const { record, sources } = draft;
  const closed = record.status === 'final' && !sources.some(one => stands(one) && one.partial);
  if (closed && arrival.title.status !== 'final' && !terms.order) return 'earlier-stage';
  const reasons = arrival.parsed.classes.map(page =>
    draft.classes.some(({ code }) => code === page.code)
      ? givesWay(arrival, draft, compare(arrival, [page], draft, page.code), terms)
      : undefined,
  );
  const classes = arrival.parsed.classes.filter((_, at) => !reasons[at]);
  return classes.length ? { classes, partial: true } : reasons[0]!;
}

function weighWhole(arrival: Arrival, draft: Draft, terms: Terms): Share | LeftOut {
  const { parsed, answers } = arrival;
  const compared = compare(arrival, parsed.classes, draft);
  const sure = terms.order === 'replace' || compared.comparison === 'same';

  // One heat's results, or a file that was cut short, must not take the place of the whole event.
  const leftOut = sure ? 0 : leftOutBy(parsed.classes, draft.classes).length;
  const inParts = draft.sources.filter(stands).length > 1;
  const tolerated = inParts ? 1 : Math.max(FEW_DRIVERS, entriesOf(draft.classes).length / 4);
  if (leftOut > tolerated && !isStaying(compared.comparison)) {
    const answer = answerTo(onlyPart(leftOut, labelOf(draft)), answers);
    if (answer === 'skip') return 'skipped';
    const order = answer === 'join' ? 'join' : 'replace';
    return weighFile(arrival, draft, { ...terms, order, answered: true });
  }

  const reason = givesWay(arrival, draft, compared, terms);
  if (reason) return reason;
  const dropsRuns = !sure && hasRuns(draft.classes) && !hasRuns(parsed.classes);
  if (dropsRuns && answerTo(losesRuns(labelOf(draft)), answers) === 'skip') return 'skipped';
  return { classes: parsed.classes, partial: false };
}

/** Asks before a final class is replaced by one that contradicts itself. True to skip the file. */
function contradicts({ parsed, answers }: Arrival, { stored }: Draft, share: Share): boolean {
  if (stored?.record.status !== 'final') return false;
  const findings = parsed.findings.filter(({ code, classCode }) => {
    const inClass = (classes: ParsedClass[]): ParsedClass[] =>
      classes.filter(other => other.code === classCode);
    const arriving = inClass(share.classes);
    return (
      BY_HAND.includes(code) && arriving.length && !sameResults(arriving, inClass(stored.classes))
    );
  });
  const question = findings.length && contradiction(findings, `event ${stored.record.id}`);
  return !!question && answerTo(question, answers) === 'skip';
}

/** What an event takes from a file that is for it. Throws `OpenQuestions`, and changes nothing. */
export function weighFile(arrival: Arrival, draft: Draft, terms: Terms): Share | LeftOut {
  const partial =
    terms.order === 'join' || (terms.order ? arrival.parsed.partial : isPart(arrival, draft));
  const share = (partial ? weighPart : weighWhole)(arrival, draft, terms);
  return typeof share === 'object' && contradicts(arrival, draft, share) ? 'skipped' : share;
}
