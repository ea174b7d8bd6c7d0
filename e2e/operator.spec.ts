import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import type { Page, Route } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';
import { axrFile, daysAgo, type Entry } from './support/events';
import type { Site } from './support/site';
import { button, field, press, type } from './support/steps';
import { expect, expectAccessible, seen, test } from './support/test';

test.use({ viewport: { width: 1280, height: 800 } });

const CLUB = 'Lakeside Region';

const link = (page: Page, name: string | RegExp) => page.getByRole('link', { name, exact: true });
const row = (page: Page, text: string) => page.getByRole('row').filter({ hasText: text });
const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

const round = (name: string, days: number, AS: Entry[], region = CLUB) =>
  axrFile({ name, date: daysAgo(days), region, classes: { AS } });

async function choose(page: Page, files: Record<string, string | Uint8Array>) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose files');
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'text/plain',
      buffer: Buffer.from(content),
    })),
  );
}

async function joinAs(page: Page, site: Site, who: { name: string; club?: string }) {
  const invitation = await site.call('POST', '/operator/operators', who, site.operatorToken);
  await page.goto(invitation.link);
  await press(page, 'Accept the invitation');
  await expect(page.getByRole('heading', { name: 'Import' })).toBeVisible();
  return invitation;
}

async function download(page: Page, name: string | RegExp) {
  const started = page.waitForEvent('download');
  await press(page, name);
  return readFileSync(await (await started).path());
}

test("a club's volunteer goes from an invitation to a published season", async ({
  page,
  site,
  browser,
  openAs,
}) => {
  const other = async (viewport = page.viewportSize()) =>
    (await browser.newContext({ viewport })).newPage();
  const owner = await other();

  await test.step('the owner invites them', async () => {
    await joinAs(owner, site, { name: 'Pat' });
    await link(owner, 'Operators').click();
    await press(owner, 'Invite someone');
    await type(owner, 'Name', 'Dana');
    await owner.getByLabel('Club', { exact: true }).fill(CLUB);
    await press(owner, 'Make the link');
    await page.goto(await field(owner, 'Invitation link for Dana').inputValue());
    await press(owner, 'Done');
    await button(page, 'Accept the invitation').dblclick();
    await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
      'Import',
      'Events',
      'Drivers',
      'Reports',
      'Contests',
    ]);
    expect(page.url()).not.toContain('invite');
  });

  await test.step('they import a zip and an irregular sheet', async () => {
    await choose(page, {
      'season.zip': zipSync({
        'one.json': strToU8(
          round('Points 1', 60, [
            ['Ann Lee', 50.1, 51],
            ['Bo Diaz', 50.5, 52],
            ['Cy Park', 53, 54],
          ]),
        ),
        'two.json': strToU8(
          round('Points 2', 40, [
            ['Ann Lee', 44.9, 45],
            ['Bo Diaz', 44.2, 46],
            ['Cy Park', 47, 48],
          ]),
        ),
      }),
      'Points 3.csv':
        'Class,Driver,Time,Pylons\nAS,Ann Lee,60.100,2\nAS,Bo Diaz,61.200,0\nAS,Cy Park,62.300,0',
    });
    await expect(page.getByRole('group', { name: /"Pylons"/ }).getByRole('listitem')).toHaveText([
      '2',
      '0',
    ]);
    await expectAccessible(page);
    await page.getByRole('radio', { name: /^Cones, to add/ }).check();
    await press(page, 'Use these answers');
    await page
      .getByRole('group', { name: /no date/ })
      .getByLabel('Date')
      .fill(daysAgo(20));
    await press(page, 'Use these answers');

    const sheet = page.getByRole('article', { name: 'Points 3' });
    await sheet.getByText('Classes, as they will appear').click();
    await expect(row(page, 'Ann Lee')).toHaveText(/^3.*60\.100\+2.*64\.100/);
    expect((await site.call('GET', '/events?q=points')).items).toEqual([]);
    await button(page, 'Publish 3 events').dblclick();
    await expect(page.getByText('3 events published')).toBeVisible();
  });

  await test.step('they correct a time, by keyboard', async () => {
    await link(page, 'Points 2').press('Enter');
    await button(page, 'Correct: Ann Lee, AS').press('Enter');
    await expectAccessible(page);
    await type(page, 'Run 1 time', '4x');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toHaveText('Run 1 needs a time like 45.123.');
    await type(page, 'Run 1 time', '43.9');
    await page.keyboard.press('Enter');
    await expect(row(page, 'Ann Lee')).toHaveText(/^1 T.*Edited.*43\.900/);
    await expect(button(page, 'Correct: Ann Lee, AS')).toBeFocused();
  });

  const phone = await other({ width: 390, height: 844 });
  const profile = `/drivers/${await site.driverId('Ann Lee')}`;

  await test.step("they settle a driver's report", async () => {
    await openAs(await site.signUp({ claim: 'Ann Lee' }), `${profile}?show=results`, phone);
    await press(phone, /Points 3/);
    await confirm(phone, 'Report a problem');
    await press(phone, /This result is not mine/);
    await type(phone, 'Details', '<b>I was away</b>');
    await press(phone, 'Send report');
    await expect(phone.getByTestId('report')).toBeVisible();

    await link(page, /^Reports/).click();
    await expect(page.getByRole('article')).toHaveText(/not mine.*<b>I was away<\/b>.*Points 3/);
    await expectAccessible(page);
    await button(page, 'Split it off').dblclick();
    await expect(page.getByText('No report is waiting')).toBeVisible();
    await phone.reload();
    await expect(seen(phone, /Taken off the profile/)).toBeVisible();
  });

  await test.step('the season is right, and on record', async () => {
    const { results } = await site.call('GET', profile);
    expect(results).toMatchObject([
      { position: 1, time: 43.9 },
      { position: 1, time: 50.1 },
    ]);
    await owner.reload();
    await expect(
      owner.getByRole('group', { name: 'Changes' }).getByText(`Dana · ${CLUB}`),
    ).toHaveCount(5);
  });

  await test.step('their access can be withdrawn', async () => {
    await press(owner, 'Withdraw: Dana');
    await confirm(owner, 'Withdraw');
    await expect(owner.getByText('Dana no longer has access.')).toBeVisible();
    await link(page, 'Events').click();
    await expect(page.getByRole('alert')).toHaveText('This browser no longer has access.');
  });
  await Promise.all([owner, phone].map(each => each.context().close()));
});

test('every change to an event can be taken back', async ({ page, site }) => {
  const file = round(
    'Night <i>Race</i>',
    10,
    [
      ['Di Moss', 40.1],
      ['Ed Shaw', 41.2],
      ['Flo Nash', 42.3],
    ],
    'Hilltop Club',
  );
  const { id } = await site.importFile('night.json', file, { status: 'live' });
  await joinAs(page, site, { name: 'Kim', club: CLUB });
  await page.goto(`/operator/events/${id}`);
  await expect(page.getByRole('alert')).toContainText(`beyond the events of ${CLUB}`);

  await joinAs(page, site, { name: 'Lou', club: 'Hilltop Club' });
  await link(page, 'Events').click();
  await expect(page.getByRole('table').getByRole('link')).toHaveText(['Night <i>Race</i>']);
  await link(page, 'Night <i>Race</i>').click();
  // It becomes final behind the open form, which must not make it live again.
  const held = new Promise<Route>(hold =>
    page.route(`**/api/operator/events/${id}`, route =>
      route.request().method() === 'PATCH' ? hold(route) : route.continue(),
    ),
  );
  await press(page, 'Mark final');
  await press(page, 'Edit details');
  await (await held).continue();
  await page.unrouteAll();
  await expect(page.getByText('is final.')).toBeVisible();
  await type(page, 'Name', 'Night Race');
  await confirm(page, 'Save');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Night Race');
  expect(await site.call('GET', `/events/${id}`)).toMatchObject({ status: 'final' });

  await press(page, 'Add a result');
  await type(page, 'Driver', 'Gus Vane');
  await type(page, 'Class', 'AS');
  await type(page, 'Run 1 time', '39,5');
  await button(page, 'Save').dblclick();
  await expect(row(page, 'Gus Vane')).toHaveText(/^1 T.*39\.500/);
  await press(page, 'Remove: Ed Shaw, AS');
  await confirm(page, 'Remove');
  await expect(row(page, 'Ed Shaw')).toHaveCount(0);

  await link(page, 'Edits').click();
  // The next edit's button moves under the pointer before the second click.
  await button(page, 'Undo: Ed Shaw (AS)').click();
  await expect(row(page, 'Ed Shaw')).toHaveCount(0);
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await link(page, 'Original files').click();
  expect(String(await download(page, 'Download: night.json'))).toBe(file);

  await press(page, 'Replace with a file');
  await choose(page, {
    'retimed.csv': 'Class,Driver,Run 1\nAS,Di Moss,43.1\nAS,Ed Shaw,41.7\nAS,Flo Nash,42.8',
  });
  await expect(page.getByRole('article')).toContainText('Updates the event');
  await expect(page.getByRole('listitem').filter({ hasText: 'Di Moss' })).toContainText('43.100');
  await press(page, 'Publish 1 event');
  await expect(page.getByText('1 event published')).toBeVisible();
  await link(page, 'Night Race').click();

  await press(page, 'Delete');
  await confirm(page, 'Delete');
  await press(page, 'Restore: Night Race');
  await expect(page.getByText('No event has been deleted.')).toBeVisible();
  expect((await site.call('GET', `/events/${id}/results`)).items).toHaveLength(4);
});

test('an import outlasts a lost connection and a lapse on the server', async ({ page, site }) => {
  await joinAs(page, site, { name: 'Max' });
  const opened = page.waitForResponse('**/operator/imports');
  const dataTransfer = await page.evaluateHandle(
    text => {
      const dropped = new DataTransfer();
      dropped.items.add(new File([text], 'finale.json'));
      dropped.items.add(new File(['Bring a helmet.'], 'notes.txt'));
      return dropped;
    },
    round('Finale', 5, [
      ['Hal Ives', 70.1],
      ['Ida Judd', 71.2],
    ]),
  );
  await page.getByRole('main').dispatchEvent('drop', { dataTransfer });
  await expect(page.getByText('1 event ready · 1 file left out')).toBeVisible();

  await page.context().setOffline(true);
  await press(page, 'Publish 1 event');
  await expect(page.getByRole('alert').last()).toContainText('cannot be reached');
  await page.context().setOffline(false);
  const token = await page.evaluate(
    () => JSON.parse(localStorage['autocross.operator']).state.token,
  );
  await site.call(
    'DELETE',
    `/operator/imports/${(await (await opened).json()).id}`,
    undefined,
    token,
  );
  await press(page, 'Try again');
  await press(page, 'Publish 1 event');
  await expect(page.getByText('1 event published')).toBeVisible();
});

test('an owner rules on drivers, opens a contest, and keeps the site', async ({ page, site }) => {
  const sheet = (date: string, rows: string) => `Date,${date}\nRegion,Dune Club\n${rows}`;
  await site.importFile('May.csv', sheet('2020-05-10', 'Class,Driver,Run 1\nQQ,Robert Quill,50.1'));
  await site.importFile('June.csv', sheet('2021-06-10', 'Class,Driver,Run 1\nBS,Bob Quill,52.1'));
  await site.importFile('Opener.csv', sheet('2090-05-10', 'Class,Driver\nAS,Jo Kemp\nAS,Lu Marr'));
  await page.emulateMedia({ colorScheme: 'dark' });
  const reply = await page.goto('/operator/drivers?season=2021');
  expect(reply!.headers()['x-robots-tag']).toContain('noindex');
  await page.getByLabel('Invitation link or token').fill(site.operatorToken);
  await press(page, 'Sign in');

  await expect(page.getByRole('article')).toContainText('Bob Quill');
  await expectAccessible(page);
  await press(page, /^One person/);
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await link(page, 'Find a driver').click();
  await page.getByRole('searchbox').fill('quill');
  await link(page, /Quill/).click();
  await press(page, 'Rename');
  await type(page, 'Name to show', 'Rob Quill');
  await confirm(page, 'Save');
  await press(page, 'Hide');
  await confirm(page, 'Hide');
  await press(page, /^Undo: Hidden/);
  await page.getByRole('checkbox', { name: /June/ }).check();
  await press(page, /^Split/);
  await expect(page.getByRole('cell', { name: '1 result, 2020' })).toBeVisible();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Rob Quill');

  await link(page, 'Contests').click();
  await press(page, 'Open a contest: Opener');
  await confirm(page, 'Open the contest');
  await press(page, 'Lock now: Opener');
  await confirm(page, 'Lock now');
  await expect(row(page, 'Opener')).toContainText('Locked');

  await link(page, 'Index tables').click();
  await press(page, 'Import a table');
  const buffer = Buffer.from('season,class,index\n2020,QQ,0.75');
  await page
    .getByLabel('CSV file')
    .setInputFiles({ name: 'index.csv', mimeType: 'text/csv', buffer });
  await confirm(page, 'Import');
  await expect(row(page, 'QQ')).toContainText('0.750');

  await link(page, 'Backup').click();
  expect(String(gunzipSync(await download(page, 'Download a backup')))).toContain('Rob Quill');

  await page.getByRole('banner').getByRole('link').last().click();
  await press(page, 'Sign out');
  await confirm(page, 'Sign out');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
