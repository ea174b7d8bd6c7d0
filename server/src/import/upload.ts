import { hash } from 'node:crypto';
import { Semaphore } from 'async-mutex';
import { inArray } from 'drizzle-orm';
import type { Database } from '../db/database';
import { headerAnswers } from '../db/schema/header-answers';
import { clubKey } from '../sport/club';
import type { CheckedEvent } from '../sport/finding';
import { type Answers, OpenQuestions } from '../sport/question';
import { packOriginal } from './originals';
import { readEvent } from './read-event';

export type HeaderAnswer = typeof headerAnswers.$inferSelect;

export interface Reading {
  parsed: CheckedEvent;
  /** Those that the reader was given. */
  answers: Answers;
  /** Those of them that hold for every file with its header. */
  lessons: HeaderAnswer[];
}

/** Enough to keep the readers busy, and few enough that another import soon gets its turn. */
const turns = new Semaphore(3);

/** A file that is sent to be imported. */
export class Upload {
  readonly digest: string;
  private packed?: Promise<string>;
  private readonly readings = new Map<string, Promise<CheckedEvent>>();

  constructor(
    readonly path: string,
    readonly bytes: Buffer,
  ) {
    this.digest = hash('sha256', bytes, 'base64url');
  }

  /** Starts on what can be done while the next files arrive. A failure is met again later. */
  prepare(): void {
    for (const work of [this.pack(), this.parse({})]) work.catch(() => {});
  }

  pack(): Promise<string> {
    return (this.packed ??= packOriginal(this.bytes));
  }

  /**
   * Reads it with the answers given, then with those remembered for its header, for as long as
   * they settle something. Throws `FileRefusal`, or `OpenQuestions` with the ones that are left.
   */
  async read(db: Database, given: Answers, club: string | null): Promise<Reading> {
    const lessons: HeaderAnswer[] = [];
    for (let answers: Answers = {}; ;) {
      try {
        return { parsed: await this.parse(answers), answers, lessons };
      } catch (error) {
        if (!(error instanceof OpenQuestions)) throw error;
        const asked = error.questions.filter(({ id }) => !Object.hasOwn(answers, id));
        const headers = asked.flatMap(({ headerKey }) => keysOf(headerKey, club));
        const remembered = await rememberedFor(db, headers);
        const more: Record<string, string> = {};
        for (const { id, headerKey } of asked) {
          const keys = keysOf(headerKey, club);
          const [known] = keys.flatMap(key =>
            remembered.filter(row => row.headerKey === key && row.questionId === id),
          );
          const answer = given[id] ?? known?.answer;
          if (answer === undefined) continue;
          more[id] = answer;
          if (keys[0]) lessons.push({ headerKey: keys[0], questionId: id, answer });
        }
        if (!Object.keys(more).length) throw error;
        answers = { ...answers, ...more };
      }
    }
  }

  private parse(answers: Answers): Promise<CheckedEvent> {
    const key = JSON.stringify(answers);
    const reading =
      this.readings.get(key) ?? turns.runExclusive(() => readEvent(this.bytes, answers));
    this.readings.set(key, reading);
    return reading;
  }
}

/** A club's answers are kept apart, so that they change nobody else's files. An owner's serve all. */
function keysOf(headerKey: string | undefined, club: string | null): string[] {
  if (!headerKey) return [];
  return club === null ? [headerKey] : [`${clubKey(club)}/${headerKey}`, headerKey];
}

async function rememberedFor(db: Database, headers: string[]): Promise<HeaderAnswer[]> {
  if (!headers.length) return [];
  return db.select().from(headerAnswers).where(inArray(headerAnswers.headerKey, headers));
}
