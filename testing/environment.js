const { TestEnvironment } = require("jest-environment-node");

// A test's own process.env is a copy, so the time zone has to be set from out here.
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
    this.global.setTimeZone("Europe/Berlin");
  }
};
