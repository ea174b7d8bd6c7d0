import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { POSTGRES_BIN } from './postgres-cluster';
import { hasProgram } from './programs';

export default function sayWhatIsSkipped() {
  const realFiles = resolve(import.meta.dirname, '../../../shared');
  if (!existsSync(realFiles))
    console.warn(`Skipping the tests on clubs' real files: there is no ${realFiles}.`);
  if (!POSTGRES_BIN) console.warn('Skipping the tests that start PostgreSQL: there is no initdb.');
  for (const name of ['caddy', 'systemd-analyze'].filter(name => !hasProgram(name)))
    console.warn(`Skipping a test of deploy/: there is no ${name}.`);
}
