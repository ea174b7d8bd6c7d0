import { readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import escapeHtml from 'escape-html';
import express, { type Response, Router } from 'express';
import createHttpError from 'http-errors';
import { currentServices } from '../http/access';
import { pageTitles } from './page-titles';

/** The export names these files by a hash of their content. */
const HASHED = /[.-][0-9a-f]{32}[.@]/;

function withTitle(page: string, title: string): string {
  const text = escapeHtml(title);
  const tags = `<title>${text}</title><meta property="og:title" content="${text}">`;
  return page.replace(/<title>.*?<\/title>/s, () => tags);
}

/** The web build's files, and its one page for every other address. */
export function webApp(webDir: string): Router {
  async function sendPage(response: Response, title?: string): Promise<void> {
    const page = await readFile(join(webDir, 'index.html'), 'utf8').catch(() => {
      throw createHttpError(404, 'This server has no web app. Its API is under /api.');
    });
    response.set('Cache-Control', 'no-cache').send(title ? withTitle(page, title) : page);
  }

  const router = Router();
  router.use(
    express.static(webDir, {
      index: false,
      redirect: false,
      setHeaders(response, file) {
        const hashed = HASHED.test(file.slice(file.lastIndexOf(sep)));
        response.set('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    }),
  );
  for (const { path, title } of pageTitles) {
    router.get(path, async (request, response) => {
      const services = await currentServices(request);
      await sendPage(response, await title(request.params as Record<string, string>, services));
    });
  }
  // A missing script or font is a 404, not the page.
  router.get(/^(?!\/_expo\/|\/assets\/)/, (_request, response) => sendPage(response));
  return router;
}
