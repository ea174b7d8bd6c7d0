import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';
import { renderApp } from '../../../../test/render';
import { NO_ANSWER, serve } from '../../../../test/stand-in';
import { fire, press, type } from '../../../../test/steps';

async function enter(time: string, className: string) {
  await type('Raw time (s)', time);
  await press(/^Class:/);
  await fire(await screen.findByText(className), 'press');
}

test('the calculator works with no network, on the built-in index', async () => {
  serve({ '*': NO_ANSWER });
  await renderApp('/tools');
  await enter('50,5', 'A Modified');
  await type('Cones', '1');
  expect(await within(screen.getByTestId('pax-time')).findByText('52.500')).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith('52.500', {
    queue: true,
  });
});

test("the server's table replaces the built-in one, and the run carries to the head-to-head", async () => {
  const season = 2100;
  const items = [{ season, classCode: 'AS', name: 'Revised Street', index: 0.805 }];
  serve({ 'GET /class-index': { season, items } });
  await renderApp('/tools');
  await enter('50.5', 'Revised Street');
  expect(await screen.findByText('40.653')).toBeVisible();

  await fire(screen.getByText('Head-to-Head'), 'press');
  await type('Run B, Raw time (s)', '50');
  await press(/^Run B, Class:/);
  await fire(await screen.findByText('Revised Street'), 'press');
  expect(await screen.findByText('Run B wins')).toBeVisible();
});

test('a class of one’s own is added in the picker’s one sheet', async () => {
  await renderApp('/tools');
  await press(/^Class:/);
  await press('Add your own class');
  await type('Class name', 'club');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  await type('Index', '0.85');
  await press('Add class');
  expect(await screen.findByText('CLUB · 0.850')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});
