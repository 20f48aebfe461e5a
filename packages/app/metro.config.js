const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const repositoryDirectory = path.resolve(__dirname, '../..');

/** A debug build loads its bundle only from a server that answers `/status`, which `metro serve` does not. */
function addStatusRoute(middleware) {
  return (request, response, next) =>
    request.url === '/status' ? response.end('packager-status:running') : middleware(request, response, next);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  server: { enhanceMiddleware: addStatusRoute },
  // npm hoists the dependencies to the workspace root.
  watchFolders: [path.join(repositoryDirectory, 'node_modules'), path.join(repositoryDirectory, 'packages/chart')],
});

module.exports = withSentryConfig(config, { includeWebFeedback: false, includeWebReplay: false });
