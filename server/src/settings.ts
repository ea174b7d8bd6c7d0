import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operator-error';
import { WEB_DIR } from './paths';

export interface Settings {
  dataDir: string;
  host: string;
  /** 0 takes any free port. */
  port: number;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  /** Where users reach the server, with no slash at the end. */
  publicUrl?: string;
  /** Who runs the server, and how users reach them. */
  operator: Record<'name' | 'contact', string | null>;
  /** How many reverse proxies stand in front, or their addresses. */
  trustProxy: number | string;
  rateLimits: boolean;
  logLevel: string;
  webDir: string;
  /** The history is fictional, and magic links are printed when there is no SMTP server. */
  demo: boolean;
}

const url = (protocol: RegExp, example: string): z.ZodOptional<z.ZodString> =>
  z.string().regex(protocol, `should look like ${example}`).optional();

const environment = z
  .object({
    DATABASE_URL: url(/^postgres(ql)?:\/\//, 'postgres://user:password@host/database'),
    SMTP_URL: url(/^smtps?:\/\//, 'smtps://user:password@host'),
    MAIL_FROM: z.string().optional(),
    PUBLIC_URL: url(/^https?:\/\/[^\s/?#]+\/?$/, 'https://results.example.org'),
    OPERATOR_NAME: z.string().trim().optional(),
    OPERATOR_CONTACT: z.string().trim().optional(),
    TRUST_PROXY: z
      .string()
      .regex(
        /^([\d\sa-f.:/,]|loopback|uniquelocal)+$/i,
        'should be a count of proxies, or their addresses',
      )
      .default('loopback'),
    RATE_LIMITS: z.enum(['on', 'off']).default('on'),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    WEB_DIR: z.string().default(WEB_DIR),
  })
  .refine(env => !env.SMTP_URL || env.PUBLIC_URL, {
    path: ['PUBLIC_URL'],
    message: 'is needed with SMTP_URL, because magic links point at it',
  });

/** The environment's settings, under those that a command gives. */
export function readSettings(
  given: Pick<Settings, 'dataDir'> & Partial<Settings>,
  variables: NodeJS.ProcessEnv = process.env,
): Settings {
  const parsed = environment.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  if (!parsed.success) {
    const faults = parsed.error.issues.map(issue => `${issue.path.join()}: ${issue.message}`);
    throw new OperatorError(faults.join('\n'));
  }
  const env = parsed.data;
  return {
    host: '127.0.0.1',
    port: 0,
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    publicUrl: env.PUBLIC_URL?.replace(/\/$/, ''),
    operator: { name: env.OPERATOR_NAME || null, contact: env.OPERATOR_CONTACT || null },
    trustProxy: /^\d+$/.test(env.TRUST_PROXY) ? Number(env.TRUST_PROXY) : env.TRUST_PROXY,
    rateLimits: env.RATE_LIMITS === 'on',
    logLevel: env.LOG_LEVEL,
    webDir: resolve(env.WEB_DIR),
    demo: false,
    ...given,
    dataDir: resolve(given.dataDir),
  };
}

/** Where links point. A server that lives for one command takes the address that `serve` would. */
export function publicUrlOf({ publicUrl }: Settings): string {
  return publicUrl ?? 'http://127.0.0.1:3000';
}
