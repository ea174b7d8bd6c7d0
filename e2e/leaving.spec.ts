import type { Page } from '@playwright/test';
import {
  addClass,
  deleteAccount,
  field,
  logRun,
  openNewNotebook,
  press,
  storedText,
  submitCredentials,
  whileClosed,
} from './support/steps';
import { expect, openTab, seen, test } from './support/test';

async function addOwnClass(page: Page) {
  await openTab(page, 'Tools');
  await addClass(page, /^Class:/, 'CLUB', '0.85');
}

async function signIn(page: Page, account: { email: string; password: string }) {
  await openTab(page, 'Notebook');
  await press(page, 'Sign in');
  await submitCredentials(page, account);
  await expect(page.getByRole('button', { name: 'Add event' })).toBeVisible();
}

test('signing out offline hides a user’s classes, and ends the session on reconnecting', async ({
  page,
  context,
  site,
  openAs,
}) => {
  const account = await site.signUp();
  await openAs(account, '/');
  await addOwnClass(page);
  await openTab(page, 'Home');
  await context.setOffline(true);
  await press(page, 'Account');
  await press(page, 'Sign out');
  await openTab(page, 'Tools');
  await expect(seen(page, 'Choose a class')).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => storedText(page)).not.toContain(account.token);
  await expect(site.notebookOf(account)).rejects.toThrow('401');
  expect(await storedText(page)).not.toContain(account.email);

  await signIn(page, account);
  await openTab(page, 'Tools');
  await press(page, /^Class:/);
  await expect(seen(page, 'CLUB')).toBeVisible();
});

test('after signing out, Back leads to nothing that the user looked at', async ({
  page,
  site,
  openAs,
}) => {
  const isMarked = () => page.waitForFunction(() => history.state?.owner);
  await openAs(await site.signUp(), '/drivers?q=before-a-reload');
  await isMarked();
  await page.goto('/events?q=in-this-visit');
  await isMarked();
  await openTab(page, 'Home');
  await press(page, 'Account');
  await press(page, 'Sign out');
  await expect(page).toHaveURL('/');

  // Home, the events and the drivers.
  for (let step = 0; step < 3; step++) {
    await page.goBack();
    await expect(page).toHaveURL('/');
    await expect(page).toHaveTitle('Home · Autocross');
  }
  await openTab(page, 'Drivers');
  await expect(page.getByRole('searchbox', { name: 'Search drivers' })).toHaveValue('');
});

test('an account deleted elsewhere is said to be gone, and is wiped', async ({
  page,
  site,
  openAs,
}) => {
  const account = await site.signUp();
  await openAs(account, '/');
  await addOwnClass(page);
  await openTab(page, 'Notebook');
  await logRun(page);
  await whileClosed(page, () => site.call('DELETE', '/account', undefined, account.token));
  await expect(seen(page, 'This account was deleted')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue('');
  expect(await storedText(page)).not.toMatch(new RegExp(`Points 1|CLUB|${account.email}`));
});

test('a deletion whose reply is lost still wipes the device', async ({ page, site }) => {
  await openNewNotebook(page, site);
  await logRun(page);
  await page.goto('/account');
  await page.route('**/api/account', route => route.fetch().then(() => route.abort()));
  await deleteAccount(page);
  await expect(seen(page, 'This account was deleted')).toBeVisible();
  expect(await storedText(page)).not.toContain('Points 1');
});

test('after an expired session, another user gets none of its screens', async ({
  page,
  site,
  openAs,
}) => {
  const [first, second] = [await site.signUp(), await site.signUp()];
  await openAs(first, '/notebook');
  await logRun(page);
  await whileClosed(page, () => site.call('POST', '/auth/logout', {}, first.token));
  await expect(seen(page, 'Your saved runs are kept')).toBeVisible();
  expect(await storedText(page)).not.toContain(first.email);
  await submitCredentials(page, second);
  await expect(page).toHaveURL('/claim');
});

test('another user’s link ends the session that was here, and takes its things away', async ({
  page,
  site,
  openAs,
}) => {
  const first = await site.signUp();
  await openAs(first, '/');
  await addOwnClass(page);
  await openTab(page, 'Notebook');
  await logRun(page);
  await site.call('POST', '/auth/magic-link', { email: 'next@example.com' });
  await page.goto(await site.mailbox.linkFor('next@example.com'));
  await press(page, 'Continue');
  await press(page, 'Skip');
  await openTab(page, 'Tools');
  await expect(seen(page, 'Choose a class')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toMatch(new RegExp(`Points 1|${first.token}`));
  await expect(site.notebookOf(first)).rejects.toThrow('401');
});
