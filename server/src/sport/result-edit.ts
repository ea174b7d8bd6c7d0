import type { ResultStatus } from '@autocross/rules/event';
import type { Run } from '@autocross/rules/run';

/** `run` counts from 1, and one past the last adds a run. */
export interface RunChange extends Partial<Run> {
  run: number;
}

/** What the operator says is true of a result. What is left out stays as the file printed it. */
export interface ResultChange {
  name?: string;
  classCode?: string;
  carClass?: string;
  car?: string;
  number?: string;
  status?: ResultStatus;
  /** The total with cones and without the index. */
  timeMs?: number;
  runs?: RunChange[];
}

export interface ResultEdit {
  kind: 'change' | 'add' | 'remove';
  /** The part of the result's ID after its event's. */
  resultNumber: number;
  change: ResultChange;
}
