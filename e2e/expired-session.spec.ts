import { press, submitCredentials, type } from './support/steps';
import { expect, seen, test } from './support/test';

test.use({ siteName: 'accounts' });

const A_YEAR_MS = 365 * 86_400_000;

test('an expired session returns to Sign in, and keeps what was queued', async ({
  page,
  context,
  site,
  openAs,
}) => {
  const account = await site.signUp();
  await openAs(account, '/notebook');
  await expect(seen(page, 'Your notebook is empty')).toBeVisible();

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Add event' }).first().click();
  await type(page, 'Title', 'Written with no signal');
  await press(page, 'Save event');
  await expect(seen(page, 'pending sync')).toBeVisible();

  await site.setClockAhead(A_YEAR_MS);
  await context.setOffline(false);
  await expect(seen(page, 'Your session has expired')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(account.email);

  await submitCredentials(page, account);
  await expect(seen(page, 'Written with no signal')).toBeVisible();
  const { token } = await site.call('POST', '/auth/login', account);
  const stored = async () =>
    JSON.stringify(await site.call('GET', '/me/notebook', undefined, token));
  await expect.poll(stored).toContain('Written with no signal');
});

test('a session that expired while the app was closed opens Sign in at launch', async ({
  page,
  site,
  openAs,
}) => {
  await openAs(await site.signUp(), '/');
  await expect(seen(page, 'Claim your driver profile')).toBeVisible();
  await page.goto('about:blank');
  await site.setClockAhead(A_YEAR_MS);
  await page.goto('/');
  await expect(seen(page, 'Your session has expired')).toBeVisible();
});

test('signing out warns of entries that have not synced', async ({
  page,
  context,
  site,
  openAs,
}) => {
  await openAs(await site.signUp(), '/notebook/event');
  await type(page, 'Title', 'Not yet sent');
  await context.route('**/api/me/notebook/**', route => route.fulfill({ status: 503 }));
  await press(page, 'Save event');
  await expect(seen(page, 'pending sync')).toBeVisible();

  await page.goto('/account');
  await press(page, 'Sign out');
  await expect(seen(page, '1 notebook entry hasn’t synced')).toBeVisible();
  await press(page, 'Sign out anyway');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
