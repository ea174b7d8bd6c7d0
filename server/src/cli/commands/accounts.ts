import { MAGIC_LINK_MINUTES } from '@autocross/rules/account';
import { Command } from 'commander';
import { type DataOptions, dataOption } from '../options';
import { print, printError } from '../terminal';
import { withOperator } from '../with-operator';

export const accountsCommand = new Command('accounts').description('help a user to sign in');

accountsCommand
  .command('link <email>')
  .description('print a sign-in link, for a user who has forgotten their password')
  .addOption(dataOption())
  .action((email: string, options: DataOptions) =>
    withOperator(options, async operator => {
      const { link } = await operator.post<{ link: string }>('/operator/sign-in-links', { email });
      print(link);
      printError(
        `Send it only to ${email}: it opens their account. It works once, for ${MAGIC_LINK_MINUTES} minutes.`,
      );
    }),
  );
