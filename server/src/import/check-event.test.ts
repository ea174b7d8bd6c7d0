import { describe, expect, it } from 'vitest';
import { inspect, questionsOf, standings } from '../../test/inspect';
import { readEvent } from './read-event';

const NAMES = 'Ann Bo Cy Dee Eli Flo Gus Hal Ida Jo'.split(' ').map(first => `${first} Lee`);
/** Ten entries of one class. `row` gives the cells after the class and the name. */
const sheet = (labels: string, row: (time: number, at: number) => unknown[]) =>
  [`Class,Driver,${labels}`, ...NAMES.map((name, at) => `AS,${name},${row(50.5 + at, at)}`)].join(
    '\n',
  );

describe.each<[string, (isWrong: (at: number) => boolean) => string]>([
  [
    'total-against-runs',
    bad => sheet('Run 1,Total', (time, at) => [time, time + (bad(at) ? 0.3 : 0)]),
  ],
  [
    'place-against-time',
    bad => sheet('Pos,Total', (time, at) => [at + 1, bad(at) ? time - 1.2 : time]),
  ],
  ['two-winners', bad => sheet('Pos,Total', (time, at) => [bad(at) ? 1 : at + 1, time])],
  [
    'pax-against-index',
    bad => sheet('Total,Index,PAX time', (time, at) => [time, 0.8, time * (bad(at) ? 0.81 : 0.8)]),
  ],
  [
    'index-within-class',
    bad => sheet('Total,PAX time', (time, at) => [time, time * (bad(at) ? 0.8 - at / 200 : 0.8)]),
  ],
  [
    'odd-name',
    bad =>
      NAMES.reduce(
        (text, name, at) => (bad(at) ? text.replace(name, '') : text),
        sheet('Total', time => [time]),
      ),
  ],
])('%s', (code, damaged) => {
  it('stands with a warning in one entry', async () => {
    const { findings, warnings } = await readEvent(Buffer.from(damaged(at => at === 1)));
    expect(findings).toMatchObject([{ code, classCode: 'AS' }]);
    expect(warnings).toEqual([findings[0]!.message]);
  });

  it('is a question in many, which the operator can overrule', async () => {
    const file = damaged(at => at % 2 === 1);
    const questions = await questionsOf(file);
    expect(questions[0]).toMatchObject({ code, message: expect.stringContaining('Class AS') });
    const answers = Object.fromEntries(questions.map(({ id }) => [id, 'as-printed']));
    expect(await standings(file, answers)).toHaveLength(10);
  });
});

describe('a row printed twice', () => {
  it.each([
    ['with no places', ['', '', '']],
    ['with its place', [1, 1, 2]],
    ['as a tie', [1, 1, 3]],
    ['with the next place', [1, 2, 3]],
  ])('is one entry, %s', async (_, [a, b, c]) => {
    const file = `Pos,Class,Driver,Total\n${a},V,Ann Lee,50\n${b},V,Ann Lee,50\n${c},V,Bo Diaz,51`;
    expect(await standings(file)).toEqual([
      ['V', 1, 'Ann Lee', 50, null],
      ['V', 2, 'Bo Diaz', 51, null],
    ]);
  });

  it('is one entry where the copy is rounded the other way', async () => {
    const file = 'Pos,Class,Driver,Total\n1,V,Ann Lee,50.24\n1,V,Ann Lee,50.241';
    expect(await standings(file)).toEqual([['V', 1, 'Ann Lee', 50.24, null]]);
  });

  it('is not a namesake with other times', async () => {
    expect(await standings('Class,Driver,Total\nV,Ann Lee,50\nV,Ann Lee,51')).toHaveLength(2);
  });
});

describe('an unknown mark', () => {
  const file = 'Class,Driver,Run 1,Run 2\nV,Ann Lee,49.1 G,52\nV,Bo Diaz,50.2+g,51';

  it('is one question, however often it is printed', async () => {
    expect(await questionsOf(file)).toMatchObject([{ id: 'mark-g', guess: 'dnf' }]);
    expect((await standings(file, { 'mark-g': 'dnf' }))[0]).toEqual(['V', 1, 'Bo Diaz', 51, null]);
    expect((await standings(file, { 'mark-g': 'nothing' }))[0]).toEqual([
      'V',
      1,
      'Ann Lee',
      49.1,
      null,
    ]);
  });

  it('is settled by a printed total', async () => {
    const { results, warnings } = await inspect(
      'Class,Driver,Run 1,Run 2,Total\nV,Ann Lee,49.1 DN,52,49.1\nV,Bo Diaz,50.2 DN,51,51',
    );
    expect(results.map(({ runs }) => runs[0]?.dnf)).toEqual([false, true]);
    expect(warnings).toHaveLength(2);
  });

  it('can stand for a whole entry', async () => {
    const away = 'Class,Driver,Run 1,Total\nV,Ann Lee,DNW,DNW\nV,Bo Diaz,50,50';
    expect(await questionsOf(away)).toMatchObject([{ id: 'mark-dnw', guess: 'dns' }]);
    expect((await inspect(away, { 'mark-dnw': 'dns' })).results[1]?.status).toBe('dns');
  });
});
