import { Command } from 'commander';
import { format } from 'date-fns/format';
import { OperatorError } from '../../operator-error';
import type { ChangeView } from '../../operators/changes';
import type { Invitation } from '../../operators/invitations';
import type { OperatorView } from '../../operators/operator';
import type { ListedOperator } from '../../operators/staff';
import { type DataOptions, dataOption } from '../options';
import { safeOrigin } from '../server-address';
import { print, printError, printTable } from '../terminal';
import { withOperator } from '../with-operator';

const pathOf = (id: string): string => `/operator/operators/${encodeURIComponent(id)}`;
const reachOf = ({ club }: OperatorView): string => club ?? 'everything';
const minuteOf = (time: string): string => format(time, 'yyyy-MM-dd HH:mm');

function printInvitation({ operator, link, expiresAt }: Invitation, { server }: DataOptions): void {
  const { pathname, hash } = new URL(link);
  print(server ? safeOrigin(server) + pathname + hash : link);
  printError(
    `It lets ${operator.name} (ID ${operator.id}) in for ${reachOf(operator)}. ` +
      `It works once, until ${minuteOf(expiresAt)}, so send it to nobody else.`,
  );
}

export const operatorsCommand = new Command('operators').description(
  'invite operators, withdraw them, and see who changed what',
);

const subcommand = (usage: string, description: string): Command =>
  operatorsCommand
    .command(usage, { isDefault: usage === 'list' })
    .description(description)
    .addOption(dataOption());

subcommand('list', 'list everyone who has been invited').action((options: DataOptions) =>
  withOperator(options, async operator => {
    const { items } = await operator.get<{ items: ListedOperator[] }>('/operator/operators');
    if (!items.length) return print('Nobody has been invited.');
    printTable([
      ['ID', 'Name', 'For', 'Status', 'Devices', 'Invited'],
      ...items.map(one => {
        const { id, name, status, devices, invitedAt } = one;
        return [id, name, reachOf(one), status, devices, minuteOf(invitedAt)];
      }),
    ]);
  }),
);

subcommand('invite [name]', 'print a one-time link that lets someone in')
  .option('--club <region>', "keep them to one club's events; without it they may do everything")
  .action((name: string | undefined, options: DataOptions & { club?: string }) =>
    withOperator(options, async operator => {
      const { club } = options;
      const invitation = await operator.post<Invitation>('/operator/operators', { name, club });
      printInvitation(invitation, options);
      if (invitation.events === 0) {
        printError(`No event has the region ${club} yet. If one should, check the spelling.`);
      }
    }),
  );

subcommand('link [id]', "print a link for one more device: an operator's, or your own").action(
  (id: string | undefined, options: DataOptions) =>
    withOperator(options, async operator => {
      const path = `${id ? pathOf(id) : '/operator/me'}/invitations`;
      printInvitation(await operator.post<Invitation>(path), options);
    }),
);

subcommand('withdraw <id>', "end an operator's access, on every device").action(
  (id: string, options: DataOptions) =>
    withOperator(options, async operator => {
      print(`Withdrew ${(await operator.delete<OperatorView>(pathOf(id))).name}.`);
    }),
);

subcommand('changes', 'list who changed what, newest first')
  .option('--event <id>', 'only those to this event')
  .option('--by <id>', 'only those of this operator')
  .option('--limit <n>', 'how many', '50')
  .action((options: DataOptions & Partial<Record<'event' | 'by' | 'limit', string>>) =>
    withOperator(options, async operator => {
      const query = { eventId: options.event, operatorId: options.by, limit: options.limit };
      const { items } = await operator.get<{ items: ChangeView[] }>('/operator/changes', query);
      if (!items.length) return print('No changes.');
      printTable([
        ['When', 'Who', 'Event', 'What'],
        ...items.map(({ madeAt, by, eventId, summary, times }) => [
          minuteOf(madeAt),
          by.name,
          eventId ?? '',
          times > 1 ? `${summary} (${times} times)` : summary,
        ]),
      ]);
    }),
  );

operatorsCommand
  .command('join <link>')
  .description('use an invitation on this computer, and print the token for AUTOCROSS_TOKEN')
  .action(async (link: string) => {
    const [address = '', secret] = link.trim().split('#invite=');
    if (!secret) throw new OperatorError('Give the whole link, in quotes. It has #invite= in it.');
    const origin = safeOrigin(address);
    const { OperatorClient } = await import('../operator-client');
    const { token, operator } = await new OperatorClient(origin).post<{
      token: string;
      operator: OperatorView;
    }>('/auth/invitation/redeem', { secret });
    print(token);
    printError(
      `You are ${operator.name}, for ${reachOf(operator)}. Keep that token in AUTOCROSS_TOKEN, ` +
        `and give each command --server ${origin}`,
    );
  });
