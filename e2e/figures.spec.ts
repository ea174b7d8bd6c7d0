import { daysAgo } from './support/events';
import { press } from './support/steps';
import { expect, expectAccessible, openTab, seen, test } from './support/test';

type Row = [name: string, runs: string, position?: number];

let odd: string;
let ann: string;

test.beforeAll(async ({ site }) => {
  const add = (name: string, date: string, level: string, classes: Record<string, Row[]>) => {
    const axr = {
      format: 'axr',
      specVersion: '0.2.0',
      event: { name, startDate: date },
      classes: Object.entries(classes).map(([code, rows]) => ({
        name: code,
        shortName: code,
        drivers: rows.map(([name, run, position], row) => ({
          name,
          position,
          carNumber: `${row + 1}`,
          course1Runs: [run],
        })),
      })),
    };
    return site.importFile(`${name}.json`, JSON.stringify(axr), { level });
  };
  // prettier-ignore
  await add('Solo Nationals', '2019-09-03', 'national-championship', {
    AS: [['Ann Ames', '50.000'], ['Bo Birch', '51.000'], ['Ann Ames', '52.000']],
    BS: [['Cy Cole', '48.000'], ['Di Dale', '49.000'], ['Ann Ames', '53.000']],
  });
  // prettier-ignore
  ({ id: odd } = await add('Fall Cup', '2019-10-06', 'local', {
    AS: [['Ann Ames', '50.500', 1], ['Ed East', '55.000', 2], ['Flo Ford', '50.000', 3], ['Gus Gale', '56.000', 8]],
    BS: [['Bo Birch', 'DNF', 1], ['Hal Hart', 'DNS'], ['Ida Irons', 'DNS']],
  }));
  ann = await site.driverId('Ann Ames');
});

test('a profile’s chart, sheets and filtered headings agree', async ({ page }) => {
  await page.goto(`/drivers/${ann}`);
  await expect(page.getByTestId('profile-header')).toContainText(
    '0 of 3 events in the last 24 months',
  );
  await page.getByRole('slider').press('Home');
  await expect(page.getByTestId('chart-readout')).toContainText('1488−12');
  await page.getByTestId('chart-readout').click();
  await expect(page.getByTestId('rating-change')).toContainText(
    /1500 → 1488.*−12From AS\+12From this class, BS.*−24/,
  );
  await press(page, 'Close');

  await openTab(page, 'Results');
  await press(page, /^Solo Nationals.*AS, 3rd of 3/);
  await expect(seen(page, 'rated on the better entry')).toBeVisible();
  await press(page, 'Close');
  await press(page, 'Class: All classes');
  await page.getByRole('dialog').getByRole('button', { name: 'BS' }).click();
  await expect(seen(page, '1 event · rating −24')).toBeVisible();
  await page.reload();
  await expect(seen(page, '1 of 4 results')).toBeVisible();

  await openTab(page, 'Trophies');
  await expect(seen(page, 'Trophies at the Nationals')).toBeVisible();
  await openTab(page, 'Opponents');
  await press(page, /^Bo Birch Once in the same class 1–0 on PAX, in 1 event/);
  await expect(page.getByTestId('meeting').first()).toContainText('DNF');
  await expect(page.getByTestId('chart-readout')).toContainText('Ann Ames');
  await expectAccessible(page);
  await page.getByTestId('meeting').getByText('Fall Cup').click();
  await expect(page).toHaveURL(`/events/${odd}?classCode=AS`);
});

test('places that a file printed oddly read sensibly', async ({ page, site }) => {
  const sheet = page.getByRole('dialog');
  const sheetOf = async (name: RegExp) => {
    await page.getByRole('button', { name }).click();
    await expect(sheet).toContainText('From the');
    const text = await sheet.textContent();
    await press(page, 'Close');
    return text;
  };
  await page.goto(`/events/${odd}?classCode=AS`);
  await expect(page.getByRole('button', { name: /Flo Ford/ })).toContainText(/50\.000$/);
  expect(await sheetOf(/Flo Ford/)).not.toContain('Gap to');
  expect(await sheetOf(/Gus Gale/)).toContain('8th · AS');
  await press(page, 'Next class');
  await expect(seen(page, '1 entrant · 2 more did not start')).toBeVisible();
  expect(await sheetOf(/Bo Birch/)).not.toMatch(/1st|Unopposed/);

  const entries = `Event,Next Round\nDate,${daysAgo(0)}\nStatus,live\nClass,Driver,Run 1\nAS,Kit King,50.0\nAS,Jo Jones,`;
  await page.goto(`/events/${(await site.importFile('today.csv', entries)).id}`);
  expect(await sheetOf(/Jo Jones/)).toContain('No time yet · AS');
});
