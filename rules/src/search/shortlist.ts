import { NO_MATCH, TOLERANCE } from './costs';

export interface Candidate {
  driver: number;
  cost: number;
  /** The lower comes first at equal cost. */
  seat: number;
}

function precedes(seat: number, cost: number, other: Candidate): boolean {
  return (cost - other.cost || seat - other.seat) < 0;
}

/** The best few candidates so far, in order, one for each driver. */
export class Shortlist<T extends Candidate> {
  /** A candidate that costs more than this cannot get in. */
  ceiling = NO_MATCH - 1;
  private readonly held: T[] = [];
  private readonly size: number;

  constructor(size: number) {
    this.size = size;
  }

  /** Cheap enough to ask of every match before making a candidate of it. */
  admits(seat: number, cost: number): boolean {
    if (cost > this.ceiling) return false;
    return this.held.length < this.size || precedes(seat, cost, this.held[this.size - 1]!);
  }

  add(candidate: T): void {
    const { held } = this;
    const same = held.findIndex(other => other.driver === candidate.driver);
    if (same >= 0 && held[same]!.cost <= candidate.cost) return;
    if (same >= 0) held.splice(same, 1);

    let [low, high] = [0, held.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (precedes(candidate.seat, candidate.cost, held[middle]!)) high = middle;
      else low = middle + 1;
    }
    held.splice(low, 0, candidate);
    if (held.length > this.size) held.pop();
    this.ceiling = Math.min(held[0]!.cost + TOLERANCE, held[this.size - 1]?.cost ?? NO_MATCH - 1);
  }

  best(): T[] {
    return this.held.filter(candidate => candidate.cost <= this.ceiling);
  }
}
