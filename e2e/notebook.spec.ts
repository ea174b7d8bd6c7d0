import { randomUUID } from 'node:crypto';
import { PLAIN_HOST } from './support/chromium';
import {
  field,
  FRONT_LEFT,
  logRun,
  openNewNotebook,
  press,
  runRow,
  startRun,
  storedText,
  submitCredentials,
  type,
} from './support/steps';
import { expect, expectAccessible, seen, test } from './support/test';

test('acceptance 8: a run logged offline is pending, then syncs to a second device', async ({
  page,
  context,
  browser,
  site,
  openAs,
}) => {
  const account = await openNewNotebook(page, site);
  await expect(seen(page, 'Your notebook is empty')).toBeVisible();
  await context.setOffline(true);
  await logRun(page);
  await expect(runRow(page)).toContainText('pending sync');
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(seen(page, 'pending sync')).toBeHidden();

  const second = await (await browser.newContext()).newPage();
  await openAs(account, '/notebook', second);
  await press(second, /Points 1/);
  await expect(runRow(second)).toContainText('Cold 32 / – / – / – psi');
  await second.context().close();
});

test('acceptance 9: a raw time of 5 is explained and cannot be saved', async ({ page, site }) => {
  await openNewNotebook(page, site);
  await startRun(page);
  await type(page, 'Raw time (s)', '5');
  await expect(seen(page, 'Enter a time from 10 to 600 seconds.')).toBeVisible();
  await press(page, 'Save run');
  await expect(field(page, 'Raw time (s)')).toBeFocused();
  await expectAccessible(page);
  expect(await storedText(page)).not.toContain('runNumber');

  await type(page, 'Raw time (s)', '50,5');
  await press(page, 'Save');
  await expect(runRow(page)).toContainText('50.500');
});

test('acceptance 12: in bar, a stored 32 psi shows as 2.21 and is still 32', async ({
  page,
  site,
}) => {
  const account = await openNewNotebook(page, site);
  await logRun(page);
  const runsUrl = page.url();
  await page.goto('/account');
  await page.getByRole('radio', { name: 'bar' }).click();
  await expect.poll(() => storedText(page)).toMatch(/pressureUnit\W+bar/);

  await page.goto(runsUrl);
  await expect(runRow(page)).toContainText('Cold 2.21 / – / – / – bar');
  await runRow(page).click();
  await expect(field(page, 'Cold pressures (bar), Front left')).toHaveValue('2.21');
  await type(page, 'Notes', 'Loose');
  await press(page, 'Save run');
  await expect
    .poll(async () => (await site.notebookOf(account)).runs)
    .toMatchObject([{ notes: 'Loose', pressuresCold: { fl: 32 } }]);
});

test('the next run keeps the setup, and leaving or deleting asks first', async ({ page, site }) => {
  const account = await openNewNotebook(page, site);
  await logRun(page);
  await press(page, 'Add run');
  await expect(field(page, 'Run number')).toHaveValue('2');
  await expect(field(page, FRONT_LEFT)).toHaveValue('32');
  await type(page, 'Raw time (s)', '49');
  await page.goBack();
  await press(page, 'Keep editing');
  await press(page, 'Save run');
  await expect(runRow(page, 2)).toContainText('49.000Best');

  await runRow(page, 2).click();
  await type(page, 'Cones', '3');
  await page.getByLabel(/back/i).filter({ visible: true }).click();
  await press(page, 'Discard');
  await expect(runRow(page, 2)).toContainText('49.000Best');

  await runRow(page, 2).click();
  await press(page, 'Delete run');
  await press(page, 'Delete');
  await expect(seen(page, '1 run')).toBeVisible();
  await press(page, 'Edit event');
  await press(page, 'Delete event');
  await press(page, 'Delete');
  await expect(seen(page, 'Your notebook is empty')).toBeVisible();
  await expect
    .poll(async () => (await site.notebookOf(account)).runs)
    .toMatchObject([{ deleted: true }, { deleted: true }]);
});

test('a half-typed run outlasts a reload, until it is discarded', async ({ page, site }) => {
  await openNewNotebook(page, site);
  await startRun(page);
  await type(page, 'Notes', 'Half written');
  page.on('dialog', warning => warning.accept());
  await page.reload();
  await expect(field(page, 'Notes')).toHaveValue('Half written');
  await expect(seen(page, 'Picked up where you left off')).toBeVisible();

  await page.getByLabel(/back/i).filter({ visible: true }).click();
  await press(page, 'Discard');
  await expect(page).toHaveURL('/');
  expect(await storedText(page)).not.toContain('Half written');
});

test('signing out warns of pending entries, and keeps them', async ({ page, site }) => {
  await page.route('**/me/notebook/sync', route => route.fulfill({ status: 503 }));
  await openNewNotebook(page, site);
  await logRun(page);
  await page.goto('/account');
  await press(page, 'Sign out');
  await expect(seen(page, '2 notebook entries haven’t synced')).toBeVisible();
  await press(page, 'Sign out anyway');
  await expect.poll(() => storedText(page)).toMatch(/token\W+null/);
  expect(await storedText(page)).toContain('Points 1');
});

test('an editor shows what another device saved, and what is typed over is offered back', async ({
  page,
  context,
  site,
  openAs,
}) => {
  const account = await site.signUp();
  const savedRun = async () => (await site.notebookOf(account)).runs[0];
  async function editElsewhere(fields: object) {
    const run = { ...(await savedRun()), ...fields, updatedAt: new Date().toISOString() };
    await site.call('POST', '/me/notebook/sync', { runs: [run] }, account.token);
  }
  await openAs(account, '/notebook');
  await logRun(page);
  await expect(seen(page, 'pending sync')).toBeHidden();
  await editElsewhere({ notes: 'Pushes' });
  await runRow(page).click();
  await expect(field(page, 'Notes')).toHaveValue('Pushes');

  await context.setOffline(true);
  await editElsewhere({ notes: 'Pushes in the sweeper', trackTemp: 95 });
  await type(page, 'Cones', '2');
  await press(page, 'Save run');
  await context.setOffline(false);
  await press(page, 'Review');
  await expect(seen(page, 'Notes: Pushes in the sweeper (now Pushes)')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Restore');
  await expect
    .poll(savedRun)
    .toMatchObject({ cones: 2, notes: 'Pushes in the sweeper', trackTemp: 95 });
});

test('the year 0027 is refused, and a saved run comes into view', async ({ page, site }) => {
  const account = await openNewNotebook(page, site);
  await logRun(page);
  await press(page, 'Edit event');
  await page.getByLabel('Date').fill('0027-05-01');
  await press(page, 'Save event');
  await expect(seen(page, /Choose a date from 1950/)).toBeVisible();
  await page.getByLabel('Date').fill('2026-05-01');
  await press(page, 'Save event');

  await expect(seen(page, 'pending sync')).toBeHidden();
  const [first] = (await site.notebookOf(account)).runs;
  const runs = Array.from({ length: 25 }, (_, n) => ({
    ...first,
    id: randomUUID(),
    runNumber: n + 1,
  }));
  await site.call('POST', '/me/notebook/sync', { runs }, account.token);
  await page.reload();
  await expect(seen(page, 'Another run is also number 1.')).toBeVisible();
  await press(page, 'Add run');
  await press(page, 'Save run');
  await expect(runRow(page, 26)).toBeInViewport({ ratio: 1 });
});

test('the notebook works over plain HTTP, which is no secure context', async ({ page, site }) => {
  const account = await site.signUp();
  await page.goto(`${site.url.replace('127.0.0.1', PLAIN_HOST)}/notebook`);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await press(page, 'Sign in');
  await submitCredentials(page, account);
  await logRun(page);
  await expect.poll(async () => (await site.notebookOf(account)).runs).toHaveLength(1);
});
