import { InvalidArgumentError, Option } from 'commander';

export interface DataOptions {
  data: string;
}

export interface ListenOptions {
  port: number;
  host: string;
}

export function dataOption(defaultDir = 'data'): Option {
  return new Option('--data <dir>', 'the data folder').default(defaultDir);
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
