import { join } from 'node:path';

// The build puts every module directly in dist/, beside copies of these two folders.
declare const BUNDLED: true | undefined;
const bundled = typeof BUNDLED !== 'undefined';
const here = import.meta.dirname;

export const MIGRATIONS_DIR = join(here, bundled ? 'migrations' : '../migrations');
export const WEB_DIR = join(here, bundled ? 'web' : '../../app/dist');
