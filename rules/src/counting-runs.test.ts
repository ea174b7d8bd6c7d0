import { describe, expect, it } from 'vitest';
import { countingRuns } from './counting-runs';

const run = (course, rawMs, cones = 0, status = 'timed') => ({ course, rawMs, cones, status });
const runs = [run(1, 49_000, 1), run(1, 50_000), run(2, 40_000, 0, 'dnf'), run(2, 60_000, 1)];

describe('the runs that count', () => {
  it('are the best of each course', () => {
    expect(countingRuns(runs, 112_000)).toEqual({ runs: [runs[1], runs[3]], coneFreeMs: 109_000 });
  });

  it('come from one session where only one was scored', () => {
    expect(countingRuns(runs, 62_000)).toEqual({ runs: [runs[3]], coneFreeMs: 60_000 });
  });

  it('are all timed runs where the total is their sum', () => {
    expect(countingRuns(runs, 163_000).runs).toEqual([runs[0], runs[1], runs[3]]);
  });

  it('are unknown where nothing gives the total', () => {
    expect(countingRuns(runs, 77_777)).toBeNull();
    expect(countingRuns([], 50_000)).toBeNull();
    expect(countingRuns(runs, null)).toBeNull();
  });
});
