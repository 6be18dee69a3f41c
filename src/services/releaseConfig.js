/** Returns the release build's configuration, and throws unless `apiUrl` uses HTTPS. */
function createReleaseConfig(apiUrl) {
  if (!/^https:\/\/[^/\s]+/i.test(apiUrl ?? '')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// address in a release build, received ${apiUrl}`,
    );
  }
  return {apiUrl: apiUrl.replace(/\/+$/, '')};
}

// CommonJS, because metro.config.js runs the same check when it builds a release.
module.exports = {createReleaseConfig};
