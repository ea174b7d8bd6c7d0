import { timeSlicer } from '../give-way';
import { otherFormsOf } from '@autocross/rules/nicknames';
import { isCloseEnoughToJoin, likenessOf, type Likeness } from './likeness';
import { parseName, type Name } from './name';
import type { Signature } from '../sport/driver';
import { SlipIndex } from './slip-index';

/** The signatures that share a name's key. */
export interface Spelling {
  key: string;
  /** Usually one: "De Luca" and "DeLuca" have one key, but come apart differently. */
  names: Name[];
  signatures: Signature[];
}

/** Every name ever printed, by key and by likeness. */
export class NameIndex {
  readonly spellings = new Map<string, Spelling>();
  private readonly namesByText = new Map<string, Name>();
  private readonly bySignature: ({ signature: Signature; name: Name } | undefined)[] = [];
  private readonly byGiven = new SlipIndex<Name>();
  private readonly bySurname = new SlipIndex<Name>();
  /** Holds until a name is added. */
  private readonly looseNeighbours = new Map<Spelling, [Spelling, Likeness][]>();
  private read = 0;

  /** Safe to call while another call is under way: both advance the same place. */
  async catchUp(signatures: readonly Signature[]): Promise<void> {
    const giveWayIfDue = timeSlicer();
    for (let next; (next = signatures[this.read]); await giveWayIfDue()) {
      this.read++;
      this.add(next);
    }
  }

  signature(id: number): Signature | undefined {
    return this.bySignature[id]?.signature;
  }

  nameOf(signature: Signature): Name {
    return this.bySignature[signature.id]?.name ?? parseName(signature.name);
  }

  spellingOf(signatureId: number): Spelling | undefined {
    const entry = this.bySignature[signatureId];
    return entry && this.spellings.get(entry.name.key);
  }

  /** The other spellings that are close enough to join this one, given support. */
  near(spelling: Spelling): Spelling[] {
    return [...this.alike(spelling, name => this.closeTo(name))]
      .filter(([, likeness]) => isCloseEnoughToJoin(likeness))
      .map(([near]) => near);
  }

  /** Those, and looser ones too. A loose pair may be found from only one of its sides. */
  looselyNear(spelling: Spelling): readonly [Spelling, Likeness][] {
    const near = this.looseNeighbours.get(spelling) ?? [...this.findLooselyNear(spelling)];
    this.looseNeighbours.set(spelling, near);
    return near;
  }

  private findLooselyNear(spelling: Spelling): Map<Spelling, Likeness> {
    return this.alike(spelling, name => {
      const found = this.closeTo(name);
      const [given = '', surname = ''] = [name.givens[0], name.surnames[0]];
      this.bySurname.collectLonger(surname, given, found);
      if (surname.length === 1) this.byGiven.collectLonger(given, surname, found);
      for (const middle of name.middles) this.byGiven.collectNear(given, middle, found);
      return found;
    });
  }

  private closeTo({ givens, surnames }: Name): Set<Name> {
    const found = new Set<Name>();
    for (const given of givens) {
      for (const surname of surnames) {
        this.bySurname.collectNear(surname, given, found);
        this.byGiven.collectNear(surname, given, found);
        this.byGiven.collectNear(given, surname, found);
        for (const form of otherFormsOf(given)) this.byGiven.collectNear(form, surname, found);
      }
    }
    return found;
  }

  private alike(
    spelling: Spelling,
    candidates: (name: Name) => Set<Name>,
  ): Map<Spelling, Likeness> {
    const found = new Map<Spelling, Likeness>();
    for (const name of spelling.names) {
      for (const other of candidates(name)) {
        const likeness = other.key === name.key ? null : likenessOf(name, other);
        const near = likeness && this.spellings.get(other.key);
        if (near && !isCloseEnoughToJoin(found.get(near) ?? null)) found.set(near, likeness);
      }
    }
    return found;
  }

  private add(signature: Signature): void {
    const known = this.namesByText.get(signature.name);
    const name = known ?? parseName(signature.name);
    this.bySignature[signature.id] = { signature, name };
    const spelling = this.spellings.get(name.key) ?? { key: name.key, names: [], signatures: [] };
    this.spellings.set(name.key, spelling);
    spelling.signatures.push(signature);
    if (known) return;
    this.namesByText.set(signature.name, name);
    const parts = (of: Name): string => `${of.givens} ${of.surnames} ${of.middles}`;
    if (spelling.names.some(other => parts(other) === parts(name))) return;
    spelling.names.push(name);
    if (this.looseNeighbours.size > 0) this.looseNeighbours.clear();
    for (const given of name.givens) {
      for (const surname of name.surnames) {
        this.byGiven.add(given, surname, name);
        this.bySurname.add(surname, given, name);
      }
    }
  }
}

const indexes = new WeakMap<readonly Signature[], NameIndex>();

export async function nameIndexOf(signatures: readonly Signature[]): Promise<NameIndex> {
  const index = indexes.get(signatures) ?? new NameIndex();
  indexes.set(signatures, index);
  await index.catchUp(signatures);
  return index;
}
