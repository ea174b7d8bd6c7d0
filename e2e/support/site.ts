import { type ChildProcess, execFile, fork, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { freePort } from '../../server/test/free-port';
import { BRIEF_NODE_FLAGS } from '../../server/test/programs';
import { axrFile, type TestEvent } from './events';
import { Mailbox } from './mailbox';

const CLI = join(import.meta.dirname, '../../dist/autocross.js');
const CLOCK = pathToFileURL(join(import.meta.dirname, 'movable-clock.mjs')).href;

export interface Account {
  email: string;
  password: string;
  token: string;
}

/** The built server, on an empty database of its own, with a mailbox for what it sends. */
export class Site {
  readonly mailbox = new Mailbox();
  readonly dataDir = mkdtempSync(join(tmpdir(), 'autocross-e2e-'));
  url = '';
  private emptyBackup?: Blob;
  private server!: ChildProcess;
  private readonly commands: ChildProcess[] = [];

  async start(command: 'serve' | 'demo' = 'serve') {
    const port = await freePort();
    this.url = `http://127.0.0.1:${port}`;
    const words = command === 'demo' ? [command, '--no-own-data'] : [command];
    this.server = fork(CLI, [...words, '--data', this.dataDir, '--port', String(port)], {
      execArgv: [...BRIEF_NODE_FLAGS, '--import', CLOCK],
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
      env: {
        SMTP_URL: await this.mailbox.open(),
        PUBLIC_URL: this.url,
        RATE_LIMITS: 'off',
        LOG_LEVEL: 'error',
      },
    });
    for await (const line of createInterface(this.server.stdout!))
      if (line.startsWith('Listening')) return void this.server.stdout!.resume();
    throw new Error('The server did not start.');
  }

  /** Goes back to how the site was at the first call, far sooner than another could start. */
  async empty() {
    const headers = { authorization: `Bearer ${this.operatorToken}`, connection: 'close' };
    if (this.emptyBackup)
      await this.call(
        'POST',
        '/operator/restore?replace=true',
        this.emptyBackup,
        this.operatorToken,
      );
    else
      this.emptyBackup = await (await fetch(`${this.url}/api/operator/backup`, { headers })).blob();
  }

  async stop() {
    for (const command of this.commands) command.kill();
    if (this.server.kill('SIGKILL')) await once(this.server, 'exit');
    await this.mailbox.close();
    rmSync(this.dataDir, { recursive: true, force: true });
  }

  get operatorToken() {
    return readFileSync(join(this.dataDir, 'operator-token'), 'utf8').trim();
  }

  /** Sets how far the server's clock runs ahead. Each test starts at 0. */
  async setClockAhead(ms: number) {
    this.server.send(ms);
    await once(this.server, 'message');
  }

  /** Calls the API and throws on a refusal. A string or a blob is sent as a file. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  async call<Reply = any>(method: string, path: string, body?: object | string, token?: string) {
    const isFile = typeof body === 'string' || body instanceof Blob;
    const reply = await fetch(`${this.url}/api${path}`, {
      method,
      body: isFile ? body : JSON.stringify(body),
      headers: {
        'content-type': isFile ? 'application/octet-stream' : 'application/json',
        connection: 'close',
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });
    if (!reply.ok) throw new Error(`${method} ${path}: ${reply.status} ${await reply.text()}`);
    return (await reply.json()) as Reply;
  }

  /** Runs an `autocross` command on this site, and returns what it printed. */
  async cli(...args: string[]) {
    const command = [CLI, ...args, '--data', this.dataDir];
    return (await promisify(execFile)(process.execPath, command, { env: {} })).stdout;
  }

  /** Starts an `autocross` command as from another computer, with an operator's token. */
  startCommand(token: string, ...args: string[]) {
    const env = { AUTOCROSS_TOKEN: token };
    const command = spawn(process.execPath, [CLI, ...args, '--server', this.url], { env });
    this.commands.push(command);
    return command;
  }

  async importFile(fileName: string, content: string, given: Record<string, string> = {}) {
    const path = `/operator/events?${new URLSearchParams({ file: fileName, ...given })}`;
    const { eventId, name } = await this.call('POST', path, content, this.operatorToken);
    return { id: eventId as string, name: name as string };
  }

  importEvent(event: TestEvent, given?: Record<string, string>) {
    return this.importFile(`${event.name}.json`, axrFile(event), given);
  }

  async driverId(name: string): Promise<string> {
    return (await this.call('GET', `/drivers?q=${encodeURIComponent(name)}`)).items[0].id;
  }

  /** The account's notebook, as the server has it. */
  notebookOf({ token }: Pick<Account, 'token'>) {
    return this.call('GET', '/me/notebook', undefined, token);
  }

  /** Makes a new account, which claims the named driver if there is one. */
  async signUp({ claim }: { claim?: string } = {}): Promise<Account> {
    const login = {
      email: `${randomUUID().slice(0, 8)}@example.com`,
      password: 'slalom in second',
    };
    const { token } = await this.call('POST', '/auth/signup', login);
    if (claim)
      await this.call('PUT', '/me/driver', { driverId: await this.driverId(claim) }, token);
    return { ...login, token };
  }
}
