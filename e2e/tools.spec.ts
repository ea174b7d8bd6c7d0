import type { Page } from '@playwright/test';
import { addClass, press, type } from './support/steps';
import { expect, expectAccessible, seen, test } from './support/test';

async function enterRun(page: Page) {
  await type(page, 'Raw time (s)', '50.000');
  await type(page, 'Cones', '2');
  await addClass(page, /^Class:/, 'Club', '0.850');
}

test('acceptance 1: 50.000 with two cones at 0.850 is 54.000, and PAX 45.900', async ({ page }) => {
  await page.route('**/api/**', route => route.abort());
  await page.goto('/tools');
  await enterRun(page);
  await expect(page.getByTestId('penalised-time')).toContainText('54.000');
  await expect(page.getByTestId('pax-time')).toContainText('45.900');
  await press(page, 'All classes');
  await expect(page.getByTestId('equivalent-AM')).toContainText('45.900');
  await expectAccessible(page);
});

test('acceptance 2: All classes shows 51.000 for a class at 0.900', async ({ page }) => {
  await page.goto('/tools');
  await addClass(page, /^Class:/, 'Fast', '0,9');
  await enterRun(page);
  await press(page, 'All classes');
  await expect(page.getByTestId('equivalent-FAST')).toContainText('51.000');
  await type(page, 'Cones in the other class', '1');
  await expect(page.getByTestId('equivalent-FAST')).toContainText('49.000');

  await page.reload();
  await expect(seen(page, 'CLUB · 0.850')).toBeVisible();
});

test('acceptance 3: 48.000 at 0.850 beats 46.000 at 0.900 by 0.600', async ({ page }) => {
  await page.goto('/tools');
  await page.getByRole('radio', { name: 'Head-to-Head' }).click();
  await type(page, 'Run A, Raw time (s)', '48.000');
  await addClass(page, /^Run A, Class/, 'Club', '0.850');
  await type(page, 'Run B, Raw time (s)', '46.000');
  await addClass(page, /^Run B, Class/, 'Fast', '0.900');
  await expect(page.getByTestId('verdict')).toHaveText('Run A winsby 0.600 s (1.47%)');
  await expect(page.getByTestId('pax-time-a')).toContainText('40.800');
  await expect(page.getByTestId('pax-time-b')).toContainText('41.400');
  await expectAccessible(page);

  await type(page, 'Run B, Raw time (s)', '45,333');
  await expect(page.getByTestId('verdict')).toHaveText('It’s a tie');
});

test('values past the limits are explained, and give no figure', async ({ page }) => {
  await page.goto('/tools');
  await type(page, 'Raw time (s)', '1:02.345');
  await expect(page.getByTestId('penalised-time')).toContainText('62.345');
  await type(page, 'Cones', '51');
  await expect(seen(page, 'Enter 0 to 50 cones.')).toBeVisible();
  await expect(page.getByTestId('penalised-time')).not.toContainText(/\d/);
  await type(page, 'Raw time (s)', '5');
  await expect(seen(page, 'Enter a time from 10 to 600 seconds.')).toBeVisible();
  await addClass(page, /^Class:/, 'Club', '850');
  await expect(seen(page, 'Enter an index from 0.700 to 1.000.')).toBeVisible();
});

test('classes added in two tabs are both kept', async ({ page, context }) => {
  const other = await context.newPage();
  for (const tab of [page, other]) {
    await tab.goto('/tools');
    await press(tab, 'All classes');
  }
  await addClass(page, /^Class:/, 'Club', '0.850');
  await expect(other.getByTestId('equivalent-CLUB')).toBeVisible();
  await addClass(other, /^Class:/, 'Fast', '0.900');

  await page.reload();
  await press(page, 'All classes');
  await expect(page.getByTestId(/^equivalent-(CLUB|FAST)$/)).toHaveCount(2);
});
