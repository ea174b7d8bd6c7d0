// Babel would spend two minutes on the libraries, so esbuild takes those that it can read, and
// React Native's own files, which are alike on both platforms, go through Babel once.
const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

const reactNative = new Map();

module.exports.createTransformer = babelOptions => {
  const babel = createTransformer(babelOptions);
  const define = { 'process.env.EXPO_OS': JSON.stringify(babelOptions.caller.platform) };
  return {
    getCacheKey: babel.getCacheKey,
    process(source, file, options) {
      if (/node_modules.@?react-native[\\/]/.test(file)) {
        if (!reactNative.has(file)) reactNative.set(file, babel.process(source, file, options));
        return reactNative.get(file);
      }
      if (!file.includes('node_modules') || /@flow|jest\.mock/.test(source))
        return babel.process(source, file, options);
      const loader = /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx';
      return {
        code: transformSync(source, { loader, define, format: 'cjs', jsx: 'automatic' }).code,
      };
    },
  };
};
