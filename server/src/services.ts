import { ArchiveKeeper } from './archive/archive-keeper';
import type { Clock } from './clock';
import type { Connection } from './db/database';
import type { Log } from './log';
import { createMailer, type Mailer } from './mailer';
import { preparations } from './preparations';
import type { Settings } from './settings';

/** Everything with state or effects. It is passed in, so that a process can run several servers. */
export interface Services extends Omit<Connection, 'successor' | 'close'> {
  clock: Clock;
  log: Log;
  settings: Settings;
  mailer: Mailer | null;
  archive: ArchiveKeeper;
}

export async function createServices(
  parts: Omit<Services, 'mailer' | 'archive'>,
): Promise<Services> {
  const archive = new ArchiveKeeper(parts, parts.log, preparations(parts.clock));
  await archive.open();
  return { ...parts, archive, mailer: await createMailer(parts.settings) };
}
