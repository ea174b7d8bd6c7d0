import type { DriverRecord, Signature } from '../sport/driver';
import type { EventDetails } from '../sport/event';

export interface NamedResult {
  event: EventDetails & { id: number };
  row: number;
  signature: Signature;
  classCode: string;
  car: string;
  /** Who the row belongs to so far, and 0 in a new or corrected event. */
  driverId: number;
}

/** What deciding who is who may read. */
export interface Evidence {
  /** Oldest first. It only ever grows, so an index of it can be kept up by reading the tail. */
  signatures: readonly Signature[];
  /** Oldest event first; none once a signature's events are deleted. */
  resultsWith(signatureId: number): NamedResult[];
  /** The stored records by ID, without following merges. */
  drivers: readonly (DriverRecord | undefined)[];
  /** True if no event has been corrected or deleted since the last time, which saves work. */
  onlyGrew?: boolean;
  /** IDs above this are free. */
  lastDriverId: number;
}

/** Only what differs from the evidence. */
export interface Identification {
  drivers: DriverRecord[];
  assignments: { eventId: number; row: number; driverId: number }[];
}
