import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { tempFolder } from '../../test/cli';
import { faultOf } from './faults';
import { openPglite } from './open-pglite';

test('queries, errors and transactions cross to the database and back', async () => {
  const { db, close } = await openPglite(join(tempFolder(), 'db'));
  onTestFinished(close);
  await db.execute(sql`create table runs (cones int, day date default '2026-05-01')`);
  const log = (on, cones) => on.execute(sql`insert into runs values (${cones})`);

  expect(faultOf(await log(db, 2 ** 40).catch(error => error))).toBe('badValue');
  const abandoned = db.transaction(async tx => {
    await log(tx, 1);
    throw new Error('red flag');
  });
  await expect(abandoned).rejects.toThrow('red flag');
  const spoilt = db.transaction(async tx => {
    await log(tx, 2);
    await log(tx, 2 ** 40).catch(() => {});
  });
  await expect(spoilt).rejects.toThrow();

  const ended = await db.transaction(async tx => {
    await Promise.all([log(tx, 3), log(tx, 4)]);
    return tx;
  });
  await db.transaction(() => expect(log(ended, 5)).rejects.toThrow());

  expect((await db.execute(sql`select * from runs`)).rows).toEqual([
    { cones: 3, day: '2026-05-01' },
    { cones: 4, day: '2026-05-01' },
  ]);
});
