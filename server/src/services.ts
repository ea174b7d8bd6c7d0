import type { Clock } from './clock';
import type { Connection } from './db/database';
import type { Log } from './log';
import { createMailer, type Mailer } from './mailer';
import type { Settings } from './settings';

/** Everything with state or effects. It is passed in, so that a process can run several servers. */
export interface Services extends Omit<Connection, 'close'> {
  clock: Clock;
  log: Log;
  settings: Settings;
  mailer: Mailer | null;
}

export async function createServices(parts: Omit<Services, 'mailer'>): Promise<Services> {
  return { ...parts, mailer: await createMailer(parts.settings) };
}
