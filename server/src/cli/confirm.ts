import { createInterface } from 'node:readline/promises';
import { Option } from 'commander';
import { OperatorError } from '../operator-error';
import { terminalSafe } from './terminal';

export interface YesOptions {
  yes?: boolean;
}

export function yesOption(): Option {
  return new Option('-y, --yes', 'do not ask first');
}

/** Asks a person at a terminal, and stops the command unless they agree. A script is not asked. */
export async function confirm({ yes }: YesOptions, question: string): Promise<void> {
  if (yes || !process.stdin.isTTY) return;
  const terminal = createInterface(process.stdin, process.stderr);
  // Ctrl-C and Ctrl-D reject the question.
  const answer = await terminal.question(`${terminalSafe(question)} [y/N] `).catch(() => '');
  terminal.close();
  if (!/^y(es)?$/i.test(answer.trim())) throw new OperatorError('Nothing was changed.');
}
