import type { ReportKind } from '@autocross/rules/report';
import { Command } from 'commander';
import type { QueuedReport } from '../../reports/queue';
import { printDrivers, printResults } from '../driver-tables';
import { type DataOptions, dataOption } from '../options';
import { print } from '../terminal';
import { withOperator } from '../with-operator';

const SAYINGS: Record<ReportKind, string> = {
  'not-mine': 'This result is not mine',
  'also-me': 'This other profile is also me',
  'wrong-result': 'This result is wrong',
  withhold: 'Withhold my name',
};

function printReport(report: QueuedReport): void {
  const { id, reporter, result, driver, printed, dossiers, ruling } = report;
  print(`Report ${id}, ${report.createdAt.slice(0, 10)}: ${SAYINGS[report.kind]}`);
  if (report.words) print(`"${report.words}"`);
  print(
    `From user ${reporter.id}, here since ${reporter.since.slice(0, 10)}. ` +
      `Reports sent: ${reporter.reports}, declined: ${reporter.declined}.`,
  );
  report.notes.forEach(note => print(note));
  if (printed) printResults([printed]);
  else if (result) {
    const { date, eventName, classCode } = result;
    print(`Result ${result.id}: ${driver?.name ?? 'No name'}, ${classCode}, ${eventName}, ${date}`);
  }
  if (dossiers.length) printDrivers(dossiers);
  print(
    ruling
      ? `Settled: ${ruling}. ${report.reply}`.trimEnd()
      : `To grant it: autocross reports ${report.remedy} ${id}`,
  );
  print();
}

export const reportsCommand = new Command('reports').description(
  'read and settle what drivers have reported',
);

const subcommand = (usage: string, description: string): Command =>
  reportsCommand.command(usage).description(description).addOption(dataOption());

subcommand('list', 'list the open reports with their evidence, oldest first')
  .option('--settled', 'the settled ones, newest first')
  .option('--limit <n>', 'the most to list', '50')
  .action((options: DataOptions & { settled?: boolean; limit: string }) =>
    withOperator(options, async operator => {
      const status = options.settled ? 'settled' : 'open';
      const { items, total } = await operator.get<{ items: QueuedReport[]; total: number }>(
        '/operator/reports',
        { status, limit: options.limit },
      );
      items.forEach(printReport);
      print(total ? `Showing ${items.length} of ${total}.` : `No ${status} reports.`);
    }),
  );

for (const [ruling, reply, description] of [
  ['split', '[reply...]', 'take the result off the profile'],
  ['merge', '[reply...]', 'make the two profiles one'],
  ['hide', '[reply...]', 'withhold the name'],
  ['corrected', '[reply...]', 'tell the driver that you have put it right'],
  ['decline', '<reply...>', 'change nothing, and tell the driver why'],
]) {
  subcommand(`${ruling} <id> ${reply}`, description!).action(
    (id: string, words: string[], options: DataOptions) =>
      withOperator(options, async operator => {
        const path = `/operator/reports/${encodeURIComponent(id)}/ruling`;
        const settled = await operator.post<QueuedReport>(path, { ruling, reply: words.join(' ') });
        print(`Report ${settled.id} is settled.`);
        if (settled.rulingId) print(`To take it back: autocross drivers undo ${settled.rulingId}`);
      }),
  );
}
