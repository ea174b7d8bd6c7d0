import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { sharedTestServer } from '../../test/server';
import { bulkRows, pagesOf } from './bulk';
import { drivers } from './schema/drivers';

const server = sharedTestServer();

test.each([0, 1, 3, 4, 6])('%i rows come back whole, three to a page', async count => {
  const { db } = server.services;
  const rows = Array.from({ length: count }, (_, index) => ({
    id: index + 1,
    name: `"Lee", \\ Zoë ${index}`,
    region: index % 2 ? 'QUJD' : '',
    spellings: ['a,b'],
    hidden: index === 1,
    mergedInto: index || null,
    signatureIds: [index],
    revision: 0,
  }));
  await db.delete(drivers);
  await db.insert(drivers).select(bulkRows(drivers, rows));

  const read = [];
  const after = last => sql`where id > ${last?.id ?? 0} order by id`;
  for await (const page of pagesOf(db, drivers, { size: 3, after, packed: ['region'] })) {
    expect(page.length).toBeLessThanOrEqual(3);
    read.push(...page);
  }
  expect(read).toEqual(rows);
});
