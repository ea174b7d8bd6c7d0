import { Command, InvalidArgumentError, Option } from 'commander';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { ContestSummary } from '../../contests/contest';
import { confirm, type YesOptions, yesOption } from '../confirm';
import { type DataOptions, dataOption } from '../options';
import { print, printTable } from '../terminal';
import { withOperator } from '../with-operator';

type LockOptions = DataOptions & { lockAt?: string };

function lockOption(): Option {
  return new Option(
    '--lock-at <time>',
    'like "2027-05-01 08:30", in this computer\'s time zone, or with an offset',
  )
    .makeOptionMandatory()
    .argParser(text => {
      const time = parseISO(text);
      if (isValid(time) && /[T ]\d\d:\d\d/.test(text)) return time.toISOString();
      throw new InvalidArgumentError('Give a date and a time, like "2027-05-01 08:30".');
    });
}

function printContests(contests: readonly ContestSummary[]): void {
  if (!contests.length) return print('No contests.');
  printTable([
    ['Contest', 'Status', 'Locks', 'Classes', 'Event', 'Name'],
    ...contests.map(({ id, status, lockAt, classes, event }) => [
      id,
      status,
      format(lockAt, 'yyyy-MM-dd HH:mm xxx'),
      classes.length,
      event.id,
      event.name,
    ]),
  ]);
}

const pathOf = (id: string): string => `/operator/contests/${encodeURIComponent(id)}`;

function moveLock(id: string, options: LockOptions): Promise<void> {
  return withOperator(options, async operator =>
    printContests([await operator.patch<ContestSummary>(pathOf(id), { lockAt: options.lockAt })]),
  );
}

export const contestsCommand = new Command('contests').description('run pick-the-winners contests');

const subcommand = (usage: string, description: string): Command =>
  contestsCommand
    .command(usage, { isDefault: usage === 'list' })
    .description(description)
    .addOption(dataOption());

subcommand('list', 'list contests')
  .option('--deleted', 'list those that can be restored')
  .action((options: DataOptions & { deleted?: boolean }) =>
    withOperator(options, async operator => {
      const path = options.deleted ? '/operator/contests/deleted' : '/contests';
      printContests((await operator.get<{ items: ContestSummary[] }>(path)).items);
    }),
  );

subcommand('open <event-id>', 'open a contest on a scheduled event')
  .addOption(lockOption())
  .action((eventId: string, options: LockOptions) =>
    withOperator(options, async operator =>
      printContests([
        await operator.post<ContestSummary>('/operator/contests', {
          eventId,
          lockAt: options.lockAt,
        }),
      ]),
    ),
  );

subcommand('change <id>', 'move the lock time').addOption(lockOption()).action(moveLock);

subcommand('close <id>', 'lock the picks now').action(moveLock);

subcommand('delete <id>', 'delete a contest; it can be restored with its picks')
  .addOption(yesOption())
  .action((id: string, options: DataOptions & YesOptions) =>
    withOperator(options, async operator => {
      const { items } = await operator.get<{ items: ContestSummary[] }>('/contests');
      const event = items.find(contest => contest.id === id)?.event;
      if (event) await confirm(options, `Delete the contest on ${event.name}, ${event.date}?`);
      await operator.delete(pathOf(id));
      print(`Deleted contest ${id}. To bring it back: autocross contests restore ${id}`);
    }),
  );

subcommand('restore <id>', 'bring back a deleted contest with its picks').action(
  (id: string, options: DataOptions) =>
    withOperator(options, async operator =>
      printContests([await operator.post<ContestSummary>(`${pathOf(id)}/restore`)]),
    ),
);
