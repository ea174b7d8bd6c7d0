import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aProfile, summary, theWin } from '../../../../test/profiles';
import { renderApp } from '../../../../test/render';
import { calls, serve } from '../../../../test/stand-in';

beforeEach(() => serve({ 'GET /drivers/7': aProfile(), 'GET /results/2-0': theWin }));

it('shows the headline figures and the chart, and opens a result', async () => {
  await renderApp('/drivers/7');
  expect(await screen.findByTestId('profile-header')).toHaveTextContent(/12\sof\s1,018.*1512.*50%/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Rating' }));
  fireEvent(await screen.findByTestId('rating-chart'), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });
  expect(screen.getByLabelText(/1512 on Apr 5, 2026, after one event/)).toBeTruthy();
  fireEvent.press(screen.getByTestId('chart-readout'));
  expect(await screen.findByText('Beat Bo Park')).toBeTruthy();
  expect(screen.getByText(/totals only/)).toBeTruthy();
});

it('opens on pace, and leads from a drive to its place in the overall table', async () => {
  const row = { ...theWin, rawPosition: 1 };
  serve({
    'GET /events/2': {
      ...theWin.event,
      classes: [{ code: 'AS', name: '', entrantCount: 2, counted: true, indexed: false }],
    },
    'GET /events/2/overall': { items: [row] },
  });
  await renderApp('/drivers/7');
  expect(await screen.findByTestId('profile-header')).toHaveTextContent(
    /\+3\.2%\s1\.9 s on a 60 s course/,
  );
  const bestDrive = await screen.findByText('Best drive');
  expect(screen.getByTestId('history')).toHaveTextContent(/1\.5% quicker.*\+2\.6%.*±0\.8%/);
  fireEvent.press(bestDrive);
  expect(await screen.findByText('1.0% quicker than expected')).toBeTruthy();
  fireEvent.press(screen.getByText('1st of 20'));
  expect(await screen.findByTestId('overall-row')).toHaveTextContent(/Ann Lee.*40\.000/);
});

it('names a ProSolo’s courses by side, and explains a first pace', async () => {
  const run = { raw: 20, cones: 0, dnf: false, status: 'timed', counts: true } as const;
  serve({
    'GET /results/2-0': {
      ...theWin,
      event: { ...theWin.event, level: 'prosolo' },
      runs: [1, 2].map(course => ({ ...run, course })),
      drive: { ...theWin.drive!, expected: null },
    },
  });
  await renderApp('/drivers/7');
  fireEvent.press(await screen.findByText('Best drive'));
  expect(await screen.findByTestId('drive')).toHaveTextContent(/a first pace leans towards/);
  expect(screen.getAllByText(/^(Left|Right) course$/)).toHaveLength(2);
});

it('gives one win rate to a driver who was never alone in class', async () => {
  const { events, winRecord } = aProfile();
  serve({ 'GET /drivers/7': aProfile({ winRecord: { ...winRecord, contestedEvents: events } }) });
  await renderApp('/drivers/7');
  expect(await screen.findByTestId('wins')).not.toHaveTextContent(/contested/);
});

it('says why a rating is provisional', async () => {
  serve({ 'GET /drivers/7': aProfile({ ratingProvisional: 'isolated' }) });
  await renderApp('/drivers/7');
  fireEvent.press(await screen.findByText('Rating · Provisional'));
  expect(await screen.findByText(/seldom raced anyone else/)).toBeTruthy();
});

it('has the first match of a search in hand before it is tapped', async () => {
  const match = { spelling: null, details: [], marks: [] };
  serve({ 'GET /drivers': { items: [{ ...summary, match }], clubs: [], more: false } });
  await renderApp('/drivers?q=ann');
  await waitFor(() => expect(calls.map(call => call.route)).toContain('GET /drivers/7'), {
    timeout: 10_000,
  });
});

it('filters the history', async () => {
  await renderApp('/drivers/7?show=results');
  expect(await screen.findByText('Fall Finale')).toBeTruthy();
  fireEvent.press(screen.getByText('Wins'));
  expect(await screen.findByText('1 of 2 results')).toBeTruthy();
  expect(screen.queryByText('Fall Finale')).toBeNull();
});

it('leaves out the form that has no data', async () => {
  await renderApp('/drivers/7?show=form');
  expect(await screen.findByText('Ahead of 90% of the field on PAX')).toBeTruthy();
  expect(screen.queryByText('2025')).toBeNull();
  expect(screen.queryByText('Cones')).toBeNull();
});

it('opens the comparison with an opponent', async () => {
  const score = { ahead: 0, behind: 0, tied: 0 };
  const sides = { first: aProfile(), second: aProfile({ id: '8', name: 'Bo Park' }) };
  serve({
    'GET /drivers/7/compare/8': {
      ...sides,
      chance: 0.704,
      overall: score,
      inClass: score,
      meetings: [],
    },
  });
  await renderApp('/drivers/7?show=opponents');
  fireEvent.press(await screen.findByText('Bo Park'));
  expect(await screen.findByText('They haven’t entered the same event yet.')).toBeTruthy();
  expect(screen.getByLabelText('Ann Lee 70%, Bo Park 30%')).toBeTruthy();
});

it("gives the server's record at predicting finishes", async () => {
  serve({
    'GET /ratings/record': {
      since: 2022,
      pairs: 1000,
      correct: 824,
      accuracy: 0.824,
      until: null,
      onPax: [],
      calibration: [],
    },
  });
  await renderApp('/how-ratings-work');
  expect(await screen.findByText('82.4%')).toBeTruthy();
});

it('says when there is no such driver', async () => {
  await renderApp('/drivers/9');
  expect(await screen.findByText('No such driver')).toBeTruthy();
});
