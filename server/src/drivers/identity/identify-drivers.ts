import { foldedWords } from '@autocross/rules/fold';
import type { Identification, Roll } from './roll';

function keyOf(name: string): string {
  const [last = '', ...rest] = name.split(',');
  const suffixOnly = /^\W*(jr|sr|ii|iii|iv)\W*$/i.test(rest.join(''));
  return foldedWords(suffixOnly ? name : [...rest, last].join(' ')).join('');
}

export async function warmIdentity(_roll: Roll): Promise<void> {}

export async function identifyDrivers(
  _db: unknown,
  roll: Roll,
  touchedSignatureIds: ReadonlySet<number>,
): Promise<Identification> {
  const byKey = new Map<string, number[]>();
  for (const { id, name } of roll.signatures) {
    const key = keyOf(name);
    byKey.set(key, [...(byKey.get(key) ?? []), id]);
  }
  const found: Identification = { drivers: [], assignments: [] };
  let lastId = roll.lastDriverId;
  for (const ids of byKey.values()) {
    if (!ids.some(id => touchedSignatureIds.has(id))) continue;
    const rows = ids.flatMap(id => roll.appearancesOf(id));
    const latest = rows.at(-1);
    if (!latest) continue;
    let id = rows.find(row => row.driverId)?.driverId;
    if (!id) {
      id = ++lastId;
      const { name, region } = latest.signature;
      found.drivers.push({
        id,
        name,
        region: region.replace(/\s*\(#\d+\)/, '') || latest.event.region,
        spellings: [],
        hidden: false,
        mergedInto: null,
        signatureIds: ids,
      });
    }
    for (const { event, row, driverId } of rows) {
      if (driverId !== id) found.assignments.push({ eventId: event.id, row, driverId: id });
    }
  }
  return found;
}
