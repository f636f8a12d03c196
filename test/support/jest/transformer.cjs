const { hash } = require('node:crypto');
const { relative } = require('node:path');

const BABEL = {
  configFile: false,
  babelrc: false,
  presets: ['babel-preset-expo'],
  caller: { name: 'metro', bundler: 'jest', platform: 'ios' },
};
const TOOLS = ['@babel/core', 'babel-preset-expo', 'react-native-worklets'].map(
  (name) => require(`${name}/package.json`).version
);

let babel;

// babel-jest loads Babel only to name a cached result, and its names differ in each checkout.
module.exports = {
  getCacheKey: (source, file, { config }) =>
    hash('sha1', JSON.stringify([BABEL, TOOLS, relative(config.rootDir, file), source])),
  process(source, file, options) {
    babel ??= require('babel-jest').default.createTransformer(BABEL);
    return babel.process(source, file, options);
  },
};
