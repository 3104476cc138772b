const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Gives tests `setTimeZone`. Their own `process.env` is a copy, which `Date` does not read. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
