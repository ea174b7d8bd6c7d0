import { sep } from 'node:path';
import { Router } from 'express';
import staticFiles from 'express-static-gzip';
import { linkPages } from '../pages/link-pages';
import type { PageDrawer } from '../pages/page-drawer';
import { sendPage } from '../pages/send-page';
import { sitemap } from '../pages/sitemap';

/** The export names these files by a hash of their content. */
const HASHED = /[.-][0-9a-f]{32}[.@]/;

/** The web build's files, and its one page for every other address. */
export function webApp(webDir: string, drawer: PageDrawer): Router {
  const router = Router();
  router.use(
    staticFiles(webDir, {
      enableBrotli: true,
      index: false,
      serveStatic: {
        redirect: false,
        setHeaders(response, file) {
          const hashed = HASHED.test(file.slice(file.lastIndexOf(sep)));
          response.setHeader(
            'Cache-Control',
            hashed ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      },
    }),
  );
  router.use(linkPages(drawer), sitemap());
  // A missing script or font is a 404, not the page.
  router.get(/^(?!\/_expo\/|\/assets\/)/, (request, response) => sendPage(request, response));
  return router;
}
