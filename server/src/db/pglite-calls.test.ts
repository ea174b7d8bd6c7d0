import { setTimeout } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished } from 'vitest';
import { openOwnEngine, testOnce as test } from '../../test/database';
import { faultOf } from './faults';

test('queries, errors and transactions cross to the database and back', async () => {
  const { db, close } = await openOwnEngine();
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

test('closing waits for an open transaction', async () => {
  const { db, close } = await openOwnEngine();
  let closed;
  const { rows } = await db.transaction(async tx => {
    closed = close();
    await setTimeout(20);
    return tx.execute(sql`select 1 as cones`);
  });
  expect(rows).toEqual([{ cones: 1 }]);
  await closed;
});

test('the connection that follows a restore waits for its commit', async () => {
  const { db, cutOff, successor, close } = await openOwnEngine();
  onTestFinished(close);
  let read;
  await db.transaction(async tx => {
    await cutOff(tx);
    read = (await successor()).db.execute(sql`select * from runs`).then(({ rows }) => rows);
    await setTimeout(20);
    await tx.execute(sql`create table runs as select 1 as cones`);
  });
  expect(await read).toEqual([{ cones: 1 }]);
});
