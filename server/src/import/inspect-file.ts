import { builtInIndex } from '@autocross/rules/class-index';
import { type ResultStatus, seasonOf } from '@autocross/rules/event';
import { isTimed } from '@autocross/rules/run';
import { toSeconds } from '@autocross/rules/time';
import { dateOfFile } from './event-details';
import type { ParsedEvent } from '../sport/parsed-event';
import type { Answers } from '../sport/question';
import { readEvent } from './read-event';
import { scoreEvent } from '../scoring/score-event';

/** Times are seconds. */
export interface InspectedResult {
  name: string;
  classCode: string;
  carClass: string | null;
  number: string;
  car: string;
  position: number | null;
  status: ResultStatus;
  trophy: boolean;
  time: number | null;
  paxTime: number | null;
  /** `dnf` is true for any run that does not count. */
  runs: { course: number; raw: number | null; cones: number; dnf: boolean }[];
}

export interface Inspection {
  event: Omit<ParsedEvent, 'classes' | 'warnings'>;
  results: InspectedResult[];
  warnings: string[];
}

/** What a file would give, scored with the built-in index and no database. Throws `FileRefusal`. */
export async function inspectFile(
  fileName: string,
  bytes: Buffer,
  answers: Answers = {},
): Promise<Inspection> {
  const parsed = await readEvent(bytes, answers);
  const { classes, warnings, findings, ...event } = parsed;
  const date = dateOfFile(parsed, fileName);
  const table = date === null ? [] : builtInIndex(seasonOf(date));
  const indexes = new Map(table.map(({ classCode, index }) => [classCode, index]));
  const scored = scoreEvent(classes, code => indexes.get(code) ?? null);
  const results = scored.classes.flatMap(({ code, results: placed }) =>
    placed.map(({ printed, position, status, trophy, timeMs, paxMs }) => ({
      name: printed.name,
      classCode: code,
      carClass: printed.carClass,
      number: printed.number,
      car: printed.car,
      position,
      status,
      trophy,
      time: toSeconds(timeMs),
      paxTime: toSeconds(paxMs),
      runs: printed.runs.map(run => ({
        course: run.course,
        raw: toSeconds(run.rawMs),
        cones: run.cones,
        dnf: !isTimed(run),
      })),
    })),
  );
  return {
    event: { ...event, date, dateIfSlipped: undefined },
    results,
    warnings: [...warnings, ...scored.warnings],
  };
}
