import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Where PostgreSQL's server programs are, if they are installed. */
export const POSTGRES_BIN = [
  ...(process.env.PATH ?? '').split(delimiter),
  ...(existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : []).map(version =>
    join(DEBIAN_VERSIONS, version, 'bin'),
  ),
].find(dir => existsSync(join(dir, 'initdb')) && existsSync(join(dir, 'postgres')));

/** PostgreSQL refuses to run as root. */
function owner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throwaway PostgreSQL server on a free port of the loopback address. */
export async function startPostgresCluster({ fsync = 'on' } = {}) {
  if (!POSTGRES_BIN) throw new Error('PostgreSQL is not installed: no initdb was found.');
  const dir = mkdtempSync(join(tmpdir(), 'autocross-postgres-'));
  const user = owner();
  if (user) chownSync(dir, user.uid, user.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(POSTGRES_BIN, program), ['-D', dir, ...args], { cwd: dir, ...user });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${dir} -c fsync=${fsync}`;
  const start = () => run('pg_ctl', 'start', '-w', '-l', join(dir, 'log'), '-o', options);
  const crash = () => run('pg_ctl', 'stop', '-w', '-m', 'immediate');
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      if (existsSync(join(dir, 'postmaster.pid'))) await crash();
      rmSync(dir, { recursive: true });
    },
  };
}
