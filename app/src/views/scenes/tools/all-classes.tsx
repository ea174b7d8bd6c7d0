import { equivalentRawMs, formatIndex, type IndexedTime } from '@autocross/rules/pax';
import { formatTime } from '@autocross/rules/time';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { IndexedClass } from '~/hooks/use-class-table';
import { typedCones } from '~/lib/typed-run';
import { Card } from '~/views/components/card';
import { Row } from '~/views/components/row';
import { FormField } from '~/views/components/text-field';
import { checkCones, type ToolProps } from './tools-form';

interface Props extends ToolProps {
  run: IndexedTime | null;
  chosen: IndexedClass | undefined;
}

export function AllClasses({ control, classes, run, chosen }: Props): ReactElement {
  const { t } = useTranslation();
  const cones = typedCones(useWatch({ control, name: 'otherCones' }));

  function timeAt(index: number): string | undefined {
    if (!run || cones === null) return undefined;
    const rawMs = equivalentRawMs(run, index, cones);
    return rawMs === null ? t('tools.unreachable') : formatTime(rawMs);
  }

  return (
    <>
      <FormField
        control={control}
        name="otherCones"
        label={t('tools.otherCones')}
        keypad="whole"
        placeholder="0"
        validate={checkCones}
      />
      <Card title={t('tools.equivalents')}>
        {classes.map(({ id, classCode, name, index }) => (
          <Row
            key={id}
            testID={`equivalent-${classCode}`}
            title={classCode}
            subtitle={name}
            value={timeAt(index)}
            subvalue={formatIndex(index)}
            tinted={id === chosen?.id}
          />
        ))}
      </Card>
    </>
  );
}
