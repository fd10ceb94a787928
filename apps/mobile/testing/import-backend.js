let backendModule;

/** Loads server-side test code in Node itself, outside Jest's React Native module system. */
module.exports = async function importBackend() {
  const { tsImport } = await import('tsx/esm/api');
  backendModule ??= tsImport('../../../e2e/support/component-test-backend.ts', module.filename);
  return backendModule;
};
