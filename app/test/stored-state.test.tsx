// What a release stored on a phone must open in every later one. Never edit a fixture: add one.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import drafts from './fixtures/stored-drafts-1.json';
import stored from './fixtures/stored-state-0.1.0.json';
import { calls, NO_ANSWER, serve } from './stand-in';

test('the state that 0.1.0 stored, and a draft beside it, open whole, with no signal', async () => {
  await AsyncStorage.multiSet(Object.entries({ ...stored, ...drafts }));
  serve({ '*': NO_ANSWER, 'GET /server': NO_ANSWER });
  // Stores read the phone as they load, so the app is loaded only now.
  const { renderApp } = jest.requireActual<typeof import('./render')>('./render');
  await renderApp('/');

  // A release that raises CACHE_VERSION may drop these two lines, and no others.
  expect(await screen.findByTestId('home-rank')).toHaveTextContent('1');
  expect(await screen.findByText(/You’re offline\. Last updated/)).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Drivers'));
  expect(await screen.findByTestId('recent-drivers')).toHaveTextContent(/Avery Stone/);

  fireEvent.press(screen.getByText('Tools'));
  expect(await screen.findByText(/CLUB.*0\.850/)).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Notebook'));
  fireEvent.press(await screen.findByText('Spring test day'));
  for (const text of [
    /51\.234/,
    /Pushes in the sweeper/,
    /50\.987/,
    /Later apex/,
    'pending sync',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }

  await waitFor(() =>
    expect(calls).toContainEqual(expect.objectContaining({ route: 'POST /me/notebook/sync' })),
  );
  const sync = calls.find(call => call.route === 'POST /me/notebook/sync');
  expect(sync).toMatchObject({ token: 'fictional-token', body: { runs: [{ rawTime: 50.987 }] } });

  const session = JSON.parse((await AsyncStorage.getItem('autocross.session'))!);
  expect([session.version, Object.keys(session.state)]).toEqual([2, ['token', 'user']]);

  fireEvent.press(screen.getByLabelText('Add run'));
  expect(await screen.findByDisplayValue('Half written')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hot pressures (bar), Front left')).toHaveDisplayValue('2.4');
});
