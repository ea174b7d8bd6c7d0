import { type ReactElement, type ReactNode, startTransition, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import type { DriverSummary } from '~/lib/api/drivers';
import { HistoryChart } from '~/views/components/rating-chart';
import { Actions } from './actions';
import { Header } from './header';

/** Long enough for the first screen to have been drawn. */
const WAIT_MS = 700;

const NOBODY = {
  ...{ id: '', name: '', region: '', usualClass: null, latestCar: null },
  ...{ rank: 1, rankedCount: 1, rating: 1, ratingChange: 1, shownChange: 1 },
  ...{ events: 1, classWins: 1, trophies: 1, winRate: 1, firstSeason: null, lastSeason: null },
  ...{ ratingProvisional: null, pace: null },
} satisfies DriverSummary;

const points = ['2020-01-01', '2024-01-01'].map(date => ({
  ...{ date, eventName: '', resultId: date },
  ...{ value: 1, dot: 1 },
}));
const LINES = [{ name: '', points }];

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
      return startTransition(() => setStage(undefined));
    }
    const begin = (): void => startTransition(() => setStage(document.createElement('div')));
    const timer = setTimeout(begin, WAIT_MS);
    return () => clearTimeout(timer);
  }, [stage]);
  return stage && createPortal(<BlankProfile />, stage);
}

function BlankProfile(): ReactElement {
  const actions = <Actions driver={NOBODY} />;
  return (
    <>
      <Header driver={NOBODY} actions={actions} show={nothing} showResults={nothing} />
      <HistoryChart measure="pace" lines={LINES} bestId={points[0]!.resultId} onOpen={nothing} />
    </>
  );
}
