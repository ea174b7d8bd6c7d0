export interface TimedValue {
  time: number;
  value: number;
}

const STEPS = 40;
const LEAST_REACH_MS = 60 * 86_400_000;
/** A drive counts as no further than this, in percent, from the middle one of the five around it. */
const WILDEST = 1.5;

export function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(most, value));
}

function tamed(drives: readonly TimedValue[]): TimedValue[] {
  return drives.map(({ time, value }, at) => {
    const near = drives.slice(Math.max(0, at - 2), at + 3).map(drive => drive.value);
    const middle = near.sort((a, b) => a - b)[(near.length - 1) >> 1]!;
    return { time, value: clamp(value, middle - WILDEST, middle + WILDEST) };
  });
}

const weightAt = (distance: number): number => 1 / (1 + distance * distance) ** 2;

/** Local regression: the height at `time` of the straight line that best fits the drives near it. */
function fitAt(time: number, drives: readonly TimedValue[], reach: number): number {
  let [total, sumX, sumY, sumXX, sumXY] = [0, 0, 0, 0, 0];
  for (const drive of drives) {
    const x = (drive.time - time) / reach;
    const weight = weightAt(x);
    total += weight;
    sumX += weight * x;
    sumY += weight * drive.value;
    sumXX += weight * x * x;
    sumXY += weight * x * drive.value;
  }
  const [x, y] = [sumX / total, sumY / total];
  // The added spread keeps two drives on one weekend from setting a steep slope.
  const slope = (sumXY / total - x * y) / (sumXX / total - x * x + 0.1);
  return y - slope * x;
}

/** A smooth line through drives, oldest first, from the time `from` to the pace held at the `end`. */
export function trendThrough(
  drives: readonly TimedValue[],
  from: number,
  end: TimedValue,
): TimedValue[] {
  if (from >= end.time) return [end];
  const steady = tamed(drives);
  // How far along the line a drive has a say. Fewer drives can show less detail.
  const shown = drives.filter(({ time }) => time >= from).length;
  const reach = Math.max(
    LEAST_REACH_MS,
    (end.time - from) * Math.max(0.08, 0.8 / Math.sqrt(shown)),
  );
  const miss = end.value - fitAt(end.time, steady, reach);
  return Array.from({ length: STEPS + 1 }, (_, step) => {
    const share = step / STEPS;
    const time = from + share * (end.time - from);
    const bend = miss * share * weightAt((end.time - time) / reach / 2);
    return { time, value: fitAt(time, steady, reach) + bend };
  });
}
