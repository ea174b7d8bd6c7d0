import type { ScoredClass } from '../sport/scored-event';

const MOST_NAMED = 8;

/** One warning for all the classes whose finishers have no PAX time, if there are any. */
export function missingIndexes(classes: readonly ScoredClass[], season: number): string[] {
  const finishers = classes
    .filter(({ counted }) => counted)
    .flatMap(({ code, results }) =>
      results
        .filter(({ status }) => status === 'finished')
        .map(({ printed, paxMs }) => ({ code: printed.carClass ?? code, paxMs })),
    );
  const lacking = finishers.filter(({ paxMs }) => paxMs === null);
  if (!lacking.length) return [];
  const codes = [...new Set(lacking.map(({ code }) => code))];
  const others = codes.length > MOST_NAMED ? ` and ${codes.length - MOST_NAMED} more` : '';
  const who = lacking.length === finishers.length ? 'nobody has a' : 'their drivers have no';
  return [
    `These classes have no index for ${season}, so ${who} PAX time: ` +
      `${codes.slice(0, MOST_NAMED).join(', ')}${others}. The site's owner can add them in an index table.`,
  ];
}
