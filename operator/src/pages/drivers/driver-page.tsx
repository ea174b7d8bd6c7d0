import { joinFacts } from '@autocross/rules/words';
import { type ReactNode, use, useState } from 'react';
import { Link, useParams } from 'wouter';
import { api, byId } from '../../api/client';
import type { Dossier, Reply } from '../../api/types';
import { day } from '../../lib/words';
import { ConfirmButton } from '../../parts/action-button';
import { CloseDialog, DialogButton } from '../../parts/dialog';
import { Field, Form, typed } from '../../parts/form';
import { Loaded } from '../../parts/loaded';
import { Page, Section } from '../../parts/page';
import { Table } from '../../parts/table';
import { Dossiers, driverName } from './dossiers';
import { DriverFinder } from './driver-finder';
import { rule, Rulings } from './rulings';

type Driver = Reply<'get', '/operator/drivers/{id}'>;

function MergeForm({ driver }: { driver: Dossier }): ReactNode {
  const close = use(CloseDialog)!;
  const [text, setText] = useState(driverName(driver).split(' ').at(-1)!);
  const [other, setOther] = useState<Dossier>();
  if (other) {
    const merge = async (): Promise<string> =>
      (await rule({ kind: 'merge', driverId: driver.id, otherId: other.id })).done;
    return (
      <Form label="Merge" onSend={merge}>
        <Dossiers drivers={[driver, other]} />
      </Form>
    );
  }
  const choose = (found: Dossier): ReactNode =>
    found.id === driver.id ? (
      'This driver'
    ) : (
      <button
        type="button"
        className="link"
        aria-label={`Choose: ${driverName(found)}`}
        onClick={() => setOther(found)}
      >
        Choose
      </button>
    );
  return (
    <>
      <DriverFinder text={text} onSearch={setText} action={choose} />
      <div className="row">
        <button type="button" onClick={close}>
          Cancel
        </button>
      </div>
    </>
  );
}

function Actions({ driver }: { driver: Dossier }): ReactNode {
  const { id: driverId, hidden } = driver;
  const name = driverName(driver);
  return (
    <div className="row">
      <DialogButton label="Merge with…" title={`Who else is ${name}?`}>
        <MergeForm driver={driver} />
      </DialogButton>
      <DialogButton label="Rename" title={`Rename ${name}`}>
        <Form
          label="Save"
          onSend={async form =>
            (await rule({ kind: 'rename', driverId, name: typed(form, 'name') })).done
          }
        >
          <Field label="Name to show" name="name" defaultValue={name} required />
        </Form>
      </DialogButton>
      {!hidden && (
        <ConfirmButton
          label="Hide"
          question={`Hide ${name}?`}
          onPress={async () => (await rule({ kind: 'hide', driverId })).done}
        >
          Their name will be withheld from search, rankings and every result. Their times and places
          stay.
        </ConfirmButton>
      )}
    </div>
  );
}

function SplitForm({ driver: { id: driverId, results } }: { driver: Driver }): ReactNode {
  async function split(form: FormData): Promise<string> {
    const resultIds = form.getAll('result').map(String);
    if (!resultIds.length) throw new Error("Tick the results that are someone else's.");
    return (await rule({ kind: 'split', driverId, resultIds })).done;
  }
  const table = (
    <Table
      label="Results as printed"
      rows={results.toReversed()}
      columns={[
        results.length > 1 && {
          title: 'Split',
          cell: ({ id, eventName, classCode, date }) => (
            <input
              type="checkbox"
              name="result"
              value={id}
              aria-label={joinFacts([eventName, day(date), classCode])}
            />
          ),
        },
        { title: 'Date', kind: 'unbroken', cell: ({ date }) => day(date) },
        { title: 'Event', cell: ({ eventName }) => eventName },
        { title: 'Class', cell: ({ classCode }) => classCode },
        { title: 'Car', cell: ({ car }) => car },
        {
          title: 'Printed as',
          cell: ({ name, town, region, memberNumber }) =>
            joinFacts([name, town, region, memberNumber]),
        },
      ]}
    />
  );
  return results.length > 1 ? (
    <Form label="Split the ticked results off, as another driver" onSend={split}>
      {table}
    </Form>
  ) : (
    table
  );
}

export function DriverPage(): ReactNode {
  const { id } = useParams<{ id: string }>();
  const query = api.useQuery('get', '/operator/drivers/{id}', byId(id));
  const { data } = query;
  return (
    <Page title={data ? driverName(data) : 'Driver'} actions={data && <Actions driver={data} />}>
      <Loaded query={query}>
        {driver => (
          <>
            <p>
              {driver.hidden ? (
                'This name is hidden from everyone but operators.'
              ) : (
                <a href={`/drivers/${driver.id}`}>See the profile</a>
              )}
            </p>
            <div className="card">
              <Dossiers drivers={[driver]} unnamed />
            </div>
            <Section title="Rulings">
              <Rulings driverId={driver.id} />
            </Section>
            <Section title="Results">
              <SplitForm driver={driver} />
            </Section>
          </>
        )}
      </Loaded>
      {query.isError && <Link href="/drivers/find">Find a driver</Link>}
    </Page>
  );
}
