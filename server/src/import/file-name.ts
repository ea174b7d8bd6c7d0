import { format, isValid, parse } from 'date-fns';

const GAP = '[-_., ]+';
const DAY = '(\\d\\d?)(?:st|nd|rd|th)?';
const YEAR = '((?:19|20)\\d\\d)';
const MONTH =
  '(?<![a-z])(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?';
const NEAR = '[-_., ]*';

/** The fullest forms first, each with the orders that its three parts can be in. */
const FORMS = (
  [
    [`${YEAR}${GAP}(\\d\\d?)${GAP}(\\d\\d?)`, 'yyyy M d'],
    [`${YEAR}(\\d\\d)(\\d\\d)(?:\\d{4}|\\d{6})?`, 'yyyy M d'],
    [`${MONTH}${NEAR}${DAY}(?:-\\d\\d?)?${GAP}${YEAR}`, 'MMM d yyyy'],
    // In "2001_nov01" the last number is the year again.
    [`(?!\\d\\d(?<yy>\\d\\d)\\D+\\k<yy>)${YEAR}${NEAR}${MONTH}${NEAR}${DAY}`, 'yyyy MMM d'],
    [`(?<!(?:event|round|points|#)${NEAR})${DAY}${NEAR}${MONTH}${NEAR}${YEAR}`, 'd MMM yyyy'],
    [`(\\d\\d?)${GAP}(\\d\\d?)${GAP}${YEAR}`, 'M d yyyy', 'd M yyyy'],
    [`(\\d\\d)(\\d\\d)${YEAR}`, 'M d yyyy', 'd M yyyy'],
    ['(\\d\\d?)[-_.](\\d\\d?)[-_.](\\d\\d)(?![-_.]\\d)', 'M d yy', 'd M yy', 'yy M d'],
    ['(\\d\\d)(\\d\\d)(\\d\\d)', 'M d yy', 'd M yy', 'yy M d'],
  ] as const
).map(([form, ...orders]) => ({ form: new RegExp(`(?<!\\d)${form}(?!\\d)`, 'gi'), orders }));

export function baseName(path: string): string {
  return path.split(/[\\/]/).at(-1) ?? path;
}

/** Whether `name` is the path, or its last parts. */
export function isNamedBy(path: string, name: string): boolean {
  return path === name || [`/${name}`, `\\${name}`].some(end => path.endsWith(end));
}

function dateText(name: string): { text: string; dates: string[] } | undefined {
  const now = new Date();
  for (const { form, orders } of FORMS) {
    for (const [text, ...parts] of name.matchAll(form)) {
      const dates = orders.flatMap(order => {
        const date = parse(parts.slice(-3).join(' '), order, now);
        // Six digits that would be years from now are some other number.
        const farOff = !order.includes('yyyy') && date.getFullYear() > now.getFullYear() + 1;
        return isValid(date) && !farOff ? format(date, 'yyyy-MM-dd') : [];
      });
      if (dates.length) return { text, dates: [...new Set(dates)] };
    }
  }
  return undefined;
}

/** Every day that the date in a file's name could mean: `05-06-2026` is May 6 or June 5. */
export function datesInFileName(path: string): string[] {
  return dateText(baseName(path))?.dates ?? [];
}

export function dateInFileName(path: string): string | null {
  const dates = datesInFileName(path);
  return dates.length === 1 ? dates[0]! : null;
}

/** "2024-05-19-spring_opener.csv" gives "spring opener". */
export function nameInFileName(path: string): string {
  const stem = baseName(path).replace(/\.[a-z]+$/i, '');
  return (
    stem
      .replace(dateText(stem)?.text ?? '', '')
      .replace(/[-_\s]+/g, ' ')
      .trim() || stem
  );
}
