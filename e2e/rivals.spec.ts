import type { Page } from '@playwright/test';
import { importShortSeason } from './support/season';
import type { Account, Site } from './support/site';
import { button, press } from './support/steps';
import { expect, expectAccessible, seen, test } from './support/test';

test.beforeAll(({ site }) => importShortSeason(site));

const rows = (page: Page) => page.getByTestId('rival-row').filter({ visible: true });

async function following(site: Site, names: string[], claim?: string) {
  const account = await site.signUp({ claim });
  for (const name of names)
    await site.call('POST', '/me/rivals', { driverId: await site.driverId(name) }, account.token);
  return account;
}

const stored = async (site: Site, { token }: Account) =>
  (await site.call('GET', '/me/rivals', undefined, token)).items.map(
    ({ name }: { name: string }) => name,
  );

test('acceptance 5: a followed driver is in Rivals with the rating gap, until unfollowed', async ({
  page,
  site,
  openAs,
}) => {
  const account = await site.signUp({ claim: 'Avery Stone' });
  const [avery, casey] = await Promise.all(
    ['Avery Stone', 'Casey Marsh'].map(async name =>
      site.call('GET', `/drivers/${await site.driverId(name)}`),
    ),
  );
  const gap = `+${Math.round(avery.rating - casey.rating)}`;

  await openAs(account, `/drivers/${casey.id}`);
  await press(page, 'Follow');
  await expect(button(page, 'Unfollow')).toBeVisible();
  await page.getByLabel(/back/i).click();
  await expect(page.getByTestId('home-rivals')).toContainText(gap);
  await press(page, /All rivals/);
  await expect(page).toHaveURL(/\/rivals$/);
  await expect(rows(page)).toHaveText([`3Casey MarshRecord 3–0${gap}you lead`]);
  await expectAccessible(page);
  await rows(page).click();
  await expect(page).toHaveURL(`/drivers/${avery.id}/compare/${casey.id}`);

  await page.goto(`/drivers/${casey.id}`);
  await press(page, 'Unfollow');
  await expect.poll(() => stored(site, account)).toEqual([]);
  await page.goto('/rivals');
  await expect(seen(page, 'No rivals yet')).toBeVisible();
  await expect(seen(page, 'Follow drivers from their profile.')).toBeVisible();
});

test('acceptance 6: the own profile has no Follow button', async ({ page, site, openAs }) => {
  const account = await site.signUp({ claim: 'Avery Stone' });
  await openAs(account, `/drivers/${await site.driverId('Avery Stone')}`);
  await expect(button(page, 'Compare')).toBeVisible();
  await expect(page.getByRole('button', { name: /follow/i })).toHaveCount(0);
});

test('a long swipe or the button unfollows, and a short swipe does nothing', async ({
  page,
  site,
  openAs,
}) => {
  const account = await following(site, ['Blake Rivers', 'Casey Marsh'], 'Avery Stone');
  await openAs(account, '/rivals');
  async function swipe(distance: number) {
    await rows(page).first().hover();
    const box = (await rows(page).first().boundingBox())!;
    await page.mouse.down();
    for (let moved = 5; moved <= distance; moved += 5) {
      await page.mouse.move(box.x + box.width / 2 - moved, box.y + box.height / 2);
    }
    // Coming to rest leaves no speed to carry the row further.
    await page.waitForTimeout(400);
    await page.mouse.up();
  }

  await swipe(30);
  await expect(rows(page)).toHaveCount(2);
  await expect(page).toHaveURL(/\/rivals$/);
  await swipe(150);
  await expect(rows(page)).toHaveText([/Casey Marsh/]);
  await expect(page).toHaveURL(/\/rivals$/);
  await press(page, 'Unfollow Casey Marsh');
  await expect.poll(() => stored(site, account)).toEqual([]);
});

test('with no claim the list works and asks for one', async ({ page, site, openAs }) => {
  await openAs(await following(site, ['Blake Rivers']), '/rivals');
  await expect(rows(page)).toHaveText([/Blake Rivers/]);
  await press(page, 'Claim');
  await expect(page).toHaveURL(/\/claim$/);
});
