import { RESULT_STATUSES } from '@autocross/rules/event';
import { isTimed } from '@autocross/rules/run';
import { toSeconds } from '@autocross/rules/time';
import { z } from 'zod';
import type { ScoredClass } from '../sport/scored-event';

const seconds = z.number().nullable();

/** A result that is not published yet. */
export const resultLineSchema = z
  .object({
    name: z.string(),
    classCode: z.string(),
    carClass: z.string().nullable(),
    number: z.string(),
    car: z.string(),
    position: z.int().nullable(),
    status: z.enum(RESULT_STATUSES),
    trophy: z.boolean(),
    time: seconds,
    paxTime: seconds,
    runs: z.array(
      z.object({
        course: z.int(),
        raw: seconds,
        cones: z.int(),
        dnf: z.boolean().describe('True for any run that does not count.'),
      }),
    ),
  })
  .meta({ id: 'ResultLine' });

export type ResultLine = z.infer<typeof resultLineSchema>;

/** Class by class, in finishing order. */
export function resultLines(classes: readonly ScoredClass[]): ResultLine[] {
  return classes.flatMap(({ code, results }) =>
    results.map(({ printed, position, status, trophy, timeMs, paxMs }) => ({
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
}
