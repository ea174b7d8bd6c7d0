import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { OperatorError } from '../operator-error';

type Query = Record<string, string | number | boolean | undefined>;

/** The server said no. The message is the server's. */
export class ServerRefusal extends OperatorError {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/** No whole reply came, so the request may or may not have been carried out. */
export class Unreachable extends OperatorError {}

/**
 * Calls the API as an operator. Paths leave out `/api`. Unlike fetch, it follows no redirect, which
 * could lead a token astray, and it waits as long as the server takes.
 */
export class OperatorClient {
  constructor(
    private readonly url: string,
    private readonly token?: string,
    private readonly patienceMs?: number,
  ) {}

  /** The same client, but one that gives up on a line that has been silent for so long. */
  impatient(patienceMs: number): OperatorClient {
    return new OperatorClient(this.url, this.token, patienceMs);
  }

  get<Reply>(path: string, query?: Query): Promise<Reply> {
    return this.json('GET', path, query);
  }

  post<Reply>(path: string, body: object = {}): Promise<Reply> {
    return this.json('POST', path, {}, body);
  }

  put<Reply>(path: string, body: object): Promise<Reply> {
    return this.json('PUT', path, {}, body);
  }

  patch<Reply>(path: string, body: object): Promise<Reply> {
    return this.json('PATCH', path, {}, body);
  }

  delete<Reply>(path: string, query?: Query): Promise<Reply> {
    return this.json('DELETE', path, query);
  }

  upload<Reply>(path: string, file: Uint8Array | Readable, query?: Query): Promise<Reply> {
    return this.json('POST', path, query, file);
  }

  download(path: string): Promise<Readable> {
    return this.send('GET', path);
  }

  private async json<Reply>(...call: Parameters<OperatorClient['send']>): Promise<Reply> {
    const reply = await this.read(await this.send(...call));
    if (reply === undefined) throw new Unreachable(`${this.url} is not answering as the API does.`);
    return reply as Reply;
  }

  /** Nothing for a reply that is not JSON, as from a proxy or a hotspot's sign-in page. */
  private async read(reply: IncomingMessage): Promise<unknown> {
    return json(reply).catch((error: Error) => {
      if (error instanceof SyntaxError) return undefined;
      throw new Unreachable(`The server at ${this.url} broke off: ${error.message}`);
    });
  }

  private async send(
    method: string,
    path: string,
    query: Query = {},
    body?: object,
  ): Promise<IncomingMessage> {
    const url = new URL(`/api${path}`, this.url);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    const isFile = body instanceof Uint8Array || body instanceof Readable;
    const call = (url.protocol === 'https:' ? https : http).request(url, {
      method,
      // A kept connection could be closed by the server just as it is used again.
      agent: false,
      timeout: this.patienceMs,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        'content-type': isFile ? 'application/octet-stream' : 'application/json',
      },
    });
    // Once the reply has begun, its own stream reports a broken connection.
    call.on('error', () => {});
    call.on('timeout', () => this.patienceMs && call.destroy(new Error('it timed out')));
    if (body instanceof Readable) body.on('error', error => call.destroy(error)).pipe(call);
    else call.end(isFile ? body : JSON.stringify(body));

    const [reply] = (await once(call, 'response').catch((error: Error) => {
      if (body instanceof Readable && error === body.errored) throw error;
      throw new Unreachable(`The server at ${this.url} did not answer: ${error.message}`);
    })) as [IncomingMessage];
    if (reply.statusCode === 200) return reply;
    const { statusCode = 500, statusMessage, headers } = reply;
    // Node and proxies refuse some requests themselves, with no message.
    const { message } = ((await this.read(reply)) ?? {}) as { message?: string };
    const cause = headers.location
      ? `${this.url} redirects to ${headers.location}. Give the server's own address.`
      : (message ?? `The server refused: ${statusMessage}.`);
    throw new ServerRefusal(statusCode, cause);
  }
}
