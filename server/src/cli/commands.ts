import type { Command } from 'commander';
import { demoCommand } from './commands/demo';
import { inspectCommand } from './commands/inspect';
import { classIndexCommand } from './commands/class-index';
import { driversCommand } from './commands/drivers';
import { contestsCommand } from './commands/contests';
import { eventsCommand } from './commands/events';
import { importCommand } from './commands/import';
import { watchCommand } from './commands/watch';
import { resultsCommand } from './commands/results';
import { originalsCommand } from './commands/originals';
import { reportsCommand } from './commands/reports';
import { rereadCommand } from './commands/reread';
import { ratingsCommand } from './commands/ratings';
import { accountsCommand } from './commands/accounts';
import { operatorsCommand } from './commands/operators';
import { backupCommand } from './commands/backup';
import { restoreCommand } from './commands/restore';
import { serveCommand } from './commands/serve';
import { withServerOption } from './options';

// prettier-ignore
const operatorCommands = [
  importCommand,
  watchCommand,
  originalsCommand,
  rereadCommand,
  eventsCommand,
  resultsCommand,
  classIndexCommand,
  driversCommand,
  reportsCommand,
  contestsCommand,
  ratingsCommand,
  operatorsCommand,
  accountsCommand,
  backupCommand,
  restoreCommand,
];

/** Every command is loaded at each start, so each imports what is heavy inside its action. */
export const commands: Command[] = [
  serveCommand,
  demoCommand,
  inspectCommand,
  ...operatorCommands.map(withServerOption),
];
