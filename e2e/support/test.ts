import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { type Account, Site } from './site';
import { appHasTakenOver, openSignedIn } from './steps';

export { expect };

interface Fixtures {
  /** Each file finds it empty, and its tests share it. */
  site: Site;
  /** Opens the app at a path, signed in. Pass another context's page for a second device. */
  openAs: (account: Account, path: string, device?: Page) => Promise<void>;
}

interface WorkerFixtures {
  /** For the demo: `test.use({ command: 'demo' })`. */
  command: 'serve' | 'demo';
  server: { site: Site; usedBy?: string };
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  command: ['serve', { option: true, scope: 'worker' }],

  server: [
    async ({ command }, provide) => {
      const site = new Site();
      await site.start(command);
      await provide({ site });
      await site.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  site: async ({ server, command }, provide, { file }) => {
    if (command === 'serve' && server.usedBy !== file) await server.site.empty();
    server.usedBy = file;
    await provide(server.site);
  },

  baseURL: async ({ site }, provide) => {
    await provide(site.url);
    await site.setClockAhead(0);
  },

  page: async ({ page }, provide) => {
    const crashes: Error[] = [];
    page.on('pageerror', error => crashes.push(error));
    for (const method of ['goto', 'reload'] as const) {
      const load = page[method].bind(page) as (...args: unknown[]) => ReturnType<Page['goto']>;
      page[method] = async (...args: unknown[]) => {
        const reply = await load(...args);
        await appHasTakenOver(page);
        return reply;
      };
    }
    await provide(page);
    expect(crashes).toEqual([]);
  },

  openAs: async ({ page, site }, provide) => {
    await provide((account, path, device = page) => openSignedIn(device, site, account, path));
  },
});

/** Text on the screen in view. Covered screens keep theirs in the page, hidden. */
export function seen(page: Page, text: string | RegExp) {
  const shown = page.locator(':not([inert] *)').filter({ visible: true });
  return page.getByText(text).and(shown).first();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function expectAccessible(page: Page) {
  // react-native-web gives a modal its role only when it has faded in.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  // The other mode opens a second page, for the sake of frames, which no screen has.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa']);
  const { violations } = await axe.analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)).toEqual([]);
}
