import { readdirSync, readFileSync } from 'node:fs';
import { posix } from 'node:path';
import { expect, it } from 'vitest';

// ESLint's rule against cycles is slow, and passes over imports of types.

const ROOT = `${import.meta.dirname}/..`;
const FOLDERS = ['rules/src', 'server/src', 'app/src', 'operator/src', 'bench', 'scripts', 'e2e'];

/** A file and its twins for other platforms are one module. */
const moduleOf = path =>
  path.replace(/(\.(web|native|prerender))?\.tsx?$/, '').replace(/\/index$/, '');

function importsIn(path) {
  const source = readFileSync(`${ROOT}/${path}`, 'utf8');
  return [...source.matchAll(/(?:from |import\(?\s*)'([.~][^']*)'/g)].map(([, to]) =>
    moduleOf(to[0] === '~' ? `app/src${to.slice(1)}` : posix.join(path, '..', to)),
  );
}

it('has no files that import each other, even for types', () => {
  const imports = new Map();
  for (const folder of FOLDERS) {
    for (const name of readdirSync(`${ROOT}/${folder}`, { recursive: true, encoding: 'utf8' })) {
      if (!/\.tsx?$/.test(name)) continue;
      const path = `${folder}/${name.replaceAll('\\', '/')}`;
      const from = moduleOf(path);
      const others = importsIn(path).filter(to => to !== from);
      imports.set(from, [...(imports.get(from) ?? []), ...others]);
    }
  }
  const cycles: string[] = [];
  const cleared = new Set();
  const follow = (module, trail) => {
    if (trail.includes(module)) {
      cycles.push([...trail.slice(trail.indexOf(module)), module].join(' → '));
    } else if (!cleared.has(module)) {
      for (const next of imports.get(module) ?? []) follow(next, [...trail, module]);
      cleared.add(module);
    }
  };
  for (const module of imports.keys()) follow(module, []);

  expect(imports.get('server/src/archive/publisher')).toContain('server/src/archive/archive');
  expect(cycles).toEqual([]);
});
