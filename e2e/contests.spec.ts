import type { Page } from '@playwright/test';
import { daysAgo } from './support/events';
import type { Site } from './support/site';
import { press } from './support/steps';
import { expect, expectAccessible, seen, test } from './support/test';

test.use({ timezoneId: 'Asia/Tokyo' });

const DAY_MS = 86_400_000;
const days = Object.fromEntries(
  ['Spring', 'Summer', 'Fall', 'Winter'].map((season, index) => [
    `${season} Open`,
    daysAgo(-3 - 7 * index),
  ]),
);

function post(site: Site, name: string, status: string, rows: string[]) {
  const header = `Class,Driver${status === 'scheduled' ? '' : ',Run 1'}`;
  const lines = [`Event,${name}`, `Date,${days[name]}`, `Status,${status}`, header, ...rows];
  return site.importFile(`${name}.csv`, lines.join('\n'));
}

async function openContest(site: Site, name: string) {
  const entries = ['AS,Ann Lee', 'AS,Bo Diaz', 'BS,Cy Park', 'BS,Di Moss', 'CS,Ed Shaw'];
  const event = await post(site, name, 'scheduled', entries);
  await site.cli('contests', 'open', event.id, '--lock-at', `${days[name]}T01:30Z`);
  const { items } = await site.call('GET', '/contests');
  return `/contests/${items.find(({ eventId }: { eventId: string }) => eventId === event.id).id}`;
}

const row = (page: Page, code: string) => page.getByTestId(`class-${code}`);

async function pick(page: Page, code: string, name: string) {
  await row(page, code).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function savePick(page: Page, code: string, name: string) {
  await pick(page, code, name);
  await expect(row(page, code).getByLabel('Saved')).toBeVisible();
}

test('acceptance 7: a pick outlasts a restart, and cannot change after the lock', async ({
  page,
  site,
  openAs,
}) => {
  const path = await openContest(site, 'Spring Open');
  const account = await site.signUp();
  await openAs(account, '/');
  await press(page, /Spring Open/);
  await expect(seen(page, /Picks lock .*10:30 AM/)).toBeVisible();
  await row(page, 'AS').click();
  const entrants = page.getByRole('dialog').getByRole('button', { name: /1500/ });
  await expect(entrants).toHaveText([/Ann Lee/, /Bo Diaz/]);
  await entrants.last().click();
  await expect(row(page, 'AS').getByLabel('Saved')).toBeVisible();

  // The app must not hear of the new day before the pick, or it would close the picker by itself.
  const json = await site.call('GET', '/revision');
  await page.route('**/api/revision', route => route.fulfill({ json }));
  await page.reload();
  await expect(row(page, 'AS')).toContainText('Bo Diaz');
  await page.waitForLoadState('networkidle');
  await expectAccessible(page);

  // Only the server's clock moves.
  await row(page, 'AS').click();
  await site.setClockAhead(5 * DAY_MS);
  await entrants.first().click();
  await expect(page.getByRole('status').filter({ hasText: 'Picks locked' })).toBeVisible();
  await expect(row(page, 'AS')).toContainText('Bo Diaz');
  await expect(page.getByRole('button', { name: /Bo Diaz/ })).toHaveCount(0);
  expect((await site.call('GET', path, undefined, account.token)).picks).toMatchObject([
    { classCode: 'AS', name: 'Bo Diaz' },
  ]);
});

test('a pick that fails to save says so and reverts', async ({ page, site, openAs }) => {
  await openAs(await site.signUp(), await openContest(site, 'Summer Open'));
  await savePick(page, 'AS', 'Ann Lee');
  await page.route('**/picks/*', route => route.fulfill({ status: 503, json: {} }), { times: 1 });
  await pick(page, 'AS', 'Bo Diaz');
  await expect(row(page, 'AS')).toContainText('Ann LeeBo Diaz was not saved.');
  await savePick(page, 'AS', 'Bo Diaz');
  await expect(row(page, 'AS')).not.toContainText('not saved');
});

test('a contest runs from entry list through live page to final results', async ({
  page,
  site,
  openAs,
}) => {
  const path = await openContest(site, 'Fall Open');
  await page.clock.install();
  await openAs(await site.signUp(), path);
  await savePick(page, 'AS', 'Ann Lee');
  await savePick(page, 'BS', 'Di Moss');
  await savePick(page, 'CS', 'Ed Shaw');

  await post(site, 'Fall Open', 'live', ['AS,Ann Lee,51', 'AS,Bo Diaz,50', 'BS,Cy Park,52']);
  await page.reload();
  await page.clock.fastForward(31_000);
  await expect(row(page, 'AS')).toContainText('Bo DiazYour pick: Ann Lee50.000');
  await expect(page.getByTestId('contest-score')).toContainText('0 points');
  await expectAccessible(page);

  // Nothing is asked while another screen covers it.
  const rivals = page.waitForResponse('**/api/me/rivals');
  await row(page, 'AS').click();
  await expect(page).toHaveURL(/\/events\//);
  await expect(row(page, 'AS')).toBeHidden();
  await expect(seen(page, 'Bo Diaz')).toBeVisible();
  // A request in flight would time out as the clock jumps, and reconnecting refreshes everything.
  await (await rivals).finished();
  const polls: string[] = [];
  page.on('request', request => request.url().endsWith(`/api${path}`) && polls.push(request.url()));
  await page.clock.fastForward(90_000);
  // Any poll would have left before this later request is answered.
  await page.evaluate(() => fetch('/api/health'));
  expect(polls).toEqual([]);
  await page.goBack();
  await expect(row(page, 'AS')).toBeVisible();

  const final = ['AS,Ann Lee,50', 'AS,Bo Diaz,50', 'AS,Di Moss,55', 'BS,Cy Park,52'];
  await post(site, 'Fall Open', 'final', final);
  await page.clock.fastForward(31_000);
  await expect(page.getByTestId('contest-score')).toContainText('1 point');
  await expect(row(page, 'AS')).toContainText('+1 point');
  await expect(row(page, 'BS')).toContainText('Changed class');
  await expect(row(page, 'CS')).toContainText('Withdrew');
  await page.getByRole('radio', { name: 'Standings' }).click();
  await expect(page.getByTestId('standing-row')).toHaveText(['1You1 point']);
});

test('a guest sees a contest, and signs in to pick', async ({ page, site }) => {
  await openContest(site, 'Winter Open');
  await page.goto('/contests');
  await press(page, /Winter Open/);
  await row(page, 'AS').click();
  await expect(page).toHaveURL(/sign-in\?reason=picks/);
});
