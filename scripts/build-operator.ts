import { writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { type Colors, palettes } from '@autocross/rules/palettes';
import { build } from 'esbuild';

const ASSETS = '/operator/assets';

function variables(colors: Colors): string {
  const lines = Object.entries(colors).map(([name, value]) => `--${name}:${value}`);
  return `:root{${lines.join(';')}}`;
}

/** Bundles the operator's pages into a folder. */
export async function buildOperator(outdir: string): Promise<void> {
  const { metafile } = await build({
    absWorkingDir: process.cwd(),
    entryPoints: ['operator/src/main.tsx'],
    outdir: join(outdir, 'assets'),
    entryNames: '[name]-[hash]',
    publicPath: ASSETS,
    loader: { '.ttf': 'file' },
    bundle: true,
    minify: true,
    metafile: true,
    format: 'esm',
    target: ['chrome109', 'firefox115', 'safari16.4'],
    logLevel: 'warning',
  });
  const address = (extension: string): string =>
    `${ASSETS}/${basename(Object.keys(metafile.outputs).find(file => file.endsWith(extension))!)}`;

  writeFileSync(
    join(outdir, 'index.html'),
    `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<link rel="icon" href="/icon.svg">
<style>${variables(palettes.light)}@media (prefers-color-scheme:dark){${variables(palettes.dark)}}</style>
<link rel="stylesheet" href="${address('.css')}">
<script type="module" src="${address('.js')}"></script>
<div id="root"><noscript>These pages need JavaScript.</noscript></div>
</html>
`,
  );
}
