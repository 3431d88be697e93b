const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');
const { resolveApiUrl } = require('./apiUrl.config');

/** A Babel plugin that replaces the identifier `__API_URL__` with the string `apiUrl`. */
function inlineApiUrl({ types }, { apiUrl }) {
  return {
    visitor: {
      ReferencedIdentifier(path) {
        if (path.node.name === '__API_URL__') {
          path.replaceWith(types.stringLiteral(apiUrl));
        }
      },
    },
  };
}

module.exports = function createBabelConfig(api) {
  const setting = api.cache.using(() => process.env.SPOKEWATCH_API_URL);
  const apiUrl = resolveApiUrl(setting, { isRelease: api.env('production') });
  return {
    presets: [
      [
        'module:@react-native/babel-preset',
        // Without the version, Babel copies its newer helpers into every module that uses them.
        { enableBabelRuntime: babelRuntimeVersion },
      ],
    ],
    plugins: [[inlineApiUrl, { apiUrl }], 'react-native-worklets/plugin'],
  };
};
