import {
  cpSync,
  createReadStream,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { restoreBackup } from '../../src/backup/restore-backup';
import { createEmptyDatabase } from '../../src/db/empty-database';
import { notebooks } from '../../src/db/schema/notebooks';
import { users } from '../../src/db/schema/users';
import { createLog } from '../../src/log';
import { openDatabase } from '../../src/open-database';
import { MIGRATIONS_DIR } from '../../src/paths';
import { readSettings } from '../../src/settings';
import { tempFolder } from '../cli';
import { openTestDatabase, testOnce } from '../database';

const open = (dataDir: string) => openDatabase(readSettings({ dataDir }, {}), createLog('silent'));

/** As the first release left it: seven migrations, and one user with a notebook. */
async function firstReleaseFolder() {
  const [dataDir, migrationsFolder] = [tempFolder(), tempFolder()];
  cpSync(MIGRATIONS_DIR, migrationsFolder, { recursive: true });
  const journal = join(migrationsFolder, 'meta/_journal.json');
  const { entries } = JSON.parse(readFileSync(journal, 'utf8'));
  writeFileSync(journal, JSON.stringify({ entries: entries.slice(0, 7) }));
  await createEmptyDatabase(join(dataDir, 'database'));
  const client = await PGlite.create(join(dataDir, 'database'));
  await migrate(drizzle({ client }), { migrationsFolder });
  await client.exec(`
    insert into users (email, created_at) values ('ann@example.org', now());
    insert into notebooks (user_id) values (1);
    insert into notebook_records (user_id, id, record, revision, clamped_versions) values
      (1, gen_random_uuid(), '{"title": "Été"}', 1, '[]'),
      (1, gen_random_uuid(), '{"notes": "Loose", "swayFront": "", "swayRear": "Soft"}', 2, '[]')`);
  await client.close();
  return dataDir;
}

test('an upgrade waits for a backup, which restores', async () => {
  const dataDir = await firstReleaseFolder();
  const backup = join(dataDir, 'before-migration-7.backup.gz');
  mkdirSync(`${backup}.partial`);
  await expect(open(dataDir)).rejects.toThrow(/not upgraded, because its backup/);
  expect(existsSync(backup)).toBe(false);

  const upgraded = await open(dataDir);
  expect(await upgraded.db.select().from(users)).toMatchObject([{ email: 'ann@example.org' }]);
  expect(await upgraded.db.select().from(notebooks)).toMatchObject([
    { recordCount: 2, textBytes: 14 },
  ]);
  await upgraded.db.execute(sql`insert into drizzle.__drizzle_migrations (hash) values ('later')`);
  await upgraded.close();
  await expect(open(dataDir)).rejects.toThrow(/upgraded by a newer release/);

  const fresh = await openTestDatabase();
  onTestFinished(fresh.close);
  expect(await restoreBackup(fresh, createReadStream(backup), {})).toBe(4);
  expect(statSync(backup).mode & 0o777).toBe(0o600);
}, 120_000);

testOnce(
  'a folder of another version is refused untouched, with the steps',
  async () => {
    const dataDir = tempFolder();
    await (await open(dataDir)).close();
    expect(readdirSync(dataDir)).toEqual(['database']);
    const inFolder = (name: string) => join(dataDir, 'database', name);
    const stamp = JSON.parse(readFileSync(inFolder('autocross.json'), 'utf8'));
    const changes = () =>
      readdirSync(dataDir, { recursive: true }).map(name => statSync(join(dataDir, name)).mtimeMs);

    for (const [stamped, postgres, message] of [
      [
        { release: '9.0.0', migrations: 999 },
        '19',
        /newer release.*Install that release \(9\.0\.0\)/,
      ],
      [
        { pglite: '0.5.2' },
        '19',
        /another version of PGlite.*autocross backup.*autocross restore/s,
      ],
      [{}, '17', /another version of PGlite/],
    ]) {
      writeFileSync(inFolder('autocross.json'), JSON.stringify({ ...stamp, ...stamped }));
      writeFileSync(inFolder('PG_VERSION'), `${postgres}\n`);
      const before = changes();
      await expect(open(dataDir)).rejects.toThrow(message);
      expect(changes()).toEqual(before);
    }
  },
  120_000,
);
