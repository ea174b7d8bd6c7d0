import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Result } from '~/lib/api/events';
import type { ResultDetail } from '~/lib/api/profiles';
import { formatCount, formatOrdinal, formatSeconds, formatSigned } from '~/lib/format';
import { Card } from '../card';
import { FactRow } from '../fact-row';

interface Props {
  result: Result;
  detail: ResultDetail | undefined;
  onLeave: () => void;
}

export function Times({ result, detail, onLeave }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { time, paxTime, overallPosition, gap } = result;
  if (time === null && paxTime === null) return null;
  const gapToTrophy = detail?.gapToTrophy ?? 0;
  const gapNote = detail?.indexed ? t('result.onPax') : undefined;

  const overallRow = (table: 'pax' | 'raw', place: number | null, of: number): ReactNode =>
    !!place && (
      <FactRow
        label={t(`result.overall.${table}`)}
        value={t('result.placeOf', { place: formatOrdinal(place), of: formatCount(of) })}
        onPress={() => {
          onLeave();
          navigation.navigate('EventResults', {
            eventId: result.eventId,
            table,
            resultId: result.id,
          });
        }}
      />
    );

  return (
    <Card>
      {time !== null && <FactRow label={t('result.time')} value={formatSeconds(time)} />}
      {paxTime !== null && <FactRow label={t('result.pax')} value={formatSeconds(paxTime)} />}
      {detail && overallRow('pax', overallPosition, detail.overallFieldSize)}
      {detail && overallRow('raw', detail.rawPosition, detail.rawFieldSize)}
      {gap !== null && result.position !== 1 && (
        <FactRow label={t('result.gap')} note={gapNote} value={formatSigned(gap, 3)} />
      )}
      {gapToTrophy !== 0 && (
        <FactRow
          label={t(gapToTrophy > 0 ? 'result.gapToTrophy' : 'result.aheadOfTrophy')}
          note={gapNote}
          value={gapToTrophy > 0 ? formatSigned(gapToTrophy, 3) : formatSeconds(-gapToTrophy)}
        />
      )}
    </Card>
  );
}
