import { foldedWords } from '@autocross/rules/fold';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { api, byId, client } from '../../api/client';
import type { Event, Result } from '../../api/types';
import { useFilters } from '../../lib/use-filters';
import { ConfirmButton } from '../../parts/action-button';
import { DialogButton } from '../../parts/dialog';
import { SearchField } from '../../parts/filters';
import { Select } from '../../parts/form';
import { LoadedList } from '../../parts/loaded';
import { resultColumns } from '../../parts/result-columns';
import { Table } from '../../parts/table';
import { CorrectButton, ResultForm } from './result-form';

const LIVE_REFRESH_MS = 15_000;

async function remove({ id, driverName }: Result): Promise<string> {
  await client.DELETE('/operator/results/{id}', byId(id));
  return `The result of ${driverName} is removed.`;
}

function Actions({ result }: { result: Result }): ReactNode {
  const { driverName, classCode } = result;
  return (
    <>
      <CorrectButton result={result} look="link" />
      <ConfirmButton
        label="Remove"
        about={`${driverName}, ${classCode}`}
        look="link"
        question={`Remove ${driverName} from ${classCode}?`}
        onPress={() => remove(result)}
      >
        The class will be placed again. You can undo this under Edits.
      </ConfirmButton>
    </>
  );
}

export function Results({ event }: { event: Event }): ReactNode {
  const { get, set } = useFilters();
  const query = api.useQuery('get', '/events/{id}/results', byId(event.id), {
    refetchInterval: event.status === 'live' && LIVE_REFRESH_MS,
  });
  const edits = api.useQuery('get', '/operator/edits', {
    params: { query: { eventId: event.id } },
  });
  const edited = new Set(edits.data?.items.map(({ resultId }) => resultId));
  const codes = [...new Set(query.data?.items.map(({ classCode }) => classCode))];
  const code = codes.find(each => each === get('class'));
  const words = foldedWords(get('q') ?? '');

  function isWanted({ classCode, driverName, number, car }: Result): boolean {
    const text = foldedWords(`${driverName} ${number} ${car}`).join(' ');
    return (!code || classCode === code) && words.every(word => text.includes(word));
  }
  const driver = ({ id, driverId, driverName }: Result): ReactNode => (
    <>
      {driverId ? <Link href={`/drivers/${driverId}`}>{driverName}</Link> : 'No name'}{' '}
      {edited.has(id) && <span className="tag replaced">Edited</span>}
    </>
  );

  return (
    <>
      <div className="heading">
        <div className="row">
          <SearchField
            label="Find a driver, number or car"
            text={get('q')}
            onSearch={text => set('q', text)}
          />
          <Select
            label="Class"
            none="All"
            choices={codes.map(each => [each, each] as const)}
            value={code ?? ''}
            onChange={({ target }) => set('class', target.value)}
          />
        </div>
        <DialogButton label="Add a result" title="Add a result">
          <ResultForm eventId={event.id} />
        </DialogButton>
      </div>
      <LoadedList query={query} empty="This event has no results.">
        {results =>
          results.some(isWanted) ? (
            <Table
              label="Results"
              rows={results.filter(isWanted)}
              headingOf={({ classCode }) => classCode}
              columns={[
                ...resultColumns(driver),
                { title: 'Actions', kind: 'actions', cell: result => <Actions result={result} /> },
              ]}
            />
          ) : (
            <p className="empty">No result matches. Try fewer words, or all classes.</p>
          )
        }
      </LoadedList>
    </>
  );
}
