import type { Evidence } from '../identity/evidence';
import { identify } from '../identity/identify';
import { resultsOfDriver } from '../identity/records';
import { ruledResultOf, type Ruling } from '../identity/ruling';
import type { RuledResult } from '../sport/decision';

/**
 * The results of each driver whom a merge does not name but would change, as a third namesake who
 * was apart only because the two were. It is tried out until nobody else moves.
 */
export async function bystandersOf(
  evidence: Evidence,
  earlier: readonly Ruling[],
  driverIds: number[],
  results: RuledResult[],
): Promise<RuledResult[][]> {
  const id = (earlier.at(-1)?.id ?? 0) + 1;
  const touched = new Set(results.map(ruled => ruled.signatureId));
  const settled = new Set(driverIds);
  const bystanders: RuledResult[][] = [];
  for (;;) {
    const trial: Ruling = { id, driverIds, decision: { kind: 'merge', results, bystanders } };
    const { drivers } = await identify(evidence, [...earlier, trial], touched);
    const changed = drivers.flatMap(driver => {
      const was = evidence.drivers[driver.id];
      const isSame =
        was?.mergedInto === driver.mergedInto && `${was.signatureIds}` === `${driver.signatureIds}`;
      return was && !isSame && !settled.has(was.id) ? [was] : [];
    });
    if (!changed.length) return bystanders;
    for (const driver of changed) {
      settled.add(driver.id);
      const remembered = resultsOfDriver(evidence, driver).map(ruledResultOf);
      if (remembered.length) bystanders.push(remembered);
    }
  }
}
