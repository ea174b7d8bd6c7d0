import { foldedWords } from '@autocross/rules/fold';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './empty-state';
import { Icon } from './icon';
import { List } from './list';
import { Row } from './row';
import { HeaderSearch } from './search-field';
import { Sheet } from './sheet';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  /** A second line, which the search also reads. */
  detail?: string;
  /** A figure at the right. */
  figure?: string;
}

interface Choice<Value> {
  options: readonly PickerOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
  /** Above the options. */
  header?: ReactNode;
}

interface Props<Value> extends Choice<Value> {
  visible: boolean;
  title: string;
  footer?: ReactNode;
}

const fold = (text: string): string => foldedWords(text).join(' ');

/** A short list stays by the thumb. A long one is searched, and needs a tall sheet. */
export const isLongList = (options: readonly unknown[]): boolean => options.length > 10;

/** Chooses one option and closes. */
export function PickerSheet<Value>(props: Props<Value>): ReactElement {
  const { visible, title, options, footer, onClose } = props;
  return (
    <Sheet flush tall={isLongList(options)} visible={visible} title={title} onClose={onClose}>
      <PickerOptions {...props} />
      {footer}
    </Sheet>
  );
}

/** The picker without its sheet, for a sheet that shows other things too. */
export function PickerOptions<Value>(props: Choice<Value>): ReactElement {
  if (isLongList(props.options)) return <SearchedOptions {...props} />;
  return (
    <>
      {props.header}
      {props.options.map(option => (
        <OptionRow key={String(option.value)} {...props} option={option} />
      ))}
    </>
  );
}

function SearchedOptions<Value>(props: Choice<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      <HeaderSearch label={t('common.search')} value={query} onChangeText={setQuery} />
      {props.header}
      <List
        key={query}
        data={matching(props.options, query)}
        keyExtractor={option => String(option.value)}
        ListEmptyComponent={<EmptyState icon="search" title={t('common.noMatch', { query })} />}
        renderItem={({ item }) => <OptionRow {...props} option={item} />}
      />
    </>
  );
}

function OptionRow<Value>(props: Choice<Value> & { option: PickerOption<Value> }): ReactElement {
  const { option, value, onChange, onClose } = props;
  const { t } = useTranslation();
  const isChosen = option.value === value;
  return (
    <Row
      title={option.label}
      subtitle={option.detail}
      value={option.figure}
      tinted={isChosen}
      right={isChosen && <Icon name="checkmark" color="accent" label={t('common.selected')} />}
      onPress={() => {
        onChange(option.value);
        onClose();
      }}
    />
  );
}

/** Labels that start with the query come first, so that "ST" finds STX before "A Street". */
function matching<Value>(
  options: readonly PickerOption<Value>[],
  query: string,
): PickerOption<Value>[] {
  const wanted = fold(query);
  const starts = (option: PickerOption<Value>): boolean => fold(option.label).startsWith(wanted);
  const found = options.filter(({ label, detail = '' }) =>
    fold(`${label} ${detail}`).includes(wanted),
  );
  return [...found.filter(starts), ...found.filter(option => !starts(option))];
}
