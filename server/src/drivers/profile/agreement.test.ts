import { expect, it } from 'vitest';
import { archiveOf } from '../../../test/archive';
import { disagreementsIn } from '../../../test/careers-agree';
import { daysAfter } from '../../sport/days-after';
import { Chance } from '../../demo/chance';

it('keeps a career’s figures agreeing through second entries, two classes and odd places', async () => {
  const chance = new Chance(1);
  const field = () =>
    Array.from({ length: 1 + chance.count(5) }, () => [
      chance.pick(['Ann', 'Bo', 'Cy', 'Di', 'Ed', 'Flo', 'Gus', 'Hal', 'Ivy', 'Jo']),
      chance.pick([50, 51, 52, 53, 54, null]),
      {
        car: chance.pick(['95 Chevy Camaro', '1995 Chevrolet Camaro Red', 'Miata']),
        position: chance.pick([null, null, null, 1, 8]),
      },
    ]);
  const archive = await archiveOf(
    Array.from({ length: 60 }, (_, round) => ({
      date: daysAfter('2022-01-01', 20 * round),
      rated: chance.happens(0.9),
      classes: { AS: field(), BS: field(), TO: field() },
    })),
  );
  expect(archive.drivers.flatMap(driver => disagreementsIn(archive, driver))).toEqual([]);
});
