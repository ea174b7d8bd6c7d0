import { resolve, sep } from 'node:path';
import { OperatorError } from '../operator-error';
import { invite, inviteAgain } from '../operators/invitations';
import { FOLDER_OWNER } from '../operators/operator';
import { listOperators } from '../operators/staff';
import type { RunningServer } from '../server';
import type { Services } from '../services';
import { startOnFolder } from './serve-until-stopped';

const NEWCOMER = 'The owner, at this computer';

/** Each start gives the same operator a fresh link, and voids their unused one. */
async function linkInto(services: Services): Promise<string> {
  const known = (await listOperators(services)).find(
    ({ name, club, status }) => name === NEWCOMER && club === null && status !== 'withdrawn',
  );
  const { link } = await (known
    ? inviteAgain(services, FOLDER_OWNER, Number(known.id))
    : invite(services, FOLDER_OWNER, { name: NEWCOMER }));
  return link;
}

/**
 * A real site beside the demo, for a newcomer's own files. It is for this computer alone, whatever
 * address, mail server or database the environment gives the demo.
 */
export async function startOwnSite(
  dataDir: string,
  demo: RunningServer,
): Promise<{ server: RunningServer; link: string }> {
  const { dataDir: demoDir, port: demoPort } = demo.services.settings;
  if ((resolve(dataDir) + sep).startsWith(demoDir + sep))
    throw new OperatorError(`${resolve(dataDir)} would be deleted with the demo's folder.`);
  const given = { dataDir, databaseUrl: undefined, publicUrl: undefined, smtpUrl: undefined };
  const nextPort = demoPort && (demoPort + 1) % 2 ** 16;
  const server = await startOnFolder({ ...given, port: nextPort }).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code !== 'EADDRINUSE') throw error;
      return startOnFolder({ ...given, port: 0 });
    },
  );
  try {
    return { server, link: await linkInto(server.services) };
  } catch (error) {
    await server.close();
    throw error;
  }
}
