// Runs the server's tests on a throwaway PostgreSQL. Arguments go to Vitest.
import { spawnSync } from 'node:child_process';
import { startPostgresCluster } from '../server/test/postgres-cluster';

const cluster = await startPostgresCluster();
// Ctrl-C ends Vitest, and the cluster is then removed as usual.
process.on('SIGINT', () => {});
const given = process.argv.slice(2);
const { status } = spawnSync('npx', ['vitest', 'run', ...(given.length ? given : ['server/'])], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: cluster.url },
});
await cluster.remove();
process.exitCode = status ?? 1;
