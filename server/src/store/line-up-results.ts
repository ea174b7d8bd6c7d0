import { sumOf } from '@autocross/rules/collections';
import { countingRuns } from '@autocross/rules/counting-runs';
import { RESULT_STATUSES } from '@autocross/rules/event';
import { isTimed } from '@autocross/rules/run';
import type { ParsedEntry } from '../sport/parsed-event';
import type { ScoredClass } from '../sport/scored-event';
import { emptyLineup, type Lineup } from './lineup';

/** In `coneFreeSavingMs`: the runs do not give the result's time. */
export const UNKNOWN_SAVING = -1;

export interface LineupIds {
  label(text: string): number;
  signature(entry: ParsedEntry): number;
}

export function lineUpResults(classes: readonly ScoredClass[], ids: LineupIds): Lineup {
  const rows = sumOf(classes, ({ results }) => results.length);
  const lineup = emptyLineup(classes.length, rows);
  let row = 0;
  classes.forEach((scored, index) => {
    for (const { printed, ...result } of scored.results) {
      const taken = printed.runs.filter(run => isTimed(run) || run.status === 'dnf');
      const timed = taken.filter(isTimed);
      const counting = countingRuns(printed.runs, result.timeMs);
      lineup.signature[row] = ids.signature(printed);
      lineup.car[row] = ids.label(printed.car);
      lineup.carClass[row] = ids.label(printed.carClass ?? scored.code);
      lineup.timeMs[row] = result.timeMs ?? 0;
      lineup.paxMs[row] = result.paxMs ?? 0;
      lineup.coneFreeSavingMs[row] = counting
        ? result.timeMs! - counting.coneFreeMs
        : UNKNOWN_SAVING;
      lineup.position[row] = result.position ?? 0;
      lineup.overallPosition[row] = result.overallPosition ?? 0;
      lineup.cones[row] = sumOf(timed, run => run.cones);
      lineup.runs[row] = taken.length;
      lineup.cleanRuns[row] = timed.filter(run => run.cones === 0).length;
      lineup.status[row] = RESULT_STATUSES.indexOf(result.status);
      lineup.trophy[row] = Number(result.trophy);
      row++;
    }
    lineup.classCode[index] = ids.label(scored.code);
    lineup.className[index] = ids.label(scored.name ?? '');
    lineup.classEnd[index] = row;
    lineup.classCounted[index] = Number(scored.counted);
    lineup.classIndexed[index] = Number(scored.indexed);
  });
  return lineup;
}
