import { seasonOf } from '@autocross/rules/event';
import { groupBy } from '@autocross/rules/group-by';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Season } from '~/lib/api/profiles';
import { formatSigned, joinFacts } from '~/lib/format';
import { ResultRow } from '~/views/components/result-row';
import { SectionHeader } from '~/views/components/section-header';
import { Nothing } from '../nothing';
import { block, type Item, type SectionProps } from '../sections';
import { tallyLine } from '../tally-line';
import { type HistoryFilter, matches } from './filter';
import { FilterBar } from './filter-bar';

export function resultItems(props: SectionProps, filter: HistoryFilter): Item[] {
  const { results, seasons } = props.profile;
  if (results.length === 0) return [block('no-results', <Nothing of="results" />)];

  const shown = results.filter(row => matches(row, filter));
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
    ...seasons.flatMap((season): Item[] => {
      const rows = bySeason.get(season.season);
      if (!rows) return [];
      return [
        { key: `season ${season.season}`, kind: 'heading', element: <SeasonHeader {...season} /> },
        ...rows.map((row): Item => ({
          key: row.id,
          kind: 'result',
          element: <ResultRow result={row} onOpen={props.openResult} />,
        })),
      ];
    }),
  ];
}

function SeasonHeader(season: Season): ReactElement {
  const { t } = useTranslation();
  const { ratingChange } = season;
  return (
    <SectionHeader
      title={String(season.season)}
      detail={joinFacts([
        tallyLine(t, season),
        ratingChange !== null &&
          t(Math.abs(ratingChange) < 0.5 ? 'profile.seasonLevel' : 'profile.seasonChange', {
            change: formatSigned(ratingChange),
          }),
      ])}
    />
  );
}
