const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');

/** The worklets Babel plugin recognises only a library's source, which its `react-native` field points to. */
function preferSourceEntry(manifest) {
  const sourceEntry = manifest['react-native'];
  return typeof sourceEntry === 'string' ? { ...manifest, main: sourceEntry } : manifest;
}

module.exports = (request, options) => resolveWithPreset(request, { ...options, packageFilter: preferSourceEntry });
