import type { NamedResult, Evidence } from './evidence';
import type { Signature } from '../sport/driver';
import type { ResultStore } from '../store/result-store';
import { indexRows } from '../store/row-index';
import { classOfRow, type LoadedEvent } from '../store/loaded-event';

/** Most results are never asked for their class or car, so those are looked up late. */
class StoredResult implements NamedResult {
  constructor(
    readonly event: LoadedEvent,
    readonly row: number,
    readonly signature: Signature,
    private readonly labels: readonly string[],
  ) {}

  get driverId(): number {
    return this.event.driverIds[this.row]!;
  }

  get classCode(): string {
    return classOfRow(this.event, this.row).code;
  }

  get car(): string {
    return this.labels[this.event.lineup.car[this.row]!]!;
  }
}

/** The store as identity sees it. It holds until the store next catches up. */
export async function readEvidence(store: ResultStore): Promise<Evidence> {
  const events = store.inDateOrder();
  const signatures = (await store.catchUpSignatures()).values;
  const rows = await indexRows(
    events.map(event => event.lineup.signature),
    signatures.length,
  );
  return {
    signatures,
    drivers: store.drivers,
    lastDriverId: store.drivers.length - 1,
    resultsWith: id =>
      rows.map(
        id,
        (index, row) => new StoredResult(events[index]!, row, signatures[id]!, store.labels.values),
      ),
  };
}
