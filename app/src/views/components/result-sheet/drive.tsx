import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResultDetail } from '~/lib/api/profiles';
import { againstText, formatPace, paceInWords } from '~/lib/pace-text';
import { Card } from '../card';
import { FactRow } from '../fact-row';
import { PaceChange } from '../pace-change';
import { Row } from '../row';
import { Text } from '../text';

/** What was driven against what was expected, or why the result says nothing of pace. */
export function Drive({ detail }: { detail: ResultDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { drive, noDrive, classCode } = detail;
  if (!drive) {
    if (!noDrive) return null;
    return (
      <Card title={t('pace.title')} padded>
        <Text size={14} color="quiet">
          {t(`pace.drive.none.${noDrive}`, { classCode })}
        </Text>
      </Card>
    );
  }

  const { driven, expected } = drive;
  return (
    <Card title={t('pace.title')} testID="drive">
      <FactRow
        label={t('pace.drive.driven')}
        note={[paceInWords(t, driven), againstText(t, drive.scale)].filter(Boolean).join('\n')}
        value={
          <Text size={20} bold color="accent">
            {formatPace(driven)}
          </Text>
        }
      />
      {expected === null ? (
        <Row title={t('pace.drive.expected')} subtitle={t('pace.drive.first')} value="–" />
      ) : (
        <Row
          title={t('pace.drive.expected')}
          subtitle={<PaceChange isVerdict from={expected} to={driven} />}
          value={formatPace(expected)}
        />
      )}
      <Row
        title={t('pace.drive.after')}
        subtitle={expected === null ? t('pace.firstPace') : undefined}
        value={formatPace(drive.paceAfter)}
      />
      <Row
        title={t('pace.drive.field')}
        subtitle={t('pace.drive.fieldNote', { quickest: formatPace(drive.quickestPace) })}
        value={formatPace(drive.fieldPace)}
      />
    </Card>
  );
}
