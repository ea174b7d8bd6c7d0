import axios, { type AxiosResponse } from 'axios';
import { onlineManager } from '@tanstack/react-query';
import { i18n } from '~/lib/i18n';
import { expireSession, useSessionStore } from '~/store/session';
import { ApiError } from './error';

const BAD_GATEWAY = 502;
const RETURNS = { most: 3, withinMs: 2_000 };

// A profile is asked for while a finger is still down, and a browser then puts off reading cookies
// and bodies until the tap has been drawn. So a GET reads neither.
export const http = axios.create({
  timeout: 15_000,
  responseType: 'text',
  validateStatus: null,
  withXSRFToken: false,
  transitional: { clarifyTimeoutError: true },
});

/** A `fetch` on axios that signs each request and throws an `ApiError` for all but a success. */
export async function send(request: Request): Promise<Response> {
  const { token } = useSessionStore.getState();
  const reply = await exchange(request, token);
  if (reply.status < 300) return new Response(reply.data || null, { status: reply.status });

  // A 401 from signing in is a wrong password or a spent link, and says nothing of the session.
  if (reply.status === 401 && token && !request.url.includes('/api/auth/')) expireSession(token);
  throw new ApiError(reply.status, messageIn(reply) ?? i18n.t('common.failure.server'));
}

async function exchange(request: Request, token: string | null): Promise<AxiosResponse<string>> {
  const body = request.method === 'GET' ? '' : await request.text();
  let reply: AxiosResponse<string>;
  try {
    reply = await http.request<string>({
      url: request.url,
      method: request.method,
      data: body || undefined,
      signal: request.signal,
      headers: {
        'Content-Type': request.headers.get('Content-Type'),
        Authorization: request.headers.get('Authorization') ?? (token && `Bearer ${token}`),
      },
    });
  } catch (error) {
    if (axios.isCancel(error)) throw error;
    // A phone can report a network that carries nothing, so silence also means offline.
    onlineManager.setOnline(false);
    const timedOut = axios.isAxiosError(error) && error.code === 'ETIMEDOUT';
    throw new ApiError(0, i18n.t(`common.failure.${timedOut ? 'timeout' : 'unreachable'}`));
  }
  // A proxy's own error page means that the server behind it gave no answer.
  const isFromProxy = reply.status >= BAD_GATEWAY && messageIn(reply) === undefined;
  if (isFromProxy) {
    onlineManager.setOnline(false);
    throw new ApiError(0, i18n.t('common.failure.server'));
  }
  noteAnswer();
  return reply;
}

let returnTimes: number[] = [];

/**
 * Coming back online refetches what failed. Where one route is silent and another answers, that
 * would go round as fast as the line allows, so the app comes back only so often.
 */
function noteAnswer(): void {
  if (onlineManager.isOnline()) return;
  const now = Date.now();
  returnTimes = returnTimes.filter(time => Math.abs(now - time) < RETURNS.withinMs);
  if (returnTimes.length >= RETURNS.most) return;
  returnTimes.push(now);
  onlineManager.setOnline(true);
}

/** Each of our own refusals has one. */
function messageIn({ data }: AxiosResponse<string>): string | undefined {
  try {
    const { message } = JSON.parse(data) as { message?: unknown };
    return typeof message === 'string' ? message : undefined;
  } catch {
    return undefined;
  }
}
