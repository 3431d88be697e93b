// Validates the SPOKEWATCH_API_URL build setting.

const DEFAULT_DEBUG_API_URL = 'http://localhost:3000';

/** Returns the API's address without a trailing slash. Throws if `setting` is not valid for this kind of build. */
function resolveApiUrl(setting, { isRelease }) {
  if (!setting && !isRelease) {
    return DEFAULT_DEBUG_API_URL;
  }
  const allowedSchemes = isRelease ? ['https'] : ['http', 'https'];
  const url = URL.canParse(setting) ? new URL(setting) : null;
  if (!allowedSchemes.some(scheme => url?.protocol === `${scheme}:`)) {
    throw new Error(
      `SPOKEWATCH_API_URL must be an ${allowedSchemes.join(' or ')} URL in a ${isRelease ? 'release' : 'debug'} build, ` +
        `received "${setting ?? ''}". Set it in the environment or in packages/mobile/.env.`
    );
  }
  if (url.href !== url.origin + url.pathname) {
    throw new Error(
      'SPOKEWATCH_API_URL must not contain credentials, a query or a fragment.'
    );
  }
  return url.href.replace(/\/$/, '');
}

module.exports = { resolveApiUrl };
