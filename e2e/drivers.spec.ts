import type { Page } from '@playwright/test';
import { daysAgo, type Entry } from './support/events';
import { button, press } from './support/steps';
import { expect, expectAccessible, openTab, seen, test } from './support/test';

const GIVEN = 'Avery Blake Casey Drew Emery Flynn Harper Jules Kendall Logan Morgan Noor'.split(
  ' ',
);
const LAST = 'Reed Reyes Renner Redgrave Remington Revell Rexford Stone Marsh Quist'.split(' ');
const field = GIVEN.flatMap(given => LAST.map(last => `${given} ${last}`));

const searchBox = (page: Page) => page.getByRole('searchbox', { name: 'Search drivers' });
const found = (page: Page) => page.getByTestId('driver-row');
const ranked = (page: Page, name: string) =>
  page.getByTestId('ranking-row').filter({ hasText: name, visible: true });

/** Turns the wheel over the list until a row is in view. */
async function scrollTo(page: Page, row: ReturnType<typeof found>, step: number) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, step);
    await expect(row).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

test.beforeAll(async ({ site }) => {
  const AS = field.map((name, at): Entry => [name, 40 + at / 10]);
  for (const days of [30, 20, 10]) {
    const classes = { AS, DS: [['Jérôme Reed', 50]] as Entry[] };
    await site.importEvent({ name: `Round ${days}`, date: daysAgo(days), classes });
  }
});

test('a guest finds a mistyped name, opens it, and sees it among recent drivers', async ({
  page,
}) => {
  await page.goto('/drivers');
  await expect(ranked(page, 'Avery Reed')).toBeVisible();
  await expectAccessible(page);
  await searchBox(page).fill('r');
  await expect(seen(page, 'Keep typing')).toBeVisible();
  await searchBox(page).fill('reed jreome');
  await expect(found(page)).toHaveCount(1);
  await expect(found(page)).toContainText(/Provisional 1500.*DS.*Mazda MX-5/);
  await expect(found(page).getByTestId('marked')).toHaveText(['Jérôme', 'Reed']);
  await expectAccessible(page);

  await found(page).click();
  await expect(page).toHaveURL(/drivers\/\d+$/);
  await expect(seen(page, 'Round 10')).toBeVisible();
  await page.goBack();
  await expect(searchBox(page)).toHaveValue('reed jreome');
  await searchBox(page).fill('');
  await expect(page.getByTestId('recent-drivers')).toContainText('Jérôme Reed');
});

test('going back keeps the query and the scroll position', async ({ page }) => {
  await page.goto('/drivers');
  await searchBox(page).fill('re');
  await expect(seen(page, 'Best 50 matches')).toBeVisible();
  const row = found(page).filter({ hasText: 'Emery Reyes' });
  await scrollTo(page, row, 300);
  await row.click();
  await expect(page).toHaveURL(/drivers\/\d+$/);
  await page.goBack();
  await expect(searchBox(page)).toHaveValue('re');
  await expect(row).toBeInViewport();
  await expect(page).toHaveURL(/drivers\?q=re$/);
});

test('a search that hangs shows that it is loading, and its late reply changes nothing', async ({
  page,
}) => {
  await page.goto('/drivers?q=jerome');
  await expect(found(page)).toHaveCount(1);
  let release = () => {};
  const held = new Promise<void>(resolve => (release = resolve));
  const late = page.waitForRequest(/q=stone/);
  await page.route(/api\/drivers\?q=stone/, route => held.then(() => route.continue()));
  await searchBox(page).fill('stone');
  await late;
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(found(page)).toHaveCount(0);
  await searchBox(page).fill('noor quist');
  await expect(found(page)).toContainText('Noor Quist');
  release();
  await page.unrouteAll({ behavior: 'wait' });
  await expect(found(page)).toContainText('Noor Quist');
});

test('offline, it searches the drivers that it has seen', async ({ page, context }) => {
  await page.goto('/drivers');
  await expect(ranked(page, 'Avery Reed')).toBeVisible();
  await context.setOffline(true);
  await searchBox(page).fill('blkae stone');
  await expect(seen(page, /Searching the \d+ drivers this phone has seen/)).toBeVisible();
  await expect(found(page)).toContainText('Blake Stone');
  await searchBox(page).fill('noor quist');
  await expect(seen(page, /Only the drivers this phone has seen/)).toBeVisible();
  await context.setOffline(false);
  await expect(found(page)).toContainText('Noor Quist');
});

test('nonsense is harmless', async ({ page }) => {
  await page.goto('/drivers');
  for (const text of ['%%', '🏁🏁', `${'x'.repeat(99)}🏁`, `"'<b>zq`, 'lorem ipsum '.repeat(500)]) {
    await searchBox(page).fill(text);
    await expect(page).toHaveURL(/q=/);
    await expect(seen(page, /Keep typing|No driver matches/)).toBeVisible();
    await searchBox(page).fill('');
    await expect(page).toHaveURL(/drivers$/);
  }
});

test('the ranking keeps its filters and its place, and its tab leads to the top', async ({
  page,
}) => {
  await page.goto('/drivers');
  await expect(seen(page, '121 drivers')).toBeVisible();
  await press(page, 'Class: All classes');
  await page.getByRole('dialog').getByRole('button', { name: /^DS/ }).click();
  await expect(seen(page, 'DS ranking')).toBeVisible();
  await expect(ranked(page, 'Jérôme Reed').getByLabel('Rank 1')).toBeVisible();
  await page.reload();
  await expect(seen(page, 'DS ranking')).toBeVisible();

  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto('/drivers?region=Central Lakes and Northern Prairie Region');
  await expect(button(page, 'Class: All classes')).toBeInViewport({ ratio: 1 });
  await press(page, 'Show everyone');
  const last = ranked(page, 'Noor Quist');
  await scrollTo(page, last, 2000);
  await expect(seen(page, 'National ranking')).toBeInViewport();
  await expect(button(page, 'Class: All classes')).toBeInViewport();
  await expectAccessible(page);
  await searchBox(page).fill('avery');
  await expect(found(page).first()).toBeVisible();
  await expect(last).toBeHidden();
  await searchBox(page).fill('');
  await expect(last).toBeInViewport();
  await openTab(page, 'Drivers');
  await expect(ranked(page, 'Avery Reed')).toBeInViewport();
  await press(page, 'How ratings work');
  await expect(page).toHaveURL('/how-ratings-work');
});

test('“Find me” tells an unranked driver why they are not listed', async ({
  page,
  site,
  openAs,
}) => {
  await site.importEvent({
    name: 'Long Ago',
    date: daysAgo(1000),
    classes: { AS: [['Val Yates', 50]] },
  });
  await openAs(await site.signUp({ claim: 'Val Yates' }), '/drivers');
  await press(page, 'Find me');
  await expect(
    seen(page, 'Val Yates is unranked, with 0 of 3 events in the last 24'),
  ).toBeVisible();
});

test('the ranking opens at a driver and pages back to the top', async ({ page, site }) => {
  // The first of the third page, so that the page before arrives while the driver is in view.
  const { items } = await site.call('GET', '/rankings?offset=100');
  await page.goto(`/ranking?driverId=${items[0].id}`);
  await expect(page.getByLabel('Rank 100', { exact: true })).toBeVisible();
  await expect(ranked(page, items[0].name)).toBeInViewport();
  await scrollTo(page, ranked(page, 'Avery Reed'), -1500);
});

test('markup in a name stays text in a search and a profile', async ({ page, site }) => {
  const name = 'Ann <img src=x>Lee';
  const classes = { AS: [[name, 50]] as Entry[] };
  await site.importEvent({ name: '<script>=cmd()</script>', date: daysAgo(900), classes });
  await page.goto('/drivers');
  await searchBox(page).fill('ann lee');
  await found(page).filter({ hasText: name }).click();
  await expect(seen(page, '<script>=cmd()</script>')).toBeVisible();
  await expect(page.locator('img[src="x"]')).toHaveCount(0);
});
