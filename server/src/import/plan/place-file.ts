import { giveWay } from '../../give-way';
import { OpenQuestions } from '../../sport/question';
import { FileRefusal } from '../../sport/refusal';
import type { Calendar } from './calendar';
import { answerTo, otherThanPinned, sameEvent } from './doubts';
import { type Arrival, type Draft, labelOf } from './draft';
import { matchEvent, type SameEventCase } from './same-event';
import { keepFile, takeFile } from './take-file';
import { isNamesake, sameDay } from './titles';
import { type LeftOut, type Terms, weighFile } from './weigh-file';

export interface Placing {
  draft: Draft;
  /** Why the file is for that event. */
  because: SameEventCase | 'new' | 'named';
  leftOut?: LeftOut;
  /** Another event with its name and date. */
  namesake?: Draft;
}

/** A question about a file and the event that it may be for. */
export class EventDoubt extends OpenQuestions {
  constructor(
    { questions }: OpenQuestions,
    readonly draft: Draft,
  ) {
    super(questions);
  }
}

export interface PlacingTerms extends Terms {
  calendar: Calendar;
  /** The event that the operator says the file is for. */
  pinned?: Draft;
  /** The operator wants this file used, even where its event has newer results. */
  anyway?: boolean;
}

/** `separate`, `skip`, or the order to follow, where the match is one to ask about. */
function operatorSays(arrival: Arrival, { draft, because }: Placing): string | undefined {
  const question =
    because === 'named' || because === 'new'
      ? !sameDay(arrival.title, draft.record) && otherThanPinned(labelOf(draft))
      : sameEvent(because, labelOf(draft));
  return question ? answerTo(question, arrival.answers) : undefined;
}

/** Nothing, if the operator says that the file is another event. */
async function placeIn(
  placing: Placing,
  arrival: Arrival,
  terms: PlacingTerms,
): Promise<Placing | undefined> {
  const { draft } = placing;
  await giveWay();
  try {
    const answer = terms.order ?? (terms.anyway ? 'replace' : operatorSays(arrival, placing));
    if (answer === 'separate') return undefined;
    const share =
      answer === 'skip'
        ? 'skipped'
        : weighFile(arrival, draft, {
            ...terms,
            order: answer as Terms['order'],
            answered: !terms.order,
          });
    await giveWay();
    if (typeof share === 'object') takeFile(draft, arrival, share);
    else if (share !== 'skipped') keepFile(draft, arrival);
    return typeof share === 'object' ? placing : { ...placing, leftOut: share };
  } catch (error) {
    throw error instanceof OpenQuestions ? new EventDoubt(error, draft) : error;
  }
}

/** A second copy under the operator's own club would count every result twice. */
async function refuseForeign(arrival: Arrival, { calendar, batch }: PlacingTerms): Promise<void> {
  if (calendar.club === null) return;
  const match = matchEvent(arrival, (await calendar.candidatesFor(arrival)).foreign, batch);
  if (!match || sameEvent(match.because, labelOf(match.draft))) return;
  throw new FileRefusal(
    `It is for ${labelOf(match.draft)}, which is not one of ${calendar.club}'s. ` +
      "If it should be, ask the owner to correct that event's region.",
  );
}

/** Puts a file into the draft of its event, or of a new one. Throws `EventDoubt`. */
export async function placeFile(arrival: Arrival, terms: PlacingTerms): Promise<Placing> {
  const { calendar, pinned } = terms;
  const { drafts, deleted } = pinned ? { drafts: [pinned] } : await calendar.candidatesFor(arrival);
  const match =
    (terms.order ? undefined : matchEvent(arrival, drafts, terms.batch)) ??
    (pinned && { draft: pinned, because: 'named' as const });
  const placed = match && (await placeIn(match, arrival, terms));
  if (placed) return placed;

  await refuseForeign(arrival, terms);
  const draft = await calendar.start(arrival, deleted);
  const { classes, partial = false } = arrival.parsed;
  takeFile(draft, arrival, { classes, partial });
  const namesake = drafts.find(({ record }) => isNamesake(arrival.title, record));
  return { draft, because: 'new', namesake };
}
