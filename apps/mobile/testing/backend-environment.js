const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const importBackend = require('./import-backend');

/** Gives a test file the global `testBackend`: the running server, test data and a network. */
module.exports = class BackendEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = (...timerArguments) => {
      const timer = setTimeout(...timerArguments);
      this.timers.push(timer);
      return timer;
    };
    const { connectToBackend } = await importBackend();
    this.testBackend = connectToBackend(JSON.parse(process.env.TEST_SERVER_PROCESS));
    this.global.testBackend = this.testBackend;
  }

  async teardown() {
    // Timers end with the app, as on a phone. The query persister's throttle cannot be cancelled.
    for (const timer of this.timers) clearTimeout(timer);
    await this.testBackend?.server.database.destroy();
    await super.teardown();
  }
};
