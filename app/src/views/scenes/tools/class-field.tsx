import { formatIndex } from '@autocross/rules/pax';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IndexedClass } from '~/hooks/use-class-table';
import { PickerSheet } from '~/views/components/picker-sheet';
import { SelectField } from '~/views/components/select-field';
import { OwnClasses } from './own-classes';

interface Props {
  label: string;
  spokenLabel: string;
  classes: IndexedClass[];
  value: string;
  onChange: (classId: string) => void;
}

export function ClassField({ classes, value, onChange, ...labels }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = classes.find(({ id }) => id === value);
  const choose = (classId: string): void => {
    onChange(classId);
    setOpen(false);
  };
  return (
    <>
      <SelectField
        {...labels}
        value={chosen && `${chosen.classCode} · ${formatIndex(chosen.index)}`}
        placeholder={t('tools.chooseClass')}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        visible={open}
        title={t('tools.chooseClass')}
        options={classes.map(({ id, classCode, name, index }) => ({
          value: id,
          label: classCode,
          detail: name,
          figure: formatIndex(index),
        }))}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
        footer={<OwnClasses onAdded={choose} />}
      />
    </>
  );
}
