import { type LocalNotebook, NotStoredError } from './local-notebook';
import { type NotebookServer, reasonOf, syncOnce } from './sync';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 120_000;

/** Runs one sync at a time, and after a failure tries again at doubling intervals. */
export class SyncLoop {
  private running: Promise<void> | null = null;
  private wanted = false;
  private stopped = false;
  private failures = 0;
  private retry: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly notebook: LocalNotebook,
    private readonly server: NotebookServer,
  ) {}

  /** Never rejects: the outcome is in the notebook's state. */
  sync(): Promise<void> {
    // Only retries lengthen the wait, or opening a few screens with no signal would make it minutes.
    this.failures = 0;
    return this.attempt();
  }

  private attempt(): Promise<void> {
    if (this.stopped || this.notebook.state.getState().status !== 'ready') return Promise.resolve();
    this.wanted = true;
    return (this.running ??= this.run());
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.retry);
  }

  private async run(): Promise<void> {
    while (this.wanted && !this.stopped) {
      clearTimeout(this.retry);
      this.wanted = false;
      try {
        await syncOnce(this.notebook, this.server);
        this.failures = 0;
        this.notebook.state.setState({ lastSync: 'done', turnedAway: null });
      } catch (error) {
        const lastSync = error instanceof NotStoredError ? 'unstored' : 'failed';
        this.notebook.state.setState({ lastSync, turnedAway: reasonOf(error) });
        const delay = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
        if (!this.stopped) this.retry = setTimeout(() => void this.attempt(), delay);
      }
    }
    this.running = null;
  }
}
