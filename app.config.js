const { version } = require('./package.json');

module.exports = {
  name: 'Twelves',
  slug: 'twelves',
  scheme: 'twelves',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
};
