const { testEnvironment } = require('jest-expo/jest-preset');
const { addTimeZoneControl } = require('./addTimeZoneControl.js');

module.exports = addTimeZoneControl(require(testEnvironment));
