import { headToHead } from '@autocross/rules/pax';
import { formatTime } from '@autocross/rules/time';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '~/hooks/use-announcement';
import { Card } from '~/views/components/card';
import { FactRow } from '~/views/components/fact-row';
import { Row } from '~/views/components/row';
import { Text } from '~/views/components/text';
import { RunFields } from './run-fields';
import { enteredRun, type ToolProps } from './tools-form';

const SIDES = ['a', 'b'] as const;
const TITLES = { a: 'tools.runA', b: 'tools.runB' } as const;

export function HeadToHead(props: ToolProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {SIDES.map(side => (
        <RunFields key={side} {...props} name={side} title={t(TITLES[side])} />
      ))}
      <Verdict {...props} />
    </>
  );
}

function Verdict({ control, classes }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const [a, b] = useWatch({ control, name: SIDES })
    .map(text => enteredRun(text, classes))
    .map(({ timeMs, chosen }) => timeMs !== null && chosen && { timeMs, index: chosen.index });
  const outcome = a && b && headToHead(a, b);
  const winner = outcome && outcome.winner;
  const verdict = winner ? t('tools.wins', { run: t(TITLES[winner]) }) : t('tools.tie');
  useAnnouncement(outcome ? verdict : '');
  if (!outcome) {
    return (
      <Card padded>
        <Text color="quiet" align="center">
          {t('tools.promptBoth')}
        </Text>
      </Card>
    );
  }

  const { paxMs, marginMs, marginPercent } = outcome;
  const margin = { seconds: formatTime(marginMs), percent: marginPercent.toFixed(2) };
  return (
    <Card>
      <Row
        tinted
        testID="verdict"
        title={
          <View aria-live="polite">
            <Text heading size={20}>
              {verdict}
            </Text>
          </View>
        }
        subtitle={winner && t('tools.margin', margin)}
      />
      {SIDES.map(side => (
        <FactRow
          key={side}
          testID={`pax-time-${side}`}
          label={t('tools.paxOf', { run: t(TITLES[side]) })}
          value={formatTime(paxMs[side])}
        />
      ))}
    </Card>
  );
}
