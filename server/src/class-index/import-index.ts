import { seasonOf } from '@autocross/rules/event';
import { inArray, sql } from 'drizzle-orm';
import { timeSlicer } from '../give-way';
import { bulkRows } from '../db/bulk';
import { classIndexes } from '../db/schema/class-indexes';
import { readClassIndex } from '../import/readers/class-index';
import { FileRefusal } from '../sport/refusal';
import { rescoreEvent } from '../corrections/revise-event';
import { readEventRecord } from '../store/event-record';
import type { Services } from '../services';

export interface IndexReport {
  seasons: number[];
  classes: number;
  eventsRescored: number;
}

/** Adds the file's rows to those imported before, and scores the events of their seasons again. */
export async function importIndex(
  { publisher }: Services,
  bytes: Buffer,
  { season: givenSeason, replace }: { season?: number; replace?: boolean },
): Promise<IndexReport> {
  const rows = readClassIndex(bytes, givenSeason).map(({ season, ...row }) => {
    if (!season)
      throw new FileRefusal(
        `The file has no season for class ${row.classCode}. Give the season (--season).`,
      );
    if (givenSeason && season !== givenSeason)
      throw new FileRefusal(`The file has rows for ${season}, not only ${givenSeason}.`);
    return { ...row, season };
  });
  const seasons = [...new Set(rows.map(({ season }) => season))].sort((a, b) => a - b);

  const eventIds = await publisher.write(async ({ db, events }) => {
    await db.transaction(async tx => {
      if (replace) await tx.delete(classIndexes).where(inArray(classIndexes.season, seasons));
      await tx
        .insert(classIndexes)
        .select(bulkRows(classIndexes, rows))
        .onConflictDoUpdate({
          target: [classIndexes.season, classIndexes.classCode],
          set: { name: sql`excluded.name`, index: sql`excluded.index` },
        });
    });
    return [...events.values()]
      .filter(({ date }) => seasons.includes(seasonOf(date)))
      .map(({ id }) => id);
  });
  const giveWayIfDue = timeSlicer();
  for (const id of eventIds) {
    await publisher.write(async store => {
      if (store.events.has(id)) await rescoreEvent(store, await readEventRecord(store.db, id));
    });
    await giveWayIfDue();
  }
  await publisher.publish();
  return { seasons, classes: rows.length, eventsRescored: eventIds.length };
}
