import { Lists } from './lists';
import { WordIndex } from './word-index';

/** Every name, and every class, region and car, ever put on a roster. */
export class Vocabulary {
  readonly names = new WordIndex();
  readonly details = new WordIndex();
  /** By driver, the name that they last had. */
  readonly lastNames: number[] = [];
}

/** Who can be found, and by what. Drivers are small whole numbers of the caller's choosing. */
export class Roster {
  readonly vocabulary: Vocabulary;
  /** Every name that a driver bears, in the order added. */
  readonly names: number[] = [];
  /** Beside each, its driver, doubled, plus 1 where it is only another spelling. */
  readonly bearers: number[] = [];
  /** By driver. */
  readonly details: Lists;

  /** Rosters that share a vocabulary do not index the same text twice. */
  constructor(vocabulary = new Vocabulary(), details = new Lists()) {
    this.vocabulary = vocabulary;
    this.details = details;
  }

  addDriver(driver: number, name: string, otherSpellings: readonly string[] = []): void {
    const { names, lastNames } = this.vocabulary;
    lastNames[driver] = names.add(name, lastNames[driver]);
    this.names.push(lastNames[driver]);
    this.bearers.push(driver * 2);
    for (const spelling of otherSpellings) {
      this.names.push(names.add(spelling));
      this.bearers.push(driver * 2 + 1);
    }
  }

  /** A class, a region or a car. */
  addDetail(driver: number, text: string): void {
    this.details.addOnce(driver, this.vocabulary.details.add(text));
  }
}
