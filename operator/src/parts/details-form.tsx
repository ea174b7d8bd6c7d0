import { type ReactNode, useState } from 'react';
import { useMe } from '../api/me';
import type { Details, Event } from '../api/types';
import type { Work } from '../lib/use-action';
import { LEVEL_LABELS } from '../lib/words';
import { ClubField } from './club-field';
import { Field, Form, Select, typed } from './form';

interface Props {
  /** What the fields start with. One that is missing is left to the file. */
  details: Partial<Pick<Event, keyof Details>>;
  /** Leaves out what no two events share. */
  forMany?: boolean;
  /** Gets the fields that were changed. One that was emptied, and is optional, is undefined. */
  onSave: Work<Details>;
}

const TEXTS = ['name', 'date', 'region', 'locationName'] as const;

function changedDetails(form: FormData, details: Props['details'], forMany?: boolean): Details {
  const changed: Record<string, unknown> = {};
  for (const name of [...TEXTS, 'level', 'status', 'rated'] as const) {
    const text = typed(form, name);
    if (!form.has(name) || text === String(details[name] ?? '')) continue;
    changed[name] = forMany && !text ? undefined : name === 'rated' ? text === 'true' : text;
  }
  return changed;
}

export function DetailsForm({ details: latest, forMany, onSave }: Props): ReactNode {
  // Against later ones, a field that was left alone would undo someone else's change.
  const [details] = useState(latest);
  const { club } = useMe();
  const unsaid = (value: unknown): string | undefined =>
    forMany || value === undefined ? 'As the file says' : undefined;
  return (
    <Form label="Save" onSend={form => onSave(changedDetails(form, details, forMany))}>
      {!forMany && (
        <div className="row">
          <Field label="Name" name="name" defaultValue={details.name} required size={36} />
          <Field label="Date" name="date" type="date" defaultValue={details.date} required />
        </div>
      )}
      <div className="row">
        {club === null && <ClubField name="region" defaultValue={details.region} />}
        <Field label="Location" name="locationName" defaultValue={details.locationName} />
      </div>
      <div className="row">
        <Select
          label="Level"
          name="level"
          choices={LEVEL_LABELS}
          none={unsaid(details.level)}
          defaultValue={details.level}
        />
        <Select
          label="Counts for ratings"
          name="rated"
          choices={{ true: 'Yes', false: 'No, it is practice' }}
          none={unsaid(details.rated)}
          defaultValue={details.rated?.toString()}
        />
        {details.status !== 'scheduled' && (
          <Select
            label="Results are"
            name="status"
            choices={{ live: 'Live', final: 'Final' }}
            none={unsaid(details.status)}
            defaultValue={details.status}
          />
        )}
      </div>
    </Form>
  );
}
