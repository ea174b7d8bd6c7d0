import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDriverLink } from '~/hooks/use-driver-link';
import type { ResultDetail } from '~/lib/api/profiles';
import { formatOrdinal, formatRating } from '~/lib/format';
import { Card } from '../card';
import { Change } from '../change';
import { LinkRow } from '../link-row';
import { Row } from '../row';
import { Text } from '../text';

interface Props {
  detail: ResultDetail;
  onLeave: () => void;
}

/** The change, and the parts that add up to it. */
export function RatingChange({ detail, onLeave }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkTo = useDriverLink();
  const { rating } = detail;

  if (!rating || rating.opponents.length === 0) {
    return (
      <Card title={t('result.rating.title')} padded>
        <Text size={14} color="quiet">
          {t(`result.rating.none.${whyNone(detail)}`)}
        </Text>
      </Card>
    );
  }
  return (
    <Card title={t('result.rating.title')} testID="rating-change">
      <Row
        title={
          <Text bold>
            {t('result.rating.fromTo', {
              before: formatRating(rating.before),
              after: formatRating(rating.after),
            })}
          </Text>
        }
        subtitle={t('result.rating.places', {
          expected: rating.expectedPlace.toFixed(1),
          place: formatOrdinal(rating.place),
        })}
        value={<Change value={rating.change} decimals={1} size={20} />}
      />
      {rating.opponents.map(({ driverId, name, outcome, points, rating: theirs }, index) => (
        <Row
          key={index}
          title={t(`result.rating.${outcome}`, { name: name || t('result.noName') })}
          subtitle={t('result.rating.rated', { rating: formatRating(theirs) })}
          value={<Change value={points} decimals={1} />}
          {...(name !== '' && linkTo({ id: driverId }, onLeave))}
        />
      ))}
      {rating.others.count > 0 && (
        <Row
          title={t('result.rating.others', { count: rating.others.count })}
          value={<Change value={rating.others.points} decimals={1} />}
        />
      )}
      <LinkRow
        label={t('titles.HowRatingsWork')}
        onPress={() => {
          onLeave();
          navigation.navigate('HowRatingsWork');
        }}
      />
    </Card>
  );
}

function whyNone(
  detail: ResultDetail,
): 'live' | 'unrated' | 'timeOnly' | 'noTime' | 'noName' | 'alone' {
  if (detail.event.status !== 'final') return 'live';
  if (!detail.event.rated) return 'unrated';
  if (!detail.counted) return 'timeOnly';
  if (detail.status !== 'finished') return 'noTime';
  return detail.driverId === null ? 'noName' : 'alone';
}
