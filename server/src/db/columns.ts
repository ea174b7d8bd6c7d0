import { customType, timestamp } from 'drizzle-orm/pg-core';

/** Bytes. The engines return a Buffer and a Uint8Array, and neither promises an aligned offset. */
export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** A moment in time, to the millisecond, as a Date. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
