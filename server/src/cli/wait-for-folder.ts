import type { takeFolder } from '../data-folder';
import { printError } from './terminal';

export async function waitForFolder(dataDir: string): ReturnType<typeof takeFolder> {
  const { takeFolder } = await import('../data-folder');
  return takeFolder(dataDir, () => printError(`Waiting for another command to leave ${dataDir}…`));
}
