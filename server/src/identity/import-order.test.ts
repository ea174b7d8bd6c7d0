import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MemoryEvidence } from '../../test/memory-evidence';

const entrant = fc.record({
  name: fc.constantFrom(
    ...['Sam Reed', 'REED, SAM', 'Samuel Reed', 'Samantha Reed', 'Sam Reed Jr', 'Sam Reed Sr'],
    ...['Sam Red', 'Sam A Reed', 'Sam Reed', 'Sam Reed', 'Ann Lee', 'Anne Lee'],
    ...['Sam R', 'Sam2 Reed'],
  ),
  town: fc.constantFrom('', '', 'Tulsa, OK', 'Norman, OK', 'Memphis, TN'),
  region: fc.constantFrom('', '', 'Oklahoma Region', 'Mid South Region'),
  memberNumber: fc.constantFrom('', '', '', '', '123456', '654321'),
  car: fc.constantFrom('', 'Miata', 'Corvette'),
  classCode: fc.constantFrom('AS', 'ES'),
});
const event = fc.record({
  date: fc.constantFrom('2022-04-01', '2023-04-01', '2024-04-01', '2024-05-01', '2024-06-01'),
  region: fc.constantFrom('Oklahoma Region', 'Boise Club'),
  entrants: fc.array(entrant, { minLength: 1, maxLength: 3 }),
});
/** An import, a correction if the ID is taken, or a deletion. */
const step = fc.tuple(fc.integer({ min: 1, max: 8 }), fc.option(event, { freq: 6 }));

function peopleIn(evidence) {
  const people = new Map();
  for (const { driverId, event, row } of evidence.results) {
    people.set(driverId, [...(people.get(driverId) ?? []), `${event.id}.${row}`]);
  }
  return [...people]
    .map(([id, rows]) => {
      const { name, region, spellings, mergedInto } = evidence.drivers[id];
      return JSON.stringify([rows.sort(), name, region, spellings, mergedInto]);
    })
    .sort();
}

it('ends any run of imports, corrections and deletions as one fresh import would', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 4, maxLength: 16 }),
    async steps => {
      const [stepwise, fresh] = [new MemoryEvidence(), new MemoryEvidence()];
      for (const [id, event] of steps) {
        if (event) stepwise.put(id, event, event.entrants);
        else stepwise.remove(id);
        await stepwise.publish();
      }
      for (const [id, event] of [...new Map(steps)].reverse()) {
        if (event) fresh.put(id, event, event.entrants);
      }
      await fresh.publish();
      expect(peopleIn(stepwise)).toEqual(peopleIn(fresh));

      const before = structuredClone([stepwise.drivers, stepwise.results]);
      await stepwise.publish(stepwise.signatures.map(({ id }) => id));
      expect([stepwise.drivers, stepwise.results]).toEqual(before);
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 200 });
}, 60_000);
