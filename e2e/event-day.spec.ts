import { once } from 'node:events';
import { appendFileSync, writeFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { daysAgo } from './support/events';
import { expect, test } from './support/test';

const DAY = daysAgo(-2);
const ABOUT = `Event,Harvest Cup\nDate,${DAY}\nClass,Driver`;

const row = (page: Page, code: string) => page.getByTestId(`class-${code}`);

test("a club's volunteer runs an event day through watch, from entry list to scored contest", async ({
  page,
  site,
  openAs,
}, testInfo) => {
  const link = await site.cli('operators', 'invite', 'Kim', '--club', 'Lakeside Region');
  const secret = link.trim().split('#invite=')[1];
  const { token } = await site.call('POST', '/auth/invitation/redeem', { secret });

  const file = testInfo.outputPath('live.csv');
  writeFileSync(file, `${ABOUT}\nAS,Ida Yew\nAS,Jo Zane\nBS,Max Orr\nBS,Nia Pike\n`);
  const watch = site.startCommand(token, 'watch', file);
  let shown = '';
  watch.stdout.on('data', text => (shown += text));
  const says = async (text: RegExp) => {
    await expect.poll(() => shown).toMatch(text);
    const [, id] = text.exec(shown)!;
    shown = '';
    return id!;
  };
  const eventId = await says(/event (\d+), Harvest Cup \(scheduled\)/);
  const opening = site.startCommand(
    token,
    'contests',
    'open',
    eventId,
    '--lock-at',
    `${DAY}T23:00Z`,
  );
  expect(await once(opening, 'exit')).toEqual([0, null]);
  const { items } = await site.call('GET', '/contests');
  const contest = items.find((one: { eventId: string }) => one.eventId === eventId);

  await page.clock.install();
  await openAs(await site.signUp(), `/contests/${contest.id}`);
  for (const [code, name] of Object.entries({ AS: 'Ida Yew', BS: 'Max Orr' })) {
    await row(page, code).click();
    await page.getByRole('dialog').getByRole('button', { name }).click();
    await expect(row(page, code).getByLabel('Saved')).toBeVisible();
  }

  const runs = `${ABOUT},Run 1,Run 2\n`;
  writeFileSync(
    file,
    `${runs}AS,Ida Yew,51.000,\nAS,Jo Zane,50.000,\nBS,Max Orr,,\nBS,Nia Pike,,\n`,
  );
  expect(await says(/event (\d+), Harvest Cup \(live\)/)).toBe(eventId);
  await page.reload();
  await page.clock.fastForward(31_000);
  await expect(row(page, 'AS')).toContainText('Jo ZaneYour pick: Ida Yew50.000');

  // The last save is caught in the middle of a time, which would win the class as 49.
  writeFileSync(file, `${runs}BS,Max Orr,55.000,54.000\nBS,Nia Pike,53.000,52.000\n`);
  appendFileSync(file, 'AS,Ida Yew,51.000,49.500\nAS,Jo Zane,50.000,49');
  watch.stdin.write('final\n');
  await expect(once(watch.stderr, 'data').then(String)).resolves.toContain('Not final');
  appendFileSync(file, '.900\n');
  await says(/Harvest Cup \(live\)/);
  expect((await site.call('GET', `/contests/${contest.id}`)).status).toBe('live');

  watch.stdin.write('final\n');
  expect(await once(watch, 'exit')).toEqual([0, null]);
  await page.clock.fastForward(31_000);
  await expect(row(page, 'AS')).toContainText('+1 point');
  await expect(page.getByTestId('contest-score')).toContainText('1 point');
  expect((await site.call('GET', `/contests/${contest.id}`)).status).toBe('final');
});
