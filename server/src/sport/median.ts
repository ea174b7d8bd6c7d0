import quickselect from 'quickselect';

/** The middle value, or NaN of none. One broken car or one downpour would drag a mean. */
export function median(values: readonly number[]): number {
  const ordered = values.slice();
  const middle = ordered.length >> 1;
  quickselect(ordered, middle);
  if (ordered.length % 2 === 1) return ordered[middle]!;
  let below = -Infinity;
  for (let at = 0; at < middle; at++) below = Math.max(below, ordered[at]!);
  return (below + ordered[middle]!) / 2;
}
