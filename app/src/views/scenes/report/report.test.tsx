import { screen } from '@testing-library/react-native';
import { aProfile, theWin } from '../../../../test/profiles';
import { aUser, renderApp } from '../../../../test/render';
import { calls, NO_ANSWER, refusal, serve } from '../../../../test/stand-in';
import { press, type } from '../../../../test/steps';

const user = aUser({ driverId: '7' });
const operator = { name: 'Lakeside Region', contact: 'timing@example.org' };
const report = {
  id: '1',
  kind: 'wrong-result' as const,
  words: 'No cone.',
  createdAt: '2026-05-04T12:00:00.000Z',
  driver: { id: '7', name: 'Pat Lane' },
  claimedDriver: null,
  result: null,
  ruling: null,
  reply: '',
  settledAt: null,
};
const sent = () => calls.filter(call => call.route === 'POST /me/reports').map(call => call.body);

test('a wrong result needs words, keeps them through a refusal, and is then listed', async () => {
  serve({ 'GET /results/1-0': theWin, 'POST /me/reports': refusal(429, 'Try again tomorrow.') });
  await renderApp('/report?resultId=1-0', { user });
  await press('Send report');
  await screen.findByText('Choose one of these.');
  await press(/This result is wrong/);
  await press('Send report');
  await screen.findByText('Say what is wrong with it.');
  expect(sent()).toEqual([]);

  await type('Details', 'No cone.');
  await press('Send report');
  await screen.findByText('Try again tomorrow.');
  serve({ 'POST /me/reports': report, 'GET /me/reports': NO_ANSWER });
  await press('Send report');
  expect(await screen.findByTestId('report')).toHaveTextContent(/No cone.*Sent May 4/);
  expect(sent().at(-1)).toEqual({ kind: 'wrong-result', resultId: '1-0', words: 'No cone.' });
});

test('my own profile can only be withheld', async () => {
  serve({ 'GET /drivers/7': aProfile({ id: '7' }) });
  await renderApp('/report?driverId=7', { user });
  await screen.findByText('Withhold my name');
  expect(screen.queryByText(/^This (result|profile) is/)).toBeNull();
});

test("the outcome has the operator's reply", async () => {
  const settled = { ruling: 'decline' as const, reply: 'It fell.', settledAt: report.createdAt };
  serve({ 'GET /me/reports': { items: [{ ...report, ...settled }] } });
  await renderApp('/account/reports', { user });
  expect(await screen.findByTestId('report')).toHaveTextContent(/Declined on May 4.*It fell/);
});

test.each(['/report?driverId=7', '/privacy', '/what-is-stored', '/delete-account'])(
  'at %s a guest sees whom to contact',
  async path => {
    serve({
      'GET /drivers/7': aProfile(),
      'GET /server': { demo: false, magicLink: false, operator },
    });
    await renderApp(path);
    expect(await screen.findByRole('button', { name: /Lakeside Region/ })).toHaveTextContent(
      /timing@example.org/,
    );
  },
);
