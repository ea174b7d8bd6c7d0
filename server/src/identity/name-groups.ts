import { addTo } from '@autocross/rules/collections';
import type { GiveWayIfDue } from '../give-way';
import { supportFor } from './clues';
import type { Holders } from './holders';
import { isCloseEnoughToJoin, likenessOf } from './likeness';
import type { NameIndex, Spelling } from './name-index';
import type { NamedResult, Evidence } from './evidence';
import type { DriverRecord } from '../sport/driver';
import { resultsUnder, rulingsBySpelling, type Ruling } from './ruling';

/** Names that have to be decided together, with everything that bears on them. */
export interface NameGroup {
  results: Map<Spelling, NamedResult[]>;
  /** By key, the other keys that are alike, have support and never met. */
  kin: Map<string, string[]>;
  /** Everyone who has, or once had, a result under these names. */
  drivers: Set<DriverRecord>;
  rulings: Set<Ruling>;
}

/** Makes name groups one at a time, so that few results are in hand at once. No name is ever in two. */
export class NameGroups {
  private readonly drawn = new Set<Spelling>();
  private readonly pending = new Set<Spelling>();
  private readonly rulingsOf: Map<Spelling | undefined, Ruling[]>;

  constructor(
    private readonly evidence: Evidence,
    private readonly index: NameIndex,
    private readonly holders: Holders,
    rulings: readonly Ruling[],
    private readonly touched: ReadonlySet<number>,
  ) {
    this.rulingsOf = rulingsBySpelling(rulings, index);
  }

  /** The name groups of the touched names, and of the names that those may have been keeping apart. */
  async *all(giveWayIfDue: GiveWayIfDue): AsyncGenerator<NameGroup> {
    for (const id of this.touched) {
      const spelling = this.index.spellingOf(id);
      if (spelling) this.pending.add(spelling);
      await giveWayIfDue();
    }
    for (const spelling of this.pending) {
      if (!this.drawn.has(spelling)) yield await this.around(spelling, giveWayIfDue);
    }
  }

  private async around(start: Spelling, giveWayIfDue: GiveWayIfDue): Promise<NameGroup> {
    const nameGroup: NameGroup = {
      results: new Map(),
      kin: new Map(),
      drivers: new Set(),
      rulings: new Set(),
    };
    const include = (spelling: Spelling | undefined): void => {
      if (spelling && !this.drawn.has(spelling) && !nameGroup.results.has(spelling)) {
        nameGroup.results.set(spelling, this.resultsOf(spelling));
      }
    };
    include(start);
    // A Map's iterator also visits what is added on the way.
    for (const [spelling, results] of nameGroup.results) {
      this.drawn.add(spelling);
      for (const driver of this.holders.of(spelling)) {
        if (nameGroup.drivers.has(driver)) continue;
        nameGroup.drivers.add(driver);
        for (const id of driver.signatureIds) include(this.index.spellingOf(id));
      }
      for (const ruling of this.rulingsOf.get(spelling) ?? []) {
        if (nameGroup.rulings.has(ruling)) continue;
        nameGroup.rulings.add(ruling);
        for (const ruled of resultsUnder(ruling.decision))
          include(this.index.spellingOf(ruled.signatureId));
      }
      const isSupportedBy = supportFor(results);
      for (const near of this.index.near(spelling)) {
        if (this.drawn.has(near)) continue;
        const theirs = this.resultsOf(near);
        const supported = isSupportedBy(theirs);
        if (supported && this.areKin(results, theirs)) {
          addTo(nameGroup.kin, spelling.key, near.key);
          addTo(nameGroup.kin, near.key, spelling.key);
          include(near);
        } else if (this.isWithheld(spelling) || this.isWithheld(near)) {
          include(near);
        } else if (this.isTouched(spelling)) {
          // A corrected file may have mended the spelling, and the ID should follow.
          if (results.length * theirs.length === 0 && this.isTouched(near)) include(near);
          // Pat stays apart beside Patrick and Patricia, and may join one once the other is gone.
          const mayHaveBeenKin = supported || !this.evidence.onlyGrew;
          if (mayHaveBeenKin && this.hasOtherTies(near)) this.pending.add(near);
        }
      }
      await giveWayIfDue();
    }
    return nameGroup;
  }

  private areKin(results: NamedResult[], theirs: NamedResult[]): boolean {
    const events = new Set(results.map(result => result.event.id));
    if (theirs.some(result => events.has(result.event.id))) return false;
    // The index also remembers names whose events are gone, and those must not count.
    const [ours, others] = [results, theirs].map(list => [
      ...new Set(list.map(result => this.index.nameOf(result.signature))),
    ]);
    return !!ours?.some(one => others?.some(other => isCloseEnoughToJoin(likenessOf(one, other))));
  }

  /** A name like a hidden driver's may be theirs, so the two are decided together. */
  private isWithheld(spelling: Spelling): boolean {
    return (
      !!this.rulingsOf.get(spelling)?.some(({ decision }) => decision.kind === 'hide') ||
      [...this.holders.of(spelling)].some(({ hidden }) => hidden)
    );
  }

  private hasOtherTies(spelling: Spelling): boolean {
    return this.rulingsOf.has(spelling) || this.index.near(spelling).length > 1;
  }

  private isTouched({ signatures }: Spelling): boolean {
    return signatures.some(({ id }) => this.touched.has(id));
  }

  private resultsOf({ signatures }: Spelling): NamedResult[] {
    return ([] as NamedResult[]).concat(
      ...signatures.map(({ id }) => this.evidence.resultsWith(id)),
    );
  }
}
