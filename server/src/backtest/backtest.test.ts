import { expect, it } from 'vitest';
import { archiveOf } from '../../test/archive';
import { backtest } from './backtest';

const round = (day, ...order) => ({
  date: `2026-05-0${day}`,
  classes: { AS: order.map((name, place) => [name, 50 + place]) },
});

it('judges only pairs with three earlier events each, by the ratings held before', async () => {
  const history = [1, 2, 3].map(day => round(day, 'Ann', 'Bo', 'Cy'));
  const archive = await archiveOf([...history, round(4, 'New', 'Ann', 'Cy', 'Bo')]);
  expect(await backtest(archive)).toMatchObject({
    since: 2026,
    pairs: 3,
    correct: 2,
    accuracy: 2 / 3,
  });
});

it('counts an event that was entered twice as one earlier event', async () => {
  const history = [1, 2].map(day => round(day, 'Ann', 'Bo', 'Ann', 'Bo'));
  expect((await backtest(await archiveOf([...history, round(3, 'Ann', 'Bo')]))).pairs).toBe(0);
});

it('has no accuracy before anything could be foretold', async () => {
  expect((await backtest(await archiveOf([]))).accuracy).toBeNull();
  expect((await backtest(await archiveOf([round(1, 'Ann', 'Bo')]))).accuracy).toBeNull();
});
