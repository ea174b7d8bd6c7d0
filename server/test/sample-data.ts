import { randomUUID } from 'node:crypto';
import { eachCorner, nextRun } from '@autocross/rules/notebook';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { axrFile } from '../../e2e/support/events';
import type { Database } from '../src/db/database';
import { schemaObjects } from '../src/db/migrations';
import { type Caller, caller } from './caller';

export const PASSWORD = 'slalom in second';
export const PRIVATE_NOTE = 'Loose on entry; "=cmd()" <b>\\ two clicks softer 🏁';

interface Site {
  url: string;
  operator: Caller;
}

export async function ok(call: ReturnType<Caller['get']>) {
  const { status, body } = await call;
  expect(status, body.message).toBe(200);
  return body;
}

/** Fictional drivers, whose order changes with the number. */
export function sampleEvent(number: number, size = 3): Buffer {
  const names = ['Ann Lee', 'Zoë Ñúñez', "Cy O'Dell"];
  const letters = (n: number) =>
    [...`${n}`].map(digit => 'bcdfghjklm'[+digit]!.repeat(3)).join('a');
  const date = new Date(Date.UTC(2026, 8, 1 - number)).toISOString().slice(0, 10);
  const entries = Array.from({ length: size }, (_, row): [string, number, string] => [
    names[row] ?? `Pat O${letters(row + number)}`,
    40 + (((row + 1) * (number + 7) * 7919) % 20_011) / 1000,
    'DNF',
  ]);
  return Buffer.from(axrFile({ name: `Round ${number}`, date, classes: { AS: entries } }));
}

export function importSample({ operator }: Site, number: number, size?: number) {
  return operator.post(`/operator/events?file=round-${number}.json`, sampleEvent(number, size));
}

export function sampleNotebook() {
  const version = { updatedAt: '2026-09-01T12:00:00.000Z', deleted: false };
  const event = { id: randomUUID(), title: 'Test day', date: '2026-09-01', eventId: null };
  const run = { ...nextRun(undefined), rawTime: 50.123, pressuresCold: eachCorner(() => 32.5) };
  return {
    events: [{ ...event, ...version }],
    runs: [
      { ...run, id: randomUUID(), notebookEventId: event.id, notes: PRIVATE_NOTE, ...version },
    ],
  };
}

export async function signUp({ url }: Site, email: string) {
  const { token, user } = await ok(caller(url).post('/auth/signup', { email, password: PASSWORD }));
  return { ...caller(url, token), id: Number(user.id), email };
}

async function openContest({ url, operator }: Site): Promise<string> {
  const [open] = (await ok(caller(url).get('/contests'))).items;
  if (open) return open.id;
  const entries = Buffer.from('Event,Far Off Open\nDate,2090-05-01\nClass,Driver\nAS,Ann Lee');
  const { eventId } = await ok(operator.post('/operator/events?file=entries.csv', entries));
  const lockAt = '2090-05-01T08:00:00Z';
  return (await ok(operator.post('/operator/contests', { eventId, lockAt }))).id;
}

/** Three events and a contest, and a user with something in every table that can hold a user's data. */
export async function fillWithSamples(site: Site, email = 'owner@example.org') {
  for (const number of [1, 2, 3]) await ok(importSample(site, number));
  const user = await signUp(site, email);
  await ok(user.put('/me/driver', { driverId: '1' }));
  await ok(user.patch('/me', { pressureUnit: 'bar' }));
  await ok(user.post('/me/rivals', { driverId: '2' }));
  await ok(user.put(`/contests/${await openContest(site)}/picks/AS`, { driverId: '1' }));
  await ok(user.post('/me/reports', { kind: 'withhold', driverId: '1', words: 'By text: <b>' }));
  const notebook = sampleNotebook();
  await ok(user.post('/me/notebook/sync', notebook));
  return { ...user, notebook };
}

/** Every row of every table, as sorted JSON. */
export async function everyRow(db: Database): Promise<Record<string, string[]>> {
  const tables: Record<string, string[]> = {};
  await db.transaction(async tx => {
    await tx.execute(sql`set local time zone 'UTC'`);
    for (const table of schemaObjects().tables) {
      const { rows } = await tx.execute<{ json: string }>(
        sql`select to_jsonb(stored)::text as json from ${sql.identifier(table)} stored`,
      );
      tables[table] = rows.map(row => row.json).sort();
    }
  });
  return tables;
}

/** The careers of the three drivers who are in every sample event. */
export async function standings(guest: Caller) {
  const careers = [];
  for (const query of ['Ann Lee', "Cy O'Dell", 'Zoe Nunez']) {
    const [found] = (await ok(guest.get(`/drivers?q=${encodeURIComponent(query)}`))).items;
    const { name, rating, events, classWins, trophies } = found;
    careers.push({ name, rating, events, classWins, trophies });
  }
  return careers;
}
