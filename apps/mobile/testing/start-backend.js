const importBackend = require('./import-backend');

/** Starts the real server, on a database of its own, for all component tests. */
module.exports = async function startBackend() {
  const { startServerProcess } = await importBackend();
  globalThis.serverProcess = await startServerProcess();
  process.env.TEST_SERVER_PROCESS = JSON.stringify(globalThis.serverProcess);
};
