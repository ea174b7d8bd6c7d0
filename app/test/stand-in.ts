import { setImmediate } from 'node:timers/promises';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import type { paths } from '~/lib/api/schema';
import { http } from '~/lib/api/transport';

export interface Call {
  /** Such as `GET /drivers/7`. */
  route: string;
  query: Record<string, string>;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
  token: string | undefined;
}

class Refusal {
  constructor(
    readonly status: number,
    readonly message: string,
  ) {}
}

/** `/drivers/{id}` with any ID filled in. */
type Filled<Path> = Path extends `${infer Before}{${infer Name}}${infer After}`
  ? `${Before}${Name extends 'id' | 'otherId' ? Id : string}${Filled<After>}`
  : Path;
type Id = `${number}` | `${number}-${number}`;
type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** Each route of the API, with the body that it answers. */
type Route = {
  [Path in keyof paths]: {
    [Verb in Method]: paths[Path][Verb] extends {
      responses: { 200: { content: { 'application/json': infer Body } } };
    }
      ? { name: `${Uppercase<Verb>} ${Filled<Path>}`; body: Body }
      : never;
  }[Method];
}[keyof paths];

type Answer<Body> = Body | Refusal | typeof NO_ANSWER;
type Reply<Body> = Answer<Body> | ((call: Call) => Answer<Body> | Promise<Answer<Body>>);
type Replies = { [Each in Route as Each['name']]?: Reply<Each['body']> } & { '*'?: Reply<never> };

let replies: Record<string, unknown> = {};

/** Every call that the app has made in this test. */
export const calls: Call[] = [];

/** A reply that refuses, as the server does. */
export const refusal = (status: number, message: string) => new Refusal(status, message);

/** A reply that never comes, as with no signal. */
export const NO_ANSWER = Symbol('no answer');

/** Adds to what the stand-in answers: `serve({ 'GET /drivers/7': driver })`. `*` is the rest. */
export function serve(more: Replies) {
  Object.assign(replies, more);
}

export function resetStandIn() {
  calls.length = 0;
  replies = {};
  serve({
    'GET /server': { demo: false, magicLink: true, operator: { name: null, contact: null } },
    '*': refusal(404, 'There is nothing at this address.'),
  });
  http.defaults.adapter = answer;
}

async function answer(config: InternalAxiosRequestConfig) {
  const url = new URL(config.url!);
  const call: Call = {
    route: `${config.method!.toUpperCase()} ${url.pathname.replace(/^\/api/, '')}`,
    query: Object.fromEntries(url.searchParams),
    body: config.data ? JSON.parse(config.data) : undefined,
    token: config.headers.Authorization?.toString().replace('Bearer ', ''),
  };
  calls.push(call);

  const given = replies[call.route] ?? replies['*'];
  const reply = typeof given === 'function' ? await given(call) : given;
  if (reply === NO_ANSWER) {
    // As on a real network, other replies and timers get their turn first.
    await setImmediate();
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  }
  const status = reply instanceof Refusal ? reply.status : 200;
  return { status, statusText: '', data: JSON.stringify(reply), headers: {}, config };
}
