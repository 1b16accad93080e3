const DEFAULT_TIME_ZONE = 'America/New_York';

/**
 * Extends a Jest environment with the global `setTimeZone(timeZone)`, reset after each test.
 * Test code cannot assign `process.env.TZ` itself, because Jest gives it a copy of `process`.
 */
function addTimeZoneControl(BaseEnvironment) {
  return class extends BaseEnvironment {
    async setup() {
      await super.setup();
      setTimeZone(DEFAULT_TIME_ZONE);
      this.global.setTimeZone = setTimeZone;
    }

    handleTestEvent(event) {
      if (event.name === 'test_done') setTimeZone(DEFAULT_TIME_ZONE);
    }
  };
}

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

module.exports = { addTimeZoneControl };
