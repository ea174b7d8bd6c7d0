import { type ReactElement, useState } from 'react';
import { Chip } from './chip';
import { type PickerOption, PickerSheet } from './picker-sheet';

interface Props<Value> {
  title: string;
  /** Names the choice of no filter, such as "All regions". */
  anyLabel: string;
  options: readonly PickerOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A filter: a chip that shows the choice and opens a picker. */
export function PickerChip<Value>(props: Props<Value>): ReactElement {
  const { title, anyLabel, options, value, onChange } = props;
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  const label = value === undefined ? anyLabel : (chosen?.label ?? String(value));
  return (
    <>
      <Chip
        opens
        label={label}
        spokenLabel={`${title}: ${label}`}
        selected={value !== undefined}
        onPress={() => setOpen(true)}
      />
      <PickerSheet<Value | undefined>
        visible={open}
        title={title}
        options={[{ value: undefined, label: anyLabel }, ...options]}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
