const { TestEnvironment } = require('jest-environment-node');

/** Adds the global `setTimezone`. Tests cannot set TZ, because Jest gives them a copy of `process`. */
module.exports = class TimezoneEnvironment extends TestEnvironment {
    initialTimezone = Intl.DateTimeFormat().resolvedOptions().timeZone;

    async setup() {
        await super.setup();
        this.global.setTimezone = (timezone) => {
            process.env.TZ = timezone;
        };
    }

    async teardown() {
        process.env.TZ = this.initialTimezone;
        await super.teardown();
    }
};
