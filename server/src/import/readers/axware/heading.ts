import type { Row } from '../page';

export interface ClassHeading {
  /** Early pages give the name only. */
  code: string | null;
  name: string | null;
}

const COUNTS = /(?:- )?(?:total )?entries: ?\d.*$/i;
const CODE_AND_NAME = /^(?:([^\s'‘’]+) ?[-–] ?)?['‘’](.*)['‘’]$/;

/** Reads `SS - 'Super Street' - Total Entries: 8 Trophies: 3`, with or without the code. */
export function readHeading(row: Row): ClassHeading | null {
  const text = row.cells[0]?.text.slice(0, 200) ?? '';
  const title = text.replace(COUNTS, '').replace(/[ –]+$/, '');
  const quoted = CODE_AND_NAME.exec(title);
  if (quoted) return { code: quoted[1] ?? null, name: quoted[2]?.trim() || null };
  // Without its quotes, only the count tells a heading from other text.
  if (title === text || !/^[^:]+$/.test(title) || /^(timed|\d day)$/i.test(title)) return null;
  const [, code, name] = /^(?:(\S+) [-–] )?(.*)$/.exec(title) ?? [];
  return { code: code ?? null, name: name ?? null };
}
