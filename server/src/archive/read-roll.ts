import type { Roll } from '../drivers/identity/roll';
import type { Ledger } from './ledger';
import { classOfRow, inDateOrder } from './loaded-event';
import { indexRows } from './row-index';

/** The ledger as identity sees it. It holds until the ledger next catches up. */
export async function readRoll(ledger: Ledger): Promise<Roll> {
  const events = inDateOrder(ledger.events.values());
  const signatures = ledger.signatures.values;
  const labels = ledger.labels.values;
  const rows = await indexRows(events, event => event.lineup.signature, signatures.length);
  return {
    signatures,
    drivers: ledger.drivers,
    lastDriverId: ledger.drivers.length - 1,
    appearancesOf: signatureId =>
      rows.map(signatureId, (eventIndex, row) => {
        const event = events[eventIndex]!;
        return {
          event,
          row,
          signature: signatures[signatureId]!,
          classCode: classOfRow(event, row).code,
          car: labels[event.lineup.car[row]!]!,
          driverId: event.driverIds[row]!,
        };
      }),
  };
}
