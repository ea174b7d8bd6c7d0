/** What a driver can say about a profile or a result. */
export const REPORT_KINDS = ['not-mine', 'also-me', 'wrong-result', 'withhold'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

/** How the operator can settle it. `corrected` says that they have put it right themselves. */
export const REPORT_RULINGS = ['split', 'merge', 'hide', 'corrected', 'decline'] as const;
export type ReportRuling = (typeof REPORT_RULINGS)[number];

/** The ruling that grants each kind. */
export const REMEDIES = {
  'not-mine': 'split',
  'also-me': 'merge',
  'wrong-result': 'corrected',
  withhold: 'hide',
} as const satisfies Record<ReportKind, ReportRuling>;

/** In a driver's words, and in the operator's reply. */
export const MOST_REPORT_CHARACTERS = 1_000;
