import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contest } from '~/lib/api/contests';
import { formatCount, formatOrdinal } from '~/lib/format';
import { useUser } from '~/store/session';
import { Card } from '~/views/components/card';
import { EmptyState } from '~/views/components/empty-state';
import { FactRow } from '~/views/components/fact-row';
import { List } from '~/views/components/list';
import { SectionHeader } from '~/views/components/section-header';
import { Segments } from '~/views/components/segments';
import { classesOf, type ContestClass } from './classes';
import { Heading } from './heading';
import { LeaderRow } from './leader-row';
import { type Standing, StandingRow } from './standing-row';

interface Props {
  contest: Contest;
  onRefresh: () => unknown;
}

/** A live or finished contest: who heads each class, and who heads the players. */
export function Scoring({ contest, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const signedIn = useUser() !== null;
  const [shown, setShown] = useState<'classes' | 'standings'>('classes');
  const live = contest.status === 'live';
  const { score } = contest;
  const count = contest.playerCount ?? 0;
  const players = formatCount(count);

  return (
    <List<ContestClass | Standing>
      data={shown === 'classes' ? classesOf(contest) : contest.standings}
      keyExtractor={(item, index) => ('code' in item ? `class ${item.code}` : String(index))}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <>
          <Heading contest={contest}>
            {signedIn && (
              <Card>
                <FactRow
                  testID="contest-score"
                  label={t('contests.yourScore')}
                  value={t('contests.points', { count: score?.points ?? 0 })}
                  note={
                    score
                      ? t('contests.place', { place: formatOrdinal(score.rank), players })
                      : t('contests.notPlaying')
                  }
                />
              </Card>
            )}
            <Segments
              label={t('contests.show')}
              options={[
                { value: 'classes', label: t(live ? 'contests.leaders' : 'contests.winners') },
                { value: 'standings', label: t('contests.standings') },
              ]}
              value={shown}
              onChange={setShown}
            />
          </Heading>
          <SectionHeader
            title={
              shown === 'classes'
                ? t('contests.classes')
                : t('contests.players', { count, formatted: players })
            }
            detail={live ? t('contests.locked') : undefined}
          />
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="trophy-outline"
          title={t(shown === 'classes' ? 'contests.noLeader' : 'contests.noPlayers')}
        />
      }
      renderItem={({ item }) =>
        'code' in item ? (
          <LeaderRow contest={contest} contestClass={item} />
        ) : (
          <StandingRow standing={item} />
        )
      }
    />
  );
}
