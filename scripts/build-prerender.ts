// Bundles the app for the server, which draws the pages that links open with it.
import { join } from 'node:path';
import { build, type Plugin } from 'esbuild';
import { APP_DIR } from './expo';

/** Drawing a screen calls nothing of the device's, and these modules need one just to load. */
const withoutDevice: Plugin = {
  name: 'without-device',
  setup(bundler) {
    bundler.onResolve({ filter: /^(expo-|react-native-gesture-handler)/ }, ({ path }) => ({
      path,
      namespace: 'device',
    }));
    bundler.onLoad({ filter: /./, namespace: 'device' }, () => ({
      contents: 'module.exports = {}',
    }));
  },
};

export async function buildPrerender(dist: string): Promise<void> {
  await build({
    absWorkingDir: APP_DIR,
    entryPoints: ['src/prerender/index.tsx'],
    // A dot keeps the folder from being served or kept offline.
    outfile: join(dist, '.prerender/index.cjs'),
    bundle: true,
    minify: true,
    platform: 'node',
    target: 'node20',
    jsx: 'automatic',
    mainFields: ['module', 'main'],
    resolveExtensions: ['.prerender', '.web', ''].flatMap(twin =>
      ['.tsx', '.ts', '.js'].map(extension => twin + extension),
    ),
    alias: {
      'react-native': 'react-native-web',
      '@shopify/flash-list': './src/prerender/static-list.tsx',
    },
    loader: { '.js': 'jsx', '.png': 'dataurl' },
    define: {
      __DEV__: 'false',
      'process.env.NODE_ENV': '"production"',
      'process.env.EXPO_OS': '"web"',
    },
    plugins: [withoutDevice],
    logLevel: 'warning',
  });
}
