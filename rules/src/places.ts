/** Places for scores in finishing order. Equal scores share one: 50, 50, 51 give 1, 1, 3. */
export function placesOf(scores: readonly number[]): number[] {
  let place = 0;
  return scores.map((score, index) => {
    if (score !== scores[index - 1]) place = index + 1;
    return place;
  });
}
