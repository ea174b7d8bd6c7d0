import type { Log } from '../log';

/** Work that nobody waits for, done one piece at a time. */
export class Upkeep {
  private queue: Promise<unknown> = Promise.resolve();
  private timer?: NodeJS.Timeout;

  constructor(private readonly log: Log) {}

  add(work: () => Promise<unknown>): void {
    this.queue = this.queue
      .then(work)
      .catch((err: unknown) => this.log.error({ err }, 'Upkeep of the archive failed'));
  }

  /** Takes the place of the work that was repeating before. */
  repeat(work: () => Promise<unknown>, everyMs: number): void {
    this.stopRepeating();
    this.timer = setInterval(() => this.add(work), everyMs).unref();
  }

  stopRepeating(): void {
    clearInterval(this.timer);
  }

  async finish(): Promise<void> {
    this.stopRepeating();
    await this.queue;
  }
}
