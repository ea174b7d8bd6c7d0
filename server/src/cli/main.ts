import { program } from 'commander';
import { description, version } from '../../../package.json';
import { OperatorError } from '../operator-error';
import { commands } from './commands';
import { printError } from './terminal';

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
  // The system's own errors, such as a missing file or a port in use, say enough without a stack.
  const expected = error instanceof OperatorError || 'syscall' in error;
  printError(expected ? error.message : String(error.stack));
  process.exitCode = 1;
}
