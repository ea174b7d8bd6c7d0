import { daysAgo, type Entry } from './support/events';
import { press, topToBottom } from './support/steps';
import { expect, expectAccessible, seen, test } from './support/test';

const REGULARS = ['Ann Ames', 'Bo Birch', 'Cy Cole', 'Di Dunn', 'Ed Eames'];

let nia: string;
test.beforeAll(async ({ site }) => {
  for (const round of [0, 1, 2, 3]) {
    await site.importEvent({
      name: `Round ${round + 1}`,
      date: daysAgo(80 - 20 * round),
      classes: {
        AS: REGULARS.map((name, place): Entry => [name, 50 + round + place / 2]),
        GS: [['Nia North', 60 - round / 2]],
      },
    });
  }
  nia = await site.driverId('Nia North');
});

test('a driver alone in class is seen getting quicker, and found in the overall table', async ({
  page,
}) => {
  await page.goto(`/drivers/${nia}`);
  await expect(page.getByTestId('profile-header')).toContainText(
    /Rating · Provisional.*Against top PAX at Lakeside Region.*s on a 60 s course/,
  );
  await expect(page.getByTestId('history')).toContainText(/Trend.*% quicker/);
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Best drive/ }).click();
  await expect(page.getByTestId('drive')).toContainText('quicker than expected');
  await page.getByRole('button', { name: /^Overall on raw time/ }).click();
  await expect
    .poll(async () => (await topToBottom(page.getByTestId('overall-row'))).at(-1))
    .toContain('Nia North');
  await expectAccessible(page);
  await page.getByRole('searchbox', { name: 'Find a driver' }).fill('birch');
  await expect(page.getByTestId('overall-row')).toHaveText([/Bo Birch/]);
});

test("a club's name leads to its ranking, by pace", async ({ page }) => {
  await page.goto('/drivers?q=lakeside');
  await press(page, /^Lakeside Region club ranking/);
  const first = page.getByTestId('ranking-row').filter({ visible: true }).first();
  await expect(first).toContainText(/Ann Ames.*%/);
  await expect(seen(page, /Against top PAX/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Rating' }).filter({ visible: true }).click();
  await expect(first).toContainText(/Ann Ames.*1[5-9]\d\d/);
});
