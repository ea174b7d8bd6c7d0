import type { EventDetails } from '../src/archive/archive';
import { identify } from '../src/drivers/identity/identify';
import type { Appearance, DriverRecord, Roll, Signature } from '../src/drivers/identity/roll';
import type { Ruling } from '../src/drivers/identity/ruling';

export type Entrant = Partial<Omit<Signature, 'id'> & Pick<Appearance, 'classCode' | 'car'>> & {
  name: string;
};

/** A roll with no database under it, for trying who is who on its own. */
export class MemoryRoll implements Roll {
  signatures: Signature[] = [];
  drivers: (DriverRecord | undefined)[] = [];
  lastDriverId = 0;
  onlyGrew = true;
  rulings: Ruling[] = [];
  readonly events = new Map<number, Appearance[]>();
  private readonly signaturesByText = new Map<string, Signature>();
  private readonly appearances: Appearance[][] = [];
  private touched = new Set<number>();

  appearancesOf(signatureId: number): Appearance[] {
    return [...(this.appearances[signatureId] ?? [])].sort((a, b) =>
      a.event.date < b.event.date ? -1 : +(a.event.date > b.event.date),
    );
  }

  /** Adds an event, or replaces the one with this ID. */
  put(id: number, details: Partial<EventDetails> & { date: string }, entrants: Entrant[]): void {
    this.remove(id);
    const event = {
      id,
      name: `Event ${id}`,
      endDate: details.date,
      locationName: '',
      region: '',
      level: 'local' as const,
      rated: true,
      status: 'final' as const,
      ...details,
    };
    const rows = entrants.map(({ classCode = 'AS', car = '', ...entrant }, row) => {
      const signature = this.signatureOf(entrant);
      const appearance = { event, row, signature, classCode, car, driverId: 0 };
      (this.appearances[signature.id] ??= []).push(appearance);
      this.touched.add(signature.id);
      return appearance;
    });
    this.events.set(id, rows);
  }

  remove(eventId: number): void {
    for (const { signature } of this.events.get(eventId) ?? []) {
      const all = this.appearances[signature.id] ?? [];
      this.appearances[signature.id] = all.filter(({ event }) => event.id !== eventId);
      this.touched.add(signature.id);
    }
    if (this.events.delete(eventId)) this.onlyGrew = false;
  }

  async publish(alsoTouched: Iterable<number> = []): Promise<void> {
    const touched = new Set([...this.touched, ...alsoTouched]);
    this.touched = new Set();
    const { drivers, assignments } = await identify(this, this.rulings, touched);
    this.onlyGrew = true;
    for (const driver of drivers) {
      this.drivers[driver.id] = driver;
      this.lastDriverId = Math.max(this.lastDriverId, driver.id);
    }
    for (const { eventId, row, driverId } of assignments) {
      this.events.get(eventId)![row]!.driverId = driverId;
    }
  }

  get results(): Appearance[] {
    return [...this.events.values()].flat();
  }

  private signatureOf({ name, town = '', region = '', memberNumber = '' }: Entrant): Signature {
    const text = [name, town, region, memberNumber].join('\n');
    let signature = this.signaturesByText.get(text);
    if (!signature) {
      signature = { id: this.signatures.length + 1, name, town, region, memberNumber };
      this.signatures.push(signature);
      this.signaturesByText.set(text, signature);
    }
    return signature;
  }
}
