// Resolves packages as Metro does.

const resolveForReanimated = require('react-native-reanimated/jest/resolver');

function filterPackage(packageJson) {
  // The preset mocks files that react-native's `exports` hides.
  if (packageJson.name === 'react-native') {
    return { ...packageJson, exports: undefined };
  }
  const entryPath = packageJson['react-native'];
  return typeof entryPath === 'string'
    ? { ...packageJson, main: entryPath }
    : packageJson;
}

module.exports = (request, options) =>
  resolveForReanimated(request, { ...options, packageFilter: filterPackage });
