import type { Page } from '@playwright/test';
import { axwarePage } from '../server/test/axware-page';
import { daysAgo, type Entry } from './support/events';
import { press } from './support/steps';
import { expect, expectAccessible, seen, test } from './support/test';

const row = (page: Page, text: string | RegExp) => page.getByRole('button', { name: text });

async function choose(page: Page, picker: RegExp, option: string | RegExp) {
  await page.getByRole('button', { name: picker }).click();
  await page.getByRole('dialog').getByRole('button', { name: option }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

function sheetFile(name: string, status: string, ...rows: string[]) {
  const head = [`Event,${name}`, `Date,${daysAgo(0)}`, `Status,${status}`];
  return [...head, 'Class,Driver,Run 1,Run 2', ...rows].join('\n');
}

test('acceptance 10: a row opens all its runs, and a DNF is marked and is not the best', async ({
  page,
  site,
}) => {
  await site.importFile(
    'opener_fin.htm',
    axwarePage(
      `^Pos.|Class|#|Driver|Car Model|Run 1|Run 2|Run 3|Total
      1T|AS|1|Cy Cole|Corvette|47.000|||47.000
      1T|ES|42|Ann Ames|Mazda Miata|45.111+DNF|51.500|48.250+1|50.250
      2|ES|7|Bo Birch|Toyota MR2|52.000|||52.000`,
      'Lakeside - #1 - Season Opener - Sun 04-14-2024',
    ),
  );
  await page.goto('/events');
  await page.getByRole('searchbox').fill('opener');
  await row(page, /Season Opener.*Apr 14, 2024.*Lakeside.*3 entrants/).click();
  await choose(page, /^Class/, /^ES/);

  const ann = row(page, /Place 1.*Ann Ames.*Trophy.*Mazda Miata/);
  await expect(ann).toContainText(/Raw 48\.250.*1 cone.*PAX \d\d\.\d{3}.*50\.250/);
  await expect(row(page, /Bo Birch/)).toContainText('+1.750');
  await expectAccessible(page);

  await ann.click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Mazda Miata');
  await expect(sheet).toContainText('42');
  await expect(sheet.getByTestId('run')).toHaveText([
    /DNF.*45\.111/,
    /^Run 2.*51\.500$/,
    /Run 3.*Counts.*50\.250/i,
  ]);
  await expect(sheet.getByTestId('run').first()).not.toContainText(/counts/i);
  await expect(sheet.getByTestId('rating-change')).toContainText('+12');
  await sheet.getByText(/profile/i).click();
  await expect(page).toHaveURL(/\/drivers\/\d+/);
});

test('events are searched, and filtered by year and region', async ({ page, site }) => {
  const classes = { AS: [['Ann Ames', 50]] as Entry[] };
  await site.importEvent({ name: 'Harvest Cup', date: '2021-10-03', region: 'Prairie', classes });
  await site.importEvent({ name: 'Frost Cup', date: '2022-01-09', region: 'Prairie', classes });
  await site.importEvent({ name: 'Dune Cup', date: '2022-06-05', region: 'Coast', classes });
  const cups = row(page, / Cup/);

  await page.goto('/events');
  await page.getByRole('searchbox').fill('cup');
  await expect(cups).toHaveCount(3);
  await expectAccessible(page);
  await choose(page, /^Year/, '2022');
  await expect(cups).toHaveText([/Dune Cup/, /Frost Cup/]);
  await choose(page, /^Region/, 'Prairie');
  await expect(cups).toHaveText([/Frost Cup/]);
  await expect(page).toHaveURL(/q=cup/);
  await page.reload();
  await expect(cups).toHaveText([/Frost Cup/]);

  await page.getByRole('searchbox').fill('dune');
  await press(page, 'Show all events');
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(row(page, 'Year: All years')).toBeVisible();
  await expect(seen(page, 'No events found')).toBeHidden();
});

test('scrolling reaches events past the first page', async ({ page, site }) => {
  for (let round = 1; round <= 55; round++) {
    const date = new Date(Date.UTC(2010, 0, round * 7)).toISOString().slice(0, 10);
    const classes = { AS: [['Bo Birch', 50 + round]] as Entry[] };
    await site.importEvent({ name: `League ${round}`, date, classes }, { defer: 'true' });
  }
  await site.call('POST', '/operator/publish', {}, site.operatorToken);
  await page.goto('/events');
  await page.getByRole('searchbox').fill('league');
  await row(page, /^League 55/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(row(page, /^League 1 /)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('one of 80 classes is found by typing, and stays in the address', async ({ page, site }) => {
  const codes = Array.from({ length: 80 }, (_, at) => `K${at + 1}`);
  const classes = Object.fromEntries(
    codes.map(code => [code, [[`Driver ${code}x`, 50]] as Entry[]]),
  );
  const { id } = await site.importEvent(
    { name: 'Big Meet', date: '2019-09-03', classes },
    { answer: 'numbered-classes=as-printed' },
  );
  await page.goto(`/events/${id}`);
  await row(page, /^Class/).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('k77');
  await page.getByRole('dialog').getByRole('button', { name: /^K77/ }).click();
  await expect(seen(page, /Driver K77x/i)).toBeVisible();
  await press(page, 'Next class');
  await page.reload();
  await expect(seen(page, /Driver K78x/i)).toBeVisible();
});

test('two courses add up, and a group is placed on PAX time', async ({ page, site }) => {
  const { id } = await site.importFile(
    'double_fin.htm',
    axwarePage(
      `^Pos.|Class|#|Driver|Car Model|Day|Run 1|Total
      1T|nes|1|Di Dale|Miata|D1|50.000+1|80.000
      |||||D2|48.000|-
      2|nas|2|Ed East|Corvette|D1|49.000|83.300
      |||||D2|49.000|3.300`,
      'Lakeside - #2 - Double Header - Sun 05-12-2024',
    ),
  );
  await page.goto(`/events/${id}`);
  await expect(seen(page, 'PAX time')).toBeVisible();
  await expect(row(page, /Place 1/)).toContainText(
    /Di Dale.*ES · Miata.*Raw 98\.000.*1 cone.*80\.000/,
  );
  await expect(row(page, /Place 2/)).toContainText(/Raw 98\.000.*83\.300\+3\.300/);
});

test('a live event refreshes every 30 s, until it is final', async ({ page, site }) => {
  const upload = (status: string, ...rows: string[]) =>
    site.importFile('today.csv', sheetFile('Night Series', status, ...rows));
  const { id } = await upload('live', 'AS,Flo Ford,50.0,', 'AS,Gus Gale,51.0,');
  await page.clock.install();
  await page.goto(`/events/${id}`);
  await expect(seen(page, /^Live$/)).toBeVisible();
  await expect(row(page, /Place 1.*Flo Ford/)).toBeVisible();

  await upload('live', 'AS,Flo Ford,50.0,', 'AS,Gus Gale,51.0,49.0');
  await row(page, /Flo Ford/).click();
  await page.clock.fastForward(30_000);
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('2nd');
  await expect(sheet).toContainText('Flo Ford');
  await press(page, 'Close');
  await expect(row(page, /Place 1.*Gus Gale/)).toBeVisible();

  await upload('final', 'AS,Flo Ford,50.0,48.0', 'AS,Gus Gale,51.0,49.0');
  await page.clock.fastForward(30_000);
  await expect(row(page, /Place 1.*Flo Ford/)).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
});

test('a scheduled event is marked, and lists its entrants', async ({ page, site }) => {
  await site.importFile('entries.csv', sheetFile('Winter Slalom', 'scheduled', 'AS,Hal Hart,,'));
  await page.goto('/events');
  await row(page, /Winter Slalom.*Scheduled/).click();
  await expect(row(page, /Hal Hart/)).not.toContainText('DNS');
});

test('the user and their rivals are marked', async ({ page, site, openAs }) => {
  const entries: Entry[] = [
    ['Ida Irons', 50],
    ['Jo Jones', 51],
    ['Kit King', 52],
  ];
  const { id } = await site.importEvent({
    name: 'Grudge Match',
    date: '2018-05-06',
    classes: { AS: entries },
  });
  const account = await site.signUp({ claim: 'Jo Jones' });
  await site.call(
    'POST',
    '/me/rivals',
    { driverId: await site.driverId('Kit King') },
    account.token,
  );
  await openAs(account, `/events/${id}`);
  await expect(row(page, /Jo Jones/)).toContainText('You');
  await expect(row(page, /Kit King/)).toContainText('Rival');
  await expect(row(page, /Ida Irons/)).not.toContainText(/You|Rival/);
});

test('a link to an event that is gone leads to the list', async ({ page }) => {
  await page.goto('/events/99999');
  await press(page, 'Browse events');
  await expect(page).toHaveURL('/events');
});
