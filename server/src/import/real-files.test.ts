import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { REAL_RESULTS, inspect, questionsOf } from '../../test/inspect';
import { scoreEvent } from '../scoring/score-event';
import { readEvent } from './read-event';

const KEY = join(REAL_RESULTS, 'answer-key.json');

describe.runIf(existsSync(KEY))("clubs' own files", () => {
  const key = existsSync(KEY) ? JSON.parse(readFileSync(KEY, 'utf8')) : {};
  const read = (...path: string[]) => readFileSync(join(REAL_RESULTS, ...path));
  const label = (name: string, time: unknown) => `${name.replace(/\s/g, '')} ${time}`;

  it('gives the times that AXti.me and Pronto printed', async () => {
    for (const file of Object.keys(key).filter(name => /^(axtime|pronto)\//.test(name))) {
      const { results } = await inspect(read(file));
      const found = new Set(results.map(({ name, time }) => label(name, time)));
      const printed: { name: string; time?: number }[] = key[file];
      const missed = printed.filter(({ name, time }) => time && !found.has(label(name, time)));
      expect(missed, file).toEqual([]);
    }
  });

  it.each(['2007-Devens-National-Tour', '2010-SCCA-Solo-Nationals', '2014-Dixie-National-Tour'])(
    'gives the overall win at %s to a full total',
    async name => {
      const { classes } = await readEvent(read('national', `${name}.json`));
      const field = scoreEvent(classes, () => null)
        .classes.flatMap(({ results }) => results.filter(result => result.overallPosition))
        .sort((a, b) => a.paxMs! - b.paxMs!);
      expect(field[0]!.paxMs! / field[field.length >> 1]!.paxMs!).toBeGreaterThan(0.9);
    },
  );

  it('keeps every entry of every national event', async () => {
    // One file prints four classes twice.
    for (const file of readdirSync(join(REAL_RESULTS, 'national')).filter(
      name => !/^1998-SCCA/.test(name),
    )) {
      const bytes = read('national', file);
      const { results } = await inspect(bytes);
      expect(results.length, file).toBe(`${bytes}`.match(/"carNumber"/g)?.length);
    }
  });
});

const CLUB_FILES = join(REAL_RESULTS, '../club-files');
const CLUB_KEY = join(CLUB_FILES, 'answer-key.json');

interface Printed {
  name: string;
  group: string;
  position: number | null;
  time?: number;
  paxTime?: number;
  runs: [number, number][] | null;
}

describe.runIf(existsSync(CLUB_KEY))(
  "clubs' own sheets, with each guess taken as the answer",
  () => {
    const key = existsSync(CLUB_KEY) ? JSON.parse(readFileSync(CLUB_KEY, 'utf8')) : {};
    const letters = (name: string) => name.toLowerCase().replace(/\P{L}/gu, '');

    it.each(Object.keys(key).filter(name => /^(arizona|minnesota|small)/.test(name)))(
      '%s',
      async file => {
        const bytes = readFileSync(join(CLUB_FILES, file));
        const answers: Record<string, string> = {};
        for (let open; (open = await questionsOf(bytes, answers)).length > 0;) {
          for (const { id, guess, message } of open) answers[id] = guess ?? expect.fail(message);
        }
        const { results } = await inspect(bytes, answers);
        const pairs = new Set<string>();
        const printed: Printed[] = key[file].readOrRefuse ?? key[file];
        for (const { name, group, position, time, paxTime, runs } of printed) {
          const found = results.find(
            result =>
              letters(result.name) === letters(name) &&
              (paxTime ? result.paxTime === paxTime : result.time === (time ?? result.time)),
          );
          expect(found, name).toMatchObject(position ? { position } : {});
          const timed = found!.runs.flatMap(({ raw, cones, dnf }) => (dnf ? [] : [[raw, cones]]));
          if (runs) expect(timed.sort(), name).toEqual(runs.toSorted());
          pairs.add(`${group} as ${found!.classCode}`);
        }
        const groups = new Set(printed.map(({ group }) => group));
        const codes = new Set([...pairs].map(pair => pair.split(' as ')[1]));
        expect([pairs.size, codes.size], [...pairs].join()).toEqual([groups.size, groups.size]);
      },
    );
  },
);
