import { describe, expect, it } from 'vitest';
import { bestSpelling, displayName } from './best-spelling';
import { isSlip, likenessOf } from './likeness';
import { parseName } from './name';

describe('a name’s key', () => {
  it.each([
    ['Pat Lee', 'PAT LEE', ' pat   lee ', 'Lee, Pat', 'LEE,PAT', 'Pat Lee (2)', 'Dr. Pat Lee'],
    ['Pat Lee Jr', 'Pat Lee, Jr.', 'Lee, Jr., Pat', 'Lee Jr., Pat', 'Lee, Pat JR', 'Pat Lee (Jr)'],
    ["Kit O'Dell", 'Kit ODell', 'Kit O’Dell', 'Kit O Dell', "o'dell, kit"],
    ['Jérôme Roy', 'Jerome Roy', '`Jerome Roy'],
    ['Mary Ann de la Cruz', 'Maryann DeLaCruz', 'Mary-Ann De La Cruz', 'de la Cruz, Mary Ann'],
    ['J.R. Lee', 'JR Lee', 'J R Lee', 'Lee, JR'],
    ['Sam A. Reed', 'Sam A Reed', 'Reed, Sam A.'],
    ['James Reed', 'James "Woody" Reed', 'James (Woody) Reed', "James 'Woody' Reed"],
  ])('is shared by every way of printing %s', (...names) => {
    expect(new Set(names.map(name => parseName(name).key)).size).toBe(1);
  });

  it.each([
    ['Paul A Lee', 'Paula Lee'],
    ['Pat Lee Jr', 'Pat Lee Sr'],
    ['Pat Lee Jr', 'Pat Lee'],
    ['???', '!!!'],
  ])('tells %s from %s', (a, b) => {
    expect(parseName(a).key).not.toBe(parseName(b).key);
  });
});

it.each([
  ['Bill Reed', 'William Reed', 'nickname'],
  ['Sam Reed', 'Sam T. Reed', 'middle name'],
  ['J. Scott Reed', 'Scott Reed', 'middle name'],
  ['Woody Reed', 'James "Woody" Reed', 'middle name'],
  ['Sam Reed', 'Sam Reed Jr', 'suffix'],
  ['Sam Reed', 'Sam Red', 'slip'],
  ['Micheal Reed', 'Michael Reed', 'slip'],
  ['Bill Van Dyke', 'William VanDyke', 'nickname'],
  ['Reed Sam', 'Sam Reed', 'name order'],
  ['Eric Reed', 'Erica Reed', 'similar given name'],
  ['Mark Reed', 'Mary Reed', 'similar given name'],
  ['S. Reed', 'Sam Reed', 'similar given name'],
  ['Ann Reed', 'Ann Reed-Lee', 'added surname'],
  ['Tim Reed', 'Kim Reed', null],
  ['Sam A Reed', 'Sam B Reed', null],
  ['Sam Reed Jr', 'Sam Reed III', null],
  ['Driver 1001', 'Driver 1002', null],
])('likens %s to %s as %s', (a, b, likeness) => {
  expect(likenessOf(parseName(a), parseName(b))).toBe(likeness);
  expect(likenessOf(parseName(b), parseName(a))).toBe(likeness);
});

it('takes one changed, missing, extra or swapped letter for a slip, and no more', () => {
  const slips = ['baker', 'bakre', 'abker', 'bakker', 'aker', 'biker', 'bikes', 'berak', 'bak'];
  expect(slips.filter(word => isSlip('baker', word))).toEqual(slips.slice(1, 6));
});

it.each([
  ['nick smith', 'Nick Smith'],
  ['SMITH JR, NICK', 'Nick Smith Jr.'],
  ["kit o'dell-mcrae iii", "Kit O'Dell-McRae III"],
  ['JT LEE', 'JT Lee'],
  ['AL LEE', 'Al Lee'],
  ['Piet van der Berg', 'Piet van der Berg'],
  ['Ann DeLuca', 'Ann DeLuca'],
  ['ÉLISE ROY', 'Élise Roy'],
])('shows %s as %s', (printed, shown) => {
  expect(displayName(parseName(printed))).toBe(shown);
});

it.each([
  [{ 'ann deluca': 9, 'DELUCA, ANN': 4, 'Ann DeLuca': 1 }, 'Ann DeLuca', []],
  [{ 'Jerome Roy': 9, 'Jérôme Roy': 1 }, 'Jérôme Roy', []],
  [{ 'Kit ODell': 2, "Kit O'Dell": 1 }, "Kit O'Dell", []],
  [{ 'Bill Reed': 5, 'William Reed': 2 }, 'Bill Reed', ['William Reed']],
  [{ 'Micheal Reed': 1, 'Michael Reed': 1 }, 'Michael Reed', ['Micheal Reed']],
])('picks the best of %o', (uses, name, spellings) => {
  const weights = new Map(Object.entries(uses).map(([text, times]) => [parseName(text), times]));
  expect(bestSpelling(weights)).toEqual({ name, spellings });
});
