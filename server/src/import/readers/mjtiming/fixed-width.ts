import { clipped, LIMITS, refuseOver } from '../../../sport/limits';
import type { ParsedRun } from '../../../sport/parsed-event';
import { FileRefusal } from '../../../sport/refusal';
import { readRun } from '../run-text';

const LABEL = /(?:raw|pax)\s(?:time|#)|\S+/gi;
/** These hold spaces and start under their labels. Every other cell is one word. */
const FREE_TEXT = /^(driver|car|sponsor)$/i;
const RANKED = /^ *(T *)?\d/;
const RULE = /^[-=\s]*$/;

interface Label {
  text: string;
  start: number;
}

/** The report as a table: a title or heading is a row of one cell. */
export function reportRows(lines: string[]): string[][] {
  refuseOver(LIMITS.rows, lines.length, 'rows');
  let labels: Label[] = [];
  return lines.flatMap((whole, at) => {
    const line = whole.slice(0, 400).trimEnd();
    if (RULE.test(line)) return [];
    if (/^\s*Rank\s/.test(line)) {
      labels = [...line.matchAll(LABEL)].map(({ 0: text, index }) => ({ text, start: index }));
      return [labels.map(({ text }) => text)];
    }
    const hasClasses = labels.some(({ text }) => text === 'Class');
    if (hasClasses && RANKED.test(line)) return [cellsOf(line, labels, at + 1)];
    if (line.endsWith(':')) labels = [];
    return [[clipped(line)]];
  });
}

function cellsOf(line: string, labels: Label[], lineNumber: number): string[] {
  const free = labels.filter(({ text }) => FREE_TEXT.test(text));
  const leading = labels.indexOf(free[0]!);
  const trailing = labels.length - leading - free.length;
  const before =
    line
      .slice(0, free[0]?.start)
      .replace(/^ *T */, 'T')
      .match(/\S+/g) ?? [];
  const words = [...line.matchAll(/\S+/g)];
  const after = words.slice(words.length - trailing);
  const end = after[0]?.index ?? line.length;
  const cutsWord = free.some(({ start }) => /\S\S/.test(line.slice(start - 1, start + 1)));
  if (cutsWord || before.length !== leading || end < (free.at(-1)?.start ?? 0)) {
    throw new FileRefusal(`Line ${lineNumber}: the row does not fit the columns of its header.`);
  }
  const texts = free.map(({ start }, at) => line.slice(start, free[at + 1]?.start ?? end).trim());
  return [...before, ...texts, ...after.map(([word]) => word)];
}

/** The "Run data" section. Each day or set is a course, and fun runs are not scored. */
export function runsByNumber(lines: string[]): Map<string, ParsedRun[]> {
  const start = lines.findIndex(line => /^\s*Run data\b/.test(line));
  const end = lines.findIndex((line, at) => at > start && /^\s*(-{10}|\w+ ranking by)/.test(line));
  const byNumber = new Map<string, ParsedRun[]>();
  const courses = new Map<string, number>();
  let runs: ParsedRun[] = [];
  let label = '';
  for (const whole of start < 0 ? [] : lines.slice(start + 1, end < 0 ? undefined : end)) {
    const line = whole.slice(0, 2000);
    const number = /^ {0,4}(\d\w*) /.exec(line)?.[1];
    if (number) {
      byNumber.set(number, (runs = []));
      label = '';
      continue;
    }
    const [, printedLabel, rest = line] = /^\s*([a-z][^:]*):(.*)/i.exec(line) ?? [];
    label = printedLabel?.trim() ?? label;
    if (byNumber.size === 0 || /^(fun|total|best)/i.test(label)) continue;
    for (const text of rest.split(/fun/i)[0]!.match(/\([^()]*\)|[^\s()]+/g) ?? []) {
      if (!courses.has(label)) courses.set(label, courses.size + 1);
      const run = readRun(text.replace(/\s/g, ''), courses.get(label)!);
      if (run) runs.push(run);
    }
  }
  return byNumber;
}
