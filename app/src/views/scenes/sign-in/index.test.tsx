import { screen } from '@testing-library/react-native';
import { aUser, renderApp } from '../../../../test/render';
import { calls, refusal, serve } from '../../../../test/stand-in';
import { press, type } from '../../../../test/steps';

jest.mock('expo-clipboard', () => ({
  getStringAsync: async () => 'https://results.example/magic-link?token=abc',
}));
jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: async (link: string, back: string) => ({
    type: 'success',
    url: back + new URL(link).search,
  }),
}));

const session = { token: 'new', user: aUser() };

test('a refusal shows inline, and success leads on to Claim Profile', async () => {
  serve({ 'POST /auth/login': refusal(404, 'account not found'), 'GET /me': session.user });
  await renderApp('/sign-in');
  await type('E-mail', 'pat@example.com');
  await type('Password', 'slalom in second');
  await press('Sign in');
  expect(await screen.findByText('account not found')).toBeOnTheScreen();

  serve({ 'POST /auth/login': session });
  await press('Sign in');
  expect(await screen.findByText('Find yourself in the results')).toBeOnTheScreen();
});

test('a server with no mail offers no link', async () => {
  serve({ 'GET /server': { demo: true, magicLink: false } });
  await renderApp('/sign-in');
  expect(await screen.findByText(/results are fictional/)).toBeOnTheScreen();
  expect(screen.queryByText('E-mail me a sign-in link')).toBeNull();
});

test('a copied link comes back from the browser, and is redeemed once', async () => {
  serve({
    'POST /auth/magic-link': {},
    'POST /auth/magic-link/redeem': session,
    'GET /me': session.user,
  });
  await renderApp('/sign-in');
  await type('E-mail', 'pat@example.com');
  await press('E-mail me a sign-in link');
  await press('Open a copied link');
  expect(await screen.findByText('Find yourself in the results')).toBeOnTheScreen();
  expect(calls.filter(call => call.route.endsWith('/redeem'))).toMatchObject([
    { body: { token: 'abc' } },
  ]);
});
