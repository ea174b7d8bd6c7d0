import type { Appearance, Roll, Signature } from '../drivers/identity/roll';
import type { Ledger } from './ledger';
import { classOfRow, type LoadedEvent } from './loaded-event';

/** Most appearances are never asked for their class or car, so those are looked up late. */
class LedgerAppearance implements Appearance {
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

/** The ledger as identity sees it. It holds until the ledger next catches up. */
export async function readRoll(ledger: Ledger): Promise<Roll> {
  const events = ledger.inDateOrder();
  const signatures = (await ledger.catchUpSignatures()).values;
  const rows = await ledger.signatureRows.index(events, signatures.length);
  return {
    signatures,
    drivers: ledger.drivers,
    lastDriverId: ledger.drivers.length - 1,
    appearancesOf: id =>
      rows.map(
        id,
        (index, row) =>
          new LedgerAppearance(events[index]!, row, signatures[id]!, ledger.labels.values),
      ),
  };
}
