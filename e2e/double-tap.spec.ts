import type { Locator } from '@playwright/test';
import { importShortSeason } from './support/season';
import { button, press, type } from './support/steps';
import { expect, seen, test } from './support/test';

test.use({ hasTouch: true });
test.beforeAll(({ site }) => importShortSeason(site));

/** Two taps on one spot, whatever is there by the second. */
async function doubleTap(control: Locator) {
  await control.tap({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  const page = control.page();
  // A busy machine sends the second tap late, so the clock that times the two runs slow meanwhile.
  const browser = await page.context().newCDPSession(page);
  await browser.send('Animation.setPlaybackRate', { playbackRate: 0.05 });
  for (let tap = 0; tap < 2; tap++) await page.touchscreen.tap(x + width / 2, y + height / 2);
  await browser.send('Animation.setPlaybackRate', { playbackRate: 1 });
}

test('a double tap unfollows one rival, and Undo follows them again', async ({
  page,
  site,
  openAs,
}) => {
  const { token, ...login } = await site.signUp();
  for (const name of ['Avery Stone', 'Blake Rivers'])
    await site.call('POST', '/me/rivals', { driverId: await site.driverId(name) }, token);
  const rivals = async () => (await site.call('GET', '/me/rivals', undefined, token)).items;
  await openAs({ token, ...login }, '/rivals');
  await doubleTap(button(page, 'Unfollow Avery Stone'));
  await expect(seen(page, 'You unfollowed Avery Stone.')).toBeVisible();
  await expect.poll(rivals).toMatchObject([{ name: 'Blake Rivers' }]);
  await press(page, 'Undo');
  await expect.poll(rivals).toHaveLength(2);
});

test('a double tap sends one mail', async ({ page }) => {
  let asked = 0;
  page.on('request', request => (asked += Number(request.url().endsWith('/auth/magic-link'))));
  await page.goto('/sign-in');
  await type(page, 'E-mail', 'twice@example.com');
  await doubleTap(button(page, 'E-mail me a sign-in link'));
  await expect(seen(page, 'the link makes a new one')).toBeVisible();
  expect(asked).toBe(1);
});
