import { pacer } from '../../archive/pacer';
import { otherFormsOf } from '../nicknames';
import { addTo } from './collections';
import { isCloseEnoughToJoin, likenessOf, type Likeness } from './likeness';
import { parseName, type Name } from './name';
import type { Signature } from './roll';

/** The signatures that share a name's key. */
export interface Spelling {
  key: string;
  /** Usually one: "De Luca" and "DeLuca" have one key, but come apart differently. */
  names: Name[];
  signatures: Signature[];
}

/** No person has this many near spellings, so such a shelf is generated text and is not searched. */
const LONGEST_SHELF = 5000;

// A slip leaves one end of a word as it was, so a near name is on at least one of the same shelves.
const shelvesByGiven = (given: string, surname: string): string[] => [
  `${given}<${surname.slice(0, 1)}`,
  `${given}>${surname.slice(-2)}`,
];
const shelvesBySurname = (given: string, surname: string): string[] => [
  `${surname}[${given.slice(0, 1)}`,
  `${surname}]${given.slice(-2)}`,
];

function shelvesOf(name: Name, formsOf: (given: string) => readonly string[]): Set<string> {
  const shelves = new Set<string>();
  for (const given of name.givens) {
    for (const surname of name.surnames) {
      for (const shelf of shelvesBySurname(given, surname)) shelves.add(shelf);
      for (const form of [given, ...formsOf(given)]) {
        for (const shelf of shelvesByGiven(form, surname)) shelves.add(shelf);
      }
    }
  }
  return shelves;
}

/** Every name ever printed, by key and by likeness. */
export class NameIndex {
  readonly spellings = new Map<string, Spelling>();
  private readonly namesByText = new Map<string, Name>();
  private readonly bySignature: ({ signature: Signature; name: Name } | undefined)[] = [];
  private readonly shelves = new Map<string, Name[]>();
  private read = 0;

  /** Safe to call while another call is under way: both advance the same place. */
  async catchUp(signatures: readonly Signature[]): Promise<void> {
    const pace = pacer();
    for (let next; (next = signatures[this.read]); await pace()) {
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

  /** Other spellings that may be the same person's, each with its closest likeness. */
  near(spelling: Spelling): Map<Spelling, Likeness> {
    const found = new Map<Spelling, Likeness>();
    for (const name of spelling.names) {
      const shelves = shelvesOf(name, otherFormsOf);
      const [given = '', surname = ''] = [name.givens[0], name.surnames[0]];
      shelves.add(`${surname}<${given.slice(0, 1)}`);
      for (const middle of name.middles) shelves.add(`${given}<${middle.slice(0, 1)}`);
      for (const shelf of shelves) {
        const others = this.shelves.get(shelf) ?? [];
        for (const other of others.length > LONGEST_SHELF ? [] : others) {
          const likeness = other.key === name.key ? null : likenessOf(name, other);
          const near = likeness && this.spellings.get(other.key);
          if (near && !isCloseEnoughToJoin(found.get(near) ?? null)) found.set(near, likeness);
        }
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
    for (const shelf of shelvesOf(name, () => [])) addTo(this.shelves, shelf, name);
  }
}

const indexes = new WeakMap<readonly Signature[], NameIndex>();

export async function nameIndexOf(signatures: readonly Signature[]): Promise<NameIndex> {
  const index = indexes.get(signatures) ?? new NameIndex();
  indexes.set(signatures, index);
  await index.catchUp(signatures);
  return index;
}
