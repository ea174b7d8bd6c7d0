import { WordIndex } from './word-index';

export const END = -1;

/** Lists of numbers under small whole keys, newest first, in three flat arrays. */
export class Lists {
  readonly values: number[];
  readonly next: number[];
  private readonly heads: number[];

  constructor(copied?: Lists) {
    this.values = copied?.values.slice() ?? [];
    this.next = copied?.next.slice() ?? [];
    this.heads = copied?.heads.slice() ?? [];
  }

  /** Where a key's list starts in `values`. Follow `next` from there until `END`. */
  first(key: number): number {
    return key < this.heads.length ? this.heads[key]! : END;
  }

  /** Does nothing if the list holds the value. */
  addOnce(key: number, value: number): void {
    for (let at = this.first(key); at !== END; at = this.next[at]!) {
      if (this.values[at] === value) return;
    }
    this.add(key, value);
  }

  add(key: number, value: number): void {
    while (this.heads.length <= key) this.heads.push(END);
    this.next.push(this.heads[key]!);
    this.heads[key] = this.values.push(value) - 1;
  }
}

/** Every name, and every class, region and car, ever put on a roster. */
export class Vocabulary {
  readonly names = new WordIndex();
  readonly details = new WordIndex();
}

/** Who can be found, and by what. Drivers are small whole numbers of the caller's choosing. */
export class Roster {
  readonly vocabulary: Vocabulary;
  /** By name: each driver who bears it, doubled, plus 1 where it is only another spelling. */
  readonly bearers = new Lists();
  /** By driver. */
  readonly details: Lists;

  /** Rosters that share a vocabulary do not index the same text twice. */
  constructor(vocabulary = new Vocabulary(), details = new Lists()) {
    this.vocabulary = vocabulary;
    this.details = details;
  }

  addDriver(driver: number, name: string, otherSpellings: readonly string[] = []): void {
    const { names } = this.vocabulary;
    this.bearers.add(names.add(name), driver * 2);
    for (const spelling of otherSpellings) this.bearers.add(names.add(spelling), driver * 2 + 1);
  }

  /** A class, a region or a car. */
  addDetail(driver: number, text: string): void {
    this.details.addOnce(driver, this.vocabulary.details.add(text));
  }
}
