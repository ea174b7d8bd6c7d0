import { type Request, type RequestHandler, Router } from 'express';
import createHttpError from 'http-errors';
import { LRUCache } from 'lru-cache';
import type { Archive } from '../archive/archive';
import { perArchive } from '../archive/per-archive';
import { todayOn } from '../clock';
import { currentServices } from '../http/access';
import { idInput } from '../http/schemas';
import type { DrawnPage, PageDrawer } from './page-drawer';
import { keepOutOfSearch, sendPage } from './send-page';

const PATHS = ['/drivers/:driverId{/compare/:otherId}', '/events/:eventId', '/ranking'];
const KEPT_DRAWINGS = 40;
const LONGEST_ADDRESS = 500;

const drawingsOf = perArchive(() => new LRUCache<string, Promise<unknown>>({ max: KEPT_DRAWINGS }));

/** A link in a chat is opened by many at once, so they share one drawing. */
function drawOnce<Drawing>(
  archive: Archive,
  key: string,
  draw: () => Promise<Drawing>,
): Promise<Drawing> {
  const drawings = drawingsOf(archive);
  const drawing = (drawings.get(key) as Promise<Drawing> | undefined) ?? draw();
  drawings.set(key, drawing);
  drawing.catch(() => drawings.delete(key));
  return drawing;
}

/** Whether everything that an address names exists, and may be shown to search engines. */
function subjectsOf(archive: Archive, { params }: Request): { exist: boolean; hidden: boolean } {
  const { driverId, otherId, eventId } = params as Record<string, string | undefined>;
  const drivers = [driverId, otherId].flatMap(id =>
    id ? [archive.driver(idInput.parse(id))] : [],
  );
  return {
    exist: drivers.every(Boolean) && (!eventId || !!archive.event(idInput.parse(eventId))),
    hidden: drivers.some(driver => driver?.hidden),
  };
}

/** The pages that people share, which show their figures before the app has loaded. */
export function linkPages(drawer: PageDrawer): Router {
  const sendCard: RequestHandler = async (request, response) => {
    const { publisher, clock, settings } = await currentServices(request);
    const archive = await publisher.archive();
    const driver = archive.driver(idInput.parse(request.params.driverId));
    if (!driver) throw createHttpError(404, 'There is no such driver.');
    if (!drawer.isFree) throw createHttpError(503, 'The server is busy. Try again in a moment.');
    const png = await drawOnce(archive, `${todayOn(clock)} ${driver.id}`, () =>
      drawer.card(driver.id),
    );
    if (driver.hidden || settings.demo) keepOutOfSearch(response);
    response.set({ 'Cache-Control': 'no-cache', 'Cross-Origin-Resource-Policy': 'cross-origin' });
    response.type('png').send(png);
  };

  const sendDrawn: RequestHandler = async (request, response) => {
    const { publisher, clock, settings, log } = await currentServices(request);
    const archive = await publisher.archive();
    const { exist, hidden } = subjectsOf(archive, request);
    if (hidden) keepOutOfSearch(response);
    const path = request.originalUrl;
    if (!exist || !drawer.isFree || path.length > LONGEST_ADDRESS)
      return sendPage(request, response.status(exist ? 200 : 404));

    const draw = (): Promise<DrawnPage> => drawer.page({ path, publicUrl: settings.publicUrl! });
    const drawn = await drawOnce(archive, `${todayOn(clock)} ${path}`, draw).catch(
      (err: unknown) => void log.warn({ err }, 'A page was sent without its screen'),
    );
    return sendPage(request, response, drawn);
  };

  return Router({ caseSensitive: true })
    .get('/drivers/:driverId/card.png', sendCard)
    .get(PATHS, sendDrawn);
}
