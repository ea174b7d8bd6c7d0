import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isTimed } from '@autocross/rules/run';
import { toSeconds } from '@autocross/rules/time';
import { describe, expect, it } from 'vitest';
import { axwarePage, readAxwareHtml } from '../../../../test/axware-page';
import { REAL_RESULTS } from '../../../../test/inspect';
import { readEvent } from '../../read-event';
import { FileRefusal } from '../../../sport/refusal';

describe('refuses', () => {
  it.each([
    [
      'a PAX ranking',
      '^Pax Pos.|Pos.|Class|#|Driver|Total|Factor|Pax Time|From 1st\n1|1|PAS|5|Ann Ames|50.000|*0.8|40.000|0.000\n2|2|PBS|6|Bo Best|52.000|*0.8|41.600|1.600',
    ],
    [
      'a raw time ranking',
      '^Row #|Pos.|Class|#|Driver|Raw Time|From 1st\n1|2|P|5|Ann Ames|50.000|0.000\n2|1|P|6|Bo Best|51.000|1.000',
    ],
    [
      'a raw time ranking',
      '^Final Raw Time Results\n^Pos.|Class|#|Driver|Run 1|Total\n1|AS|5|Ann Ames|50.000|50.000\n2|BS|6|Bo Best|51.000|51.000',
    ],
    [
      'a list of heats',
      '^Heat assignments - Total Registered: 9\n^Run Heat|Total Cars|Classes\n1|9|as-9',
    ],
    [
      'a season points table',
      '^Pos.|Driver|Event 1|Event 2|Total\n1|Ann Ames|100.000|98.211|198.211',
    ],
    ['a season points table', "^AS - 'A Street'<2>|Points|Total\n1|Ann Ames|20|20"],
    ['no table of drivers and times', '^Class|#|Driver|Car Model\nAS|5|Ann Ames|Miata'],
    ['no table of drivers and times', 'Welcome to our club'],
  ])('%s, and names the page to use', (what, rows) => {
    const read = () => readAxwareHtml(axwarePage(rows));
    expect(read).toThrow(FileRefusal);
    expect(read).toThrow(new RegExp(`${what}.*"Final Results" page`));
  });
});

it('reads a page with a stray control character', async () => {
  const page = axwarePage('^Pos.|Class|#|Driver|Run 1|Total\n1|AS|5|Ann Ames|50.000|50.000');
  const event = await readEvent(Buffer.from(`<p>Final Resul\x01ts</p>${page}`));
  expect(event.classes[0]?.entries[0]?.timeMs).toBe(50000);
});

const KEY = path.join(REAL_RESULTS, 'answer-key.json');

interface KeyEntry {
  name: string;
  runs: [number, number][] | null;
}

describe.skipIf(!existsSync(KEY))("clubs' own pages", () => {
  const key: Record<string, KeyEntry[]> = existsSync(KEY)
    ? JSON.parse(readFileSync(KEY, 'utf8'))
    : {};
  const letters = (name: string) => [...name.toLowerCase().replace(/\P{L}/gu, '')].sort().join('');
  const spell = (runs: unknown[][]) => runs.map(String).sort().join(' ');

  it.each(Object.keys(key).filter(file => file.startsWith('axware/')))('%s', async file => {
    const { classes } = await readEvent(readFileSync(path.join(REAL_RESULTS, file)));
    const entries = classes
      .flatMap(parsed => parsed.entries)
      .map(entry => ({
        name: letters(entry.name),
        position: entry.position,
        trophy: entry.trophy,
        time: toSeconds(entry.timeMs),
        paxTime: toSeconds(entry.paxMs),
        runs: spell(entry.runs.filter(isTimed).map(run => [toSeconds(run.rawMs), run.cones])),
      }));
    for (const printed of key[file]!) {
      const name = letters(printed.name);
      const want = { ...printed, name, runs: printed.runs && spell(printed.runs) };
      const settled = Object.fromEntries(
        Object.entries(want).filter(([, value]) => value !== null),
      );
      expect(entries.filter(entry => entry.name === name)).toContainEqual(
        expect.objectContaining(settled),
      );
    }
  });
});
