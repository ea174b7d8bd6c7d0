import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { beforeAll, onTestFinished, vi } from 'vitest';
import { operatorToken } from '../src/data-folder';
import { caller } from './caller';
import { createPostgresDatabase, POSTGRES_URL } from './database';
import { BRIEF_NODE_FLAGS } from './programs';

const ROOT = join(import.meta.dirname, '../..');

export function tempFolder(): string {
  const dir = mkdtempSync(join(tmpdir(), 'autocross-test-'));
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

export function folderOf(files: Record<string, string | Buffer>): string {
  const folder = tempFolder();
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
  return folder;
}

/** A data folder, and the environment that selects its database. Both last for one test. */
export interface Home {
  dataDir: string;
  env: Record<string, string>;
}

export async function newHome(postgresUrl: string | null = POSTGRES_URL ?? null): Promise<Home> {
  const dataDir = join(tempFolder(), 'data');
  if (!postgresUrl) return { dataDir, env: {} };
  const { url, drop } = await createPostgresDatabase(postgresUrl);
  onTestFinished(drop);
  return { dataDir, env: { DATABASE_URL: url } };
}

async function stop(child: ChildProcess, signal: NodeJS.Signals): Promise<number | null> {
  if (child.exitCode === null && child.signalCode === null && child.kill(signal)) {
    await once(child, 'exit');
  }
  return child.exitCode;
}

// Inside the checkout, where the bundle finds the packages that it leaves out.
const outdir = join(
  ROOT,
  '.cache',
  `cli-${POSTGRES_URL ? 'pg' : 'own'}-${process.env.VITEST_POOL_ID}`,
);
let built = false;

function buildOnce() {
  const args = ['--import', 'tsx', 'scripts/build-server.ts', outdir];
  if (!built) execFileSync(process.execPath, args, { cwd: ROOT });
  built = true;
}

/** The bundled CLI, to run as real processes that end with their test. */
export function builtCli() {
  // A test may start half a dozen processes, one after another.
  vi.setConfig({ testTimeout: 300_000 });
  beforeAll(buildOnce);

  function start({ dataDir, env }: Partial<Home>, ...args: string[]) {
    const command = [
      ...BRIEF_NODE_FLAGS,
      join(outdir, 'autocross.js'),
      ...args,
      ...(dataDir ? ['--data', dataDir] : []),
    ];
    const child = spawn(process.execPath, command, { env: { RATE_LIMITS: 'off', ...env } });
    onTestFinished(async () => void (await stop(child, 'SIGKILL')));
    return { child, stderr: text(child.stderr), stop: (by: NodeJS.Signals) => stop(child, by) };
  }

  async function run(home: Partial<Home>, ...args: string[]) {
    const { child, stderr } = start(home, ...args);
    const [stdout, [code]] = await Promise.all([text(child.stdout), once(child, 'exit')]);
    return { code: code as number, stdout, stderr: await stderr };
  }

  async function serve(home: Home) {
    const server = start(home, 'serve', '--port', '0');
    for await (const line of createInterface(server.child.stdout)) {
      const url = line.replace('Listening on ', '');
      const operator = caller(url, operatorToken(home.dataDir));
      return { ...server, url, operator, guest: caller(url) };
    }
    throw new Error(`The server did not start: ${await server.stderr}`);
  }

  return { start, run, serve };
}
