import { Command } from 'commander';
import type { EventSummary } from '../../events/event-summary';
import { type EventOptions, givenBy, withEventOptions } from '../event-options';
import { type DataOptions, dataOption } from '../options';
import { print, printTable } from '../terminal';
import { withOperator } from '../with-operator';

interface EventPage {
  items: EventSummary[];
  nextOffset: number | null;
}

function printEvents(events: readonly EventSummary[]): void {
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
        entrantCount,
      ],
    ),
  ]);
}

const pathOf = (id: string): string => `/operator/events/${encodeURIComponent(id)}`;

const list = new Command('list')
  .description('list events, newest first')
  .argument('[words...]', 'of the name, location or region')
  .option('--year <year>', 'only this season')
  .addOption(dataOption())
  .action((words: string[], options: DataOptions & { year?: string }) =>
    withOperator(options, async operator => {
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
      if (events.length) printEvents(events);
      else print('No events.');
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
  .addOption(dataOption())
  .action((ids: string[], options: DataOptions) =>
    withOperator(options, async operator => {
      for (const id of ids) {
        const { name, date } = await operator.delete<EventSummary>(pathOf(id));
        print(`Deleted event ${id}, ${name}, ${date}.`);
      }
    }),
  );

export const eventsCommand = new Command('events')
  .description('list, correct and delete events')
  .addCommand(list, { isDefault: true })
  .addCommand(edit)
  .addCommand(remove);
