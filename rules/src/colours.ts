/** The folded words that entrants add to a car's description for its paint. */
export const COLOURS: ReadonlySet<string> = new Set(
  `beige black blk blu blue bronze brown burgundy charcoal copper gold gray green grey grn maroon
  orange pink purple red silver tan teal violet white wht yellow`.split(/\s+/),
);
