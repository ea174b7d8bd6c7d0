import { ownerOf } from '@autocross/rules/account';
import { expect, test } from 'vitest';
import { sharedTestServer } from '../../test/server';

const server = sharedTestServer();
const status = async owner => (await server.guest.post('/auth/account-status', { owner })).body;

test('only an account that was deleted is said to be, not one that is signed out or unknown', async () => {
  const [gone, away] = [await server.newUser(), await server.newUser()];
  const [goneOwner, awayOwner] = await Promise.all(
    [gone, away].map(async user => ownerOf((await user.get('/me')).body)),
  );
  await gone.delete('/account');
  await away.post('/auth/logout');
  expect(await status(goneOwner)).toEqual({ deleted: true });
  expect(await status(awayOwner)).toEqual({ deleted: false });
  expect(await status('999@2020-01-01T00:00:00.000Z')).toEqual({ deleted: false });
});
