import type { EventLevel } from '@autocross/rules/event';
import { filterHistory, totalsOf } from '@autocross/rules/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HistoryRow } from '~/lib/api/profiles';
import { space } from '~/lib/theme';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { ResultRow } from '~/views/components/result-row';
import { Row } from '~/views/components/row';
import { SectionHeader } from '~/views/components/section-header';
import { Text } from '~/views/components/text';
import { Cards } from './cards';
import { Nothing } from './nothing';
import { block, type Item, type SectionProps } from './sections';
import { tallyLine } from './tally-line';

/** More than this on a shelf are counted and not drawn. */
const MOST_DRAWN = 36;

export function trophyItems(props: SectionProps): Item[] {
  const { trophyCase, results } = props.profile;
  if (trophyCase.length === 0) return [block('no-trophies', <Nothing of="trophies" />)];

  const byId = new Map(results.map(result => [result.id, result]));
  return [
    block('trophy-case', <TrophyCase {...props} />),
    ...trophyCase.flatMap(({ level, resultIds }): Item[] => [
      { key: level, kind: 'heading', element: <ShelfHeader level={level} results={results} /> },
      ...resultIds
        .flatMap(id => byId.get(id) ?? [])
        .map((result): Item => ({
          key: `trophy ${result.id}`,
          kind: 'result',
          element: <ResultRow result={result} withYear onOpen={props.openResult} />,
        })),
    ]),
  ];
}

function TrophyCase({ profile, showResults }: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Cards>
      <Card title={t('profile.trophyCase')}>
        {profile.trophyCase.map(({ level, wins, resultIds }) => (
          <Row
            key={level}
            chevron
            title={t(`profile.trophiesAt.${level}`)}
            subtitle={
              <View aria-hidden style={styles.shelf}>
                {resultIds.slice(0, MOST_DRAWN).map((id, index) => (
                  <Icon key={id} name={index < wins ? 'trophy' : 'trophy-outline'} color="trophy" />
                ))}
                {resultIds.length > MOST_DRAWN && (
                  <Text size={14} color="quiet">{` +${resultIds.length - MOST_DRAWN}`}</Text>
                )}
              </View>
            }
            value={
              <Text size={20} bold color="accent">
                {resultIds.length}
              </Text>
            }
            onPress={() => showResults({ level, trophies: true })}
          />
        ))}
      </Card>
    </Cards>
  );
}

function ShelfHeader({
  level,
  results,
}: {
  level: EventLevel;
  results: HistoryRow[];
}): ReactElement {
  const { t } = useTranslation();
  const { classWins, trophies } = totalsOf(filterHistory(results, { level, trophies: true }));
  return (
    <SectionHeader
      title={t(`profile.levels.${level}`)}
      detail={tallyLine(t, { classWins, trophies })}
    />
  );
}

const styles = StyleSheet.create({
  shelf: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, paddingVertical: space.xs },
});
