const fs = require('node:fs');
const path = require('node:path');
const { IOSConfig } = require('expo/config-plugins');

const SOURCE_DIRECTORY = path.join(path.dirname(module.filename), 'appIntents');

/**
 * Adds the Swift files in appIntents/ to the app target. Xcode extracts no App Intents metadata from a static pod,
 * so they cannot be part of a local module.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAppIntents(config) {
  return fs
    .readdirSync(SOURCE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.swift'))
    .reduce((currentConfig, fileName) => {
      const contents = fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
      const sourceFile = { filePath: fileName, contents, overwrite: true };
      return IOSConfig.XcodeProjectFile.withBuildSourceFile(currentConfig, sourceFile);
    }, config);
};
