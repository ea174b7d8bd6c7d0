/** Places for times in finishing order. Equal times share one: 50, 50, 51 give 1, 1, 3. */
export function placesOf(times: readonly (number | null)[]): number[] {
  let place = 0;
  return times.map((time, index) => {
    if (!time || time !== times[index - 1]) place = index + 1;
    return place;
  });
}
