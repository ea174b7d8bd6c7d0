import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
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

type Reply = object | ((call: Call) => object | Promise<object>);

let replies: Record<string, Reply> = {};

/** Every call that the app has made in this test. */
export const calls: Call[] = [];

/** A reply that refuses, as the server does. */
export const refusal = (status: number, message: string) => new Refusal(status, message);

/** A reply that never comes, as with no signal. */
export const NO_ANSWER = {};

/** Adds to what the stand-in answers: `serve({ 'GET /drivers/7': driver })`. `*` is the rest. */
export function serve(more: Record<string, Reply>) {
  Object.assign(replies, more);
}

export function resetStandIn() {
  calls.length = 0;
  replies = {
    'GET /server': { demo: false, magicLink: true },
    '*': refusal(404, 'There is nothing at this address.'),
  };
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
  if (reply === NO_ANSWER) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  const status = reply instanceof Refusal ? reply.status : 200;
  return { status, statusText: '', data: JSON.stringify(reply), headers: {}, config };
}
