import { parseDecimal } from '@autocross/rules/decimal';
import { formatIndex, isIndex, MAX_INDEX, MIN_INDEX } from '@autocross/rules/pax';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ownClassId } from '~/hooks/use-class-table';
import { addOwnClass, removeOwnClass, useToolsStore } from '~/store/tools';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { FieldRow } from '~/views/components/field-row';
import { IconButton } from '~/views/components/icon-button';
import { Row } from '~/views/components/row';
import { FormField } from '~/views/components/text-field';

interface Props {
  onAdded: (classId: string) => void;
}

/** Where classes that the index lacks are added and removed. */
export function OwnClasses({ onAdded }: Props): ReactElement {
  const { t } = useTranslation();
  const ownClasses = useToolsStore(tools => tools.ownClasses);
  return (
    <>
      <NewClassForm onAdded={onAdded} />
      {ownClasses.length > 0 && (
        <Card>
          {ownClasses.map(({ classCode, index }) => (
            <Row
              key={classCode}
              title={classCode}
              value={formatIndex(index)}
              right={
                <IconButton
                  icon="trash-outline"
                  label={t('tools.own.remove', { code: classCode })}
                  onPress={() => removeOwnClass(classCode)}
                />
              }
            />
          ))}
        </Card>
      )}
    </>
  );
}

const LIMITS = { min: formatIndex(MIN_INDEX), max: formatIndex(MAX_INDEX) };

function NewClassForm({ onAdded }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { code: '', index: '' } });
  const add = handleSubmit(({ code, index }) => {
    const classCode = code.trim().toUpperCase();
    addOwnClass({ classCode, index: parseDecimal(index)! });
    onAdded(ownClassId(classCode));
  });
  return (
    <>
      <FieldRow>
        <FormField
          control={control}
          name="code"
          label={t('tools.own.code')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={20}
          validate={text => text.trim() !== '' || t('tools.own.noCode')}
        />
        <FormField
          control={control}
          name="index"
          label={t('tools.own.index')}
          hint={t('tools.own.indexHint', LIMITS)}
          keypad="decimal"
          validate={text => isIndex(parseDecimal(text) ?? 0) || t('tools.own.badIndex', LIMITS)}
          onSubmitEditing={() => void add()}
        />
      </FieldRow>
      <Button label={t('tools.own.add')} onPress={add} />
    </>
  );
}
