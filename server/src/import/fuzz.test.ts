import fc from 'fast-check';
import { expect, it } from 'vitest';
import { TEMPLATE, sample } from '../../test/inspect';
import { makeField, PRINTERS } from '../../test/timing-pages';
import { workbook } from '../../test/workbook';
import { LIMITS } from '../sport/limits';
import { readEvent } from './read-event';
import { readClassIndex } from './readers/class-index';
import { FileRefusal } from '../sport/refusal';
import { scoreEvent } from '../scoring/score-event';

const AXWARE = `<html><table><tr><th>Final Results, Example Club - #1 - Opener - Sun 05-17-2026</th></tr></table>
<table><tr><th>Pos.</th><th>Class</th><th>#</th><th>Driver</th><th>Car Model</th><th>Run 1..</th><th>Run 2..</th><th>Total</th></tr>
<tr><th colspan="8">p - 'Pro' - Total Entries: 2</th></tr>
<tr><td>1T</td><td>pas</td><td>05</td><td>Ann Lee</td><td>GT</td><td>46.000+1</td><td>50.000+DNF</td><td>40.800</td></tr>
<tr><td>2</td><td>pss</td><td>8</td><td>Marsh, Bo</td><td>GT</td><td>46.000</td><td>999.999</td><td>41.400</td></tr></table></html>`;
const SHEET_XML =
  '<row r="1"><c r="A1" t="str"><v>Class</v></c><c r="B1" t="str"><v>Driver</v></c><c r="C1" t="str"><v>Run 1</v></c></row>' +
  '<row r="2"><c r="A2" t="str"><v>AS</v></c><c r="B2" t="str"><v>Ann Lee</v></c><c r="C2" s="2"><v>0.0007</v></c></row>';

const PIECES = [
  ...['', '\0', '\n', '\r', '"', ',', ';', '-', '+', '.', '(', '{', '[', '<', '\x1b[2J', '\xff'],
  ...['0', '-1', '1e999', '99999999999', '0.0001', 'null', 'DNF', 'dsq', '\\u0000', '\\ud800'],
  ...['__proto__', 'constructor', '<td>', '<tr>', '<table>', '&#0;', 'Run 9', 'x'.repeat(300)],
];
const edits = fc.array(
  fc.record({ at: fc.noBias(fc.nat()), cut: fc.nat(6), piece: fc.constantFrom(...PIECES) }),
  { minLength: 1, maxLength: 4 },
);

async function fuzz(original: Buffer, read: (bytes: Buffer) => unknown) {
  await read(original);
  const property = fc.asyncProperty(edits, async changes => {
    const text = changes.reduce((held, { at, cut, piece }) => {
      const start = at % held.length;
      return held.slice(0, start) + piece + held.slice(start + cut);
    }, original.toString('latin1'));
    try {
      await read(Buffer.from(text, 'latin1'));
    } catch (error) {
      if (!(error instanceof FileRefusal)) throw error;
      expectStorable(error.message);
    }
  });
  await fc.assert(property, { seed: 7, numRuns: Number(process.env.FUZZ_RUNS ?? 200) });
}

/** Text that a database and a terminal take, and numbers that fit an int32. */
function expectStorable(value: unknown) {
  JSON.stringify(value, (key, held: unknown) => {
    if (typeof held === 'string' && /[\p{Cc}\p{Cs}]/u.test(held)) expect.fail(`${key}: ${held}`);
    if (typeof held === 'number' && key !== 'index') {
      const fits = Number.isInteger(held) && held >= 0 && held < LIMITS.totalMs * 100;
      if (!fits) expect.fail(`${key}: ${held}`);
    }
    return held;
  });
}

async function readAndScore(bytes: Buffer) {
  const event = await readEvent(bytes);
  expectStorable([event, scoreEvent(event.classes, () => 0.85)]);
}

it.each([
  ['AXR', Buffer.from(sample('axr.json'))],
  ['AXWare', Buffer.from(AXWARE)],
  ['AXti.me', Buffer.from(sample('axtime.csv'))],
  ['Pronto', Buffer.from(sample('pronto.csv'))],
  ...Object.entries(PRINTERS).map(([format, print]): [string, Buffer] => [
    format,
    Buffer.from(print(makeField({ size: 1, runs: 2 }))),
  ]),
  ['entry list', Buffer.from(sample('entry-list.csv'))],
  ['spreadsheet', Buffer.from(TEMPLATE)],
  ['fixed-width', Buffer.from(sample('plain-table.txt'))],
  [
    'HTML table',
    Buffer.from(
      `<table><tr><td>${TEMPLATE.replaceAll('\n', '<tr><td>').replace(/,(?! )/g, '<td>')}`,
    ),
  ],
  ['workbook', workbook({ Results: SHEET_XML })],
])('reads or refuses a damaged %s file', (_, bytes) => fuzz(bytes, readAndScore));

it('reads or refuses a workbook with a damaged sheet', () =>
  fuzz(Buffer.from(SHEET_XML), xml => readAndScore(workbook({ Results: xml.toString() }))));

it('reads or refuses a damaged class index', () =>
  fuzz(Buffer.from(sample('class-index.csv')), bytes => expectStorable(readClassIndex(bytes))));
