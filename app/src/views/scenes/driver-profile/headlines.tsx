import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useLargeText, useTheme } from '~/hooks/use-theme';
import type { DriverSummary, Measure } from '~/lib/api/drivers';
import type { Profile } from '~/lib/api/profiles';
import { formatCount, formatPercent, formatRating, joinFacts } from '~/lib/format';
import { againstText, formatPace, formatPlusMinus, paceInWords } from '~/lib/pace-text';
import { eventsTowardsRank } from '~/lib/rank-text';
import { space } from '~/lib/theme';
import { Card } from '~/views/components/card';
import { Change } from '~/views/components/change';
import { Icon } from '~/views/components/icon';
import { Text } from '~/views/components/text';
import type { Section, SectionProps } from './sections';

interface Props extends Pick<SectionProps, 'showResults'> {
  /** The whole profile, once it has come. */
  driver: DriverSummary & Partial<Pick<Profile, 'paceRecord' | 'ranks'>>;
  show: (section: Section) => void;
}

/** The five figures that a profile is about. Each opens what is behind it. */
export function Headlines({ driver, show, showResults }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rank, ranks, shownChange, classWins, events, trophies, pace } = driver;
  const explain = (about?: Measure): void =>
    navigation.navigate('HowRatingsWork', about && { about, driverId: driver.id });

  return (
    <Card>
      <View style={styles.grid}>
        {rank === null ? (
          <Headline label={t('profile.nationalRank')} onPress={() => explain()}>
            <View style={styles.unranked}>
              <Text size={16} bold>
                {t('common.unranked')}
              </Text>
              <Text size={12} color="quiet">
                {ranks ? eventsTowardsRank(t, ranks) : ' '}
              </Text>
            </View>
          </Headline>
        ) : (
          <Headline
            label={t('profile.nationalRank')}
            onPress={() => navigation.navigate('Ranking', { driverId: driver.id })}
          >
            <Figure
              value={formatCount(rank)}
              after={t('profile.of', { of: formatCount(driver.rankedCount) })}
            />
          </Headline>
        )}
        <Headline
          label={t('profile.rating')}
          isProvisional={events > 0 && !!driver.ratingProvisional}
          onPress={() => explain(driver.ratingProvisional ? 'rating' : undefined)}
        >
          <Figure value={formatRating(driver.rating)} />
          <Change value={shownChange} />
        </Headline>
        <Headline label={t('profile.winRate')} onPress={() => showResults({ wins: true })}>
          {events > 0 ? (
            <Figure
              value={formatPercent(driver.winRate)}
              after={t('profile.fraction', { part: classWins, whole: events })}
            />
          ) : (
            <Figure value="–" />
          )}
        </Headline>
        <Headline label={t('profile.sections.trophies')} onPress={() => show('trophies')}>
          <Figure value={formatCount(trophies)} />
          {trophies > 0 && <Icon name="trophy" size={18} color="trophy" />}
        </Headline>
        <Headline
          isWide
          label={joinFacts([
            t('pace.title'),
            pace && formatPlusMinus(pace.plusMinus),
            againstText(t, driver.paceRecord?.scale),
          ])}
          isProvisional={pace?.provisional}
          onPress={() => explain('pace')}
        >
          {pace ? (
            <Figure value={formatPace(pace.percent)} after={paceInWords(t, pace.percent)} />
          ) : (
            <Figure value="–" after={t('pace.none')} />
          )}
        </Headline>
      </View>
    </Card>
  );
}

function Headline(props: {
  label: string;
  isWide?: boolean;
  isProvisional?: boolean;
  onPress: () => void;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const width = useLargeText() || props.isWide ? '100%' : '50%';
  return (
    <Pressable
      role="button"
      onPress={() => props.onPress()}
      style={({ pressed }) => [
        styles.headline,
        { width, borderColor: colors.hairline },
        pressed && { backgroundColor: colors.pressed },
      ]}
    >
      <Text size={12} color="quiet">
        {joinFacts([props.label, props.isProvisional && t('pace.provisional')])}
      </Text>
      <View style={styles.figure}>{props.children}</View>
    </Pressable>
  );
}

function Figure({ value, after }: { value: string; after?: string }): ReactElement {
  return (
    <>
      <Text size={28} bold color="accent" style={!!after && styles.spaced}>
        {after ? `${value} ` : value}
      </Text>
      {after && (
        <Text size={12} color="quiet">
          {after}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Tucks the right-hand hairlines under the card's border.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginRight: -1 },
  headline: {
    paddingLeft: space.md,
    paddingVertical: space.sm,
    borderRightWidth: 1,
    borderBottomWidth: 1,
  },
  unranked: { flexShrink: 1, paddingRight: space.sm },
  // The figure ends in a space, for screen readers.
  spaced: { marginRight: -space.sm },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
