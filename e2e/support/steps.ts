import type { Page } from '@playwright/test';

export function press(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function type(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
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
