/** A second tap this soon, and this near the first, is one slip of the thumb. */
export const DOUBLE_TAP_MS = 400;
export const DOUBLE_TAP_REACH = 20;
