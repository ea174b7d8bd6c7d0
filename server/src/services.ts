import type { Publisher } from './archive/publisher';
import type { Clock } from './clock';
import type { Connection } from './db/database';
import type { Log } from './log';
import type { Mailer } from './mailer';
import type { Settings } from './settings';

/** Everything with state or effects. It is passed in, so that a process can run several servers. */
export interface Services extends Omit<Connection, 'successor' | 'close'> {
  clock: Clock;
  log: Log;
  settings: Settings;
  mailer: Mailer | null;
  publisher: Publisher;
}
