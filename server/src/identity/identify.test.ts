import { describe, expect, it } from 'vitest';
import { MemoryEvidence } from '../../test/memory-evidence';
import { doubtfulPairs } from './doubtful-pairs';

const TULSA = { town: 'Tulsa, OK', region: 'Northeast Oklahoma Region (#54)' };
const MEMPHIS = { town: 'Memphis, TN', region: 'Mid South Region (#66)' };
const at = (region, entrants, details = {}) => ({ entrants, details: { region, ...details } });

/** Imports one event at a time, a month apart unless it has a date. */
async function evidenceOf(...events) {
  const evidence = new MemoryEvidence();
  for (const [place, event] of events.entries()) {
    const { entrants, details } = Array.isArray(event) ? at('', event) : event;
    evidence.put(place + 1, { date: `2024-0${place + 1}-01`, ...details }, entrants);
    await evidence.publish();
  }
  return evidence;
}

/** A letter for each row's driver, and a space between events: "ab a". */
function pattern(evidence) {
  const ids = [...new Set(evidence.results.map(result => result.driverId))];
  return [...evidence.events.values()]
    .map(rows => rows.map(row => 'abcdefgh'[ids.indexOf(row.driverId)]).join(''))
    .join(' ');
}
const who = async (...events) => pattern(await evidenceOf(...events));
const idsIn = (evidence, eventId) => evidence.events.get(eventId).map(row => row.driverId);
const sam = (more = {}) => ({ name: 'Sam Reed', ...more });

describe('one name', () => {
  it('stays one driver who moves, changes cars and visits other clubs', async () => {
    expect(
      await who(
        at('Tulsa', [sam({ ...TULSA, car: 'Miata' })]),
        at('Memphis', [{ name: 'REED, SAM', ...MEMPHIS, car: 'Corvette' }]),
        at('Boise', [sam()]),
      ),
    ).toBe('a a a');
  });

  it('twice in an event is a second entry', async () => {
    expect(await who([sam(TULSA), sam({ classCode: 'TO' }), sam({ town: 'tulsa ok' })])).toBe(
      'aaa',
    );
  });

  it('is two drivers from two towns, or two regions, in one event', async () => {
    expect(await who([sam({ town: TULSA.town }), sam({ town: MEMPHIS.town })])).toBe('ab');
    expect(await who([sam({ region: TULSA.region }), sam({ region: MEMPHIS.region })])).toBe('ab');
  });

  it.each([
    ['123456', '654321', 'a b'],
    ['123456', '123456_1', 'a a'],
    ['123456_1', '123456_2', 'a b'],
    ['123456', '0123456', 'a a'],
    ['123456', '55', 'a a'],
    ['54', '55', 'a b'],
    ['123456', '000000', 'a a'],
    ['123456', 'pending', 'a a'],
  ])('with member numbers %s and %s is %s', async (one, other, expected) => {
    expect(await who([sam({ memberNumber: one })], [sam({ memberNumber: other })])).toBe(expected);
  });

  it('has its earlier results divided once it is known to be shared', async () => {
    expect(await who([sam(TULSA)], [sam(MEMPHIS)], [sam(MEMPHIS), sam(TULSA)])).toBe('a b ba');
  });

  it('goes to the namesake that the evidence favours, and to neither without any', async () => {
    const both = [sam({ ...TULSA, car: '1999 Mazda MX-5' }), sam({ ...MEMPHIS, car: 'Corvette' })];
    expect(await who(both, at('Mid-South Region SCCA', [sam()]))).toBe('ab b');
    expect(await who(both, at('Boise', [sam({ car: 'Miata' })]))).toBe('ab a');
    expect(await who(both, [sam({ town: 'Norman, OK' })])).toBe('ab a');
    expect(await who(both, at('Boise', [sam({ car: 'Civic' })]))).toBe('ab c');
  });

  it('goes to neither namesake when the evidence favours both', async () => {
    const both = [sam({ ...TULSA, car: 'Miata' }), sam({ ...MEMPHIS, car: 'Miata' })];
    expect(await who(both, [sam({ car: 'Miata' })])).toBe('ab c');
  });

  it('is two drivers at two events far apart on one day', async () => {
    const date = '2024-05-19';
    expect(
      await who(
        at('Tulsa', [sam({ car: 'Miata' })]),
        at('Tulsa', [sam({ car: 'Civic' })], { date }),
        at('Boise', [sam({ car: 'Corvette' })], { date }),
      ),
    ).toBe('a a b');
  });

  it('trusts a town, or one car, over the date of a file', async () => {
    const on = (region, entrant) => at(region, [sam(entrant)], { date: '2024-05-19' });
    expect(await who(on('Tulsa', TULSA), on('Boise', TULSA))).toBe('a a');
    expect(await who(on('Tulsa', { car: 'Miata' }), on('Boise', { car: 'Miata' }))).toBe('a a');
    const usual = at('Tulsa', [sam({ car: 'Chevy Corvette' })]);
    expect(
      await who(usual, on('Tulsa', { car: 'Civic' }), on('Boise', { car: 'Chevrolet Z06' })),
    ).toBe('a a a');
  });
});

describe('a result with no town, under a shared name,', () => {
  const regular = car => [sam({ ...TULSA, classCode: 'DSP', car })];
  const career = [[...regular('BMW M3'), sam(MEMPHIS)], regular('BMW 325'), regular('BMW 330')];

  it.each([
    ['DSP', '2000 BMW 328ic', 'a'],
    ['DSP', '', 'a'],
    ['DSP', 'Honda Prelude', 'c'],
    ['STX', 'BMW 128i', 'c'],
  ])('in %s with "%s" goes to %s', async (classCode, car, driver) => {
    expect(await who(...career, [sam({ classCode, car })])).toBe(`ab a a ${driver}`);
  });
});

describe('a first name and an initial', () => {
  const tom = (more = {}) => ({ name: 'Tom R', car: 'Miata', ...more });

  it('are one driver within a club, and across clubs only with support', async () => {
    expect(
      await who(at('Tulsa', [tom()]), at('Boise', [tom()]), at('Tulsa', [tom({ car: 'Civic' })])),
    ).toBe('a b a');
    expect(await who(at('Tulsa', [tom(TULSA)]), at('Boise', [tom(TULSA)]))).toBe('a a');
  });

  it('need the same class and car where no club is known', async () => {
    expect(await who([tom()], [tom()], [tom({ car: 'Civic' })])).toBe('a a b');
  });

  it('are two drivers in two cars at one event', async () => {
    expect(await who(at('Tulsa', [tom(), tom({ car: 'Civic' })]), at('Tulsa', [tom()]))).toBe(
      'ab a',
    );
  });

  it('go on the review list beside a full name, and are not joined to it', async () => {
    const evidence = await evidenceOf(
      at('Tulsa', [tom()]),
      at('Tulsa', [tom({ name: 'Tom Reed' })]),
    );
    expect(pattern(evidence)).toBe('a b');
    expect(await doubtfulPairs(evidence, [])).toMatchObject([{ resemblance: 'initial' }]);
  });
});

it('lists a few pairs for each of very many namesakes', async () => {
  const evidence = await evidenceOf(
    Array.from({ length: 300 }, (_, at) => sam({ memberNumber: String(100_000 + at) })),
  );
  const pairs = await doubtfulPairs(evidence, []);
  expect(new Set(pairs.flatMap(pair => pair.drivers)).size).toBe(300);
  expect(pairs.length).toBeLessThan(900);
});

describe('another spelling', () => {
  it('joins two forms of a Sr., though a bare name fits one of them better', async () => {
    const reed = (name, car) => ({ name, car, ...TULSA });
    expect(
      await who(
        [reed('Bill Reed, Sr.', 'Ralt'), reed('William Reed', 'Swift')],
        [reed('William Reed, Sr.', 'Swift')],
      ),
    ).toBe('ab a');
  });

  it('is shown without its stray digit, and two digits are two people', async () => {
    const named = (...names) => evidenceOf(...names.map(name => [{ name, ...TULSA }]));
    expect((await named('Sam Reed', 'Sam Reed 0', 'Sam Reed 0')).drivers[1].name).toBe('Sam Reed');
    expect(pattern(await named('Sam1 Reed', 'Sam2 Reed'))).toBe('a b');
  });

  describe.each(['Samuel Reed', 'Sam T. Reed', 'Sam Reeed', 'Sam2 Reed', 'Sam Reed 0'])(
    'such as %s',
    name => {
      it.each([TULSA, { memberNumber: '123456' }, { car: 'Miata' }])(
        'joins with %o',
        async clue => {
          expect(await who(at('Club', [sam(clue)]), at('Club', [{ name, ...clue }]))).toBe('a a');
        },
      );

      it('stays apart on a club or a car alone', async () => {
        expect(await who(at('Club', [sam()]), at('Club', [{ name }]))).toBe('a b');
        const car = 'Miata';
        expect(await who(at('Club', [sam({ car })]), at('Other', [{ name, car }]))).toBe('a b');
      });

      it('comes apart when both spellings run one event', async () => {
        const other = { name, ...TULSA };
        expect(await who([sam(TULSA)], [other], [sam(TULSA), other])).toBe('a b ab');
      });
    },
  );

  it.each([
    ['Sam Reed Jr', 'Sam Reed Sr', 'Sam Reed'],
    ['Patrick Reed', 'Patricia Reed', 'Pat Reed'],
    ['Sam A Reed', 'Sam B Reed', 'Sam Reed'],
  ])('never joins %s to %s through %s', async (...names) => {
    expect(await who(...names.map(name => [{ name, ...TULSA, car: 'Miata' }]))).toBe('a b c');
  });

  it('joins a suffix to a bare name on a town and a car, and not on a town alone', async () => {
    const father = sam({ ...TULSA, car: 'Corvette' });
    const junior = car => ({ name: 'Sam Reed Jr', ...TULSA, car });
    expect(await who([father], [junior('Corvette')])).toBe('a a');
    expect(await who([father], [junior('Margay kart')])).toBe('a b');
  });

  it('does not take a relative for a slip', async () => {
    expect(await who([{ name: 'Paul Lee', ...TULSA }], [{ name: 'Paula Lee', ...TULSA }])).toBe(
      'a b',
    );
  });
});

describe('the home region', () => {
  const home = async (...events) => (await evidenceOf(...events)).drivers[1].region;

  it('follows a move, and has no number', async () => {
    const [before, after] = [[sam(TULSA)], [sam(MEMPHIS)]];
    expect(await home(before, before, before, after, after)).toBe('Mid South Region');
  });

  it('is the usual club of a driver who gave none, and never a town or the SCCA', async () => {
    const [own, visited] = [at('Tulsa Club', [sam()]), at('Boise Club', [sam()])];
    expect(await home(own, own, visited)).toBe('Tulsa Club');
    expect(await home(at('SCCA', [sam({ town: TULSA.town })], { level: 'national-tour' }))).toBe(
      '',
    );
  });

  it('is written one way by a club and by national results', async () => {
    expect(await home(at('Mid South Region SCCA', [sam()]))).toBe('Mid South Region');
  });

  it('spells out a club’s short form of itself', async () => {
    expect(await home(at('St Louis Region', [sam({ region: 'STL' })]))).toBe('St Louis Region');
  });
});

describe('IDs', () => {
  const entrants = [sam(TULSA), sam(MEMPHIS), { name: 'Ann Lee' }];
  const date = '2024-01-01';

  it('survive a corrected file, in any row order', async () => {
    const evidence = await evidenceOf(entrants);
    const ids = idsIn(evidence, 1);
    evidence.put(1, { date }, [{ name: 'Ann Lee', ...TULSA }, sam(MEMPHIS), sam(TULSA)]);
    await evidence.publish();
    expect(idsIn(evidence, 1)).toEqual(ids.reverse());
  });

  it('survive an event being deleted and imported again', async () => {
    const evidence = await evidenceOf(entrants);
    const ids = idsIn(evidence, 1);
    evidence.remove(1);
    await evidence.publish();
    evidence.put(2, { date }, [...entrants].reverse());
    await evidence.publish();
    expect(idsIn(evidence, 2)).toEqual(ids.reverse());
  });

  it('follow a spelling that a corrected file mends', async () => {
    const evidence = await evidenceOf([{ name: 'Ann Leee' }, { name: 'Sam Rede' }], [sam()]);
    const [ann, slip] = idsIn(evidence, 1);
    evidence.put(1, { date }, [{ name: 'Ann Lee' }, sam()]);
    await evidence.publish();
    expect(evidence.drivers[ann]).toMatchObject({ name: 'Ann Lee', spellings: [] });
    expect(evidence.drivers[slip].mergedInto).toBe(idsIn(evidence, 2)[0]);
  });

  it('are not handed to another member of the same name', async () => {
    const evidence = await evidenceOf([sam({ memberNumber: '123456' })]);
    evidence.put(1, { date }, [sam({ memberNumber: '654321' })]);
    await evidence.publish();
    expect(idsIn(evidence, 1)).toEqual([2]);
  });

  it('redirect after a merge, and come back when it comes apart', async () => {
    const samuel = { name: 'Samuel Reed', ...TULSA };
    const evidence = await evidenceOf([sam()], [sam()], [samuel], [sam(TULSA)]);
    expect(evidence.drivers[2].mergedInto).toBe(1);
    for (const id of [5, 6, 7, 8]) evidence.put(id, { date: `2025-0${id}-01` }, [samuel]);
    await evidence.publish();
    evidence.remove(4);
    await evidence.publish();
    expect([idsIn(evidence, 1), idsIn(evidence, 3)]).toEqual([[1], [2]]);
    expect(evidence.drivers[2].mergedInto).toBeNull();
  });
});
