import { type ReactNode, useEffect, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { api } from '../api/client';
import { useMe } from '../api/me';
import { useFilters } from '../lib/use-filters';
import { Field, Select } from './form';
import { goToTop } from './page';

export function SearchField({
  label,
  text,
  onSearch,
}: {
  label: string;
  text?: string;
  onSearch: (text: string) => void;
}): ReactNode {
  const search = useDebouncedCallback(onSearch, 200);
  const input = useRef<HTMLInputElement>(null);
  useEffect(() => {
    if (document.activeElement !== input.current) input.current!.value = text ?? '';
  }, [text]);
  return (
    <Field
      label={label}
      ref={input}
      type="search"
      size={32}
      maxLength={200}
      defaultValue={text}
      onChange={({ target }) => search(target.value.trim())}
    />
  );
}

/** Sets the filters `club` and `season`. A club's operator has no other club to choose. */
export function ClubAndSeason(): ReactNode {
  const filters = useFilters();
  const { club } = useMe();
  const { data } = api.useQuery('get', '/events/filters');
  const select = (
    label: string,
    name: string,
    values: readonly (string | number)[] = [],
  ): ReactNode => (
    <Select
      label={label}
      none="All"
      choices={values.map(value => [String(value), String(value)] as const)}
      value={filters.get(name) ?? ''}
      onChange={({ target }) => filters.set(name, target.value)}
    />
  );
  return (
    <>
      {club === null && select('Club', 'club', data?.regions)}
      {select('Season', 'season', data?.years)}
    </>
  );
}

export function Pager({ total, size }: { total: number | undefined; size: number }): ReactNode {
  const { offset, set } = useFilters();
  const isPastEnd = total !== undefined && offset > 0 && offset >= total;
  useEffect(() => {
    // As when the last page's last item has been dealt with.
    if (isPastEnd) set('offset', String(Math.max(0, Math.ceil(total / size) - 1) * size));
  });
  if (!total || total <= size) return null;
  const turn = (label: string, to: number): ReactNode => (
    <button
      type="button"
      disabled={to <= -size || to >= total}
      onClick={() => {
        set('offset', String(Math.max(0, to)));
        goToTop();
      }}
    >
      {label}
    </button>
  );
  return (
    <div className="row">
      {turn('Previous', offset - size)}
      {turn('Next', offset + size)}
      <span className="quiet">
        {offset + 1} to {Math.min(total, offset + size)} of {total.toLocaleString('en-US')}
      </span>
    </div>
  );
}
