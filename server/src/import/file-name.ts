import { isValid, parseISO } from 'date-fns';

const ISO_DATE = /(?<!\d)\d{4}-\d{2}-\d{2}(?!\d)/;

export function baseName(path: string): string {
  return path.split(/[\\/]/).at(-1) ?? path;
}

export function dateInFileName(path: string): string | null {
  const [date] = ISO_DATE.exec(baseName(path)) ?? [];
  return date && isValid(parseISO(date)) ? date : null;
}

/** "2024-05-19-spring_opener.csv" gives "spring opener". */
export function nameInFileName(path: string): string {
  const stem = baseName(path).replace(/\.[a-z]+$/i, '');
  return (
    stem
      .replace(ISO_DATE, '')
      .replace(/[-_\s]+/g, ' ')
      .trim() || stem
  );
}
