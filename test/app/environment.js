const ReactNativeEnvironment = require(require("jest-expo/jest-preset").testEnvironment);

/** jest-expo replaces the global fetch with a stub. This keeps Node's, for calls to the test server. */
module.exports = class AppTestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
