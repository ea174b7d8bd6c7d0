import { press } from './support/steps';
import { expect, expectAccessible, openTab, seen, test } from './support/test';

test.use({ command: 'demo', serviceWorkers: 'allow' });

test('a guest tours everything with no wall, and the app contacts only its own server', async ({
  page,
  context,
  site,
}) => {
  const origins = new Set<string>();
  const refused: string[] = [];
  context.on('request', request => origins.add(new URL(request.url()).origin));
  context.on('response', reply => reply.status() >= 400 && refused.push(reply.url()));
  // The content security policy would stop a stray request before it showed above.
  page.on(
    'console',
    note => /Content Security Policy/.test(note.text()) && refused.push(note.text()),
  );

  const [driver] = (await site.call('GET', '/rankings')).items;
  const { results, opponents } = await site.call('GET', `/drivers/${driver.id}`);

  await page.goto('/');
  await expect(seen(page, 'all drivers and results are fictional')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Privacy policy');
  await expect(seen(page, 'What deleting removes')).toBeVisible();
  await expectAccessible(page);
  await page.goBack();

  await press(page, 'Find a driver');
  await page.getByRole('searchbox').fill(driver.name);
  await seen(page, driver.name).click();
  await expect(page).toHaveTitle(`${driver.name} · Autocross`);
  await expect(seen(page, 'all drivers and results are fictional')).toBeVisible();
  await page.goBack();

  await openTab(page, 'Events');
  await page.getByRole('searchbox').fill(results[0].eventName);
  await seen(page, results[0].eventName).click();
  await expect(page).toHaveURL(/\/events\/\d+/);
  await page.goBack();

  await openTab(page, 'Tools');
  await expect(seen(page, 'Raw time')).toBeVisible();

  for (const [path, text] of [
    ['/ranking', driver.name],
    [`/events/${results[0].eventId}?classCode=${results[0].classCode}`, driver.name],
    [`/drivers/${driver.id}/compare/${opponents[0].driver.id}`, opponents[0].driver.name],
    ['/how-ratings-work', '1500'],
  ]) {
    await page.goto(path);
    await expect(seen(page, text)).toBeVisible();
  }

  expect([...origins]).toEqual([site.url]);
  expect(refused).toEqual([]);
});

test('no tab’s name is cut short on the narrowest phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  const names = page.getByRole('tab').getByText(/^\w+$/);
  await expect(names).toHaveCount(5);
  await page.evaluate(() => document.fonts.load('12px Inter-Regular'));
  const cut = await names.evaluateAll(all =>
    all.filter(name => name.scrollWidth > name.clientWidth).map(name => name.textContent),
  );
  expect(cut).toEqual([]);
});
