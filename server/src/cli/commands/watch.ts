import { existsSync } from 'node:fs';
import { Command } from 'commander';
import { type AnswerOptions, answerOption } from '../answers';
import { type EventOptions, givenBy, withDetailOptions } from '../event-options';
import { type DataOptions, dataOption } from '../options';
import { printError } from '../terminal';
import { withOperator } from '../with-operator';

type Options = DataOptions & EventOptions & AnswerOptions & { event?: string };

export const watchCommand = withDetailOptions(new Command('watch'))
  .description('send a live file, or a folder of class pages, each time that it is saved')
  .argument('<path>')
  .option('--event <id>', 'the event that it is for; without it, the first file decides')
  .addOption(answerOption())
  .addOption(dataOption())
  .action(async (path: string, options: Options) => {
    const { LiveEvent } = await import('../watch/live-event');
    const { Watch } = await import('../watch/run-watch');
    // A wrong address, or a missing token or data folder, is told now and not at the first save.
    await withOperator(options, async () => {});
    if (!existsSync(path)) printError(`${path} is not there yet.`);
    const said = { given: givenBy(options), answers: options.answer ?? [] };
    await new Watch(path, new LiveEvent(options.event, said), options).run();
  });
