import { builtInIndex } from '@autocross/rules/class-index';
import { seasonOf } from '@autocross/rules/event';
import { dateOfFile } from './event-details';
import type { ParsedEvent } from '../sport/parsed-event';
import type { Answers } from '../sport/question';
import { readEvent } from './read-event';
import { type ResultLine, resultLines } from './result-lines';
import { indexesAtLevel } from '../scoring/event-indexes';
import { scoreEvent } from '../scoring/score-event';

export interface Inspection {
  event: Omit<ParsedEvent, 'classes' | 'warnings'>;
  results: ResultLine[];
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
  const scored = scoreEvent(
    classes,
    indexesAtLevel(event.level, classes, code => indexes.get(code) ?? null),
  );
  return {
    event: { ...event, date, dateIfSlipped: undefined },
    results: resultLines(scored.classes),
    warnings: [...warnings, ...scored.warnings],
  };
}
