import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Root } from '~/root';
import { startSession, type User } from '~/store/session';
import { serve } from './stand-in';

export const aUser = (given: Partial<User> = {}): User => ({
  id: '1',
  email: 'pat@example.com',
  driverId: null,
  pressureUnit: 'psi',
  tempUnit: 'F',
  createdAt: '2026-01-01T00:00:00.000Z',
  hasPassword: true,
  needsCurrentPassword: true,
  ...given,
});

/** Launches the whole app at a path, as a guest or signed in. Call `serve` first. */
export async function renderApp(path: string, { user }: { user?: User } = {}) {
  if (user) {
    startSession(`token-${user.id}`, user);
    serve({ 'GET /me': user });
  }
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`autocross:/${path}`);
  const app = render(<Root />);
  await act(() => new Promise(resolve => setTimeout(resolve)));
  return app;
}
