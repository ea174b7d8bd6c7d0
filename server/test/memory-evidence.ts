import type { EventDetails } from '../src/sport/event';
import { identify } from '../src/identity/identify';
import type { NamedResult, Evidence } from '../src/identity/evidence';
import type { DriverRecord, Signature } from '../src/sport/driver';
import type { Ruling } from '../src/identity/ruling';

export type Entrant = Partial<Omit<Signature, 'id'> & Pick<NamedResult, 'classCode' | 'car'>> & {
  name: string;
};

/** A evidence with no database under it, for trying who is who on its own. */
export class MemoryEvidence implements Evidence {
  signatures: Signature[] = [];
  drivers: (DriverRecord | undefined)[] = [];
  lastDriverId = 0;
  onlyGrew = true;
  rulings: Ruling[] = [];
  readonly events = new Map<number, NamedResult[]>();
  private readonly signaturesByText = new Map<string, Signature>();
  private readonly bySignature: NamedResult[][] = [];
  private touched = new Set<number>();

  resultsWith(signatureId: number): NamedResult[] {
    return [...(this.bySignature[signatureId] ?? [])].sort((a, b) =>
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
      const result = { event, row, signature, classCode, car, driverId: 0 };
      (this.bySignature[signature.id] ??= []).push(result);
      this.touched.add(signature.id);
      return result;
    });
    this.events.set(id, rows);
  }

  remove(eventId: number): void {
    for (const { signature } of this.events.get(eventId) ?? []) {
      const all = this.bySignature[signature.id] ?? [];
      this.bySignature[signature.id] = all.filter(({ event }) => event.id !== eventId);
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

  get results(): NamedResult[] {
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
