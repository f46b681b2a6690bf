const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = process.env.TZ;

/**
 * Runs `*.dst.test.ts` files in a zone with daylight saving time, and gives tests a global `setTimeZone(name)`.
 * A test cannot set the zone itself, because its `process.env` is a copy.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
    if (context.testPath.endsWith('.dst.test.ts')) process.env.TZ = 'America/New_York';
  }

  async teardown() {
    process.env.TZ = DEFAULT_TIME_ZONE;
    await super.teardown();
  }
};
