import { addDays, parseISO } from 'date-fns';
import { becomesNational, NATIONAL_IS_OWNERS } from '../../sport/club';
import { daysAfter } from '../../sport/days-after';
import { checkGivenStatus, type GivenDetails } from '../../sport/given-details';
import { printable } from '../../sport/printable';
import type { Answers } from '../../sport/question';
import { FileRefusal } from '../../sport/refusal';
import type { EventRecord } from '../../store/event-record';
import { dateOfFile, eventDetails } from '../event-details';
import { baseName, datesInFileName } from '../file-name';
import type { Original } from '../originals';
import type { Reading, Upload } from '../upload';
import { answerTo, noDate, sharedDate, unfinished } from './doubts';
import type { Arrival } from './draft';
import { fingerprintOf } from './overlap';
import { type OwnClub, underClub } from './own-club';
import { mayBeUnfinished, signOfUnfinished } from './unfinished';

/** The server's day and the event's can differ by one. */
const DAYS_UNDER_WAY = 2;
const SAYS_FINAL = /final|_fin\./i;

export interface Circumstances {
  told: GivenDetails;
  answers: Answers;
  /** The event that the file is known to be for, or that it was imported as before. */
  known?: EventRecord;
  /** The same bytes, as they were last imported. */
  earlier?: Original;
  /** `told.date` was given for a batch that holds several events. */
  dateInDoubt: boolean;
  /** The days of the events that have an entry list or live results. */
  awaitedDays: ReadonlySet<string>;
  now: Date;
  club: OwnClub | null;
  /** The operator says that the event is being timed now. */
  underWay?: boolean;
}

function toldDate(path: string, own: string | null, facts: Circumstances): string | undefined {
  const { told, answers, known, dateInDoubt } = facts;
  if (told.date && dateInDoubt && told.date !== own) {
    return answerTo(sharedDate(told.date, own), answers);
  }
  if (own || told.date || (known && !answers.date)) return told.date;
  const [file = '', folder = ''] = path.split(/[\\/]/).reverse();
  return answerTo(noDate([file, folder].flatMap(datesInFileName)), answers);
}

/** Settles a file's date and status. Throws `FileRefusal` or `OpenQuestions`. */
export function arrive(upload: Upload, reading: Reading, facts: Circumstances): Arrival {
  const { parsed, lessons } = reading;
  const answers = { ...facts.answers, ...reading.answers };
  const sourceFile = printable(baseName(upload.path));
  checkGivenStatus(facts.told, parsed.classes);
  const own = dateOfFile(parsed, sourceFile);
  const date = toldDate(upload.path, own, facts);
  const dated = { ...facts.told, ...(date && { date }) };
  const told = facts.club ? underClub(facts.club, dated, parsed.region, answers) : dated;
  const title = {
    ...eventDetails(parsed, sourceFile, own || date ? told : { ...told, date: facts.known!.date }),
    sourceFile,
    sourceFormat: parsed.format,
    sourceName: parsed.name,
    sourceDate: parsed.date,
    fingerprint: fingerprintOf(parsed.classes),
  };
  if (facts.club && becomesNational(title.level, facts.known?.level))
    throw new FileRefusal(`${NATIONAL_IS_OWNERS} Import it as local or regional.`);

  const warnings = [...parsed.warnings];
  const underWay = facts.now < addDays(parseISO(title.endDate), DAYS_UNDER_WAY);
  const awaited = underWay || facts.awaitedDays.has(title.date);
  const shown = signOfUnfinished(parsed, awaited);
  // Saved between two rounds, a file looks just like a finished one.
  const today = daysAfter(facts.now, 0);
  const mayGoOn =
    title.date <= today &&
    today <= title.endDate &&
    mayBeUnfinished(parsed) &&
    facts.known?.status !== 'final' &&
    !SAYS_FINAL.test(sourceFile);
  const sign = told.status ? null : (shown ?? (mayGoOn ? 'The event is today' : null));
  if (facts.underWay && !told.status && title.status !== 'scheduled') {
    title.status = 'live';
  } else if (sign && facts.earlier && !answers.status) {
    title.status = facts.earlier.status === 'live' ? 'live' : 'final';
  } else if (sign && shown && underWay && !answers.status) {
    title.status = 'live';
    warnings.push(
      `${sign}, so it is taken as live. Mark it final (--status final) if the event is over.`,
    );
  } else if (sign) {
    title.status = answerTo(unfinished(sign), answers) === 'live' ? 'live' : 'final';
  }
  const taken = { ...parsed, status: title.status };
  return { upload, parsed: taken, title, told, answers, lessons, warnings };
}
