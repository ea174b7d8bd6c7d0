import { type Command, InvalidArgumentError, Option } from 'commander';

export interface DataOptions {
  data: string;
  /** A server to call in place of the data folder's. */
  server?: string;
}

export interface ListenOptions {
  port: number;
  host: string;
}

export function dataOption(defaultDir = 'data'): Option {
  return new Option('--data <dir>', 'the data folder').default(defaultDir);
}

/** Lets a command, and each under it, name a server wherever it can name a data folder. */
export function withServerOption(command: Command): Command {
  command.commands.forEach(withServerOption);
  if (!command.options.some(({ long }) => long === '--data')) return command;
  const description = 'a server to call instead, with the token in AUTOCROSS_TOKEN';
  return command.addOption(new Option('--server <url>', description).conflicts('data'));
}

export function portOption(): Option {
  return new Option('--port <n>', 'the port, or 0 for any free one')
    .env('PORT')
    .default(3000)
    .argParser(text => {
      if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
      throw new InvalidArgumentError('A port is a number from 0 to 65535.');
    });
}

export function hostOption(): Option {
  return new Option('--host <address>', 'the address to listen on').default('127.0.0.1');
}
