import { timeSlicer } from '../give-way';
import type { Spelling } from './name-index';
import type { Evidence } from './evidence';
import type { DriverRecord } from '../sport/driver';

/** Which drivers have each signature. A changed record is a new object, so only those are read. */
export class Holders {
  private readonly read: (DriverRecord | undefined)[] = [];
  /** By signature ID, everyone who has ever held it. */
  private readonly everHeld: (number[] | undefined)[] = [];

  constructor(private readonly drivers: Evidence['drivers']) {}

  async catchUp(): Promise<void> {
    const giveWayIfDue = timeSlicer();
    for (let id = 0; id < this.drivers.length; id++) {
      const driver = this.drivers[id];
      if (driver === this.read[id]) continue;
      while (this.read.length < id) this.read.push(undefined);
      this.read[id] = driver;
      for (const signatureId of driver?.signatureIds ?? []) {
        while (this.everHeld.length < signatureId) this.everHeld.push(undefined);
        const ids = this.everHeld[signatureId] ?? [];
        if (!ids.includes(id)) this.everHeld[signatureId] = ids.concat(id);
      }
      await giveWayIfDue();
    }
  }

  /** With those who were merged away, or whose results were all deleted. */
  of({ signatures }: Spelling): Set<DriverRecord> {
    const holders = new Set<DriverRecord>();
    for (const { id } of signatures) {
      for (const driverId of this.everHeld[id] ?? []) {
        const driver = this.drivers[driverId];
        if (driver?.signatureIds.includes(id)) holders.add(driver);
      }
    }
    return holders;
  }
}

const known = new WeakMap<Evidence['drivers'], Holders>();

export async function holdersOf(drivers: Evidence['drivers']): Promise<Holders> {
  const holders = known.get(drivers) ?? new Holders(drivers);
  known.set(drivers, holders);
  await holders.catchUp();
  return holders;
}
