import fc from 'fast-check';
import { expect, it } from 'vitest';
import { inspect } from '../../../test/inspect';
import { makeField, PRINTERS } from '../../../test/timing-pages';

it.each(Object.entries(PRINTERS))('reads back any event printed as %s', async (format, print) => {
  const shapes = fc.record({
    size: fc.integer({ min: 1, max: 5 }),
    runs: fc.integer({ min: 1, max: 8 }),
    days: fc.integer({ min: 1, max: format === 'AXti.me page' ? 1 : 2 }),
    seed: fc.noBias(fc.integer({ min: 1, max: 2 ** 30 })),
  });
  const property = fc.asyncProperty(shapes, async shape => {
    const field = makeField(shape);
    const { results, warnings } = await inspect(print(field));
    expect(warnings).toEqual([]);
    expect(
      results.map(result => ({ ...result, runs: result.runs.filter(run => !run.dnf) })),
    ).toMatchObject(
      field.flatMap(({ code, indexed, drivers }) =>
        drivers.map((driver, at) => ({
          classCode: code,
          name: driver.name,
          number: `${driver.number}`,
          time: driver.ms / 1000,
          ...(driver.paxMs !== drivers[at - 1]?.paxMs && { position: at + 1 }),
          ...(indexed && { carClass: driver.carClass, paxTime: driver.paxMs / 1000 }),
          runs: driver.days.flatMap((runs, day) =>
            runs.flatMap(run =>
              run ? { course: day + 1, raw: run.ms / 1000, cones: run.cones } : [],
            ),
          ),
        })),
      ),
    );
  });
  await fc.assert(property, { seed: 11, numRuns: Number(process.env.FUZZ_RUNS ?? 20) });
});
