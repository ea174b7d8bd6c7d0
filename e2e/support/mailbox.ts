import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, which keeps what it is sent. */
export class Mailbox {
  private readonly unread = new Map<string, string>();
  private readonly smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: async (stream, { envelope }, done) => {
      this.unread.set(envelope.rcptTo[0]!.address, await text(stream));
      done();
    },
  });

  async open(port = 0) {
    const listener = this.smtp.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  }

  close() {
    return new Promise<void>(resolve => this.smtp.close(resolve));
  }

  /** Waits for the next mail to an address. */
  async mailFor(email: string) {
    await expect.poll(() => this.unread.has(email)).toBe(true);
    // Undoes quoted-printable's line breaks and its escape of "=".
    const mail = this.unread.get(email)!.replaceAll('=\r\n', '').replaceAll('=3D', '=');
    this.unread.delete(email);
    return mail;
  }

  async linkFor(email: string) {
    return /http:\/\/\S+/.exec(await this.mailFor(email))![0];
  }
}
