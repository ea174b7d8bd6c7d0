import { expect, expectAccessible, seen, test } from './support/test';

test('an unknown address says so, and leads home', async ({ page }) => {
  await page.goto('/no/such/page');
  await expect(page).toHaveTitle('Not found · Autocross');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page).toHaveTitle('Home · Autocross');
  await expect(page).toHaveURL('/');
});

test.describe('a shared link', () => {
  const NAME = 'Ann </script><b>Lee';
  let [eventId, driverId, hiddenId] = ['', '', ''];

  test.beforeAll(async ({ site }) => {
    const names = [NAME, 'Sam Reed', 'Kit Private'];
    for (const daysAgo of [30, 20, 10]) {
      const date = new Date(Date.now() - daysAgo * 86_400_000).toISOString().slice(0, 10);
      const classes = { AS: names.map((name, at): [string, number] => [name, 50 + at + daysAgo]) };
      eventId = (await site.importEvent({ name: `Round ${daysAgo}`, date, classes })).id;
    }
    [driverId, hiddenId] = [await site.driverId('Ann'), await site.driverId('Kit Private')];
    await site.cli('drivers', 'hide', hiddenId);
  });

  test('reads without JavaScript, and names stay text', async ({ browser, site }) => {
    const page = await browser.newPage({ javaScriptEnabled: false, baseURL: site.url });
    const shown = page.locator('#drawn-page');
    const meta = (name: string) => page.locator(`meta[property="og:${name}"]`);

    await page.goto(`/drivers/${driverId}`);
    await expect(shown).toContainText(
      /National rank1 of \d.*Win rate100%.*Latest results.*Round 10/,
    );
    await expect(page).toHaveTitle(/^Ann <\/script><b>Lee · Autocross$/i);
    await expect(page.locator('b')).toHaveCount(0);
    await expect(meta('description')).toHaveAttribute('content', /^Ranked 1st of \d · Rating 15/);
    await expect(meta('description')).toHaveAttribute('content', /Rating \d+ \(provisional\)/);
    for (const width of [320, 640]) {
      await page.setViewportSize({ width, height: 844 });
      const line = (await shown.locator('[role=slider] path').first().boundingBox())!;
      expect(width - line.x - line.width).toBeGreaterThan(29);
      expect(width - line.x - line.width).toBeLessThan(50);
    }
    const card = await fetch((await meta('image').getAttribute('content'))!);
    const png = Buffer.from(await card.arrayBuffer());
    expect([`${png.subarray(1, 4)}`, png.readUInt32BE(16)]).toEqual(['PNG', 1200]);

    await page.goto(`/events/${eventId}`);
    await expect(shown).toContainText(/Round 10.*Sam Reed.*61\.000/);
    await expect(meta('description')).toHaveAttribute('content', /3 entrants/);
    await page.goto('/ranking');
    await expect(shown).toContainText('Sam Reed');
    await page.goto(`/drivers/${driverId}/compare/${await site.driverId('Sam Reed')}`);
    await expect(page).toHaveTitle(/Lee vs Sam Reed/i);
  });

  test('is taken over by the app with nothing moved', async ({ context }) => {
    const page = await context.newPage();
    let release = () => {};
    const released = new Promise<void>(resolve => (release = resolve));
    await page.route('**/_expo/**', route => released.then(() => route.continue()));
    await page.goto(`/drivers/${driverId}`, { waitUntil: 'commit' });
    await page.getByText('Latest results').waitFor();
    await page.evaluate(() => Promise.all([...document.fonts].map(font => font.load())));
    const places = () =>
      Promise.all(
        ['Win rate', 'Overview', 'Latest results'].map(text => seen(page, text).boundingBox()),
      );
    const before = await places();

    release();
    await expect(page.locator('#drawn-page')).toHaveCount(0);
    expect(await places()).toEqual(before);
    await page.getByRole('tab', { name: 'Results' }).click();
    await expect(page).toHaveURL(/show=results/);
  });

  test('is in the sitemap, unless its driver is hidden', async ({ request }) => {
    const sitemap = await (await request.get('/sitemap.xml')).text();
    expect(sitemap).toContain(`/drivers/${driverId}</loc>`);
    expect(sitemap).toContain(`/events/${eventId}</loc>`);
    expect(sitemap).not.toContain(`/drivers/${hiddenId}</loc>`);
    const hidden = await request.get(`/drivers/${hiddenId}`);
    expect(hidden.headers()['x-robots-tag']).toBe('noindex');
    expect(await hidden.text()).not.toContain('Private');
    expect((await request.get('/drivers/999')).status()).toBe(404);
  });
});
