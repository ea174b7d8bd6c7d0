import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Piscina } from 'piscina';

export interface DrawnPage {
  head: string;
  body: string;
}

/** When this many are waiting, a link gets the plain app at once. */
const MOST_WAITING = 32;
const LONGEST_MS = 5000;

/**
 * Runs the app's own screens, which the web build bundles for the server, so that a page and the
 * app cannot differ. They ask this server's API for their replies, from a thread of their own.
 */
export class PageDrawer {
  private thread?: Piscina;
  private fontFiles?: Promise<string[]>;

  constructor(private readonly webDir: string) {}

  start(serverUrl: string): void {
    const filename = join(this.webDir, '.prerender/index.cjs');
    if (!existsSync(filename)) return;
    this.thread = new Piscina({
      filename,
      name: 'page',
      env: { SERVER_URL: serverUrl },
      minThreads: 1,
      maxThreads: 1,
      maxQueue: MOST_WAITING,
      resourceLimits: { maxYoungGenerationSizeMb: 16 },
    });
  }

  get isFree(): boolean {
    return this.thread !== undefined && this.thread.queueSize < MOST_WAITING;
  }

  page(address: { path: string; publicUrl: string }): Promise<DrawnPage> {
    return this.run('page', address);
  }

  /** A PNG of the driver's figures. */
  async card(driverId: number): Promise<Buffer> {
    const svg = await this.run<string>('card', String(driverId));
    const fontFiles = await (this.fontFiles ??= this.findFonts());
    const { renderAsync } = await import('@resvg/resvg-js');
    return (await renderAsync(svg, { font: { fontFiles, loadSystemFonts: false } })).asPng();
  }

  async close(): Promise<void> {
    await this.thread?.destroy();
  }

  private run<Drawing>(name: string, job: unknown): Promise<Drawing> {
    return this.thread!.run(job, { name, signal: AbortSignal.timeout(LONGEST_MS) });
  }

  private async findFonts(): Promise<string[]> {
    const files = await readdir(this.webDir, { recursive: true });
    return files
      .filter(file => /Inter_[^/]*\.ttf$/.test(file))
      .map(file => join(this.webDir, file));
  }
}
