import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findDrivers } from './find-drivers';
import { NameGrid } from './name-grid';
import { Roster, Vocabulary } from './roster';

interface Person {
  name: string;
  spellings?: string[];
  details?: string[];
}

/** Earlier people win ties, as better ranked drivers do. */
function searchAmong(people: (Person | string)[], limit = 50, vocabulary = new Vocabulary()) {
  const listed = people.map(person => (typeof person === 'string' ? { name: person } : person));
  const roster = new Roster(vocabulary);
  listed.forEach(({ name, spellings, details = [] }, driver) => {
    roster.addDriver(driver, name, spellings);
    for (const detail of details) roster.addDetail(driver, detail);
  });
  const grid = new NameGrid(roster, driver => driver);
  return (query: string) => {
    const { found, more } = findDrivers(grid, query, limit);
    return { found, more, names: found.map(({ driver }) => listed[driver]!.name) };
  };
}

describe('forgiving thumbs', () => {
  const search = searchAmong([
    'Jérôme Roy',
    "Kit O'Dell",
    'Ana de la Cruz',
    'Lee Park-Moss',
    'William Hale',
    'Billy Voss',
    'Al Quist',
    'Pat Lund Jr.',
    'T.J. Weir',
  ]);

  it.each([
    ['JEROME ROY', 'Jérôme Roy'],
    ['roy, jerome', 'Jérôme Roy'],
    ['jer ro', 'Jérôme Roy'],
    ['jeromeroy', 'Jérôme Roy'],
    ['royjerome', 'Jérôme Roy'],
    ['jerom eroy', 'Jérôme Roy'],
    ['jeromero', 'Jérôme Roy'],
    ['jreome ry', 'Jérôme Roy'],
    ['jerome t roy', 'Jérôme Roy'],
    ['jwrom', 'Jérôme Roy'],
    ['odell', "Kit O'Dell"],
    ['kit o dell', "Kit O'Dell"],
    ['O’Dell', "Kit O'Dell"],
    ['delacruz', 'Ana de la Cruz'],
    ['anadelacruz', 'Ana de la Cruz'],
    ['lee parkmoss', 'Lee Park-Moss'],
    ['lee moss', 'Lee Park-Moss'],
    ['billy hale', 'William Hale'],
    ['billyhale', 'William Hale'],
    ['william voss', 'Billy Voss'],
    ['la quist', 'Al Quist'],
    ['l quist', 'Al Quist'],
    ['tj weir', 'T.J. Weir'],
    ['tjweir', 'T.J. Weir'],
    ['pat lund', 'Pat Lund Jr.'],
    ['Dr. Jerome Roy', 'Jérôme Roy'],
    ['mrs quist', 'Al Quist'],
    ['william henry hale', 'William Hale'],
    ['William Henry James Hale III', 'William Hale'],
    ['hale, william henry', 'William Hale'],
    ['wiliam voss', 'Billy Voss'],
    ['kit dell', "Kit O'Dell"],
    ['uist', 'Al Quist'],
  ])('%s finds %s', (query, name) => {
    expect(search(query).names[0]).toBe(name);
  });

  it('finds any name through any one slip', () => {
    const word = fc.stringMatching(/^[a-e]{3,7}$/);
    const slip = fc.tuple(fc.nat(3), fc.nat(), fc.constantFrom(...'abcdef'));
    fc.assert(
      fc.property(word, word, slip, fc.boolean(), (first, last, [kind, seed, letter], inFirst) => {
        const right = inFirst ? first : last;
        const at = seed % right.length;
        const [before, from] = [right.slice(0, at), right.slice(at)];
        const typed =
          before +
          [
            letter + from.slice(1),
            from.slice(1),
            letter + from,
            (from[1] ?? '') + from[0] + from.slice(2),
          ][kind];
        const query = inFirst ? `${typed} ${last}` : `${first} ${typed}`;
        expect(searchAmong([`${first} ${last}`])(query).names).toHaveLength(1);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it.each([
    '%',
    '%%',
    `"'`,
    '🏁🏁',
    '\0\0',
    'a',
    'zzzzzz',
    '__proto__',
    'lorem ipsum '.repeat(9999),
  ])('finds nobody for nonsense %#', query => expect(search(query).names).toEqual([]));
});

describe('the order', () => {
  it('puts an exact name above every looser match, however they rank', () => {
    const search = searchAmong([
      'Sam Reid',
      'Samantha Reed',
      { name: 'Sam Hart', spellings: ['Sam Reed'] },
      'Sam Reed Jr.',
      'Sam Reed',
    ]);
    expect(search('sam reed').names).toEqual([
      'Sam Reed',
      'Sam Reed Jr.',
      'Sam Hart',
      'Samantha Reed',
      'Sam Reid',
    ]);
  });

  it("puts a slip in a name above a car's colour", () => {
    const search = searchAmong([{ name: 'Sam Reed', details: ['Miata White'] }, 'Sam Whyte']);
    expect(search('sam white').names).toEqual(['Sam Whyte', 'Sam Reed']);
  });

  it('leaves out matches far worse than the best', () => {
    expect(searchAmong(['Pam Reid', 'Sam Reed'])('sam reed').names).toEqual(['Sam Reed']);
  });

  it('gives each typed word a word of its own', () => {
    expect(searchAmong(['Lee Hart', 'Lee Lee'])('lee lee').names).toEqual(['Lee Lee']);
  });

  it('cuts the same list short whatever the limit, and lists nobody twice', () => {
    const name = fc.stringMatching(/^[ab]{2,4} [ab]{2,4}$/);
    const person = fc.record({ name, spellings: fc.array(name, { maxLength: 2 }) });
    fc.assert(
      fc.property(
        fc.array(person),
        fc.stringMatching(/^[ab]{2,3} ?[ab]{0,3}$/),
        (people, query) => {
          const [all, few] = [50, 3].map(limit => searchAmong(people, limit)(query));
          const drivers = all!.found.map(({ driver }) => driver);
          expect(few!.found.map(({ driver }) => driver)).toEqual(drivers.slice(0, 3));
          expect(few!.more).toBe(drivers.length > 3);
          expect(new Set(drivers).size).toBe(drivers.length);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('extra words', () => {
  const search = searchAmong([
    { name: 'Ann Reed', details: ['DSP', 'Texas Region', 'BMW 330i'] },
    { name: 'Bo Reed', details: ['DS', 'New England Region', 'Honda Civic'] },
    { name: 'Cy Reed', details: ['ES', 'Texas Region', 'Mazda Miata'] },
    { name: 'Di Voss', details: ['DS', 'Texas Region', 'Mazda Miata'] },
  ]);

  it.each([
    ['reed DS', ['Bo Reed']],
    ['reed texas', ['Ann Reed', 'Cy Reed']],
    ['miata reed', ['Cy Reed']],
    ['reed mia', ['Cy Reed']],
    ['reed new england', ['Bo Reed']],
    ['raed texas bmw', ['Ann Reed']],
    ['reed corvette', []],
    ['mazda miata', []],
  ])('%s', (query, names) => expect(search(query).names).toEqual(names));

  it('says which detail matched', () => {
    expect(search('ree mia').found[0]!.match).toEqual({
      spelling: null,
      details: ['Mazda Miata'],
      marks: ['ree', 'mia'],
    });
  });
});

it('names another spelling only when it matches better than the name', () => {
  const search = searchAmong([{ name: 'Jo Hart', spellings: ['Jo Marsh'] }]);
  expect(search('jo mar').found[0]!.match.spelling).toBe('Jo Marsh');
  expect(search('jo').found[0]!.match.spelling).toBeNull();
});

it('finds nobody by a name that only an earlier roster had', () => {
  const vocabulary = new Vocabulary();
  const before = searchAmong(['Sam Reed'], 50, vocabulary);
  const after = searchAmong(['Ann Voss'], 50, vocabulary);
  expect(after('reed').names).toEqual([]);
  expect(before('voss').names).toEqual([]);
  expect(before('reed').names).toEqual(['Sam Reed']);
});

it('gives the head of the whole list, however short a list is asked for and whatever came before', () => {
  const letters = (minLength: number) =>
    fc.string({ unit: fc.constantFrom(...'abcd'), minLength, maxLength: 6 });
  const words = fc.sample(letters(3), { seed: 2027, numRuns: 1200 });
  const people = words.slice(600).map((surname, at) => `${words[at]} ${surname}`);
  const vocabulary = new Vocabulary();
  const short = searchAmong(people, 5, vocabulary);
  const property = fc.property(fc.array(letters(1), { minLength: 1, maxLength: 2 }), typed => {
    const query = typed.join(' ');
    const whole = searchAmong(people, people.length, vocabulary)(query).names;
    expect(short(query)).toMatchObject({ names: whole.slice(0, 5), more: whole.length > 5 });
  });
  fc.assert(property, { seed: 2027, numRuns: 200 });
});

it('puts the end of a surname before a slip when it is typed alone', () => {
  const search = searchAmong(['Ann Ronald', 'Bo McDonald', 'Cy Donaldson']);
  expect(search('donald').names).toEqual(['Cy Donaldson', 'Bo McDonald', 'Ann Ronald']);
});
