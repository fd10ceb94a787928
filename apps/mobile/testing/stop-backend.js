module.exports = function stopBackend() {
  return globalThis.serverProcess.stopServer();
};
