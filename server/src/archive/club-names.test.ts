import { expect, it } from 'vitest';
import { importEvent } from '../../test/results';
import { sharedTestServer } from '../../test/server';

const server = sharedTestServer();

it('files a club under one name, and keeps another with the same initials apart', async () => {
  const held = [
    ['Laurel Region SCCA', 'Cy Park'],
    ['Lakeside Region SCCA', 'Ann Lee'],
    ['LRSCCA', 'Ann Lee'],
  ];
  for (const [index, [region, driver]] of held.entries()) {
    const classes = { AS: [[driver, 50 + index]] };
    await importEvent(server, {
      name: `Event ${index}`,
      date: `2026-0${index + 1}-04`,
      region,
      classes,
    });
  }
  const found = async path => (await server.guest.get(path)).body;
  expect((await found('/events/filters')).regions).toEqual([
    'Lakeside Region SCCA',
    'Laurel Region SCCA',
  ]);
  for (const region of ['Lakeside%20Region%20SCCA', 'LRSCCA'])
    expect((await found(`/events?region=${region}`)).items).toHaveLength(2);
});
