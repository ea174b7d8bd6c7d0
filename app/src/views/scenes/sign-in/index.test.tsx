import { act, screen } from '@testing-library/react-native';
import { aUser, renderApp } from '../../../../test/render';
import { calls, refusal, serve } from '../../../../test/stand-in';
import { press, type } from '../../../../test/steps';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: async (_link: string, back: string) => ({
    type: 'success',
    url: `${back}?token=abc`,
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

test('a server with no mail offers no link, and says whom to ask', async () => {
  serve({
    'GET /server': {
      demo: true,
      magicLink: false,
      operator: { name: 'Lakeside Region', contact: 'timing@example.org' },
    },
  });
  await renderApp('/sign-in');
  expect(await screen.findByText(/results are fictional/)).toBeOnTheScreen();
  expect(screen.queryByText('E-mail me a sign-in link')).toBeNull();
  expect(screen.getByText(/Ask Lakeside Region for a sign-in link: timing@/)).toBeOnTheScreen();
});

test.each([
  ' https://results.example/magic-link?token=abc\n',
  'https://filter.example/?url=https%3A%2F%2Fresults.example%2Fmagic-link%3Ftoken%3Dabc&n=1',
  'https://filter.example/opaque',
])('the pasted link %j is redeemed once', async link => {
  serve({
    'POST /auth/magic-link': { newAccount: true },
    'POST /auth/magic-link/redeem': { ...session, newAccount: true, passwordDropped: false },
    'GET /me': session.user,
  });
  await renderApp('/sign-in');
  await type('E-mail', 'pat@example.com');
  await press('E-mail me a sign-in link');
  expect(await screen.findByText(/the link makes a new one/)).toBeOnTheScreen();
  await press('Paste a sign-in link');
  await type('Sign-in link', link);
  await press('Use this link');
  expect(await screen.findByText('Find yourself in the results')).toBeOnTheScreen();
  expect(calls.filter(call => call.route.endsWith('/redeem'))).toMatchObject([
    { body: { token: 'abc' } },
  ]);
});

test('a link that dropped the password says so and takes a new one, sent once', async () => {
  const user = aUser({ hasPassword: false, needsCurrentPassword: false });
  serve({
    'POST /auth/magic-link/redeem': {
      token: 'new',
      user,
      newAccount: false,
      passwordDropped: true,
    },
    'GET /me': user,
    'PUT /me/password': aUser(),
  });
  await renderApp('/magic-link?token=abc');
  await press('Continue');
  expect(await screen.findByText(/Your old password no longer works/)).toBeOnTheScreen();
  await type('New password', 'slalom in second');
  const field = screen.getByLabelText('New password');
  await act(async () => [1, 2].forEach(() => field.props.onSubmitEditing()));
  expect(await screen.findByText('Find yourself in the results')).toBeOnTheScreen();
  expect(calls.filter(call => call.route === 'PUT /me/password')).toHaveLength(1);
});
