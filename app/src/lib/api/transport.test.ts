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

test('a route that is silent beside one that answers sets off no storm of refetching', async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  serve({ 'GET /health': NO_ANSWER, 'GET /me': aUser() });
  const states = [];
  for (let round = 0; round < 5; round++) {
    await client.GET('/health').catch(() => {});
    await client.GET('/me');
    states.push(onlineManager.isOnline());
  }
  expect(states).toEqual([true, true, true, false, false]);

  now.mockReturnValue(Date.now() + 2_000);
  await client.GET('/me');
  expect(onlineManager.isOnline()).toBe(true);
  now.mockRestore();
});
