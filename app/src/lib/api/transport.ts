import axios, { type AxiosResponse } from 'axios';
import { onlineManager } from '@tanstack/react-query';
import { i18n } from '~/lib/i18n';
import { expireSession, useSessionStore } from '~/store/session';
import { ApiError } from './error';

export const http = axios.create({
  timeout: 15_000,
  responseType: 'text',
  validateStatus: null,
  transitional: { clarifyTimeoutError: true },
});

/** A `fetch` on axios that signs each request and throws an `ApiError` for all but a success. */
export async function send(request: Request): Promise<Response> {
  const { token } = useSessionStore.getState();
  const reply = await exchange(request, token);
  if (reply.status < 300) return new Response(reply.data || null, { status: reply.status });

  // A 401 from signing in is a wrong password or a spent link, and says nothing of the session.
  if (reply.status === 401 && token && !request.url.includes('/api/auth/')) expireSession(token);
  throw new ApiError(reply.status, refusalMessage(reply));
}

async function exchange(request: Request, token: string | null): Promise<AxiosResponse<string>> {
  const body = await request.text();
  try {
    const reply = await http.request<string>({
      url: request.url,
      method: request.method,
      data: body || undefined,
      signal: request.signal,
      headers: {
        'Content-Type': request.headers.get('Content-Type'),
        Authorization: request.headers.get('Authorization') ?? (token && `Bearer ${token}`),
      },
    });
    onlineManager.setOnline(true);
    return reply;
  } catch (error) {
    if (axios.isCancel(error)) throw error;
    // A phone can report a network that carries nothing, so silence also means offline.
    onlineManager.setOnline(false);
    const timedOut = axios.isAxiosError(error) && error.code === 'ETIMEDOUT';
    throw new ApiError(0, i18n.t(`common.failure.${timedOut ? 'timeout' : 'unreachable'}`));
  }
}

function refusalMessage({ data }: AxiosResponse<string>): string {
  try {
    const { message } = JSON.parse(data) as { message?: unknown };
    if (typeof message === 'string') return message;
  } catch {
    // A proxy's error page, not one of our replies.
  }
  return i18n.t('common.failure.server');
}
