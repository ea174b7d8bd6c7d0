import { sql } from 'drizzle-orm';
import { expect, onTestFinished } from 'vitest';
import { openOwnEngine, testOnce as test } from '../../test/database';
import { reclaimSpace } from './vacuum';

test('rewriting the same rows stops growing the embedded database and its log', async () => {
  const connection = await openOwnEngine();
  onTestFinished(connection.close);
  const { db } = connection;
  await db.execute(sql`
    create table notes as select repeat(md5(n::text), 50) as text from generate_series(1, 3000) n`);
  for (let rewrite = 0; rewrite < 7; rewrite++) {
    await db.execute(sql`update notes set text = reverse(text)`);
    await reclaimSpace(connection);
  }
  const { rows } = await db.execute(sql`
    select pg_table_size('notes')::int / 1e6 as table, (pg_current_wal_insert_lsn() - redo_lsn) / 1e6 as log
    from pg_control_checkpoint()`);
  // Left alone, each comes to 40 MB or more.
  expect(Number(rows[0].table)).toBeLessThan(20);
  expect(Number(rows[0].log)).toBeLessThan(9);
});
