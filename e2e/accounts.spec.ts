import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { importShortSeason } from './support/season';
import { press, storedText, submitCredentials, type } from './support/steps';
import { expect, expectAccessible, openTab, seen, test } from './support/test';

test.beforeAll(({ site }) => importShortSeason(site));

/** A guest's Home shows the top of the ranking and stores it, with names that anyone may see. */
const hideRanking = (page: Page) =>
  page.route('**/api/rankings*', route => route.fulfill({ status: 404, json: {} }));

test('acceptance 4: Home prompts a new user to claim, then shows their rank and career', async ({
  page,
}) => {
  await page.goto('/');
  await press(page, 'Create a free account');
  await submitCredentials(page, { email: 'avery@example.com', password: 'slalom in second' });
  await expect(page).toHaveURL('/claim');
  await press(page, 'Skip');
  await expect(seen(page, 'Claim your driver profile')).toBeVisible();

  await press(page, 'Find my profile');
  await page.getByRole('searchbox').fill('avery');
  await expect(seen(page, 'This is me')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'This is me: Avery Stone');

  await expect(page.getByTestId('home-rank')).toHaveText('1');
  await expect(page.getByTestId('home-career')).toHaveText(
    /Events3.*Class wins2.*Win rate67%.*Trophies2/,
  );
  await expect(seen(page, 'Points Event 3')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 11: deleting signs the user out, and their account is not found', async ({
  page,
  site,
  openAs,
}) => {
  await hideRanking(page);
  const account = await site.signUp({ claim: 'Blake Rivers' });
  await openAs(account, '/notebook/event');
  await type(page, 'Title', 'Blake’s unsaved event');
  page.on('dialog', warning => warning.accept());
  await page.goto('/');
  await expect.poll(() => storedText(page)).toContain('Blake Rivers');
  await press(page, 'Account');
  await press(page, 'Delete account');

  await type(page, 'Type DELETE to confirm', 'delete');
  await expect(page.getByRole('button', { name: 'Delete', exact: true })).toBeDisabled();
  await expectAccessible(page);
  await type(page, 'Type DELETE to confirm', 'DELETE');
  await press(page, 'Delete');

  await press(page, 'Sign in');
  expect(await storedText(page)).not.toMatch(/Blake|example\.com|autocross\.notebook/);
  await submitCredentials(page, account);
  await expect(page.getByRole('alert')).toHaveText('account not found');
});

test('mistakes in signing in show beside the form, which keeps what was typed', async ({
  page,
  site,
}) => {
  const account = await site.signUp({ claim: 'Avery Stone' });
  await page.goto('/sign-up');
  await submitCredentials(page, { email: 'not an address', password: 'short' });
  await expect(page.getByRole('alert')).toHaveText([/valid e-mail/, /at least 8/]);
  await expectAccessible(page);
  await submitCredentials(page, { email: account.email, password: 'another password' });
  await expect(page.getByRole('alert')).toHaveText(/already has an account/);

  await press(page, 'Have an account? Sign in');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toHaveText('That password is not right.');
  await submitCredentials(page, { ...account, email: ` ${account.email.toUpperCase()}` });
  await expect(page.getByTestId('home-rank')).toHaveText('1');
});

test('a guest is told why to sign in, and lands where they were going', async ({ page, site }) => {
  await page.goto('/');
  await openTab(page, 'Notebook');
  await press(page, 'Sign in');
  await expect(seen(page, 'Sign in to keep a run notebook')).toBeVisible();
  await submitCredentials(page, await site.signUp());
  await expect(page).toHaveURL('/notebook');
  await expect(page.getByRole('button', { name: 'Add event' }).first()).toBeVisible();
});

test('two users on one phone see nothing of each other', async ({ page, site, openAs }) => {
  await hideRanking(page);
  const casey = await site.signUp({ claim: 'Casey Marsh' });
  await openAs(casey, '/');
  await press(page, /^Casey Marsh/);
  await expect(page).toHaveTitle(/Casey Marsh/);
  await page.goBack();
  await press(page, 'Account');
  await page.getByRole('radio', { name: 'bar' }).click();
  await expect.poll(() => storedText(page)).toMatch(/Casey Marsh/);
  await press(page, 'Sign out');

  await press(page, 'Sign in');
  const traces = `Casey|${casey.email}`;
  expect(await page.content()).not.toMatch(new RegExp(`${traces}|${casey.token}`));
  expect(await storedText(page)).not.toMatch(new RegExp(traces));
  // The token is kept until the server has ended its session.
  await expect.poll(() => storedText(page)).not.toContain(casey.token);
  const refused = () => site.call('GET', '/me', undefined, casey.token).catch(String);
  await expect.poll(refused).toMatch(/401/);

  await submitCredentials(page, await site.signUp({ claim: 'Blake Rivers' }));
  await expect(page.getByTestId('home-rank')).toHaveText('2');
  await press(page, 'Account');
  await expect(page.getByRole('radio', { name: 'psi' })).toBeChecked();
});

test('Account changes the driver, units and password, and downloads the data', async ({
  page,
  site,
  openAs,
}) => {
  const account = await site.signUp({ claim: 'Avery Stone' });
  await openAs(account, '/account');
  await press(page, 'Change linked driver');
  await page.getByRole('searchbox').fill('rivers');
  await press(page, 'This is me: Blake Rivers');
  await expect(page).toHaveURL('/account');
  await expect(seen(page, 'Blake Rivers')).toBeVisible();
  await page.getByRole('radio', { name: '°C' }).click();
  await expectAccessible(page);

  await press(page, 'Change password');
  await type(page, 'Current password', account.password);
  await type(page, 'New password', 'a brand new one');
  await press(page, 'Save');
  await expect(seen(page, 'Your other devices were signed out')).toBeVisible();
  await site.call('POST', '/auth/login', { email: account.email, password: 'a brand new one' });

  const download = page.waitForEvent('download');
  await press(page, /^Download my data/);
  const data = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(data.account).toMatchObject({
    email: account.email,
    tempUnit: 'C',
    driverId: await site.driverId('Blake Rivers'),
  });
});
