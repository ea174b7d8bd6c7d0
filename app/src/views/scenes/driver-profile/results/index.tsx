import { seasonOf } from '@autocross/rules/event';
import { groupBy } from '@autocross/rules/collections';
import { filterHistory, type HistoryFilter, totalsOf } from '@autocross/rules/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryRow } from '~/lib/api/profiles';
import { formatSigned, joinFacts } from '~/lib/format';
import { ResultRow } from '~/views/components/result-row';
import { SectionHeader } from '~/views/components/section-header';
import { Nothing } from '../nothing';
import { block, type Item, type SectionProps } from '../sections';
import { tallyLine } from '../tally-line';
import { FilterBar } from './filter-bar';

export function resultItems(props: SectionProps, filter: HistoryFilter): Item[] {
  const { results } = props.profile;
  if (results.length === 0) return [block('no-results', <Nothing of="results" />)];

  const shown = filterHistory(results, filter);
  const bySeason = groupBy(shown, row => seasonOf(row.date));
  const filterBar = block(
    'filters',
    <FilterBar
      results={results}
      shown={shown.length}
      filter={filter}
      onChange={props.showResults}
    />,
  );
  if (shown.length === 0) return [filterBar, block('no-matches', <Nothing of="matches" />)];

  return [
    filterBar,
    ...[...bySeason].flatMap(([season, rows]): Item[] => [
      {
        key: `season ${season}`,
        kind: 'heading',
        element: <SeasonHeader season={season} rows={rows} />,
      },
      ...rows.map((row): Item => ({
        key: row.id,
        kind: 'result',
        element: <ResultRow result={row} onOpen={props.openResult} />,
      })),
    ]),
  ];
}

/** Sums the rows that are shown under it. */
function SeasonHeader({ season, rows }: { season: number; rows: HistoryRow[] }): ReactElement {
  const { t } = useTranslation();
  const { shownChange, ...totals } = totalsOf(rows);
  return (
    <SectionHeader
      title={String(season)}
      detail={joinFacts([
        tallyLine(t, totals),
        shownChange !== null &&
          t(shownChange === 0 ? 'profile.seasonLevel' : 'profile.seasonChange', {
            change: formatSigned(shownChange),
          }),
      ])}
    />
  );
}
