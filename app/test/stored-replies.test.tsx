// Replies that 0.1.0 stored lack every later field. Each screen must still show them.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import stored from './fixtures/stored-replies-0.1.0.json';
import { aProfile } from './profiles';
import { renderApp } from './render';
import { NO_ANSWER, serve } from './stand-in';

async function launch(path: string, cache = stored['autocross.cache']) {
  await AsyncStorage.multiSet(Object.entries({ ...stored, 'autocross.cache': cache }));
  await renderApp(path);
}

beforeEach(() => serve({ '*': NO_ANSWER, 'GET /server': NO_ANSWER }));

test.each([
  ['/', 'Points Event 3'],
  ['/drivers', 'Blake Rivers'],
  ['/drivers?q=avery', 'Mazda MX-5'],
  ['/ranking', 'Blake Rivers'],
  ['/drivers/1?show=results', 'Points Event 1'],
  ['/drivers/1?show=trophies', 'Trophy case'],
  ['/drivers/1?show=form', 'Clean runs'],
  ['/drivers/1?show=opponents', 'Blake Rivers'],
  ['/drivers/1/compare/2', '3 shared events'],
  ['/events', 'Points Event 2'],
  ['/events/3', 'Blake Rivers'],
  ['/rivals', 'Blake Rivers'],
  ['/how-ratings-work', 'Do they predict finishes?'],
])('%s opens on them with no signal', async (path, text) => {
  await launch(path);
  expect(await screen.findAllByText(text)).not.toEqual([]);
});

test('so do a profile’s overview and a result’s sheet', async () => {
  await launch('/drivers/1');
  await screen.findByTestId('rating-chart');
  fireEvent.press((await screen.findAllByTestId('result-row'))[0]!);
  expect(await screen.findByText('Lost to Blake Rivers')).toBeOnTheScreen();
});

test('a stored reply that a screen cannot show is fetched afresh', async () => {
  const log = jest.spyOn(console, 'error');
  const crashed = new Promise(done => log.mockImplementation(done));
  serve({ 'GET /drivers/1': () => crashed.then(() => aProfile({ id: '1' })) });
  await launch(
    '/drivers/1?show=results',
    stored['autocross.cache'].replaceAll('"results":', '"rows":'),
  );
  expect(await screen.findByText('Spring Open')).toBeOnTheScreen();
  expect(log).toHaveBeenCalled();
  log.mockRestore();
});
