import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { aUser, renderApp } from '../../../../test/render';
import { refusal, serve } from '../../../../test/stand-in';
import { press, type } from '../../../../test/steps';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a unit that the server does not take goes back, and says why', async () => {
  serve({ 'PATCH /me': refusal(503, 'The database is away.') });
  await renderApp('/account', { user: aUser() });
  fireEvent.press(await screen.findByRole('radio', { name: 'bar' }));
  expect(await screen.findByText('The database is away.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'psi' })).toBeChecked();
});

test('the download goes to the share sheet, and leaves the phone at sign-out', async () => {
  serve({ 'GET /me/data': { version: 1, account: aUser() } });
  await renderApp('/account', { user: aUser() });
  fireEvent.press(await screen.findByText('Download my data'));
  const file = new File(Paths.cache, 'autocross-data.json');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(file.uri, expect.anything()));
  expect(JSON.parse(await file.text())).toEqual({ version: 1, account: aUser() });

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  expect(await screen.findByRole('button', { name: 'Find a driver' })).toBeOnTheScreen();
  expect(file.exists).toBe(false);
});

test('a deletion that is on its way cannot be cancelled', async () => {
  serve({ 'DELETE /account': () => new Promise(() => {}) });
  await renderApp('/account', { user: aUser() });
  await press('Delete account');
  await type('Type DELETE to confirm', 'DELETE');
  await press('Delete');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled());
});
