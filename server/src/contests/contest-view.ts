import { toSeconds } from '@autocross/rules/time';
import { z } from 'zod';
import type { Entry } from '../archive/archive';
import { toHundredths } from '../ratings/rounding';
import type { Services } from '../services';
import {
  type Contest,
  contestClasses,
  contestSummary,
  contestSummarySchema,
  requireContest,
} from './contest';
import { named, namedDriver, pickOf, pickSchema } from './pick-view';
import { picksOf } from './picks';
import { type Pool, poolOf } from './pool';
import { type Standing, standingsOf } from './standings';

const STANDINGS_SHOWN = 50;

export const contestViewSchema = z
  .object({
    ...contestSummarySchema.shape,
    fields: z.array(
      z.object({
        code: z.string(),
        name: z.string(),
        entrants: z
          .array(z.object({ ...namedDriver, car: z.string(), rating: z.number() }))
          .describe('While open. Best rated first.'),
        leaders: z
          .array(z.object({ ...namedDriver, time: z.number().nullable() }))
          .describe('`name` is empty where the file gave none.'),
      }),
    ),
    picks: z.array(pickSchema).describe("The user's own. Nobody else's are ever shown."),
    score: z.object({ points: z.int(), correct: z.int(), rank: z.int() }).nullable(),
    playerCount: z.int().nullable().describe('Once there are results.'),
    standings: z
      .array(
        z.object({ rank: z.int(), name: z.string().nullable(), points: z.int(), you: z.boolean() }),
      )
      .describe('The first 50 players, and the user. A player with no claimed driver has no name.'),
  })
  .meta({ id: 'Contest' });

type ContestView = z.infer<typeof contestViewSchema>;

async function beforeResults(
  services: Services,
  contest: Contest,
  userId?: number,
): Promise<ContestView> {
  const { archive, event, status } = contest;
  const entrantsOf = (entries: Entry[]): ContestView['fields'][number]['entrants'] =>
    entries
      .filter(
        ({ driverId }, index) =>
          driverId && entries.findIndex(first => first.driverId === driverId) === index,
      )
      .map(({ driverId, car }) => ({
        ...named(contest, driverId),
        car,
        rating: toHundredths(archive.rating(driverId)),
      }))
      .sort((a, b) => b.rating - a.rating);
  const own = userId ? await picksOf(services.db, userId, contest.id) : [];
  return {
    ...contestSummary(contest),
    fields: contestClasses(event).map(eventClass => ({
      code: eventClass.code,
      name: eventClass.name,
      entrants: status === 'open' ? entrantsOf(archive.entriesIn(event, eventClass)) : [],
      leaders: [],
    })),
    picks: own.map(pick => pickOf(contest, pick)),
    score: null,
    playerCount: null,
    standings: [],
  };
}

function withResults(contest: Contest, pool: Pool, userId = 0): ContestView {
  const { event } = contest;
  const { leaders, players } = standingsOf(contest, pool);
  const own = players.get(userId);
  const shown = new Set<Standing>();
  for (const player of players.values()) if (shown.add(player).size === STANDINGS_SHOWN) break;
  if (own) shown.add(own);
  return {
    ...contestSummary(contest),
    fields: contestClasses(event).map(({ code, name }) => ({
      code,
      name,
      entrants: [],
      leaders: (leaders.get(code) ?? []).map(({ driverId, classMs }) => ({
        ...named(contest, driverId),
        time: toSeconds(classMs),
      })),
    })),
    picks: [...pool.picks.values()]
      .flatMap(made => made.get(userId) ?? [])
      .map(choice => pickOf(contest, choice)),
    score: own ? { points: own.points, correct: own.points, rank: own.rank } : null,
    playerCount: players.size,
    standings: [...shown].map(({ rank, name, points, userId: id }) => ({
      rank,
      name,
      points,
      you: id === userId,
    })),
  };
}

export async function contestView(
  services: Services,
  id: number,
  userId?: number,
): Promise<ContestView> {
  const contest = await requireContest(services, id);
  // Reads the picks ahead of the first live page. If that fails, the first live poll tries again.
  if (contest.status === 'locked') poolOf(services.db, contest).catch(() => {});
  return contest.event.status === 'scheduled'
    ? beforeResults(services, contest, userId)
    : withResults(contest, await poolOf(services.db, contest), userId);
}
