import { MAX_CONES } from '@autocross/rules/time';
import { type ChangeEvent, type ReactNode, useState } from 'react';
import { byId, client } from '../../api/client';
import type { Result } from '../../api/types';
import { RESULT_STATUS_LABELS, RUN_STATUS_LABELS } from '../../lib/words';
import { type ButtonProps, DialogButton } from '../../parts/dialog';
import { Field, Form, Options, Select } from '../../parts/form';
import {
  changeBetween,
  fieldsOf,
  newRun,
  type ResultFields,
  type RunFields,
} from './result-change';

interface Binding {
  value: string;
  onChange: (event: ChangeEvent<HTMLInputElement | HTMLSelectElement>) => void;
}

function RunRows({
  runs,
  onChange,
}: {
  runs: RunFields[];
  onChange: (runs: RunFields[]) => void;
}): ReactNode {
  const bind = (
    at: number,
    name: keyof RunFields,
    label: string,
  ): Binding & { 'aria-label': string } => ({
    'aria-label': `Run ${at + 1} ${label}`,
    value: runs[at]![name],
    onChange: ({ target }) => onChange(runs.with(at, { ...runs[at]!, [name]: target.value })),
  });
  return (
    <div className="run-rows">
      <table>
        <thead>
          <tr>
            {['Run', 'Time, without cones', 'Cones', 'Status', 'Course'].map(title => (
              <th key={title} scope="col">
                {title}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {runs.map((_run, at) => (
            <tr key={at}>
              <td>{at + 1}</td>
              <td>
                <input
                  inputMode="decimal"
                  autoComplete="off"
                  size={9}
                  {...bind(at, 'raw', 'time')}
                />
              </td>
              <td>
                <input type="number" min={0} max={MAX_CONES} {...bind(at, 'cones', 'cones')} />
              </td>
              <td>
                <select {...bind(at, 'status', 'status')}>
                  <Options of={RUN_STATUS_LABELS} />
                </select>
              </td>
              <td>
                <input type="number" min={1} max={99} required {...bind(at, 'course', 'course')} />
              </td>
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

/** Corrects a result or, given none, adds one to the event. */
export function ResultForm({ eventId, result }: { eventId: string; result?: Result }): ReactNode {
  // Not from the latest result: a live file may change it while this is open.
  const [before] = useState(() => fieldsOf(result));
  const [fields, setFields] = useState(result ? before : { ...before, runs: [newRun()] });
  const { runs } = fields;
  const bind = (name: Exclude<keyof ResultFields, 'runs'>): Binding => ({
    value: fields[name],
    onChange: ({ target }) => setFields({ ...fields, [name]: target.value }),
  });

  async function save(): Promise<string> {
    const change = changeBetween(before, fields);
    if (!Object.keys(change).length) throw new Error('Nothing has been changed.');
    const { name, classCode } = fields;
    const { data } = await (result
      ? client.PATCH('/operator/results/{id}', { ...byId(result.id), body: change })
      : client.POST('/operator/events/{id}/results', {
          ...byId(eventId),
          body: { ...change, name, classCode },
        }));
    return [
      `${data!.edit.subject} is saved, and the class is placed again.`,
      ...data!.warnings,
    ].join(' ');
  }

  return (
    <Form label="Save" onSend={save}>
      <div className="row">
        <Field label="Driver" required={!result} size={24} {...bind('name')} />
        <Field label="Class" required size={6} {...bind('classCode')} />
        <Field label="Car's own class" placeholder="The same" size={6} {...bind('carClass')} />
      </div>
      <div className="row">
        <Field label="Car" size={24} {...bind('car')} />
        <Field label="Number" size={6} {...bind('number')} />
        <Select
          label="Result"
          choices={RESULT_STATUS_LABELS}
          none={result ? undefined : 'From the runs'}
          {...bind('status')}
        />
      </div>
      {runs.length > 0 && (
        <RunRows runs={runs} onChange={changed => setFields({ ...fields, runs: changed })} />
      )}
      <div className="row">
        <button
          type="button"
          onClick={() => setFields({ ...fields, runs: [...runs, newRun(runs.at(-1)?.course)] })}
        >
          Add a run
        </button>
      </div>
      <Field
        label="Total"
        inputMode="decimal"
        hint={`With cones, without the index.${runs.length ? ' Leave it as it is, and it follows the runs.' : ''}`}
        {...bind('time')}
      />
    </Form>
  );
}

export function CorrectButton({
  result,
  look,
}: { result: Result } & Pick<ButtonProps, 'look'>): ReactNode {
  const about = `${result.driverName}, ${result.classCode}`;
  return (
    <DialogButton label="Correct" about={about} look={look} title={`Correct ${about}`}>
      <ResultForm eventId={result.eventId} result={result} />
    </DialogButton>
  );
}
