import { daysAgo } from './events';
import type { Site } from './site';

/** Three events, enough to be ranked. Avery Stone wins the first two and Blake Rivers the last. */
export async function importShortSeason(site: Site) {
  const events = [];
  for (const [round, avery] of [48, 48, 49.5].entries()) {
    events.push(
      await site.importEvent({
        name: `Points Event ${round + 1}`,
        date: daysAgo(30 - 10 * round),
        classes: {
          AS: [
            ['Avery Stone', avery, 'DNF'],
            ['Blake Rivers', 49],
            ['Casey Marsh', 51],
          ],
        },
      }),
    );
  }
  return events;
}
