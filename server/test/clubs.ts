import { addDays, lightFormat } from 'date-fns';
import { Chance } from '../src/demo/chance';

export const dayOf = (days: number) =>
  lightFormat(addDays(new Date(2024, 0, 6), days), 'yyyy-MM-dd');

/** An event for `archiveOf`, from `[name, pace, class]`, on a course that the very top does in `seconds`. */
export function driven(details, field, seconds = 50) {
  const classes = {};
  for (const [name, pace, code = 'AS'] of field)
    (classes[code] ??= []).push([name, seconds * (1 + pace / 100)]);
  return { ...details, classes };
}

/**
 * Two seasons of clubs of 25, each slower than the last by 4 points. Three of a club's drivers go
 * to the next club's events now and then, and nothing else ties the clubs together.
 */
export function generateClubs(seed: number, clubCount = 3, travellers = 3) {
  const chance = new Chance(seed);
  const clubs = Array.from({ length: clubCount }, (_, club) =>
    Array.from({ length: 25 }, (_, number) => ({
      name: `Driver ${club}-${number}`,
      club,
      pace: 4 * club + chance.between(0, 10),
      code: chance.pick(['AS', 'BS', 'CS', 'DS', 'ES', 'GS']),
    })),
  );
  const events = [];
  for (let round = 0; round < 20; round++) {
    for (const [club, members] of clubs.entries()) {
      const visitors = round % 3 === 2 ? (clubs[club - 1]?.slice(0, travellers) ?? []) : [];
      const field = [...members.filter(() => chance.happens(0.8)), ...visitors].map(
        ({ name, pace, code }) => [name, pace + 0.7 * chance.normal(), code],
      );
      const details = { date: dayOf(round * 35 + club * 7), region: `Club ${club}` };
      events.push(driven(details, field, chance.between(35, 70)));
    }
  }
  return { drivers: clubs.flat(), events, today: dayOf(20 * 35) };
}
