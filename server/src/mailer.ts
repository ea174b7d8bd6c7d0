import { isLoopback } from './loopback';
import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** Well inside the 15 s that the app waits for a reply. */
const SMTP_TIMEOUT_MS = 5_000;

/** The operator's SMTP server, the terminal in the demo, or null where mail cannot be sent. */
export async function createMailer(settings: Settings): Promise<Mailer | null> {
  const { smtpUrl, publicUrl, mailFrom, demo } = settings;
  if (!smtpUrl || !publicUrl) {
    return demo ? { send: async mail => console.log(`\nTo: ${mail.to}\n\n${mail.text}\n`) } : null;
  }
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: smtpUrl,
    // The password and the links cross no network in clear.
    requireTLS: !isLoopback(new URL(smtpUrl).hostname),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const from = mailFrom ?? `no-reply@${new URL(publicUrl).hostname}`;
  return { send: async mail => void (await transport.sendMail({ from, ...mail })) };
}
