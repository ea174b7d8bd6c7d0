import { onlineManager } from '@tanstack/react-query';
import { departures, startSession, useSessionStore } from '~/store/session';
import { aUser } from '../../../test/render';
import { calls, NO_ANSWER, refusal, serve } from '../../../test/stand-in';
import { client } from './client';

beforeEach(() => startSession('first', aUser()));

test('a 401 ends the session that was refused, and no later one', async () => {
  serve({
    'GET /me': ({ token }) => {
      if (token === 'first') startSession('second', aUser());
      return refusal(401, 'Sign in again.');
    },
  });
  await expect(client.GET('/me')).rejects.toMatchObject({ status: 401, message: 'Sign in again.' });
  expect(useSessionStore.getState().token).toBe('second');

  await expect(client.GET('/me')).rejects.toMatchObject({ status: 401 });
  expect(useSessionStore.getState()).toEqual({ token: null, user: null });
  expect(departures.getState()).toMatchObject({ token: 'second', cause: 'expired' });
  expect(calls.map(call => call.token)).toEqual(['first', 'second']);
});

test('silence means offline, and any answer online', async () => {
  serve({ 'GET /health': NO_ANSWER, 'GET /me': refusal(500, 'Broken.') });
  await expect(client.GET('/health')).rejects.toMatchObject({ status: 0 });
  expect(onlineManager.isOnline()).toBe(false);
  await expect(client.GET('/me')).rejects.toMatchObject({ status: 500 });
  expect(onlineManager.isOnline()).toBe(true);
});
