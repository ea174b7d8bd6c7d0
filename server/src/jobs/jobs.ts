import { purgeMagicLinks } from '../accounts/magic-links';
import { purgeSessions } from '../accounts/sessions';
import { discardUnfinishedRestore } from '../backup/restore-backup';
import { reclaimSpace, vacuum } from '../db/vacuum';
import { purgeNotebooks } from '../notebook/purge';
import { purgeInvitations } from '../operators/invitations';
import { HOUR_MS, type Job } from './schedule';

export const jobs: Job[] = [
  { name: 'vacuum', everyMs: 6 * HOUR_MS, run: vacuum },
  { name: 'reclaim space', everyMs: 2000, run: reclaimSpace },
  { name: 'purge sessions', everyMs: HOUR_MS, run: purgeSessions },
  { name: 'purge magic links', everyMs: HOUR_MS, run: purgeMagicLinks },
  { name: 'purge invitations', everyMs: 6 * HOUR_MS, run: purgeInvitations },
  { name: 'purge notebooks', everyMs: 6 * HOUR_MS, run: purgeNotebooks },
  { name: 'discard an unfinished restore', everyMs: HOUR_MS, run: discardUnfinishedRestore },
];
