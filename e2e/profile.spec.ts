import { daysAgo } from './support/events';
import { importShortSeason } from './support/season';
import { press } from './support/steps';
import { expect, expectAccessible, openTab, seen, test } from './support/test';

let avery: string;
test.beforeAll(async ({ site }) => {
  await importShortSeason(site);
  avery = await site.driverId('Avery Stone');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`a guest opens every section from a link, in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    expect(await (await page.goto(`/drivers/${avery}`))?.text()).toContain('<title>Avery Stone');
    await expect(page).toHaveTitle('Avery Stone · Autocross');
    await expect(page.getByTestId('profile-header')).toContainText(/1\sof\s3.*67%\s2\sof\s3/);
    const sections = {
      Overview: 'Rating history',
      Results: 'All classes',
      Trophies: 'Trophy case',
      Form: 'Clean runs',
      Opponents: 'Blake Rivers',
    };
    for (const [section, text] of Object.entries(sections)) {
      await openTab(page, section);
      await expect(seen(page, text)).toBeVisible();
      await expectAccessible(page);
    }
  });
}

test('the win rate opens the wins, and a win its runs and rating change', async ({ page }) => {
  await page.goto(`/drivers/${avery}`);
  await press(page, /^Win rate 67%/);
  await expect(seen(page, '2 of 3 results')).toBeVisible();
  await press(page, /^Points Event 1,/);
  await expect(page.getByTestId('run')).toHaveText([/Counts48\.000/, /DNF/]);
  await expect(page.getByTestId('rating-change')).toContainText(/\+24.*\+12.*\+12/);
  await expectAccessible(page);
  await press(page, 'How ratings work');
  await expect(seen(page, 'Do they predict finishes?')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);
});

test('a sheet leaves with its screen, and the screen works after going back', async ({ page }) => {
  await page.goto(`/drivers/${avery}?show=results`);
  await press(page, /^Points Event 1,/);
  await press(page, 'How ratings work');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goBack();
  await press(page, /^Points Event 2,/);
  await expect(page.getByRole('dialog')).toBeVisible();
  // The browser's Forward covers the screen without closing the sheet.
  await page.goForward();
  await expect(seen(page, 'Do they predict finishes?')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a sheet over a tab leaves with it', async ({ page, site, openAs }) => {
  await openAs(await site.signUp({ claim: 'Blake Rivers' }), '/');
  await page.getByTestId('result-row').first().click();
  await press(page, 'How ratings work');
  await expect(seen(page, 'Do they predict finishes?')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the chart names the event under the mouse, and follows the arrow keys', async ({ page }) => {
  await page.goto(`/drivers/${avery}`);
  const chart = page.getByRole('slider', { name: /over 3 events/ });
  const readout = page.getByTestId('chart-readout');
  await expect(readout).toContainText('Points Event 3');
  await chart.hover({ position: { x: 45, y: 60 } });
  await expect(readout).toContainText(/Points Event 1.*1524/);
  await chart.press('ArrowRight');
  await expect(readout).toContainText('Points Event 2');
});

test.describe('by touch', () => {
  test.use({ hasTouch: true, viewport: { width: 390, height: 780 } });

  test('a drag across the chart names events, and a drag up it scrolls', async ({ page }) => {
    await page.goto(`/drivers/${avery}`);
    const chart = page.getByRole('slider', { name: /over 3 events/ });
    const readout = page.getByTestId('chart-readout');
    await expect(readout).toContainText('Points Event 3');
    const { x, y, width } = (await chart.boundingBox())!;
    const finger = await page.context().newCDPSession(page);
    const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...at: number[][]) =>
      finger.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: at.map(([across = 0, down = 0]) => ({ x: x + across, y: y + down })),
      });

    await touch('touchStart', [45, 60]);
    await expect(readout).toContainText('Points Event 1');
    for (let across = 65; across < width; across += 20) await touch('touchMove', [across, 64]);
    await expect(readout).toContainText('Points Event 3');
    for (let across = width; across > 40; across -= 20) await touch('touchMove', [across, 60]);
    await touch('touchEnd');
    await expect(readout).toContainText('Points Event 1');
    expect((await chart.boundingBox())?.y).toBe(y);

    await touch('touchStart', [150, 100]);
    for (let down = 80; down >= -100; down -= 20) await touch('touchMove', [150, down]);
    await touch('touchEnd');
    await expect.poll(async () => (await chart.boundingBox())?.y).toBeLessThan(y - 100);
  });
});

test('going back from an event or an opponent keeps the place', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 480 });
  await page.goto(`/drivers/${avery}`);
  const result = page.getByRole('button', { name: /^Points Event 1,/ });
  await result.click();
  const place = await page.getByTestId('ranks').boundingBox();
  await page.getByRole('dialog').getByText('Points Event 1', { exact: true }).click();
  await expect(seen(page, '3 entrants')).toBeVisible();
  await page.goBack();
  await expect(result).toBeInViewport();
  expect(await page.getByTestId('ranks').boundingBox()).toEqual(place);
});

test('a searched driver is compared with', async ({ page }) => {
  await page.goto(`/drivers/${avery}`);
  await press(page, 'Compare');
  await page.getByRole('searchbox', { name: 'Find the other driver' }).fill('blake');
  await page.getByTestId('found-drivers').getByTestId('driver-row').click();
  await expect(page).toHaveTitle('Avery Stone vs Blake Rivers · Autocross');
  await expect(page.getByTestId('scoreboard')).toContainText(/Avery.*AS2Blake.*AS1/);
  await expectAccessible(page);
});

test('the header paints from the tapped row while the server is silent', async ({ page }) => {
  await page.route(`**/api/drivers/${avery}`, () => {});
  await page.goto('/drivers?q=avery');
  await page.getByTestId('driver-row').click();
  await expect(page.getByTestId('profile-header')).toContainText(/Avery Stone.*67%/);
});

test('the header paints from a result too, and one step back leaves it', async ({ page, site }) => {
  const { results } = await site.call('GET', `/drivers/${avery}`);
  await page.route(`**/api/drivers/${avery}`, () => {});
  await page.goto(`/events/${results[0].eventId}?classCode=AS`);
  await press(page, /Avery Stone/);
  await expect(page.getByTestId('rating-change')).toBeVisible();
  await press(page, 'Driver profile');
  await expect(page).toHaveURL(`/drivers/${avery}`);
  await expect(page.getByTestId('profile-header')).toContainText(/Avery Stone.*67%/);
  await page.goBack();
  await expect(page.getByTestId('profile-header')).toBeHidden();
  await expect(seen(page, 'Blake Rivers')).toBeVisible();
});

test('a touch that is no tap opens nothing, and a double tap opens one profile', async ({
  page,
}) => {
  await page.goto('/drivers?q=avery');
  const row = page.getByTestId('driver-row');
  await row.hover();
  await page.mouse.down();
  await page.mouse.move(200, 700);
  await page.mouse.up();
  await expect(page).toHaveURL('/drivers?q=avery');

  await row.dblclick({ position: { x: 200, y: 4 } });
  await expect(page.getByTestId('profile-header')).toContainText('Avery Stone');
  await page.goBack();
  await expect(row).toBeVisible();
});

test('sharing copies a link, and a user with no claim can claim', async ({
  page,
  site,
  openAs,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript('delete Navigator.prototype.share');
  const account = await site.signUp();
  await openAs(account, `/drivers/${avery}?show=form`);
  await press(page, 'Share this profile');
  await expect(seen(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(
    `${site.url}/drivers/${avery}`,
  );
  await press(page, 'This is me');
  await expect(page.getByRole('button', { name: 'This is me' })).toBeHidden();
  expect((await site.call('GET', '/me', undefined, account.token)).driverId).toBe(avery);
});

test('an old link follows a merge, and an unknown one says so', async ({ page, site }) => {
  const names = ['Dana Frost', 'Dana Winter'];
  for (const [day, name] of names.entries()) {
    await site.importEvent({ name, date: daysAgo(90 + day), classes: { BS: [[name, 50]] } });
  }
  const ids = await Promise.all(names.map(name => site.driverId(name)));
  await site.cli('drivers', 'merge', ...ids);
  const { id } = await site.call('GET', `/drivers/${ids[0]}`);
  await page.goto(`/drivers/${ids.find(old => old !== id)}`);
  await expect(page).toHaveURL(`/drivers/${id}`);
  await expect(seen(page, '2 of 3 events in the last 24 months')).toBeVisible();
  await expect(seen(page, 'Unopposed')).toBeVisible();

  await page.goto('/drivers/987654');
  await expect(seen(page, 'No such driver')).toBeVisible();
  await expectAccessible(page);
});
