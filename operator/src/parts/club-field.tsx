import { type ComponentProps, type ReactNode, useId } from 'react';
import { api } from '../api/client';
import { Field } from './form';

/** Suggests the clubs that have events, so that one club keeps one spelling. */
export function ClubField(input: ComponentProps<'input'> & { hint?: string }): ReactNode {
  const listId = useId();
  const { data } = api.useQuery('get', '/events/filters');
  return (
    <>
      <Field label="Club" list={listId} {...input} />
      <datalist id={listId}>
        {data?.regions.map(club => (
          <option key={club} value={club} />
        ))}
      </datalist>
    </>
  );
}
