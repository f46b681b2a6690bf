const { getDefaultConfig } = require('expo/metro-config');
const { readdirSync } = require('node:fs');
const path = require('node:path');

// An inline require is a call at every use of an import, which the inner loops of these directories cannot afford.
const EAGER_DIRECTORIES = ['services/files', 'services/image', 'services/pdf', 'node_modules/pdf-lib/cjs'];

const blockList = Object.fromEntries(
  EAGER_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(__dirname, directory), { recursive: true })
      .filter((name) => /\.[jt]s$/.test(name))
      .map((name) => [path.join(__dirname, directory, name), true]),
  ),
);

const config = getDefaultConfig(__dirname);

// Elsewhere a module is evaluated when one of its exports is first used, so startup skips unopened screens.
// An import without bindings, such as the first one in index.ts, keeps its position.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

module.exports = config;
