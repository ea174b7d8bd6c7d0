import fs from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { tryLock } from 'fs-native-extensions';
import { hashToken, newToken } from './tokens';

/** What a server that stays up leaves in its folder, for the CLI to find it by. */
export interface Announcement {
  url: string;
  pid: number;
  database: string;
}

export interface FolderLock {
  announce(announcement: Announcement): void;
  release(): void;
}

const OWNER_ONLY = 0o600;

/** Tells databases apart without writing a password down. */
export function databaseName(databaseUrl: string | undefined): string {
  return databaseUrl ? hashToken(databaseUrl) : 'embedded';
}

/** The folder's operator token, made on first use. */
export function operatorToken(dataDir: string): string {
  const file = join(dataDir, 'operator-token');
  const stored = fs.existsSync(file) ? fs.readFileSync(file, 'utf8').trim() : '';
  if (stored) return stored;
  const token = newToken();
  fs.writeFileSync(file, `${token}\n`, { mode: OWNER_ONLY, flush: true });
  return token;
}

function readAnnouncement(file: string): Announcement | null {
  try {
    return JSON.parse(fs.readFileSync(file, 'utf8')) as Announcement;
  } catch {
    return null;
  }
}

/**
 * Takes the folder, or returns the server that has it. While a single command has it, or a server
 * is still starting, this waits. The lock is the kernel's, so it ends with its process.
 */
export async function takeFolder(
  dataDir: string,
  onWait?: () => void,
): Promise<{ lock: FolderLock; holder?: never } | { lock?: never; holder: Announcement }> {
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const announcementFile = join(dataDir, 'server.json');
  const fd = fs.openSync(join(dataDir, 'lock'), 'a', OWNER_ONLY);
  for (let tries = 0; !tryLock(fd); tries++) {
    await setTimeout(tries ? 100 : 20);
    const holder = readAnnouncement(announcementFile);
    if (holder) {
      fs.closeSync(fd);
      return { holder };
    }
    if (tries === 10) onWait?.();
  }
  const withdraw = (): void => fs.rmSync(announcementFile, { force: true });
  withdraw();
  return {
    lock: {
      announce: announcement => fs.writeFileSync(announcementFile, JSON.stringify(announcement)),
      release() {
        withdraw();
        fs.closeSync(fd);
      },
    },
  };
}
