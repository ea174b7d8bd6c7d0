import { counted } from '@autocross/rules/words';
import { startOfToday } from 'date-fns/startOfToday';
import type { ReactNode } from 'react';
import { api, asUpload, client } from '../api/client';
import { useFilters } from '../lib/use-filters';
import { DialogButton } from '../parts/dialog';
import { Field, Form, Select, typed } from '../parts/form';
import { Loaded } from '../parts/loaded';
import { Page } from '../parts/page';
import { Table } from '../parts/table';

export function IndexPage(): ReactNode {
  const { get, set } = useFilters();
  const thisYear = startOfToday().getFullYear();
  const season = Number(get('season')) || thisYear;
  const query = api.useQuery('get', '/class-index', { params: { query: { season } } });
  const years = api.useQuery('get', '/events/filters').data?.years ?? [];
  const seasons = [...new Set([thisYear + 1, thisYear, season, ...years])].sort((a, b) => b - a);

  async function send(form: FormData): Promise<string> {
    const given = {
      season: Number(typed(form, 'season')) || undefined,
      replace: String(form.has('replace')),
    };
    const { data } = await client.POST('/operator/class-index', {
      params: { query: given },
      ...asUpload(form.get('file') as File),
    });
    const { classes, seasons: imported, eventsRescored } = data!;
    set('season', String(imported.at(-1)));
    return `${counted(classes, 'class', 'classes')} imported for ${imported.join(', ')}, and ${counted(eventsRescored, 'event')} scored again.`;
  }

  const upload = (
    <DialogButton label="Import a table" look="primary" title="Import an index table">
      <Form label="Import" onSend={send}>
        <Field
          label="CSV file"
          name="file"
          type="file"
          required
          hint="With the columns class and index. Its rows outrank the built-in table and your earlier files."
        />
        <Field
          label="Season"
          name="season"
          type="number"
          min={1900}
          max={2200}
          hint="For a file with no season column."
        />
        <div className="choices">
          <label>
            <input type="checkbox" name="replace" /> Drop the rows imported before for its seasons
          </label>
        </div>
      </Form>
    </DialogButton>
  );
  return (
    <Page title="Index tables" actions={upload}>
      <div className="row">
        <Select
          label="Season"
          choices={seasons.map(year => [String(year), String(year)] as const)}
          value={season}
          onChange={({ target }) => set('season', target.value)}
        />
      </div>
      <Loaded query={query}>
        {table => (
          <>
            <p className="quiet">
              {table.season === season
                ? 'A class with no index gets no PAX times.'
                : `${season} has no table. This is the one for ${table.season}.`}{' '}
              The built-in figures are the PAX/RTP index, from solotime.info.
            </p>
            <Table
              label={`The index for ${table.season}`}
              rows={table.items}
              columns={[
                { title: 'Class', cell: ({ classCode }) => <b>{classCode}</b> },
                { title: 'Name', cell: ({ name }) => name },
                {
                  title: 'Index',
                  kind: 'figure',
                  cell: ({ index }) =>
                    index.toLocaleString('en-US', {
                      minimumFractionDigits: 3,
                      maximumFractionDigits: 6,
                    }),
                },
              ]}
            />
          </>
        )}
      </Loaded>
    </Page>
  );
}
