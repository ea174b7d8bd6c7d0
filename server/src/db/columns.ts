import { timestamp } from 'drizzle-orm/pg-core';

/** A moment in time, to the millisecond, as a Date. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
