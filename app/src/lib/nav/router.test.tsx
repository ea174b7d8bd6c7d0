import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render';

test('an unknown link says so, and leads home', async () => {
  await renderApp('/no/such/page');
  fireEvent.press(await screen.findByRole('button', { name: 'Go to Home' }));
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
