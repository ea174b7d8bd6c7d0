import { picksOf } from '../contests/picks';
import { wholeNotebook } from '../notebook/changes';
import { storedRivals } from '../rivals/following';
import type { Services } from '../services';
import { listSessions, type User } from '../accounts/sessions';

/** What the download holds beside the account. Whatever stores something of a user's adds a line. */
// prettier-ignore
const parts: Record<string, (services: Services, user: User) => Promise<unknown>> = {
  sessions: listSessions,
  rivals: ({ db }, user) => storedRivals(db, user.id),
  picks: ({ db }, user) => picksOf(db, user.id),
  notebook: ({ db }, user) => wholeNotebook(db, user.id),
};

export async function personalData(
  services: Services,
  user: User,
): Promise<Record<string, unknown>> {
  const data: Record<string, unknown> = {};
  for (const [name, read] of Object.entries(parts)) data[name] = await read(services, user);
  return data;
}
