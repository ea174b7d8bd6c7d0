import type { Page } from '@playwright/test';
import { daysAgo, type Entry } from './support/events';
import { press, storedText } from './support/steps';
import { expect, expectAccessible, openTab, seen, test } from './support/test';

const GIVEN = 'Avery Blake Casey Drew Emery Flynn Harper Jules Kendall Logan'.split(' ');
const field = ['Reed', 'Stone', 'Marsh', 'Quist', 'Vance', 'Wolfe'].flatMap(last =>
  GIVEN.map(given => `${given} ${last}`),
);
const ranked = (page: Page, name: string) =>
  page.getByTestId('ranking-row').filter({ hasText: name, visible: true });
const row = (page: Page, name: RegExp) => page.getByRole('button', { name });

function sheet(status: string, ...rows: string[]) {
  const head = ['Event,Night Series', `Date,${daysAgo(0)}`, `Status,${status}`];
  return [...head, 'Class,Driver,Run 1', ...rows].join('\n');
}

test.beforeAll(async ({ site }) => {
  const AS = field.map((name, at): Entry => [name, 40 + at / 10]);
  for (const days of [30, 20, 10]) {
    await site.importEvent({ name: `Round ${days}`, date: daysAgo(days), classes: { AS } });
  }
});

test('a hidden name leaves the open ranking, recently viewed and the device', async ({
  page,
  site,
}) => {
  await page.clock.install();
  await page.goto('/drivers');
  await ranked(page, 'Blake Reed').click();
  await expect(seen(page, 'Round 10')).toBeVisible();
  await page.goBack();
  await expect(page.getByTestId('recent-drivers')).toContainText('Blake Reed');
  await page.getByRole('searchbox').fill('blake');
  await expect(page.getByTestId('driver-row').first()).toContainText('Blake Reed');
  await page.getByRole('searchbox').fill('');

  await site.cli('drivers', 'hide', await site.driverId('Blake Reed'));
  await page.clock.fastForward(30_000);
  await expect(page.getByText('Blake Reed')).toHaveCount(0);
  await expect(ranked(page, 'Avery Reed')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain('Blake Reed');
});

test('a ranking scrolled across a change is of one moment', async ({ page, site }) => {
  await page.goto('/drivers');
  await expect(ranked(page, 'Avery Reed')).toBeVisible();
  await expect.poll(() => storedText(page)).toContain('/revision');
  // The last driver beats the first often enough to cross onto the first page.
  for (const days of [9, 8, 7, 6, 5, 4]) {
    const AS = [field.at(-1)!, ...field.slice(2, 10)].map((name, at): Entry => [
      name,
      40 + days + at,
    ]);
    await site.importEvent({ name: `Duel ${days}`, date: daysAgo(days), classes: { AS } });
  }
  const { items } = await site.call('GET', '/rankings?limit=100');
  expect(items.slice(0, 50)).toContainEqual(expect.objectContaining({ name: field.at(-1) }));
  // The new second page comes, and the new first page is held back.
  let [isHeld, release] = [false, () => {}];
  const released = new Promise<void>(resolve => (release = resolve));
  await page.route(/\/api\/rankings$/, async route => {
    isHeld = true;
    await released;
    await route.continue();
  });
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(isHeld).toBe(true);
  }).toPass({ intervals: [100] });
  await page.mouse.wheel(0, 5000);
  await expect(ranked(page, field[48]!)).toBeInViewport();
  await expect(ranked(page, items.at(-1).name)).toHaveCount(0);

  release();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(ranked(page, items.at(-1).name)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await expect(async () => {
    await page.mouse.wheel(0, -200);
    await expect(ranked(page, field.at(-1)!)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 20_000 });
});

test('an event goes from scheduled to live to final, on Home, in the list and in its class', async ({
  page,
  site,
}) => {
  await site.importFile('night.csv', sheet('scheduled', 'ES,Hal Hart,'));
  await page.clock.install();
  await page.goto('/');
  await expect(page.getByTestId('home-ranking')).toContainText('Avery Reed');
  await expect(page.getByTestId('home-events').getByRole('button')).toHaveCount(4);
  await expectAccessible(page);

  await site.importFile('night.csv', sheet('live', 'ES,Hal Hart,50.0'));
  await press(page, 'Refresh');
  await page.getByTestId('home-live').getByText('Night Series').click();
  await expect(row(page, /Place 1.*Hal Hart/)).toBeVisible();
  await page.goBack();
  await site.importFile('night.csv', sheet('live', 'ES,Hal Hart,50.0', 'ES,Ida Irons,51.0'));
  await openTab(page, 'Events');
  await row(page, /Night Series.*Live.*2 entrants/).click();

  const rows = ['AS,Jo Jones,49.0', 'ES,Hal Hart,50.0', 'ES,Ida Irons,48.0'];
  await expect(row(page, /Place 2.*Ida Irons/)).toBeVisible();
  await site.importFile('night.csv', sheet('final', ...rows));
  await page.clock.fastForward(30_000);
  await expect(row(page, /Place 1.*Ida Irons/)).toBeVisible();
  await expect(row(page, /^Class: ES/)).toBeVisible();
  await page.goBack();
  await expect(row(page, /Night Series/)).toContainText(/3\sentrants/);
  await expect(row(page, /Night Series/)).not.toContainText('Live');
});

test('an open entry list turns live by itself', async ({ page, site }) => {
  const file = (status: string, run: string) =>
    sheet(status, `BS,Kit King,${run}`).replace('Night', 'Dawn');
  const { id } = await site.importFile('dawn.csv', file('scheduled', ''));
  await page.clock.install();
  await page.goto(`/events/${id}`);
  await expect.poll(() => storedText(page)).toContain('/revision');
  await site.importFile('dawn.csv', file('live', '50.0'));
  await page.clock.fastForward(30_000);
  await expect(row(page, /Place 1.*Kit King/)).toBeVisible();
});

test('a hanging filter shows that it loads, and a dead server behind a proxy shows on each tab', async ({
  page,
  site,
}) => {
  const entries = sheet('scheduled', 'AS,Avery Reed,')
    .replace('Night', 'Picks')
    .replace(daysAgo(0), daysAgo(-3));
  const { id } = await site.importFile('picks.csv', entries);
  const lockAt = new Date(Date.now() + 3_600_000).toISOString();
  await site.call('POST', '/operator/contests', { eventId: id, lockAt }, site.operatorToken);
  await page.clock.install();
  await page.goto('/');
  await expect(seen(page, /^Open$/)).toBeVisible();
  await openTab(page, 'Events');
  await page.route(/api\/events\?.*year=/, () => {});
  await press(page, 'Year: All years');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^\d{4}/ })
    .last()
    .click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await press(page, /^Year/);
  await page.getByRole('dialog').getByRole('button', { name: 'All years' }).click();

  await page.route('**/api/**', route => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await page.clock.fastForward(2 * 3_600_000);
  for (const tab of ['Events', 'Drivers', 'Home']) {
    await openTab(page, tab);
    await expect(seen(page, /You’re offline\. Last updated/)).toBeVisible();
  }
  await expect(seen(page, /^Open$/)).toBeHidden();
});
