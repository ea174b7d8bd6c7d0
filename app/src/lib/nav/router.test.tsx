import { fireEvent, screen } from '@testing-library/react-native';
import { aUser, renderApp } from '../../../test/render';
import { NO_ANSWER, serve } from '../../../test/stand-in';
import { stackPaths, tabPaths } from './linking';
import * as scenes from './scenes';

test('an unknown link says so, and leads home', async () => {
  await renderApp('/no/such/page');
  fireEvent.press(await screen.findByRole('button', { name: 'Go to Home' }));
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

const paths: Record<string, string> = { ...tabPaths, ...stackPaths };

// Each screen's own test gives it data. This one holds for all, and for any that are added.
describe.each(Object.entries(scenes))('%s', (name, Scene) => {
  const path = `/${paths[name]?.replace(/:\w+\??/g, '7')}`;
  const visitors = /^Sign/.test(name) ? ['guest'] : ['guest', 'user'];

  test.each(visitors)('opens from its link with no signal, for a %s', async visitor => {
    const user = visitor === 'user' ? aUser({ driverId: '7' }) : undefined;
    serve({ '*': NO_ANSWER });
    await renderApp(path, { user });
    expect(screen.UNSAFE_getByType(Scene as never)).toBeTruthy();
    expect(screen.queryByText('Something broke')).toBeNull();
  });
});
