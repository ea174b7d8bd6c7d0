import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { groupBy } from '@autocross/rules/collections';
import { describe, expect, it } from 'vitest';
import { disagreementsIn } from '../../../test/careers-agree';
import { testOnce } from '../../../test/database';
import { REAL_RESULTS } from '../../../test/inspect';
import { upload } from '../../../test/results';
import { sharedTestServer } from '../../../test/server';

const FOLDER = join(REAL_RESULTS, 'national');

const plain = name => name.toLowerCase().replace(/[^a-z]/g, '');
const runsOf = row => [1, 2, 3, 4].flatMap(course => row[`course${course}Runs`] ?? []);
const started = row => runsOf(row).length === 0 || runsOf(row).some(run => run !== 'DNS');

/** Every entry of a file, read with none of the importer's code. */
function entriesIn(file) {
  const { classes } = JSON.parse(readFileSync(join(FOLDER, file), 'utf8'));
  const marksTrophies = classes.some(({ drivers }) => drivers.some(row => row.trophy));
  return classes.flatMap(({ drivers }) => {
    // Some files print a row twice.
    const rows = groupBy(drivers, row => [row.name, row.carNumber, row.totalTime].join());
    const field = [...rows.values()].map(([row]) => row).filter(started);
    return field.map(row => {
      const timed = row.totalTime > 0 || row.paxTime > 0;
      const inTopThird = timed && row.position <= Math.ceil(field.length / 3);
      const trophy = marksTrophies ? !!row.trophy : inTopThird;
      return { file, name: plain(row.name), win: timed && row.position === 1, trophy };
    });
  });
}

describe.skipIf(!existsSync(FOLDER))('careers in the real national results', () => {
  const server = sharedTestServer();

  it('equal a count made straight from the files, for 300 drivers', async () => {
    const files = readdirSync(FOLDER).filter(file => file.endsWith('.json'));
    for (const file of files) {
      await upload(server, file, readFileSync(join(FOLDER, file)), { defer: 'true' });
    }
    await server.operator.post('/operator/publish');

    // A count by name holds only for a driver with one spelling that nobody shares.
    const { drivers } = await server.services.publisher.archive();
    const spellings = driver => [...new Set([driver.name, ...driver.spellings].map(plain))];
    const holders = groupBy(drivers.flatMap(spellings), name => name);
    const byName = groupBy(files.flatMap(entriesIn), entry => entry.name);
    const countable = drivers.filter(
      driver =>
        spellings(driver).length === 1 &&
        holders.get(plain(driver.name)).length === 1 &&
        byName.get(plain(driver.name))?.length >= 3,
    );
    const step = Math.floor(countable.length / 300);
    const sample = countable.filter((_, index) => index % step === 0).slice(0, 300);
    expect(sample).toHaveLength(300);

    for (const { id, name } of sample) {
      const entries = byName.get(plain(name));
      const eventsAmong = some => new Set(some.map(entry => entry.file)).size;
      const events = eventsAmong(entries);
      const classWins = eventsAmong(entries.filter(entry => entry.win));
      const trophies = entries.filter(entry => entry.trophy).length;
      const { body } = await server.guest.get(`/drivers/${id}`);
      expect
        .soft([body.events, body.classWins, body.trophies, body.winRate], name)
        .toEqual([events, classWins, trophies, classWins / events]);
    }
  }, 600_000);

  testOnce(
    'have figures that agree with each other, with the club files added',
    async () => {
      for (const club of ['axware', 'axtime']) {
        const folder = join(FOLDER, '..', club);
        for (const file of readdirSync(folder, { recursive: true, withFileTypes: true })) {
          if (!file.isFile()) continue;
          const content = readFileSync(join(file.parentPath, file.name));
          await upload(server, file.name, content, { defer: 'true' });
        }
      }
      await server.operator.post('/operator/publish');
      const archive = await server.services.publisher.archive();
      expect(archive.events.length).toBeGreaterThan(450);
      expect(archive.drivers.flatMap(driver => disagreementsIn(archive, driver))).toEqual([]);
    },
    600_000,
  );
});
