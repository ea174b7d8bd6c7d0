import type { Page } from '@playwright/test';
import type { Account, Site } from './support/site';
import { press, storedText, submitCredentials, type } from './support/steps';
import { expect, expectAccessible, seen, test } from './support/test';

const FRONT_LEFT = 'Cold pressures (psi), Front left';

const run = (page: Page, number = 1) => page.getByTestId(`run-${number}`);
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const onServer = (site: Site, { token }: Account) =>
  site.call('GET', '/me/notebook', undefined, token);

async function startRun(page: Page) {
  await press(page, 'Add event');
  await type(page, 'Title', 'Points 1');
  await press(page, 'Save event');
  await press(page, 'Add run');
}

async function logRun(page: Page) {
  await startRun(page);
  await type(page, FRONT_LEFT, '32');
  await press(page, 'Save run');
  await expect(run(page)).toContainText('Cold 32 / – / – / – psi');
}

async function synced(page: Page) {
  await expect(seen(page, 'pending sync')).toBeHidden();
}

test('acceptance 8: a run logged offline is pending, then syncs to a second device', async ({
  page,
  context,
  browser,
  site,
  openAs,
}) => {
  const account = await site.signUp();
  await openAs(account, '/notebook');
  await expect(seen(page, 'Your notebook is empty')).toBeVisible();
  await context.setOffline(true);
  await logRun(page);
  await expect(run(page)).toContainText('pending sync');
  await expectAccessible(page);

  await context.setOffline(false);
  await synced(page);

  const second = await (await browser.newContext()).newPage();
  await openAs(account, '/notebook', second);
  await press(second, /Points 1/);
  await expect(run(second)).toContainText('Cold 32 / – / – / – psi');
  await second.context().close();
});

test('acceptance 9: a raw time of 5 is explained and cannot be saved', async ({
  page,
  site,
  openAs,
}) => {
  const account = await site.signUp();
  await openAs(account, '/notebook');
  await startRun(page);
  await type(page, 'Raw time (s)', '5');
  await expect(seen(page, 'Enter a time from 10 to 600 seconds.')).toBeVisible();
  await press(page, 'Save run');
  await expect(field(page, 'Raw time (s)')).toBeFocused();
  await expectAccessible(page);
  expect(await storedText(page)).not.toContain('runNumber');

  await type(page, 'Raw time (s)', '50,5');
  await press(page, 'Save');
  await expect(run(page)).toContainText('50.500');
});

test('acceptance 12: in bar, a stored 32 psi shows as 2.21 and is still 32', async ({
  page,
  site,
  openAs,
}) => {
  const account = await site.signUp();
  await openAs(account, '/notebook');
  await logRun(page);
  const runsUrl = page.url();
  await page.goto('/account');
  await page.getByRole('radio', { name: 'bar' }).click();
  await expect.poll(() => storedText(page)).toMatch(/pressureUnit\W+bar/);

  await page.goto(runsUrl);
  await expect(run(page)).toContainText('Cold 2.21 / – / – / – bar');
  await run(page).click();
  await expect(field(page, 'Cold pressures (bar), Front left')).toHaveValue('2.21');
  await type(page, 'Notes', 'Loose');
  await press(page, 'Save run');
  await expect
    .poll(async () => (await onServer(site, account)).runs)
    .toMatchObject([{ notes: 'Loose', pressuresCold: { fl: 32 } }]);
});

test('the next run keeps the setup, and leaving or deleting asks first', async ({
  page,
  site,
  openAs,
}) => {
  const account = await site.signUp();
  await openAs(account, '/notebook');
  await logRun(page);
  await press(page, 'Add run');
  await expect(field(page, 'Run number')).toHaveValue('2');
  await expect(field(page, FRONT_LEFT)).toHaveValue('32');
  await type(page, 'Raw time (s)', '49');
  await page.goBack();
  await press(page, 'Keep editing');
  await press(page, 'Save run');
  await expect(run(page, 2)).toContainText('49.000Best');

  await run(page, 2).click();
  await type(page, 'Cones', '3');
  await page.getByLabel(/back/i).filter({ visible: true }).click();
  await press(page, 'Discard');
  await expect(run(page, 2)).toContainText('49.000Best');

  await run(page, 2).click();
  await press(page, 'Delete run');
  await press(page, 'Delete');
  await expect(seen(page, '1 run')).toBeVisible();
  await press(page, 'Edit event');
  await press(page, 'Delete event');
  await press(page, 'Delete');
  await expect(seen(page, 'Your notebook is empty')).toBeVisible();
  await expect
    .poll(async () => (await onServer(site, account)).runs)
    .toMatchObject([{ deleted: true }, { deleted: true }]);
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
  expect((await onServer(site, other)).events).toEqual([]);

  const back = { ...owner, ...(await site.call('POST', '/auth/login', owner)) };
  await openAs(back, '/notebook');
  await expect.poll(async () => (await onServer(site, back)).runs).toHaveLength(1);
});

test('what is being typed outlasts an expired session', async ({ page, context, site, openAs }) => {
  const account = await site.signUp();
  await openAs(account, '/notebook');
  await startRun(page);
  await type(page, 'Notes', 'Half written');
  await context.setOffline(true);
  await site.call('POST', '/auth/logout', {}, account.token);
  await context.setOffline(false);
  await submitCredentials(page, account);
  await expect(field(page, 'Notes').or(page.getByRole('button', { name: 'Skip' }))).toBeVisible();
  if (page.url().includes('claim')) await press(page, 'Skip');
  await expect(field(page, 'Notes')).toHaveValue('Half written');
});

test('signing out warns of pending entries, and keeps them', async ({ page, site, openAs }) => {
  await page.route('**/me/notebook/sync', route => route.fulfill({ status: 503 }));
  await openAs(await site.signUp(), '/notebook');
  await logRun(page);
  await page.goto('/account');
  await press(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('2 notebook');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Sign out/ })
    .click();
  await expect.poll(() => storedText(page)).toMatch(/token\W+null/);
  expect(await storedText(page)).toContain('Points 1');
});
