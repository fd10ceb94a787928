const path = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };

/** Compiles libraries without Flow syntax, in a small fraction of the time that Babel takes. */
module.exports = {
  process: (sourceText, sourcePath, { transformerConfig }) =>
    transformSync(sourceText, {
      loader: LOADERS[path.extname(sourcePath)] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      define: { 'process.env.EXPO_OS': JSON.stringify(transformerConfig.platform) },
      supported: { 'dynamic-import': false },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    }),
};
