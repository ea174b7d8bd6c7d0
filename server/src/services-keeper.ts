import { Publisher } from './archive/publisher';
import type { Connection } from './db/database';
import { createMailer } from './mailer';
import { preparations } from './preparations';
import type { Services } from './services';

type Lasting = Pick<Services, 'clock' | 'log' | 'settings'>;

async function createServices(parts: Omit<Services, 'mailer' | 'publisher'>): Promise<Services> {
  const publisher = new Publisher(parts, parts.log, preparations(parts.clock));
  await publisher.open();
  return { ...parts, publisher, mailer: await createMailer(parts.settings) };
}

/** Makes a server's services afresh after a restore, which outdates all that they hold in memory. */
export class ServicesKeeper {
  private checking?: Promise<Services>;

  private constructor(
    private connection: Connection,
    private readonly lasting: Lasting,
    public latest: Services,
  ) {}

  static async open(connection: Connection, lasting: Lasting): Promise<ServicesKeeper> {
    const services = await createServices({ ...connection, ...lasting });
    return new ServicesKeeper(connection, lasting, services);
  }

  /** Waits while a restored database is loaded. If that fails, the next call tries again. */
  current(): Promise<Services> {
    return (this.checking ??= this.check().finally(() => (this.checking = undefined)));
  }

  async close(): Promise<void> {
    await this.checking?.catch(() => {});
    await this.latest.publisher.close();
  }

  private async check(): Promise<Services> {
    this.connection = (await this.connection.successor()) ?? this.connection;
    if (this.latest.db !== this.connection.db) {
      await this.latest.publisher.close();
      this.latest = await createServices({ ...this.connection, ...this.lasting });
    }
    return this.latest;
  }
}
