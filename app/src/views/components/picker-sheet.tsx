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
  /** Stays in view under the options. */
  footer?: ReactNode;
}

const SEARCH_ABOVE = 10;

const fold = (text: string): string => foldedWords(text).join(' ');

/** Chooses one option and closes. A long list gets a search field. */
export function PickerSheet<Value>(props: Props<Value>): ReactElement {
  return (
    <Sheet tall visible={props.visible} title={props.title} onClose={props.onClose}>
      <Options {...props} />
      {props.footer}
    </Sheet>
  );
}

function Options<Value>({ options, value, onChange, onClose }: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      {options.length > SEARCH_ABOVE && (
        <HeaderSearch label={t('common.search')} value={query} onChangeText={setQuery} />
      )}
      <List
        key={query}
        data={matching(options, query)}
        extraData={value}
        keyExtractor={option => String(option.value)}
        ListEmptyComponent={<EmptyState icon="search" title={t('common.noMatch', { query })} />}
        renderItem={({ item }) => (
          <Row
            title={item.label}
            subtitle={item.detail}
            value={item.figure}
            tinted={item.value === value}
            right={
              item.value === value && (
                <Icon name="checkmark" color="accent" label={t('common.selected')} />
              )
            }
            onPress={() => {
              onChange(item.value);
              onClose();
            }}
          />
        )}
      />
    </>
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
