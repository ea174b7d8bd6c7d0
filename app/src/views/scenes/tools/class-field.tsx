import { formatIndex } from '@autocross/rules/pax';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IndexedClass } from '~/hooks/use-class-table';
import { space } from '~/lib/theme';
import { Button } from '~/views/components/button';
import { isLongList, PickerOptions } from '~/views/components/picker-sheet';
import { SelectField } from '~/views/components/select-field';
import { Sheet } from '~/views/components/sheet';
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
  const [page, setPage] = useState<'closed' | 'choosing' | 'adding'>('closed');
  const close = (): void => setPage('closed');
  const isAdding = page === 'adding';
  const chosen = classes.find(({ id }) => id === value);
  const choose = (classId: string): void => {
    onChange(classId);
    close();
  };
  return (
    <>
      <SelectField
        {...labels}
        value={chosen && `${chosen.classCode} · ${formatIndex(chosen.index)}`}
        placeholder={t('tools.chooseClass')}
        onPress={() => setPage('choosing')}
      />
      <Sheet
        visible={page !== 'closed'}
        title={t(isAdding ? 'tools.own.title' : 'tools.chooseClass')}
        flush={!isAdding}
        tall={!isAdding && isLongList(classes)}
        onClose={isAdding ? () => setPage('choosing') : close}
      >
        {isAdding ? (
          <OwnClasses onAdded={choose} />
        ) : (
          <>
            <PickerOptions
              options={classes.map(({ id, classCode, name, index }) => ({
                value: id,
                label: classCode,
                detail: name,
                figure: formatIndex(index),
              }))}
              value={value}
              onChange={onChange}
              onClose={close}
            />
            <Button
              variant="secondary"
              icon="add"
              label={t('tools.own.open')}
              onPress={() => setPage('adding')}
              style={{ margin: space.md }}
            />
          </>
        )}
      </Sheet>
    </>
  );
}
