// Babel would spend two minutes on the libraries, so esbuild takes those that it can read. The
// rest go through Babel once for both platforms, unless it must write the platform into them.
const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

const NEEDS_BABEL = /node_modules.@?react-native[\\/]/;
const bySource = new Map();

module.exports.createTransformer = babelOptions => {
  const babel = createTransformer(babelOptions);
  const { platform } = babelOptions.caller;
  const define = { 'process.env.EXPO_OS': JSON.stringify(platform) };
  return {
    getCacheKey: babel.getCacheKey,
    process(source, file, options) {
      const isLibrary = file.includes('node_modules');
      if (isLibrary && !NEEDS_BABEL.test(file) && !/@flow|jest\.mock/.test(source)) {
        const loader = /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx';
        const { code } = transformSync(source, { loader, define, format: 'cjs', jsx: 'automatic' });
        return { code };
      }
      if (source.includes('EXPO_OS')) return babel.process(source, file, options);
      const key = `${file}:${source}`;
      if (!bySource.has(key)) bySource.set(key, babel.process(source, file, options));
      return bySource.get(key);
    },
  };
};
