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

  const otherClasses = rating?.otherClasses ?? [];

  if (!rating || rating.opponents.length + otherClasses.length === 0) {
    return (
      <Card title={t('result.rating.title')} padded>
        <Text size={14} color="quiet">
          {t(`result.rating.none.${whyNone(detail)}`)}
        </Text>
      </Card>
    );
  }
  const places = t('result.rating.places', {
    expected: rating.expectedPlace.toFixed(1),
    place: formatOrdinal(rating.place),
  });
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
        subtitle={otherClasses.length > 0 ? t('result.rating.allClasses') : places}
        value={<Change value={Math.round(rating.after) - Math.round(rating.before)} size={20} />}
      />
      {otherClasses.map(({ classCode, change }) => (
        <Row
          key={classCode}
          title={<Text bold>{t('result.rating.otherClass', { classCode })}</Text>}
          value={<Change value={change} size={16} />}
        />
      ))}
      {otherClasses.length > 0 && (
        <Row
          title={<Text bold>{t('result.rating.thisClass', { classCode: detail.classCode })}</Text>}
          subtitle={places}
          value={<Change value={rating.change} size={16} />}
        />
      )}
      {rating.opponents.map(({ driverId, name, outcome, points, rating: theirs }, index) => (
        <Row
          key={index}
          title={t(`result.rating.${outcome}`, { name: name || t('result.noName') })}
          subtitle={t('result.rating.rated', { rating: formatRating(theirs) })}
          value={<Change value={points} />}
          {...(name !== '' && linkTo({ id: driverId }, onLeave))}
        />
      ))}
      {rating.others.count > 0 && (
        <Row
          title={t('result.rating.others', { count: rating.others.count })}
          value={<Change value={rating.others.points} />}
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
): 'live' | 'unrated' | 'timeOnly' | 'noTime' | 'noName' | 'secondEntry' | 'noPlace' | 'alone' {
  if (detail.event.status !== 'final') return 'live';
  if (!detail.event.rated) return 'unrated';
  if (!detail.counted) return 'timeOnly';
  if (detail.status !== 'finished') return 'noTime';
  if (detail.driverId === null) return 'noName';
  if (detail.secondEntry) return 'secondEntry';
  return detail.position === null ? 'noPlace' : 'alone';
}
