/** A pace on fewer drives is provisional, however narrow its uncertainty. */
export const DRIVES_TO_SETTLE = 3;
