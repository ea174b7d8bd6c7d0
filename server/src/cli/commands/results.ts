import { formatTime, parseTime, toMs, toSeconds } from '@autocross/rules/time';
import { Command, InvalidArgumentError } from 'commander';
import type { EditReply, EditView } from '../../corrections/edit-view';
import type { Result } from '../../events/class-results';
import { OperatorError } from '../../operator-error';
import type { OperatorClient } from '../operator-client';
import { type DataOptions, dataOption } from '../options';
import { printNotes } from '../import-log';
import { print, printTable } from '../terminal';
import { withOperator } from '../with-operator';

type TextOption = 'name' | 'class' | 'carClass' | 'car' | 'number' | 'status';
type ChangeOptions = DataOptions &
  Partial<Record<TextOption, string> & Record<'time' | 'cones' | 'run' | 'course', number>>;

function seconds(text: string): number {
  const ms = parseTime(text);
  if (ms === null) throw new InvalidArgumentError('A time is written like 45.123 or 1:02.345.');
  return toSeconds(ms);
}

function count(text: string): number {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError('Give a whole number.');
  return Number(text);
}

function changeOf(options: ChangeOptions): object {
  const { name, class: classCode, carClass, car, number, run, course, time, cones } = options;
  const entrant = { name, classCode, carClass, car, number };
  const status = options.status?.toLowerCase();
  if (run !== undefined) return { ...entrant, runs: [{ run, course, raw: time, cones, status }] };
  if (course !== undefined) throw new OperatorError('--course needs --run.');
  return { ...entrant, time, cones, status };
}

const shown = (time: number | null): string => (time === null ? '' : formatTime(toMs(time)));

function runText({ raw, cones, status }: Result['runs'][number]): string {
  return status === 'timed' ? `${shown(raw)}${cones ? `+${cones}` : ''}` : status.toUpperCase();
}

function printResults(results: readonly Result[]): void {
  if (!results.length) return print('No results.');
  printTable([
    ['Result', 'Class', 'Place', 'Driver', 'Car', 'Time', 'PAX', 'Runs'],
    ...results.map(result => [
      result.id,
      result.classCode,
      `${result.position ?? ''}${result.trophy ? 'T' : ''}`,
      result.driverName,
      result.car,
      result.status === 'finished' ? shown(result.time) : result.status.toUpperCase(),
      shown(result.paxTime),
      result.runs.map(runText).join(' '),
    ]),
  ]);
}

function edit(
  options: DataOptions,
  send: (operator: OperatorClient) => Promise<EditReply>,
): Promise<void> {
  return withOperator(options, async operator => {
    const { edit: made, results, warnings } = await send(operator);
    printResults(results);
    printNotes({ changes: [], warnings }, true);
    print(
      `Edit ${made.id} is made to result ${made.resultId}. To take it back: autocross results undo ${made.id}`,
    );
  });
}

export const resultsCommand = new Command('results').description(
  'correct, add and remove single results',
);

const subcommand = (usage: string, description: string): Command =>
  resultsCommand.command(usage).description(description).addOption(dataOption());

const withChangeOptions = (command: Command): Command =>
  command
    .option('--name <name>', "the driver's name")
    .option('--class <code>', 'the class that the result is scored in')
    .option('--car-class <code>', "the car's own class, in an indexed group")
    .option('--car <car>', 'the car')
    .option('--number <number>', "the car's number")
    .option(
      '--time <time>',
      "the total with cones; with --run, the run's time without them",
      seconds,
    )
    .option('--cones <n>', 'the cones on the run that counts, or on --run', count)
    .option(
      '--status <status>',
      'finished, dnf, dns or dsq; with --run, timed, dnf, rerun, dns or dsq',
    )
    .option('--run <n>', 'the run to change, from 1; one past the last adds a run', count)
    .option('--course <n>', 'the course that --run was on', count);

const pathOf = (id: string): string => `/operator/results/${encodeURIComponent(id)}`;

subcommand('list <event-id>', "list an event's results, with their IDs")
  .option('--class <code>', 'only this class')
  .action((id: string, options: ChangeOptions) =>
    withOperator(options, async operator => {
      const path = `/events/${encodeURIComponent(id)}/results`;
      printResults((await operator.get<{ items: Result[] }>(path, { class: options.class })).items);
    }),
  );

withChangeOptions(subcommand('edit <id>', 'correct a result')).action(
  (id: string, options: ChangeOptions) =>
    edit(options, operator => operator.patch(pathOf(id), changeOf(options))),
);

withChangeOptions(
  subcommand('add <event-id>', 'add a result, with at least --name and --class'),
).action((id: string, options: ChangeOptions) => {
  if (!options.name || !options.class) throw new OperatorError('Give --name and --class.');
  const path = `/operator/events/${encodeURIComponent(id)}/results`;
  return edit(options, operator => operator.post(path, changeOf(options)));
});

subcommand('remove <id>', 'take a result out of its event').action(
  (id: string, options: DataOptions) => edit(options, operator => operator.delete(pathOf(id))),
);

subcommand('edits [event-id]', 'list the edits in force').action(
  (eventId: string | undefined, options: DataOptions) =>
    withOperator(options, async operator => {
      const { items } = await operator.get<{ items: EditView[] }>('/operator/edits', { eventId });
      if (!items.length) return print('No edits.');
      printTable([
        ['Edit', 'Made', 'Result', 'Driver', 'Kind', 'Sets'],
        ...items.map(each => [
          each.id,
          each.createdAt.slice(0, 10),
          each.resultId,
          each.subject,
          each.kind,
          each.description,
        ]),
      ]);
    }),
);

subcommand('undo <edit-id>', 'take an edit back').action((id: string, options: DataOptions) =>
  withOperator(options, async operator => {
    const { results } = await operator.delete<EditReply>(
      `/operator/edits/${encodeURIComponent(id)}`,
    );
    printResults(results);
    print(`Edit ${id} is undone.`);
  }),
);
