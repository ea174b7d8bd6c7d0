import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { archiveOf, idOf } from '../../test/archive';
import { dayOf, driven, generateClubs } from '../../test/clubs';
import { backtest } from '../backtest/backtest';
import { median } from '../sport/median';
import { Paces } from './paces';
import { replayPace } from './replay';

const mean = values => values.reduce((sum, value) => sum + value) / values.length;
const paceOf = (archive, name, today = archive.events.at(-1).date) =>
  archive.paces.of(idOf(archive, name), today);
const regulars = (prefix, first = 0, code = 'AS') =>
  [0, 1, 2, 3, 4, 5].map(step => [`${prefix} ${step}`, first + step, code]);
const seasonOf = (count, details, field) =>
  Array.from({ length: count }, (_, round) =>
    driven({ date: dayOf(round * 14), ...details }, field(round), 40 + ((round * 7) % 25)),
  );

it('recovers known paces from clubs linked by a few travellers', async () => {
  const property = fc.asyncProperty(fc.nat(), async seed => {
    const { drivers, events, today } = generateClubs(seed);
    const archive = await archiveOf(events);
    const misses = drivers.map(({ name, pace }) => paceOf(archive, name, today).percent - pace);
    // Zero is the top of one club, so only the distances between drivers are known.
    const zero = median(misses);
    expect(Math.sqrt(mean(misses.map(miss => (miss - zero) ** 2)))).toBeLessThan(1);
    for (const club of [0, 1, 2]) {
      const own = misses.filter((_, at) => drivers[at].club === club);
      expect(Math.abs(mean(own) - zero)).toBeLessThan(1.25);
    }
    const covered = drivers.filter(
      ({ name }, at) => Math.abs(misses[at] - zero) < 2 * paceOf(archive, name, today).plusMinus,
    );
    expect(covered.length / drivers.length).toBeGreaterThan(0.9);
  });
  await fc.assert(property, { seed: 2027, numRuns: 20 });
});

describe('zero', () => {
  const championship = { level: 'national-championship' };

  it('is the drive that wins an open class at the championship', async () => {
    const field = () => [...regulars('A'), ...regulars('B', 0, 'BS'), ...regulars('L', 6, 'BSL')];
    const archive = await archiveOf(seasonOf(5, championship, field));
    expect(paceOf(archive, 'A 0').percent).toBeCloseTo(0, 0);
    expect(paceOf(archive, 'B 3').percent).toBeCloseTo(3, 0);
    expect(archive.paces.mainScale.zero).toBe('championship');
  });

  it.each(['prosolo', 'national-tour'])('falls back on a %s', async level => {
    const archive = await archiveOf(seasonOf(1, { level }, () => regulars('A')));
    expect(archive.paces.mainScale.zero).toBe('national');
  });

  it("is an unlinked club's own top time, which costs a visitor nothing", async () => {
    const archive = await archiveOf([
      ...seasonOf(4, championship, () => regulars('A')),
      ...seasonOf(5, { region: 'Lakeside' }, round => [
        ...regulars('C', 9),
        ...(round === 4 ? [['A 5', 9]] : []),
      ]),
    ]);
    const scaleOf = name => archive.paces.scaleOf(idOf(archive, name));
    expect(scaleOf('C 0')).toMatchObject({ zero: 'club', club: 'Lakeside' });
    expect(paceOf(archive, 'C 0').percent).toBeCloseTo(0, 0);
    expect(scaleOf('A 5')).toBe(archive.paces.mainScale);
  });

  it('moves a whole club, and its past, once travellers show where it stands', async () => {
    const club = regulars('C', 2);
    const archive = await archiveOf([
      ...seasonOf(8, { region: 'Lakeside' }, () => club),
      ...[200, 210, 220].map(day => driven({ date: dayOf(day), ...championship }, regulars('A'))),
      driven({ date: dayOf(230), ...championship }, [...regulars('A'), ...club.slice(0, 4)]),
    ]);
    // Alone, the club was taken to be an ordinary one, where this driver would be about +14%.
    expect(paceOf(archive, 'C 5').percent).toBeLessThan(9);
    const drives = archive
      .entriesOf(idOf(archive, 'C 5'))
      .map(({ event, row }) => archive.paces.driveAt(event, row).driven);
    expect(Math.max(...drives) - Math.min(...drives)).toBeLessThan(2.5);
  });
});

describe('a driver', () => {
  it('gains while moving up from Novice, and while alone in class', async () => {
    const archive = await archiveOf(
      seasonOf(8, {}, round => [...regulars('A'), ['Nia', 12 - round, round < 4 ? 'N' : 'GS']]),
    );
    const paces = archive
      .entriesOf(idOf(archive, 'Nia'))
      .map(({ event, row }) => archive.paces.driveAt(event, row).paceAfter);
    expect(paces).toEqual(paces.toSorted((a, b) => b - a));
    expect(Math.abs(paces.at(-1) - 5)).toBeLessThan(1.5);
  });

  it('is provisional for two events, and again after years away', async () => {
    const after = count => archiveOf(seasonOf(count, {}, () => regulars('A')));
    expect(paceOf(await after(2), 'A 3').provisional).toBe(true);
    expect(paceOf(await after(3), 'A 3').provisional).toBe(false);
    expect(paceOf(await after(3), 'A 3', '2034-01-01').provisional).toBe(true);
  });

  it('loses little to one ruined day, and nothing to a second entry or a stray time', async () => {
    const ending = async (...last) => {
      const field = round => [...regulars('A'), ...(round < 8 ? [['Bo', 3]] : last)];
      return paceOf(await archiveOf(seasonOf(9, {}, field)), 'Bo').percent;
    };
    const usual = await ending(['Bo', 3]);
    expect(await ending(['Bo', 40])).toBeLessThan(usual + 2.5);
    expect(await ending(['Bo', 3], ['Bo', 9, 'BS'])).toBe(usual);
    expect(await ending(['Bo', -30])).toBeCloseTo(usual, 0);
  });

  it('has none from small, live or unrated events', async () => {
    const archive = await archiveOf([
      driven({ date: dayOf(0) }, regulars('A').slice(0, 4)),
      driven({ date: dayOf(1), status: 'live' }, regulars('A')),
      driven({ date: dayOf(2), rated: false }, regulars('A')),
    ]);
    expect(paceOf(archive, 'A 0')).toBeNull();
  });
});

describe('a replay', () => {
  it('foretells each event without seeing it or any later one', async () => {
    const { events } = generateClubs(1);
    const past = events.filter(({ date }) => date <= dayOf(400));
    const [early, whole] = await Promise.all([archiveOf(past), archiveOf(events)]);
    const rowsIn = archive => archive.paces.at(archive.events[past.length - 1]).rows;
    expect(rowsIn(whole)).toEqual(rowsIn(early));
    expect(await backtest(whole, { to: 2024 })).toEqual(await backtest(early, { to: 2024 }));
  });

  it('ends the same after any imports and deletions as from the start', async () => {
    const archive = await archiveOf(generateClubs(2, 12).events);
    const labels = Array.from({ length: 20 }, (_, id) => archive.label(id));
    const everyPace = replay => {
      const paces = new Paces(replay);
      return archive.drivers.map(({ id }) => paces.of(id, dayOf(700)));
    };
    const missing = fc.uniqueArray(fc.nat(archive.events.length - 1), { maxLength: 3 });
    const property = fc.asyncProperty(fc.array(missing, { maxLength: 3 }), async steps => {
      let replay;
      for (const absent of [...steps, []]) {
        const held = archive.events.filter((_, index) => !absent.includes(index));
        replay = await replayPace(held, archive.drivers.length, labels, replay);
      }
      expect(everyPace(replay)).toEqual(everyPace(archive.paces.replay));
    });
    await fc.assert(property, { seed: 2027, numRuns: 8 });
  });

  it('does not depend on the IDs that the order of imports gave out', async () => {
    const { events, drivers, today } = generateClubs(3);
    const pacesIn = archive => drivers.map(({ name }) => paceOf(archive, name, today));
    expect(pacesIn(await archiveOf(events.toReversed()))).toEqual(pacesIn(await archiveOf(events)));
  });
});
