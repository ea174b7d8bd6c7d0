import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { type Caller, caller } from '../caller';
import { builtCli, newHome } from '../cli';
import { importSample, ok, sampleNotebook, signUp, standings } from '../sample-data';
import { startTestServer } from '../server';

const cli = builtCli();
const KILLS = Number(process.env.KILLS ?? 3);
const FIELD_SIZE = 30;

/** Repeats a write until the server is gone. */
async function untilKilled(write: () => Promise<unknown>): Promise<void> {
  try {
    for (;;) await write();
  } catch (error) {
    // That is how fetch fails. A refusal fails the test.
    if (!(error instanceof TypeError)) throw error;
  }
}

test(`${KILLS} kills amid writes lose nothing confirmed`, { timeout: KILLS * 60_000 }, async () => {
  const home = await newHome();
  let server = await cli.serve(home);
  const { token } = await signUp(server, 'ann@example.org');
  const confirmed = { rounds: [] as number[], runs: [] as string[] };
  let lastRound = 0;

  const storedRounds = async (guest: Caller) => {
    const rounds: number[] = [];
    for (let offset = 0; offset !== null;) {
      const { items, nextOffset } = await ok(guest.get(`/events?offset=${offset}`));
      for (const { id, name } of items) {
        const results = (await ok(guest.get(`/events/${id}/results?class=AS`))).items;
        expect(results.filter(({ driverId, runs }) => driverId && runs.length)).toHaveLength(
          FIELD_SIZE,
        );
        rounds.push(Number(name.replace('Round ', '')));
      }
      offset = nextOffset;
    }
    return rounds;
  };

  for (let kill = 0; kill < KILLS; kill++) {
    const user = caller(server.url, token);
    const before = confirmed.rounds.length;
    const writers = Promise.all([
      // Each round is older than the last, so every import replays the ratings.
      untilKilled(async () => {
        const round = ++lastRound;
        await ok(importSample(server, round, FIELD_SIZE));
        confirmed.rounds.push(round);
      }),
      untilKilled(async () => {
        const notebook = sampleNotebook();
        await ok(user.post('/me/notebook/sync', notebook));
        confirmed.runs.push(notebook.runs[0]!.id);
      }),
    ]);
    await expect
      .poll(() => confirmed.rounds.length, { timeout: 50_000, interval: 5 })
      .toBeGreaterThan(before);
    await setTimeout((kill * 37) % 150);
    await server.stop('SIGKILL');
    await writers;
    server = await cli.serve(home);
  }

  const rounds = await storedRounds(server.guest);
  expect(rounds).toEqual(expect.arrayContaining(confirmed.rounds));
  const { notebook } = await ok(caller(server.url, token).get('/me/data'));
  expect(notebook.runs.map(run => run.id)).toEqual(expect.arrayContaining(confirmed.runs));
  expect(notebook.events).toHaveLength(notebook.runs.length);

  const fresh = await startTestServer();
  onTestFinished(fresh.close);
  for (const round of rounds) await ok(importSample(fresh, round, FIELD_SIZE));
  expect(await standings(server.guest)).toEqual(await standings(fresh.guest));
});
