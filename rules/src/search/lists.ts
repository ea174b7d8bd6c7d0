export const END = 0;

function withRoomFor(index: number, numbers: Int32Array): Int32Array {
  if (index < numbers.length) return numbers;
  const larger = new Int32Array(2 * index + 2);
  larger.set(numbers);
  return larger;
}

/** Lists of numbers under small whole keys, newest first, packed to stay in the CPU's cache. */
export class Lists {
  private heads: Int32Array;
  /** Pairs of a value and the place of the next. The first pair is unused, so that 0 is `END`. */
  private cells: Int32Array;
  private used: number;

  constructor(copied?: Lists) {
    this.heads = copied?.heads.slice() ?? new Int32Array(0);
    this.cells = copied?.cells.slice() ?? new Int32Array(0);
    this.used = copied?.used ?? 2;
  }

  /** The place where a key's list starts. Follow `after` from there until `END`. */
  first(key: number): number {
    return key < this.heads.length ? this.heads[key]! : END;
  }

  after(place: number): number {
    return this.cells[place + 1]!;
  }

  valueAt(place: number): number {
    return this.cells[place]!;
  }

  add(key: number, value: number): void {
    this.heads = withRoomFor(key, this.heads);
    this.cells = withRoomFor(this.used + 1, this.cells);
    this.cells[this.used] = value;
    this.cells[this.used + 1] = this.heads[key]!;
    this.heads[key] = this.used;
    this.used += 2;
  }

  /** Does nothing if the list holds the value. */
  addOnce(key: number, value: number): void {
    for (let at = this.first(key); at !== END; at = this.after(at)) {
      if (this.valueAt(at) === value) return;
    }
    this.add(key, value);
  }
}
