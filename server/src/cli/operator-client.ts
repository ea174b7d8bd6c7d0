import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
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

/** Calls the API as the operator. Paths leave out `/api`. Unlike fetch, it never times out. */
export class OperatorClient {
  constructor(
    private readonly url: string,
    private readonly token: string,
  ) {}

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
    return JSON.parse(await text(await this.send(...call))) as Reply;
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
    const call = request(url, {
      method,
      // A kept connection could be closed by the server just as it is used again.
      agent: false,
      headers: {
        authorization: `Bearer ${this.token}`,
        'content-type': isFile ? 'application/octet-stream' : 'application/json',
      },
    });
    // Once the reply has begun, its own stream reports a broken connection.
    call.on('error', () => {});
    if (body instanceof Readable) body.on('error', error => call.destroy(error)).pipe(call);
    else call.end(isFile ? body : JSON.stringify(body));

    const [reply] = (await once(call, 'response').catch((error: Error) => {
      if (body instanceof Readable && error === body.errored) throw error;
      throw new OperatorError(`The server at ${this.url} did not answer: ${error.message}`);
    })) as [IncomingMessage];
    if (reply.statusCode === 200) return reply;
    // Node itself refuses some requests, such as one with a very long address, and sends no body.
    const { message = `The server refused: ${reply.statusMessage}.` } = JSON.parse(
      (await text(reply)) || '{}',
    ) as { message?: string };
    throw new ServerRefusal(reply.statusCode ?? 500, message);
  }
}
