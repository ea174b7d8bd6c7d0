import { beforeAll, describe, expect, test } from 'vitest';
import { type Caller, caller } from '../../test/caller';
import { type Route, routes } from '../../test/routes';
import { everyRow, fillWithSamples } from '../../test/sample-data';
import { sharedTestServer } from '../../test/server';

const server = sharedTestServer();
let owner: Awaited<ReturnType<typeof fillWithSamples>>;
beforeAll(async () => void (owner = await fillWithSamples(server)));

function visit(as: Caller, { method, path }: Route) {
  // Operator routes get an ID that nothing has, so that the samples stay.
  const id = path.startsWith('/operator') ? '999' : '1';
  const { events, runs } = owner.notebook;
  const edit = { notes: 'Overwritten', updatedAt: server.clock.now() };
  const claims = { userId: String(owner.id), events, runs: runs.map(run => ({ ...run, ...edit })) };
  const hasBody = method !== 'GET' && method !== 'DELETE';
  const address = `${path.replace(/\{\w+\}/g, id)}?userId=${owner.id}`;
  return as.call(method, address, hasBody ? claims : undefined);
}

async function ownersRows() {
  const tables = await everyRow(server.services.db);
  return Object.entries(tables).flatMap(([table, rows]) =>
    rows.filter(row => JSON.parse(row)[table === 'users' ? 'id' : 'user_id'] === owner.id),
  );
}

describe.each(routes)('$name', route => {
  const [access] = route.tags;

  test('declares who may call it', () => {
    expect([['guest'], ['user'], ['operator']]).toContainEqual(route.tags);
    expect(route.secured).toBe(access !== 'guest');
    expect(access === 'operator').toBe(route.path.startsWith('/operator/'));
    if (/^\/(me|account)\b/.test(route.path)) expect(access).toBe('user');
  });

  test('admits only them', async () => {
    const admits = async (as: Caller) => (await visit(as, route)).status !== 401;
    expect(await admits(server.guest)).toBe(access === 'guest');
    expect(await admits(await server.newUser())).toBe(access !== 'operator');
    if (access === 'guest') return;
    expect(await admits(server.operator)).toBe(access === 'operator');
    expect(await admits(caller(server.url, 'made-up'))).toBe(false);
  });

  test("lets one user neither see nor change another's data", async () => {
    const before = await ownersRows();
    const { status, body } = await visit(await server.newUser(), route);
    expect(status).toBeLessThan(500);
    expect(JSON.stringify(body)).not.toMatch(/owner@example|Loose on entry|\$argon2/);
    expect(await ownersRows()).toEqual(before);
  });

  test('is cached publicly only if it is the same for everyone', async () => {
    const as = access === 'operator' ? server.operator : await server.newUser({ driverId: 1 });
    const { headers, body } = await visit(as, route);
    if (headers.get('cache-control')?.includes('no-store')) return;
    expect([access, route.method]).toEqual(['guest', 'GET']);
    expect(body).toEqual((await visit(server.guest, route)).body);
  });
});
