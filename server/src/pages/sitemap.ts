import escapeHtml from 'escape-html';
import { type Request, Router } from 'express';
import { perArchive } from '../archive/per-archive';
import { currentServices } from '../http/access';

/** The protocol allows 50,000. Fewer keep each reply quick. */
const PATHS_PER_PART = 5000;
const NAMESPACE = 'http://www.sitemaps.org/schemas/sitemap/0.9';

const pathsOf = perArchive(({ drivers, events }) => [
  '/ranking',
  ...events.map(({ id }) => `/events/${id}`),
  ...drivers.filter(({ hidden }) => !hidden).map(({ id }) => `/drivers/${id}`),
]);

async function listed(request: Request): Promise<{ origin: string; paths: string[] }> {
  const { publisher, settings } = await currentServices(request);
  const paths = settings.demo ? [] : pathsOf(await publisher.archive());
  return { origin: settings.publicUrl ?? '', paths };
}

function xml(root: string, item: string, origin: string, paths: readonly string[]): string {
  const items = paths.map(path => `<${item}><loc>${escapeHtml(origin + path)}</loc></${item}>`);
  return `<?xml version="1.0" encoding="UTF-8"?><${root} xmlns="${NAMESPACE}">${items.join('')}</${root}>`;
}

/** What search engines may list: every event and driver, but no hidden driver and none of the demo. */
export function sitemap(): Router {
  return Router()
    .get('/robots.txt', async (request, response) => {
      const { origin, paths } = await listed(request);
      const rules = paths.length
        ? `Disallow: /operator/\nSitemap: ${origin}/sitemap.xml`
        : 'Disallow: /';
      response.type('text').send(`User-agent: *\n${rules}\n`);
    })
    .get('/sitemap.xml', async (request, response) => {
      const { origin, paths } = await listed(request);
      const length = Math.ceil(paths.length / PATHS_PER_PART);
      const parts = Array.from({ length }, (_, part) => `/sitemap-${part}.xml`);
      response
        .type('xml')
        .send(
          length > 1
            ? xml('sitemapindex', 'sitemap', origin, parts)
            : xml('urlset', 'url', origin, paths),
        );
    })
    .get('/sitemap-:part.xml', async (request, response, next) => {
      const { origin, paths } = await listed(request);
      const start = Number(request.params.part) * PATHS_PER_PART;
      if (!paths[start]) return next();
      response
        .type('xml')
        .send(xml('urlset', 'url', origin, paths.slice(start, start + PATHS_PER_PART)));
    });
}
