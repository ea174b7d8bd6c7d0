import { ServerContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { Dimensions, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Router } from '~/lib/nav/router';
import { queryClient } from '~/lib/query/query-client';
import { Shell } from '~/shell';

export const PHONE = { width: 390, height: 844, scale: 1, fontScale: 1 };
const METRICS = {
  frame: { x: 0, y: 0, ...PHONE },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};
/** One reply can lead to a request, as an event's does to its first class's. */
const MOST_ROUNDS = 4;

Dimensions.set({ window: PHONE, screen: PHONE });

function screenAt({ pathname, search }: URL): ReactElement {
  return (
    <ServerContainer location={{ pathname, search }}>
      <SafeAreaProvider initialMetrics={METRICS}>
        <Shell>
          <Router />
        </Shell>
      </SafeAreaProvider>
    </ServerContainer>
  );
}

/** Nothing can be pressed until the app has loaded, so nothing says that it can. */
function withoutControls(html: string): string {
  // React escapes every angle bracket in text, so these match tags alone.
  return html.replace(/<[^>]+>/g, tag =>
    tag
      .replace(/^(<\/?)button\b/, '$1div')
      .replace(
        / (role="(button|tab|tablist|link)"|(tabindex|type|aria-selected|aria-pressed|data-testid)="[^"]*")/g,
        '',
      ),
  );
}

/** Draws the screen at an address again and again, until it has had every reply that it asks for. */
export async function drawScreen(url: URL): Promise<{ html: string; css: string }> {
  for (let round = 1; ; round++) {
    const html = renderToStaticMarkup(screenAt(url));
    const waiting = queryClient.getQueryCache().findAll({
      predicate: ({ state, options }) =>
        state.status === 'pending' && (options as { enabled?: unknown }).enabled !== false,
    });
    if (waiting.length === 0 || round === MOST_ROUNDS) {
      const web = StyleSheet as unknown as { getSheet(): { textContent: string } };
      return { html: withoutControls(html), css: web.getSheet().textContent };
    }
    await Promise.all(waiting.map(query => query.fetch()));
  }
}
