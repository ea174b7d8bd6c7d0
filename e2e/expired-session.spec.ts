import {
  field,
  logRun,
  openNewNotebook,
  runRow,
  startRun,
  submitCredentials,
  type,
  whileClosed,
} from './support/steps';
import { expect, seen, test } from './support/test';

const A_YEAR_MS = 365 * 86_400_000;

test('an expired session returns to Sign in, and keeps what was queued', async ({
  page,
  context,
  site,
}) => {
  const account = await openNewNotebook(page, site);
  await expect(seen(page, 'Your notebook is empty')).toBeVisible();

  await context.setOffline(true);
  await logRun(page);
  await expect(seen(page, 'pending sync')).toBeVisible();

  await site.setClockAhead(A_YEAR_MS);
  await context.setOffline(false);
  await expect(seen(page, 'Your session has expired')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(account.email);

  await submitCredentials(page, account);
  await expect(runRow(page)).toBeVisible();
  const session = await site.call('POST', '/auth/login', account);
  await expect.poll(async () => (await site.notebookOf(session)).runs).toHaveLength(1);
});

test('a session that expired while the app was closed opens Sign in at launch', async ({
  page,
  site,
  openAs,
}) => {
  await openAs(await site.signUp(), '/');
  await expect(seen(page, 'Claim your driver profile')).toBeVisible();
  await whileClosed(page, () => site.setClockAhead(A_YEAR_MS));
  await expect(seen(page, 'Your session has expired')).toBeVisible();
});

test('an expired session keeps the queue for its owner alone', async ({ page, site, openAs }) => {
  const [owner, other] = [await site.signUp(), await site.signUp()];
  await page.route('**/me/notebook/sync', route => route.fulfill({ status: 503 }));
  await openAs(owner, '/notebook');
  await logRun(page);
  await site.call('POST', '/auth/logout', {}, owner.token);
  await page.unrouteAll();
  await expect(seen(page, /session has expired/)).toBeVisible({ timeout: 60_000 });

  await openAs(other, '/notebook');
  await expect(seen(page, 'Your notebook is empty')).toBeVisible();
  expect((await site.notebookOf(other)).events).toEqual([]);

  const back = { ...owner, ...(await site.call('POST', '/auth/login', owner)) };
  await openAs(back, '/notebook');
  await expect.poll(async () => (await site.notebookOf(back)).runs).toHaveLength(1);
});

test('what is being typed outlasts an expired session', async ({ page, context, site }) => {
  const account = await openNewNotebook(page, site);
  await startRun(page);
  await type(page, 'Notes', 'Half written');
  await context.setOffline(true);
  await site.call('POST', '/auth/logout', {}, account.token);
  await context.setOffline(false);
  await submitCredentials(page, account);
  await expect(field(page, 'Notes')).toHaveValue('Half written');
});
