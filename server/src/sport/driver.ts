/** One way that a file has described a person. Each distinct one is stored once. */
export interface Signature {
  id: number;
  /** As printed. The rest are empty where the file has none. */
  name: string;
  town: string;
  region: string;
  memberNumber: string;
}

export interface Driver {
  id: number;
  /** The best spelling seen, or a neutral label for a hidden driver. */
  name: string;
  /** Empty where unknown. */
  region: string;
  /** The other spellings that the driver has raced under; none for a hidden driver. */
  spellings: readonly string[];
  hidden: boolean;
  /** Set once this ID only redirects. */
  mergedInto: number | null;
}

export interface DriverRecord extends Driver {
  /**
   * The signatures of the driver's results, in rising order. They stay when the results are deleted
   * or merged away, so that the ID can be given back. Never public.
   */
  signatureIds: readonly number[];
}

const PLACEHOLDER = /^((unknown|unregistered|unnamed)( (d\.?|driver))?|no name|tb[ad])$/i;

/** True for a blank, and for what timing programs print for a car that nobody registered. */
export function namesNobody(printed: string): boolean {
  return printed === '' || PLACEHOLDER.test(printed);
}
