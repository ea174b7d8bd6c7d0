import { purgeMagicLinks } from '../accounts/magic-links';
import { purgeSessions } from '../accounts/sessions';
import { vacuum } from '../db/vacuum';
import { HOUR_MS, type Job } from './schedule';

export const jobs: Job[] = [
  { name: 'vacuum', everyMs: 6 * HOUR_MS, run: vacuum },
  { name: 'purge sessions', everyMs: HOUR_MS, run: purgeSessions },
  { name: 'purge magic links', everyMs: HOUR_MS, run: purgeMagicLinks },
];
