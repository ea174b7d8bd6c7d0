import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Request, Response } from 'express';
import createHttpError from 'http-errors';
import { servicesOf } from '../http/access';
import type { DrawnPage } from './page-drawer';

const PLAIN_TAGS = /<title>.*?<\/title>|<meta name="description"[^>]*>|<noscript>.*?<\/noscript>/gs;

export function keepOutOfSearch(response: Response): void {
  response.set('X-Robots-Tag', 'noindex');
}

/** The web app's one page, with a screen already drawn in it if there is one. */
export async function sendPage(
  request: Request,
  response: Response,
  drawn?: DrawnPage,
): Promise<void> {
  const { webDir, demo } = servicesOf(request).settings;
  const page = await readFile(join(webDir, 'index.html'), 'utf8').catch(() => {
    throw createHttpError(404, 'This server has no web app. Its API is under /api.');
  });
  if (demo) keepOutOfSearch(response);
  response.set('Cache-Control', 'no-cache').send(drawn ? withScreen(page, drawn) : page);
}

function withScreen(page: string, { head, body }: DrawnPage): string {
  return page
    .replace(PLAIN_TAGS, '')
    .replace('<body>', () => `<body>${body}`)
    .replace('</head>', () => `${head}</head>`);
}
