const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const importBackend = require('./import-backend');

/** Gives a test file the global `testBackend`: the running server, test data and a network. */
module.exports = class BackendEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { connectToBackend } = await importBackend();
    this.testBackend = connectToBackend(JSON.parse(process.env.TEST_SERVER_PROCESS));
    this.global.testBackend = this.testBackend;
  }

  async teardown() {
    await this.testBackend?.server.database.destroy();
    await super.teardown();
  }
};
