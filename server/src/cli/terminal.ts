/** Control characters and direction overrides, with which a name in a file could drive a terminal. */
const UNSAFE = /(?![\n\t])[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

/** The escapes are JSON's own, so a line of JSON still parses to the same value. */
export function terminalSafe(text: string): string {
  return text.replace(UNSAFE, unsafe => `\\u${unsafe.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

export function print(text = ''): void {
  process.stdout.write(`${terminalSafe(text)}\n`);
}

/** For warnings, refusals and progress, which stay out of piped output. */
export function printError(text: string): void {
  process.stderr.write(`${terminalSafe(text)}\n`);
}

/** Prints rows in aligned columns, with numbers to the right. */
export function printTable(rows: readonly (readonly (string | number)[])[]): void {
  const cells = rows.map(row => row.map(cell => terminalSafe(`${cell}`.replace(/\s/g, ' '))));
  const widths: number[] = [];
  for (const row of cells) {
    row.forEach((cell, column) => (widths[column] = Math.max(widths[column] ?? 0, cell.length)));
  }
  cells.forEach((row, line) => {
    const padded = row.map((cell, column) => {
      const width = widths[column] ?? 0;
      return typeof rows[line]?.[column] === 'number' ? cell.padStart(width) : cell.padEnd(width);
    });
    print(padded.join('  ').trimEnd());
  });
}
