import { Command } from 'commander';
import {
  type DataOptions,
  dataOption,
  hostOption,
  type ListenOptions,
  portOption,
} from '../options';

export const serveCommand = new Command('serve')
  .description('serve the API under /api and the web app at /')
  .addOption(dataOption())
  .addOption(portOption())
  .addOption(hostOption())
  .action(async ({ data, port, host }: DataOptions & ListenOptions) => {
    const { serveUntilStopped, startOnFolder } = await import('../serve-until-stopped');
    serveUntilStopped(await startOnFolder({ dataDir: data, port, host }));
  });
