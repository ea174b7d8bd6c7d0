import { z } from 'zod';
import { clipped, LIMITS } from '../../../sport/limits';
import { printable } from '../../../sport/printable';
import { FileRefusal } from '../../../sport/refusal';

const line = z.string().overwrite(clipped);

/** Looser than the published schema, whose `multipleOf: 0.001` rejects ordinary times. */
const text = line.nullish();
const seconds = z.number().nonnegative().nullish();
const timeOrWord = z.union([z.number().nonnegative(), line]).nullish();
const runs = z.array(z.string()).max(LIMITS.runs).nullish();
const notes = z.array(z.string()).nullish();
const date = z.iso.date().nullish();

const driver = z.object({
  position: z.int().positive().nullish(),
  trophy: z.boolean().nullish(),
  name: line,
  carNumber: z.union([line, z.number()]).nullish(),
  car: text,
  location: text,
  rgn: text,
  course1Runs: runs,
  course2Runs: runs,
  course3Runs: runs,
  course4Runs: runs,
  totalTime: timeOrWord,
  paxTime: seconds,
  paxNote: text,
  bestTime: timeOrWord,
});

const axrClass = z.object({
  name: line,
  shortName: text,
  trophiesAwarded: z.int().nonnegative().nullish(),
  drivers: z.array(z.unknown()),
});

const document = z.object({
  specVersion: z.enum(['0.1.0', '0.2.0', '0.3.0'], 'only AXR 0.1.0 to 0.3.0 can be read'),
  provenance: z.object({ warnings: notes, failedSections: notes }).nullish(),
  organization: z.object({ name: text }).nullish(),
  event: z.object({
    name: line,
    regionOrClub: text,
    location: text,
    dates: text,
    startDate: date,
    endDate: date,
    type: text,
    format: text,
    isPaxed: z.boolean().nullish(),
    paxClasses: z.array(line).nullish(),
  }),
  classes: z.array(z.unknown()),
});

export type AxrDriver = z.infer<typeof driver>;
export type AxrClass = Omit<z.infer<typeof axrClass>, 'drivers'> & { drivers: AxrDriver[] };
export type AxrDocument = Omit<z.infer<typeof document>, 'classes'> & { classes: AxrClass[] };

export function parseDocument(source: string): AxrDocument {
  const json = parseJson(source);
  if (typeof json !== 'object' || json === null || !('specVersion' in json)) {
    throw new FileRefusal('This JSON file is not in the AXR format: it has no "specVersion".');
  }
  // One piece at a time, because Zod gathers every fault in what it is given before it stops.
  const whole = checked(document, json, []);
  const classes = whole.classes.map((value, at) => {
    const { drivers, ...heading } = checked(axrClass, value, ['classes', at]);
    const path = ['classes', at, 'drivers'];
    return { ...heading, drivers: drivers.map((row, n) => checked(driver, row, [...path, n])) };
  });
  return { ...whole, classes };
}

function parseJson(source: string): unknown {
  try {
    return JSON.parse(source);
  } catch (error) {
    throw new FileRefusal(`The file is not valid JSON: ${printable((error as Error).message)}.`);
  }
}

function checked<T>(schema: z.ZodType<T>, value: unknown, at: PropertyKey[]): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message } = { path: [], message: '' }] = result.error.issues;
  throw new FileRefusal(`At ${z.core.toDotPath([...at, ...path])}: ${message}.`);
}
