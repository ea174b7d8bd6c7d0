import { formatIndex, paxMs } from '@autocross/rules/pax';
import { CONE_MS } from '@autocross/rules/run';
import { formatTime, toSeconds } from '@autocross/rules/time';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { FactRow } from '~/views/components/fact-row';
import { Text } from '~/views/components/text';
import { AllClasses } from './all-classes';
import { RunFields } from './run-fields';
import { enteredRun, type ToolProps } from './tools-form';

const NO_FIGURE = '–';

export function Calculator({ control, classes }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const { timeMs, cones, chosen } = enteredRun(useWatch({ control, name: 'a' }), classes);
  const run = timeMs !== null && chosen ? { timeMs, index: chosen.index } : null;
  const prompt = t(timeMs === null ? 'tools.prompt' : 'tools.promptClass');
  const conesAdded = t('tools.conesAdded', { count: cones, seconds: toSeconds(cones * CONE_MS) });

  return (
    <>
      <RunFields control={control} classes={classes} name="a" />
      <Card>
        <FactRow
          testID="penalised-time"
          label={t('tools.penalised')}
          note={cones > 0 ? conesAdded : undefined}
          value={timeMs === null ? NO_FIGURE : formatTime(timeMs)}
        />
        <FactRow
          testID="pax-time"
          label={t('tools.pax')}
          note={run ? `${formatTime(run.timeMs)} × ${formatIndex(run.index)}` : prompt}
          value={
            <Text aria-live="polite" size={28} bold color="accent">
              {run ? formatTime(paxMs(run.timeMs, run.index)) : NO_FIGURE}
            </Text>
          }
        />
      </Card>
      <Button
        variant="secondary"
        icon={showsAll ? 'chevron-up' : 'chevron-down'}
        label={t(showsAll ? 'tools.hideAllClasses' : 'tools.allClasses')}
        onPress={() => setShowsAll(!showsAll)}
      />
      {showsAll && <AllClasses control={control} classes={classes} run={run} chosen={chosen} />}
    </>
  );
}
