import { penalisedMs } from '@autocross/rules/run';
import type { Control } from 'react-hook-form';
import type { IndexedClass } from '~/hooks/use-class-table';
import { coneLimits, rawTimeLimits, typedCones, typedRawMs } from '~/lib/typed-run';

export interface RunText {
  rawTime: string;
  cones: string;
  classId: string;
}

/** The calculator's run is also run A of the head-to-head. */
export interface ToolsForm {
  a: RunText;
  b: RunText;
  otherCones: string;
}

export interface ToolProps {
  control: Control<ToolsForm>;
  classes: IndexedClass[];
}

export function checkRawTime(text: string): true | string {
  return text.trim() === '' || typedRawMs(text) !== null || rawTimeLimits();
}

export function checkCones(text: string): true | string {
  return typedCones(text) !== null || coneLimits();
}

export interface EnteredRun {
  cones: number;
  /** With cones. Null until the time and cones are both valid. */
  timeMs: number | null;
  chosen: IndexedClass | undefined;
}

export function enteredRun(text: RunText, classes: IndexedClass[]): EnteredRun {
  const rawMs = typedRawMs(text.rawTime);
  const cones = typedCones(text.cones);
  return {
    cones: cones ?? 0,
    timeMs: rawMs === null || cones === null ? null : penalisedMs(rawMs, cones),
    chosen: classes.find(({ id }) => id === text.classId),
  };
}
