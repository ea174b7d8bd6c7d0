import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '~/views/components/card';
import { FieldRow } from '~/views/components/field-row';
import { FormField } from '~/views/components/text-field';
import { ClassField } from './class-field';
import { checkCones, checkRawTime, type ToolProps } from './tools-form';

interface Props extends ToolProps {
  name: 'a' | 'b';
  title?: string;
}

export function RunFields({ control, classes, name, title }: Props): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: `${name}.classId` });
  const labelled = (label: string): { label: string; spokenLabel: string } => ({
    label,
    spokenLabel: title ? t('tools.ofRun', { run: title, label }) : label,
  });
  return (
    <Card padded title={title}>
      <FieldRow>
        <FormField
          {...labelled(t('tools.rawTime'))}
          control={control}
          name={`${name}.rawTime`}
          keypad="decimal"
          validate={checkRawTime}
        />
        <FormField
          {...labelled(t('tools.cones'))}
          control={control}
          name={`${name}.cones`}
          keypad="whole"
          placeholder="0"
          validate={checkCones}
        />
      </FieldRow>
      <ClassField
        {...labelled(t('tools.class'))}
        classes={classes}
        value={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
}
