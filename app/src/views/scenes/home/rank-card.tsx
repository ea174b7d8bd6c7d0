import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useDriverLink } from '~/hooks/use-driver-link';
import { useTheme } from '~/hooks/use-theme';
import type { Measure } from '~/lib/api/drivers';
import type { Profile } from '~/lib/api/profiles';
import { formatCount, formatRating, joinFacts } from '~/lib/format';
import { againstText, formatPace, paceInWords } from '~/lib/pace-text';
import { eventsTowardsRank } from '~/lib/rank-text';
import { space } from '~/lib/theme';
import { Card } from '~/views/components/card';
import { Change } from '~/views/components/change';
import { PaceChange } from '~/views/components/pace-change';
import { Row } from '~/views/components/row';
import { Text } from '~/views/components/text';

export function RankCard({ driver }: { driver: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkTo = useDriverLink();
  const { id, name, region, usualClass, rank, rankedCount, rating, shownChange, ranks } = driver;
  const { pace, paceRecord } = driver;
  const explain = (about: Measure): void =>
    navigation.navigate('HowRatingsWork', { about, driverId: id });

  return (
    <Card>
      <Row
        chevron
        title={
          <Text size={20} bold>
            {name}
          </Text>
        }
        subtitle={joinFacts([region, usualClass])}
        {...linkTo(driver)}
      />
      <View style={styles.figures}>
        <Figure
          label={t('home.nationalRank')}
          onPress={() => navigation.navigate('Ranking', rank ? { driverId: id } : undefined)}
        >
          <Text size={rank ? 40 : 28} bold color="accent" testID="home-rank" style={styles.number}>
            {rank ? formatCount(rank) : t('common.unranked')}
          </Text>
          <Text size={14} color="quiet">
            {rank
              ? t('home.rankOf', { total: formatCount(rankedCount) })
              : eventsTowardsRank(t, ranks)}
          </Text>
        </Figure>
        <Figure
          label={joinFacts([t('home.rating'), driver.ratingProvisional && t('pace.provisional')])}
          onPress={() => explain('rating')}
        >
          <Text size={rank ? 40 : 28} bold style={styles.number}>
            {formatRating(rating)}
          </Text>
          {shownChange != null && (
            <Text size={14} color="quiet">
              <Change value={shownChange} /> {t('home.sinceLast')}
            </Text>
          )}
        </Figure>
      </View>
      {pace && (
        <Figure
          label={joinFacts([
            t('pace.title'),
            againstText(t, paceRecord?.scale),
            pace.provisional && t('pace.provisional'),
          ])}
          onPress={() => explain('pace')}
        >
          <Text size={14} color="quiet" testID="home-pace">
            <Text size={28} bold>
              {formatPace(pace.percent)}
            </Text>{' '}
            {paceInWords(t, pace.percent)}
          </Text>
          {paceRecord?.change != null && (
            <Text size={14} color="quiet">
              <PaceChange from={pace.percent - paceRecord.change} to={pace.percent} />{' '}
              {t('home.sinceLast')}
            </Text>
          )}
        </Figure>
      )}
    </Card>
  );
}

function Figure(props: { label: string; onPress: () => void; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      onPress={props.onPress}
      style={({ pressed }) => [styles.figure, pressed && { backgroundColor: colors.pressed }]}
    >
      <Text size={14} color="quiet">
        {props.label}
      </Text>
      {props.children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  number: { letterSpacing: -0.5 },
});
