const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Xcode and Android Studio do not inherit a shell's environment. A variable that is already set takes precedence.
const environmentFilePath = path.join(__dirname, '.env');
if (existsSync(environmentFilePath)) {
  process.loadEnvFile(environmentFilePath);
}

/**
 * The nested package.json of @hookform/resolvers/valibot has no `exports`. Metro would select
 * its CommonJS build, which adds second copies of valibot and react-hook-form to the bundle.
 */
function resolveRequest(context, moduleName, platform) {
  const requestContext =
    moduleName === '@hookform/resolvers/valibot'
      ? { ...context, mainFields: ['module'] }
      : context;
  return context.resolveRequest(requestContext, moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Both change Babel's output, and Metro's own cache key includes neither.
  cacheVersion: JSON.stringify([
    process.env.SPOKEWATCH_API_URL,
    readFileSync(path.join(__dirname, 'babel.config.js'), 'utf8'),
  ]),
  resolver: { resolveRequest },
  // Dependencies are hoisted to the repository root.
  watchFolders: [path.resolve(__dirname, '../..')],
});
