// What the server runs, in a thread of its own, to draw a page before the app has loaded.
import './no-browser';
import { renderToStaticMarkup } from 'react-dom/server';
import { http } from '~/lib/api/transport';
import { DRAWN_PAGE_ID, REPLIES_ID } from '~/lib/drawn-page-ids';
import { queryClient } from '~/lib/query/query-client';
import { DriverCard } from './driver-card';
import { drawScreen } from './draw-screen';
import { LinkTags, previewAt } from './link-preview';
import { PAGE_CSS } from './page-css';
import { demoLabel, driverWithId } from './replies';

// The server may close an idle connection just as it is taken up again.
http.defaults.headers.common.Connection = 'close';

interface Address {
  /** With its query. */
  path: string;
  publicUrl: string;
}

/** What goes in the page's head, and at the start of its body. */
export async function page({ path, publicUrl }: Address): Promise<{ head: string; body: string }> {
  queryClient.clear();
  const url = new URL(publicUrl + path);
  const { html, css } = await drawScreen(url);
  const replies = queryClient.getQueriesData({ predicate: ({ state }) => !!state.data });
  const json = JSON.stringify(replies).replaceAll('<', '\\u003c');
  const tags = renderToStaticMarkup(<LinkTags {...await previewAt(url)} origin={publicUrl} />);
  return {
    // The app takes this sheet up by its ID. A second one would override the first's classes.
    head: `${tags}<style id="react-native-stylesheet">${css}</style><style>${PAGE_CSS}</style>`,
    body:
      `<div id="${DRAWN_PAGE_ID}">${html}</div>` +
      `<script id="${REPLIES_ID}" type="application/json">${json}</script>`,
  };
}

/** An SVG of the driver's figures. */
export async function card(driverId: string): Promise<string> {
  queryClient.clear();
  const [driver, label] = await Promise.all([driverWithId(driverId), demoLabel()]);
  return renderToStaticMarkup(<DriverCard driver={driver} label={label} />);
}
