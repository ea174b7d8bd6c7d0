// Runs the tests that use a database on a throwaway PostgreSQL. Arguments go to Vitest.
import { spawnSync } from 'node:child_process';
import { startPostgresCluster } from '../server/test/postgres-cluster';

const USING_A_DATABASE = ['related', '--run', 'server/test/database.ts'];

const cluster = await startPostgresCluster({ fsync: 'off' });
// Ctrl-C ends Vitest, and the cluster is then removed as usual.
process.on('SIGINT', () => {});
const given = process.argv.slice(2);
const { status } = spawnSync(
  'npx',
  ['vitest', ...(given.length ? ['run', ...given] : USING_A_DATABASE)],
  {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: cluster.url },
  },
);
await cluster.remove();
process.exitCode = status ?? 1;
