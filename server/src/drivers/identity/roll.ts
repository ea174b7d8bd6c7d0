import type { Driver, EventDetails } from '../../archive/archive';

/** One way that a file has described a person. Each distinct one is stored once. */
export interface Signature {
  id: number;
  /** As printed. The rest are empty where the file has none. */
  name: string;
  town: string;
  region: string;
  memberNumber: string;
}

export interface Appearance {
  event: EventDetails & { id: number };
  row: number;
  signature: Signature;
  classCode: string;
  car: string;
  /** Who the row belongs to so far, and 0 in a new or corrected event. */
  driverId: number;
}

export interface DriverRecord extends Driver {
  /**
   * The signatures of the driver's results, in rising order. They stay when the results are deleted
   * or merged away, so that the ID can be given back. Never public.
   */
  signatureIds: readonly number[];
}

/** What deciding who is who may read. */
export interface Roll {
  /** Oldest first. It only ever grows, so an index of it can be kept up by reading the tail. */
  signatures: readonly Signature[];
  /** Oldest event first; none once a signature's events are deleted. */
  appearancesOf(signatureId: number): Appearance[];
  /** The stored records by ID, without following merges. */
  drivers: readonly (DriverRecord | undefined)[];
  /** True if no event has been corrected or deleted since the last time, which saves work. */
  onlyGrew?: boolean;
  /** IDs above this are free. */
  lastDriverId: number;
}

/** Only what differs from the roll. */
export interface Identification {
  drivers: DriverRecord[];
  assignments: { eventId: number; row: number; driverId: number }[];
}
