import { expect, expectAccessible, test } from './support/test';

test('an unknown address says so, and leads home', async ({ page }) => {
  await page.goto('/no/such/page');
  await expect(page).toHaveTitle('Not found · Autocross');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page).toHaveTitle('Home · Autocross');
  await expect(page).toHaveURL('/');
});
