import { importShortSeason } from './support/season';
import { button, deleteAccount, field, press, submitCredentials, type } from './support/steps';
import { expect, expectAccessible, seen, test } from './support/test';

test.beforeAll(({ site }) => importShortSeason(site));

test("a driver reports from a result's sheet, and sees the operator's ruling", async ({
  page,
  site,
  openAs,
}) => {
  const driverId = await site.driverId('Avery Stone');
  await openAs(await site.signUp({ claim: 'Avery Stone' }), `/drivers/${driverId}?show=results`);
  await press(page, /Points Event 3/);
  await page.getByRole('dialog').getByRole('button', { name: 'Report a problem' }).click();
  await press(page, /This result is not mine/);
  await type(page, 'Details', '<b>I was away</b>');
  await page.reload();
  await expect(field(page, 'Details')).toHaveValue('<b>I was away</b>');
  await expectAccessible(page);
  await button(page, 'Send report').dblclick();
  await expect(page.getByTestId('report')).toHaveText(/Points Event 3.*<b>I was away<\/b>.*Sent/);

  const queue = await site.cli('reports', 'list');
  expect(queue).toContain('Showing 1 of 1.');
  await site.cli(...queue.match(/autocross (reports split \d+)/)![1]!.split(' '), 'Sorry.');
  await page.reload();
  await expect(page.getByTestId('report')).toHaveText(/Taken off the profile.*Sorry/);
  expect((await site.call('GET', `/drivers/${driverId}`)).results).toHaveLength(2);
});

test('a guest who signs in from a profile comes back to the report', async ({ page, site }) => {
  const account = await site.signUp({ claim: 'Blake Rivers' });
  await page.goto(`/drivers/${await site.driverId('Casey Marsh')}`);
  await press(page, 'Report a problem');
  await expect(seen(page, 'Or contact whoever runs this site')).toBeVisible();
  await press(page, 'Sign in');
  await submitCredentials(page, account);
  await press(page, /This profile is also me/);
  await press(page, 'Send report');
  await expect(page.getByTestId('report')).toHaveText(/also me.*Casey Marsh/);
});

test("the stores' deletion link deletes an account", async ({ page, site }) => {
  const account = await site.signUp();
  await page.goto('/delete-account');
  await press(page, 'Sign in to delete it');
  await submitCredentials(page, account);
  await deleteAccount(page);
  await expect(() =>
    expect(site.call('POST', '/auth/login', account)).rejects.toThrow('404'),
  ).toPass();
});
