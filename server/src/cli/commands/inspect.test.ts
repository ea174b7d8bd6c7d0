import { fileURLToPath } from 'node:url';
import { afterEach, expect, it, vi } from 'vitest';
import { inspectCommand } from './inspect';

const PRONTO = fileURLToPath(new URL('../../../test/files/pronto.csv', import.meta.url));

afterEach(() => {
  vi.restoreAllMocks();
  process.exitCode = 0;
});

it('prints a line of JSON a file, and carries on past a refusal', async () => {
  const write = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  await inspectCommand.parseAsync(['--json', 'missing.csv', PRONTO], { from: 'user' });
  const [refused, read] = write.mock.calls.map(([line]) => JSON.parse(String(line)));

  expect(refused).toEqual({ file: 'missing.csv', error: expect.stringContaining('no such file') });
  expect(read).toMatchObject({ file: PRONTO, event: { format: 'Pronto', date: null } });
  expect(read.results[0]).toMatchObject({
    name: 'Ann Lee',
    classCode: 'AS',
    position: 1,
    status: 'finished',
    trophy: true,
    time: 50.5,
    paxTime: 40.653,
    runs: [{ raw: 48.5, cones: 1, dnf: false }, { raw: null, dnf: true }, { raw: 51.25 }],
  });
  expect(process.exitCode).toBe(1);
});
