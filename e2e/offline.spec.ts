import { importShortSeason } from './support/season';
import { press, storedText } from './support/steps';
import { expect, expectAccessible, openTab, seen, test } from './support/test';

test.beforeAll(({ site }) => importShortSeason(site));

test.describe('with the app kept by the browser', () => {
  test.use({ serviceWorkers: 'allow' });

  test('Home opens cold with no network, and refreshes when it is back', async ({
    page,
    context,
    site,
    openAs,
  }) => {
    const account = await site.signUp({ claim: 'Avery Stone' });
    await site.call('PATCH', '/me', { pressureUnit: 'bar' }, account.token);
    await openAs(account, '/');
    await expect.poll(() => storedText(page)).toContain('Avery Stone');
    await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);
    await context.setOffline(true);

    // The second start shows that failing to refresh did not cost the saved copy.
    for (let start = 0; start < 2; start++) {
      await page.reload();
      await expect(page.getByTestId('home-rank')).toHaveText('1');
      await expect(seen(page, /You’re offline\. Last updated .*\d:\d\d/)).toBeVisible();
    }
    expect(
      await page.evaluate(async () => (await document.fonts.load('1em Ionicons')).length),
    ).toBe(1);
    await expectAccessible(page);

    await press(page, 'Account');
    await expect(page.getByRole('radio', { name: 'bar' })).toBeChecked();
    await expect(page.getByRole('radio', { name: 'psi' })).toBeDisabled();
    await expect(page.getByRole('button', { name: 'Delete account' })).toBeDisabled();

    await site.call('PATCH', '/me', { pressureUnit: 'psi' }, account.token);
    await context.setOffline(false);
    await expect(page.getByRole('radio', { name: 'psi' })).toBeChecked();
    await expect(seen(page, 'You’re offline')).toBeHidden();
  });

  test('a release runs on the first visit after it, and the kept app when the server is down', async ({
    page,
    context,
  }) => {
    await page.goto('/');
    await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);
    await context.route('/', route =>
      route.fulfill({ contentType: 'text/html', body: 'Next release' }),
    );
    await page.reload();
    await expect(seen(page, 'Next release')).toBeVisible();

    await context.route('/', route => route.fulfill({ status: 502 }));
    await page.reload();
    await expect(page.getByRole('tab', { name: 'Tools' })).toBeVisible();
  });
});

test('Home shows its saved copy before any reply, and gives up on one after 15 s', async ({
  page,
  site,
  openAs,
}) => {
  await openAs(await site.signUp({ claim: 'Blake Rivers' }), '/');
  await expect.poll(() => storedText(page)).toContain('Blake Rivers');

  await page.route('**/api/**', () => {});
  await page.reload();
  await expect(page.getByTestId('home-rank')).toHaveText('2');
  await expect(seen(page, 'Last updated')).toBeVisible({ timeout: 60_000 });
});

test('a failing server gives a retry message, or the saved copy if there is one', async ({
  page,
  site,
  openAs,
}) => {
  const fail = () =>
    page.route('**/api/drivers/*', route =>
      route.fulfill({ status: 500, json: { message: 'Broken.' } }),
    );
  await fail();
  await openAs(await site.signUp({ claim: 'Casey Marsh' }), '/');
  await expect(seen(page, 'The results service is unavailable')).toBeVisible();
  await page.unrouteAll();
  await press(page, 'Try again');
  await expect.poll(() => storedText(page)).toContain('Casey Marsh');

  await fail();
  await page.reload();
  await expect(seen(page, 'Couldn’t refresh. Last updated')).toBeVisible();
  await expect(page.getByTestId('home-rank')).toHaveText('3');
});

test('a server that stops answering is found again, though the network never changed', async ({
  page,
}) => {
  await page.route('**/api/**', route => route.abort());
  await page.goto('/');
  await openTab(page, 'Events');
  await expect(seen(page, 'Can’t reach the server')).toBeVisible();
  await page.unrouteAll();
  await expect(seen(page, 'Points Event 3')).toBeVisible({ timeout: 60_000 });
});
