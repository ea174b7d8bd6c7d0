import type { Page } from '@playwright/test';
import type { Site } from './support/site';
import { press, type } from './support/steps';
import { expect, expectAccessible, seen, test } from './support/test';

async function askForLink(page: Page, site: Site, email: string) {
  await type(page, 'E-mail', email);
  await press(page, 'E-mail me a sign-in link');
  await expect(seen(page, `We sent a link to ${email}`)).toBeVisible();
  return site.mailbox.linkFor(email);
}

test('a fresh link signs in, and a used one asks for another', async ({ page, site, browser }) => {
  await page.goto('/sign-in');
  const link = await askForLink(page, site, 'fresh@example.com');
  await page.goto(link);
  await expect(page).toHaveURL('/claim');

  await page.goto('/account');
  await expect(seen(page, 'fresh@example.com')).toBeVisible();
  await press(page, 'Set a password');
  await type(page, 'New password', 'now with a password');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Change password' })).toBeVisible();

  const other = await browser.newPage();
  await other.goto(link);
  await press(other, 'Continue');
  await expect(seen(other, 'expired or was used')).toBeVisible();
  await press(other, 'Get a new link');
  await expect(other).toHaveTitle('Sign in · Autocross');
  await other.close();
});

test('a link expires after 15 minutes', async ({ page, site }) => {
  await page.goto('/sign-in');
  const link = await askForLink(page, site, 'late@example.com');
  await site.setClockAhead(15 * 60_000);
  await page.goto(link);
  await expect(seen(page, 'expired or was used')).toBeVisible();
  await expectAccessible(page);
});

test('a scanner that opens the link does not spend it, and both tabs go on', async ({
  page,
  site,
  browser,
  context,
}) => {
  await page.goto('/notebook');
  await press(page, 'Sign in');
  const link = await askForLink(page, site, 'scanned@example.com');

  const scanner = await browser.newPage();
  await scanner.goto(link);
  await expect(seen(scanner, 'Finish signing in')).toBeVisible();
  await scanner.close();

  const newTab = await context.newPage();
  await newTab.goto(link);
  for (const tab of [newTab, page]) {
    await expect(tab).toHaveURL('/notebook');
    await expect(tab.getByRole('button', { name: 'Add event' }).first()).toBeVisible();
  }
});

test('a pasted first link says that it dropped the password, and takes a new one', async ({
  page,
  site,
}) => {
  const account = await site.signUp();
  await page.goto('/sign-in');
  const link = await askForLink(page, site, account.email);
  await press(page, 'Paste a sign-in link');
  await type(page, 'Sign-in link', link);
  await press(page, 'Use this link');
  await expect(seen(page, 'Your old password no longer works')).toBeVisible();
  await expectAccessible(page);
  await type(page, 'New password', account.password);
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/claim');
  expect(await site.call('POST', '/auth/login', account)).toHaveProperty('token');
});
