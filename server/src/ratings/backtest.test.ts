import { expect, it } from 'vitest';
import { archiveOf } from '../../test/archive';
import { ratingRecord } from './backtest';

const round = (day, ...order) => ({
  date: `2026-05-0${day}`,
  classes: { AS: order.map((name, place) => [name, 50 + place]) },
});

it('judges only pairs with three earlier events each, by the ratings held before', async () => {
  const history = [1, 2, 3].map(day => round(day, 'Ann', 'Bo', 'Cy'));
  const archive = await archiveOf([...history, round(4, 'New', 'Ann', 'Cy', 'Bo')]);
  expect(await ratingRecord(archive)).toEqual({
    since: 2026,
    pairs: 3,
    correct: 2,
    accuracy: 2 / 3,
  });
});

it('has no accuracy before anything could be foretold', async () => {
  expect((await ratingRecord(await archiveOf([]))).accuracy).toBeNull();
  expect((await ratingRecord(await archiveOf([round(1, 'Ann', 'Bo')]))).accuracy).toBeNull();
});
