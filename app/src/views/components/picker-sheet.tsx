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

interface Props<Value> {
  visible: boolean;
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
  /** Above and under the options. */
  header?: ReactNode;
  footer?: ReactNode;
}

const SEARCH_ABOVE = 10;

const fold = (text: string): string => foldedWords(text).join(' ');

/** Chooses one option and closes. A short list stays by the thumb, and a long one is searched. */
export function PickerSheet<Value>(props: Props<Value>): ReactElement {
  const { visible, title, options, header, footer, onClose } = props;
  const isLong = options.length > SEARCH_ABOVE;
  return (
    <Sheet flush tall={isLong} visible={visible} title={title} onClose={onClose}>
      {isLong ? (
        <SearchedOptions {...props} />
      ) : (
        <>
          {header}
          {options.map(option => (
            <OptionRow key={String(option.value)} {...props} option={option} />
          ))}
        </>
      )}
      {footer}
    </Sheet>
  );
}

function SearchedOptions<Value>(props: Props<Value>): ReactElement {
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

function OptionRow<Value>(props: Props<Value> & { option: PickerOption<Value> }): ReactElement {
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
