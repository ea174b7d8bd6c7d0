import { Command } from 'commander';
import type { RulingReply } from '../../controllers/driver-rulings';
import type { Dossier, PairView, PrintedResult, RulingView } from '../../rulings/operator-view';
import { printDrivers, printPair, printResults, printRulings } from '../driver-tables';
import { type DataOptions, dataOption } from '../options';
import { print } from '../terminal';
import { withOperator } from '../with-operator';

type ListOptions = DataOptions & { limit: string };

function rule(options: DataOptions, request: object): Promise<void> {
  return withOperator(options, async operator => {
    const { ruling, drivers } = await operator.post<RulingReply>('/operator/rulings', request);
    printDrivers(drivers);
    print(`Ruling ${ruling.id} is made. To take it back: autocross drivers undo ${ruling.id}`);
  });
}

export const driversCommand = new Command('drivers').description(
  'review who is who, and merge, split, rename or hide drivers',
);

const subcommand = (usage: string, description: string): Command =>
  driversCommand.command(usage).description(description).addOption(dataOption());

subcommand('find <words...>', 'list drivers by printed name, with their IDs')
  .option('--limit <n>', 'the most to list', '50')
  .action((words: string[], options: ListOptions) =>
    withOperator(options, async operator => {
      const query = { q: words.join(' '), limit: options.limit };
      const { items } = await operator.get<{ items: Dossier[] }>('/operator/drivers', query);
      if (items.length > 0) printDrivers(items);
      else print('No driver has that name.');
    }),
  );

subcommand('review', 'list pairs who may be one person, with the evidence')
  .option('--club <club>', "only drivers who ran this club's events")
  .option('--season <year>', 'only drivers who ran in this season')
  .option('--limit <n>', 'the most to list', '50')
  .action((options: ListOptions & { club?: string; season?: string }) =>
    withOperator(options, async operator => {
      const { items, total } = await operator.get<{ items: PairView[]; total: number }>(
        '/operator/drivers/doubtful',
        { club: options.club, season: options.season, limit: options.limit },
      );
      items.forEach(printPair);
      print(
        total > 0
          ? `Showing ${items.length} of ${total}, ranked and recent drivers first.`
          : 'No doubtful pairs.',
      );
    }),
  );

subcommand('results <id>', "list a driver's results as printed, with their IDs").action(
  (id: string, options: DataOptions) =>
    withOperator(options, async operator => {
      const driver = await operator.get<Dossier & { results: PrintedResult[] }>(
        `/operator/drivers/${encodeURIComponent(id)}`,
      );
      printDrivers([driver]);
      print();
      printResults(driver.results);
    }),
);

subcommand('merge <id> <other-id>', 'make two drivers one').action(
  (driverId: string, otherId: string, options: DataOptions) =>
    rule(options, { kind: 'merge', driverId, otherId }),
);

subcommand('keep-apart <id> <other-id>', 'settle that two drivers are two people').action(
  (driverId: string, otherId: string, options: DataOptions) =>
    rule(options, { kind: 'keep-apart', driverId, otherId }),
);

subcommand(
  'split <id> <result-ids...>',
  "take results that are someone else's off a driver",
).action((driverId: string, resultIds: string[], options: DataOptions) =>
  rule(options, { kind: 'split', driverId, resultIds }),
);

subcommand('rename <id> <name...>', 'set the name that a driver is shown under').action(
  (driverId: string, words: string[], options: DataOptions) =>
    rule(options, { kind: 'rename', driverId, name: words.join(' ') }),
);

subcommand('hide <id>', "withhold a driver's name; the results stay").action(
  (driverId: string, options: DataOptions) => rule(options, { kind: 'hide', driverId }),
);

subcommand('rulings', 'list the rulings in force').action((options: DataOptions) =>
  withOperator(options, async operator => {
    const { items } = await operator.get<{ items: RulingView[] }>('/operator/rulings');
    if (items.length === 0) return print('No rulings.');
    printRulings(items);
  }),
);

subcommand('undo <ruling-id>', 'take a ruling back').action((id: string, options: DataOptions) =>
  withOperator(options, async operator => {
    const { ruling, drivers } = await operator.delete<RulingReply>(
      `/operator/rulings/${encodeURIComponent(id)}`,
    );
    printDrivers(drivers);
    print(`Ruling ${ruling.id} (${ruling.kind}) is undone.`);
  }),
);
