import { spawnSync } from 'node:child_process';

/** For a server that lives seconds: optimising its database's WebAssembly would never pay back. */
export const BRIEF_NODE_FLAGS = ['--liftoff-only'];

export const hasProgram = (name: string) => !spawnSync(name, ['--help']).error;
