/** A result as a ruling remembers it. Rows move when a file is corrected, so it is described. */
export interface RuledResult {
  eventId: number;
  /** Finds an event that was deleted and imported again. */
  date: string;
  eventName: string;
  signatureId: number;
  classCode: string;
  car: string;
  /** Tells apart entries that are alike in everything else. */
  row: number;
}

/** What the operator decided. Later rulings override earlier ones. */
export type Decision =
  | {
      kind: 'merge';
      results: RuledResult[];
      /** The results of each other driver whom the merge would have taken in. They stay apart. */
      bystanders?: RuledResult[][];
    }
  | { kind: 'split'; results: RuledResult[]; others: RuledResult[] }
  | {
      kind: 'hide';
      results: RuledResult[];
      /** Drivers with a like name and a later ID may be the hidden one come back. */
      lastDriverId?: number;
    }
  | { kind: 'rename'; name: string };
