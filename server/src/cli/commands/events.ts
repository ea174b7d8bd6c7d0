import { Command } from 'commander';
import type { DeletedEvent } from '../../controllers/event-edits';
import type { EventSummary } from '../../events/event-summary';
import { confirm, type YesOptions, yesOption } from '../confirm';
import { type EventOptions, givenBy, withEventOptions } from '../event-options';
import { type DataOptions, dataOption } from '../options';
import { print, printTable } from '../terminal';
import { withOperator } from '../with-operator';

interface EventPage {
  items: EventSummary[];
  nextOffset: number | null;
}

function printEvents(events: readonly (DeletedEvent & Partial<EventSummary>)[]): void {
  if (!events.length) return print('No events.');
  printTable([
    ['ID', 'Date', 'Name', 'Region', 'Location', 'Level', 'Status', 'Entrants'],
    ...events.map(
      ({ id, date, name, region, locationName, level, status, rated, entrantCount }) => [
        id,
        date,
        name,
        region,
        locationName,
        level,
        rated ? status : `${status}, unrated`,
        entrantCount ?? '',
      ],
    ),
  ]);
}

const pathOf = (id: string): string => `/operator/events/${encodeURIComponent(id)}`;

const list = new Command('list')
  .description('list events, newest first')
  .argument('[words...]', 'of the name, location or region')
  .option('--year <year>', 'only this season')
  .option('--deleted', 'list those that can be restored')
  .addOption(dataOption())
  .action((words: string[], options: DataOptions & { year?: string; deleted?: boolean }) =>
    withOperator(options, async operator => {
      if (options.deleted) {
        return printEvents(
          (await operator.get<{ items: DeletedEvent[] }>('/operator/events/deleted')).items,
        );
      }
      const events: EventSummary[] = [];
      for (let offset: number | null = 0; offset !== null;) {
        const page: EventPage = await operator.get('/events', {
          q: words.join(' '),
          year: options.year,
          offset,
          limit: 500,
        });
        events.push(...page.items);
        offset = page.nextOffset;
      }
      printEvents(events);
    }),
  );

const edit = withEventOptions(new Command('edit'))
  .description("correct an event's details")
  .argument('<id>')
  .addOption(dataOption())
  .action((id: string, options: DataOptions & EventOptions) =>
    withOperator(options, async operator =>
      printEvents([await operator.patch<EventSummary>(pathOf(id), givenBy(options))]),
    ),
  );

const remove = new Command('delete')
  .description('delete events and their results')
  .argument('<ids...>')
  .addOption(yesOption())
  .addOption(dataOption())
  .action((ids: string[], options: DataOptions & YesOptions) =>
    withOperator(options, async operator => {
      const events = await Promise.all(
        [...new Set(ids)].map(id =>
          operator.get<EventSummary>(`/events/${encodeURIComponent(id)}`),
        ),
      );
      const titles = events.map(({ name, date }) => `${name}, ${date}`);
      await confirm(options, `Delete ${titles.join('; ')}?`);
      for (const [at, { id }] of events.entries()) {
        await operator.delete(pathOf(id));
        print(
          `Deleted event ${id}, ${titles[at]}. To bring it back: autocross events restore ${id}`,
        );
      }
    }),
  );

const restore = new Command('restore')
  .description('bring back a deleted event')
  .argument('<id>')
  .addOption(dataOption())
  .action((id: string, options: DataOptions) =>
    withOperator(options, async operator =>
      printEvents([await operator.post<EventSummary>(`${pathOf(id)}/restore`)]),
    ),
  );

export const eventsCommand = new Command('events')
  .description('list, correct, delete and restore events')
  .addCommand(list, { isDefault: true })
  .addCommand(edit)
  .addCommand(remove)
  .addCommand(restore);
