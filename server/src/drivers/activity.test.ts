import { expect, it } from 'vitest';
import { archiveOf, archiveOfLoaded } from '../../test/archive';
import { UNSETTLED_EVENTS } from '../archive/running-total';
import { daysAfter } from '../sport/days-after';
import { Chance } from '../demo/chance';
import { careerOf } from './career';
import { searchDrivers } from './search/search-drivers';
import { tallyOf } from './tally';

const NAMES = ['Ann Reed', 'Bo Reed', 'Cy Reed', 'Di Reed', 'Ed Reed'];

it('equals a count of the entries, whichever events came or went since the last archive', async () => {
  const chance = new Chance(1);
  const field = car =>
    Array.from({ length: 1 + chance.count(1) }, () => [
      chance.pick(NAMES),
      chance.pick([50, 51, 52, null]),
      { car },
    ]);
  const whole = await archiveOf(
    Array.from({ length: UNSETTLED_EVENTS + 40 }, (_, day) => ({
      date: daysAfter('2020-01-01', day),
      rated: chance.happens(0.9),
      classes: { AS: field(day === 5 ? 'Lotus' : 'Miata'), BS: field('Miata'), TO: field('Miata') },
    })),
  );
  const labels = Array.from({ length: 50 }, (_, id) => whole.label(id));
  const drivers = [undefined, ...whole.drivers];
  const without = index => whole.events.toSpliced(index, 1);

  for (const events of [whole.events.slice(0, -20), whole.events, without(300), without(5)]) {
    const archive = await archiveOfLoaded(events, drivers, labels);
    for (const { id } of archive.drivers) {
      expect(careerOf(archive, id)).toMatchObject(tallyOf(archive.entriesOf(id)));
    }
    const { items } = searchDrivers(archive, 'reed lotus', 50, '2022-01-01');
    expect(items.length > 0).toBe(events.includes(whole.events[5]));
  }
});
