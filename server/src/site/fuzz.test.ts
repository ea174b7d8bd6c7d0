import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { resolved, type Route, routes, type Schema } from '../../test/routes';
import { fillWithSamples, sampleEvent } from '../../test/sample-data';
import { sharedTestServer } from '../../test/server';

const server = sharedTestServer();
beforeAll(async () => void (await fillWithSamples(server)));

const RUNS = Number(process.env.FUZZ_RUNS ?? 20);
const SEED = Number(process.env.FUZZ_SEED ?? 1);

// prettier-ignore
const awkward = fc.constantFrom<unknown>(
  '', ' ', '\0', 'a\0b', '\ud800', '%', '_', '\\', "' or 1=1 --", '<script>', '=cmd()', '(((', '..',
  '__proto__', 'constructor', 'x'.repeat(3000), '0000-00-00', '0000-01-01', '9999-12-31',
  '2026-02-30', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '99999999999999999999', '1-999',
  0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, null, true, [], ['1', '2'], {}, [[[[[]]]]],
);
const plausible = fc.constantFrom('1', '1', '2', '3', '1-0', 'AS', 'ann', 'Lakeside Region');

function fitting(schema: Schema): fc.Arbitrary<unknown> {
  const choices: Schema[] | undefined = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(mostlyFitting));
  if (schema.allOf) {
    const parts = fc.tuple(...(schema.allOf as Schema[]).map(part => fitting(resolved(part))));
    return parts.map(objects => Object.assign({}, ...objects));
  }
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum ?? schema.examples) return fc.constantFrom(...(schema.enum ?? schema.examples));
  const [min, max] = [Math.max(schema.minimum ?? 0, -99), Math.min(schema.maximum ?? 2100, 2100)];
  switch ([schema.type].flat()[0]) {
    case 'object': {
      const fields = Object.entries<Schema>(schema.properties ?? {});
      const model = Object.fromEntries(fields.map(([name, field]) => [name, mostlyFitting(field)]));
      return fc.record(model, { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(mostlyFitting(schema.items ?? {}), { maxLength: 2 });
    case 'integer':
    case 'number':
      return fc.integer({ min: Math.ceil(min), max: Math.floor(max) });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
  }
  if (schema.format === 'uuid') return fc.uuid({ version: 4 });
  const moment = fc.date({ min: new Date(0), max: new Date('2100'), noInvalidDate: true });
  if (schema.format === 'date') return moment.map(date => date.toISOString().slice(0, 10));
  if (schema.format === 'date-time') return moment.map(date => date.toISOString());
  return fc.oneof(plausible, plausible, fc.string({ unit: 'binary' }));
}

/** Most values fit, so that requests get past validation with one or two that do not. */
function mostlyFitting(schema: Schema): fc.Arbitrary<unknown> {
  return fc.oneof({ weight: 5, arbitrary: fitting(resolved(schema)) }, awkward);
}

const file = fc
  .tuple(fc.nat(2000), fc.uint8Array({ maxLength: 2 }))
  .map(([at, noise]) => sampleEvent(4).map((byte, index) => noise[index - at] ?? byte));

function requests({ method, path, parameters, body, takesFile }: Route) {
  const values = fc.tuple(...parameters.map(({ schema }) => mostlyFitting(schema)));
  const content = takesFile ? file : body ? mostlyFitting(body) : fc.constant(undefined);
  return fc.tuple(values, fc.subarray(parameters), content).map(([given, omitted, payload]) => {
    const query = new URLSearchParams();
    let address = path;
    parameters.forEach((parameter, index) => {
      const { name } = parameter;
      if (parameter.in === 'path') {
        const text = Buffer.from(String(given[index])).toString();
        address = address.replace(`{${name}}`, () => encodeURIComponent(text));
      } else if (name === 'file' || !omitted.includes(parameter)) {
        for (const value of [given[index]].flat()) query.append(name, String(value));
      }
    });
    return [method, `${address}?${query}`, payload] as const;
  });
}

// Deletions go last, so that the others have something to find.
const inOrder = routes.toSorted((a, b) => +(a.method === 'DELETE') - +(b.method === 'DELETE'));

test.each(inOrder)('$name answers whatever it is sent', { timeout: 600_000 }, async route => {
  await fc.assert(
    fc.asyncProperty(requests(route), async request => {
      const as = route.tags[0] === 'operator' ? server.operator : await server.newUser();
      const { status, body } = await as.call(...request);
      expect(status).toBeLessThan(500);
      if (status >= 400) expect(body).toEqual({ message: expect.any(String) });
    }),
    { numRuns: route.parameters.length || route.body || route.takesFile ? RUNS : 1, seed: SEED },
  );
});
