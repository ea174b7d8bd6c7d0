import { program } from 'commander';
import { description, version } from '../../../package.json';
import { OperatorError } from '../operator-error';
import { commands } from './commands';
import { printError } from './terminal';

/** An error with a code is the system's or the database's, and says enough without a stack. */
function describe(error: Error): string {
  if (error instanceof OperatorError) return error.message;
  if (error.cause instanceof Error) return describe(error.cause);
  return 'code' in error ? error.message || String(error.code) : String(error.stack);
}

program.name('autocross').description(description).version(version);
for (const command of commands) program.addCommand(command);

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof Error)) throw error;
  printError(describe(error));
  process.exitCode = 1;
}
