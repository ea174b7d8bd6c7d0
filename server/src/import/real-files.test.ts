import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { REAL_RESULTS, inspect } from '../../test/inspect';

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

  it('keeps every entry of every national event', async () => {
    for (const file of readdirSync(join(REAL_RESULTS, 'national'))) {
      const bytes = read('national', file);
      const { results } = await inspect(bytes);
      expect(results.length, file).toBe(`${bytes}`.match(/"carNumber"/g)?.length);
    }
  });
});
