import type { EventStatus } from '@autocross/rules/event';
import { type GivenDetails, lastingDetails } from '../../sport/given-details';
import { hasTimes, type ParsedClass } from '../../sport/parsed-event';
import { eventDetails } from '../event-details';
import { stands } from '../originals';
import type { Arrival, Draft, Source } from './draft';
import { entriesOf, fingerprintOf, sameResults } from './overlap';
import { otherHalf, withPages } from './parts';
import { sameDetails } from './titles';

/** What an event takes from a file. */
export interface Share {
  classes: ParsedClass[];
  /** The event's other classes stay. */
  partial: boolean;
}

/** Notes a file among its event's. One that the event has had before keeps its row. */
export function keepFile(draft: Draft, arrival: Arrival, share?: Share): void {
  const { upload, title, parsed, told, answers } = arrival;
  const before = draft.sources.find(({ digest }) => digest === upload.digest);
  if (before && !share) return;
  const source: Source = {
    id: before?.id,
    arrival,
    lessons: arrival.lessons,
    fileName: title.sourceFile,
    digest: upload.digest,
    size: upload.bytes.length,
    given: { ...before?.given, ...told },
    answers,
    status: title.status,
    writtenAt: parsed.writtenAt ?? null,
    partial: share?.partial ?? !!parsed.partial,
    classCodes: share?.classes.map(({ code }) => code) ?? [],
  };
  draft.sources = [...draft.sources.filter(other => other !== before), source];
}

function giveUpClasses(draft: Draft, { classes, partial }: Share): void {
  const replaced = draft.classes.flatMap(standing => {
    const page = classes.find(({ code }) => code === standing.code);
    return page && otherHalf(page, standing).length === 0 ? standing.code : [];
  });
  for (const source of draft.sources) {
    source.classCodes = partial ? source.classCodes.filter(code => !replaced.includes(code)) : [];
  }
}

/** An event in parts is final once every part is, and nearly everyone on its entry list has run. */
function statusOfParts({ sources, classes }: Draft): EventStatus {
  const waiting = classes.filter(({ entries }) => !entries.some(hasTimes));
  const over =
    !sources.some(source => stands(source) && source.status === 'live') &&
    entriesOf(waiting).length <= entriesOf(classes).length / 10;
  return over ? 'final' : 'live';
}

/** Puts a file's share into its event. The record stays the same object if nothing changes. */
export function takeFile(draft: Draft, arrival: Arrival, share: Share): void {
  const { title, parsed, told } = arrival;
  const { record: before, classes: had } = draft;
  const classes = share.partial ? withPages(had, share.classes) : share.classes;
  const unchanged = had.length > 0 && sameResults(had, classes);
  const markedFinal =
    before.status === 'final' &&
    draft.sources.some(source => stands(source) && source.status === 'live');

  giveUpClasses(draft, share);
  keepFile(draft, arrival, share);
  if (!unchanged) draft.classes = classes;

  const given = { ...before.given, ...told };
  const details = eventDetails(parsed, title.sourceFile, given, before);
  if (share.partial && title.status !== 'scheduled') {
    details.status = told.status ?? (markedFinal ? 'final' : statusOfParts(draft));
    if (details.date === before.date && details.endDate < before.endDate) {
      details.endDate = before.endDate;
    }
  }
  // A live page that the operator marked final stays final.
  if (unchanged && !told.status && before.status === 'final') details.status = 'final';
  const asTold = Object.entries(told).every(
    ([key, value]) => before[key as keyof GivenDetails] === value,
  );
  // An event from before files were kept was scored by older rules, so it is stored once more.
  const outdated = draft.stored && !draft.kept.length;
  if (unchanged && asTold && sameDetails(before, details) && !outdated) return;

  const fingerprint = share.partial ? fingerprintOf(classes) : title.fingerprint;
  draft.record = { ...before, ...title, ...details, fingerprint, given: lastingDetails(given) };
}
