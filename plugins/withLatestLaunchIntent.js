const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const ON_NEW_INTENT = `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

/**
 * When Android has killed the process but kept its task, a widget's link arrives in `onNewIntent`
 * before JavaScript runs, and React Native drops it. `setIntent` passes it to `getInitialURL`.
 */
module.exports = function withLatestLaunchIntent(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: ON_NEW_INTENT,
      tag: 'latest-launch-intent',
      anchor: /^class MainActivity\b/,
      offset: 1,
      comment: '  //',
    }).contents;
    return modConfig;
  });
};
