import { Readable } from 'node:stream';
import { listSessions, type SignedIn } from '../accounts/sessions';
import { userReply } from '../accounts/user-reply';
import { listContests } from '../contests/contest';
import { picksOf } from '../contests/picks';
import { everyRecord } from '../notebook/changes';
import { ownReports } from '../reports/report-view';
import { storedRivals } from '../rivals/following';
import type { Services } from '../services';

/** The notebook is stored in these, whatever units the account shows. */
const UNITS = { times: 'seconds', pressures: 'psi', temperatures: '°F', shocks: 'clicks' };

/** All but the notebook. Whatever stores something of a user's adds a line. */
async function shortParts(services: Services, signedIn: SignedIn): Promise<object> {
  const { db, publisher } = services;
  const { user } = signedIn;
  const archive = await publisher.archive();
  const contests = await listContests(services);
  const named = <Item extends { driverId: number | string | null }>(item: Item): Item => ({
    ...item,
    driverName: archive.driver(Number(item.driverId))?.name ?? null,
  });
  return {
    version: 1,
    units: UNITS,
    account: named(await userReply(services, signedIn)),
    sessions: await listSessions(services, user),
    rivals: (await storedRivals(db, user.id)).map(named),
    picks: (await picksOf(db, user.id)).map(pick => ({
      ...named(pick),
      eventName: contests.find(({ id }) => id === pick.contestId)?.event.name ?? null,
    })),
    reports: await ownReports(services, user.id),
  };
}

async function* jsonItems(slices: AsyncIterable<unknown[]>): AsyncGenerator<string> {
  let separator = '';
  for await (const items of slices) {
    if (items.length === 0) continue;
    yield separator + JSON.stringify(items).slice(1, -1);
    separator = ',';
  }
}

/** One JSON object. Its notebook is read only as fast as the caller takes it. */
export async function personalData(services: Services, signedIn: SignedIn): Promise<Readable> {
  const opening = JSON.stringify(await shortParts(services, signedIn)).slice(0, -1);
  async function* text(): AsyncGenerator<string> {
    yield `${opening},"notebook":{"events":[`;
    yield* jsonItems(everyRecord(services.db, signedIn.user.id, 'events'));
    yield '],"runs":[';
    yield* jsonItems(everyRecord(services.db, signedIn.user.id, 'runs'));
    yield ']}}';
  }
  return Readable.from(text(), { objectMode: false });
}
