import { expect, type Locator, type Page } from '@playwright/test';
import type { Account, Site } from './site';

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function field(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function press(page: Page, name: string | RegExp) {
  return button(page, name).click();
}

export function type(page: Page, name: string, text: string) {
  return field(page, name).fill(text);
}

/** The rows' text as they lie on screen. A list reuses its rows, so the page holds them in any order. */
export function topToBottom(rows: Locator) {
  return rows.evaluateAll(all =>
    all
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(row => row.textContent),
  );
}

/** The page that the server drew has the same text as the app, and nothing to press. */
export function appHasTakenOver(page: Page) {
  return page.locator('#drawn-page').waitFor({ state: 'detached' });
}

export async function openSignedIn(page: Page, site: Site, { token }: Account, path: string) {
  const user = await site.call('GET', '/me', undefined, token);
  const session = JSON.stringify({ state: { token, user, expired: null }, version: 1 });
  await page.goto(`${site.url}/api/health`);
  await page.evaluate(value => localStorage.setItem('autocross.session', value), session);
  await page.goto(site.url + path);
  await appHasTakenOver(page);
}

/** Closes the app, lets something happen, and opens it where it was. */
export async function whileClosed(page: Page, happen: () => Promise<unknown>) {
  const url = page.url();
  await page.goto('about:blank');
  await happen();
  await page.goto(url);
}

/** From the Tools tab, through the class picker that is named. */
export async function addClass(page: Page, picker: RegExp, code: string, index: string) {
  await press(page, picker);
  await press(page, 'Add your own class');
  await type(page, 'Class name', code);
  await type(page, 'Index', index);
  await press(page, 'Add class');
}

/** From the Account screen. */
export async function deleteAccount(page: Page) {
  await press(page, 'Delete account');
  await type(page, 'Type DELETE to confirm', 'DELETE');
  await press(page, 'Delete');
}

/** Fills in the form that is on screen and sends it. */
export async function submitCredentials(page: Page, login: { email: string; password: string }) {
  await type(page, 'E-mail', login.email);
  await type(page, 'Password', login.password);
  await page.keyboard.press('Enter');
}

/** Everything that the app has stored in the browser, as one text. */
export function storedText(page: Page) {
  return page.evaluate(() => JSON.stringify({ ...localStorage }));
}

export const FRONT_LEFT = 'Cold pressures (psi), Front left';

export function runRow(page: Page, number = 1) {
  return page.getByTestId(`run-${number}`);
}

/** Opens a new account's notebook, and returns the account. */
export async function openNewNotebook(page: Page, site: Site) {
  const account = await site.signUp();
  await openSignedIn(page, site, account, '/notebook');
  return account;
}

/** From the Notebook tab, adds the event "Points 1" and opens its first run. */
export async function startRun(page: Page) {
  await press(page, 'Add event');
  await type(page, 'Title', 'Points 1');
  await press(page, 'Save event');
  await press(page, 'Add run');
}

/** Saves that run too, with one tire at 32 psi. */
export async function logRun(page: Page) {
  await startRun(page);
  await type(page, FRONT_LEFT, '32');
  await press(page, 'Save run');
  await expect(runRow(page)).toContainText('Cold 32 / – / – / – psi');
}
