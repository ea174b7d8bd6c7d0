import { and, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { originals } from '../../db/schema/originals';
import { regionKey } from '../../identity/clues';
import type { Operator } from '../../operators/operator';
import { eventsOf } from '../../operators/scope';
import { isWithin } from '../../sport/club';
import type { GivenDetails } from '../../sport/given-details';
import type { Answers } from '../../sport/question';
import { FileRefusal } from '../../sport/refusal';
import { answerTo, otherClubNamed } from './doubts';

/** The club that an import is kept to. */
export interface OwnClub {
  name: string;
  eventIds: number[];
  /** Its name, and those that its files print for it, by `regionKey`. */
  names: Set<string>;
}

/** Null for an owner. */
export async function clubOf(db: Database, sender: Operator): Promise<OwnClub | null> {
  if (sender.club === null) return null;
  const eventIds = [...(await eventsOf(db, sender))!];
  const printed = sql<string>`${originals.answers}->>'club'`;
  const confirmed = await db
    .selectDistinct({ printed })
    .from(originals)
    .where(and(inArray(originals.eventId, eventIds), isNotNull(printed)));
  const names = [sender.club, ...confirmed.map(row => row.printed)].map(regionKey);
  return { name: sender.club, eventIds, names: new Set(names) };
}

/** Makes a file the club's. Throws `FileRefusal`, or `OpenQuestions` if it prints another name. */
export function underClub(
  club: OwnClub,
  told: GivenDetails,
  printed: string | null,
  answers: Answers,
): GivenDetails {
  const { region = club.name } = told;
  const isOurs =
    isWithin(club.name, { region }) &&
    (!printed ||
      club.names.has(regionKey(printed)) ||
      answerTo(otherClubNamed(printed, club.name), answers) === printed);
  if (!isOurs) throw new FileRefusal(`You can import only the events of ${club.name}.`);
  return { ...told, region };
}
