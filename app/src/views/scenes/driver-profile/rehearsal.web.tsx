import { type ReactElement, type ReactNode, startTransition, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { ErrorBoundary } from 'react-error-boundary';
import type { Profile } from '~/lib/api/profiles';
import { Actions } from './actions';
import { Header } from './header';
import { HistoryCard } from './overview/history-card';
import { SectionTabs } from './section-tabs';

/** Long enough for the first screen to have been drawn. */
const WAIT_MS = 700;

const results = Array.from({ length: 60 }, (_, at) => ({
  id: String(at),
  date: `${2030 - at}-01-01`,
  eventName: '',
  driven: at % 5,
  paceAfter: at % 3,
}));

/** No more than the top of a profile reads. */
const BLANK = {
  id: '',
  name: '',
  rank: 1,
  rankedCount: 1,
  rating: 1,
  shownChange: 1,
  events: 1,
  trophies: 1,
  winRate: 1,
  pace: { percent: 1, plusMinus: 1 },
  paceRecord: {
    best: { ...results[0]!, resultId: '0' },
    consistency: 1,
    scale: { zero: 'championship' },
  },
  results,
} as unknown as Profile;

const nothing = (): void => {};
let hasRehearsed = false;

/**
 * A browser loads and compiles code as it first runs, which is a third of a first profile's time.
 * So a blank one is rendered once, outside the page, while the reader looks at the first screen.
 */
export function Rehearsal(): ReactNode {
  const [stage, setStage] = useState<HTMLElement>();
  useEffect(() => {
    if (hasRehearsed) return;
    if (stage) {
      hasRehearsed = true;
      // Laid out but never painted, which readies its fonts and the browser's own drawing code.
      document.body.append(stage);
      stage.getBoundingClientRect();
      stage.remove();
      return startTransition(() => setStage(undefined));
    }
    const begin = (): void => startTransition(() => setStage(document.createElement('div')));
    const timer = setTimeout(begin, WAIT_MS);
    return () => clearTimeout(timer);
  }, [stage]);
  return (
    stage &&
    createPortal(
      <ErrorBoundary fallback={null}>
        <BlankProfile />
      </ErrorBoundary>,
      stage,
    )
  );
}

function BlankProfile(): ReactElement {
  const props = { profile: BLANK, openResult: nothing, showResults: nothing };
  return (
    <>
      <Header driver={BLANK} actions={<Actions driver={BLANK} />} show={nothing} {...props} />
      <SectionTabs value="overview" onChange={nothing} />
      <HistoryCard {...props} />
    </>
  );
}
