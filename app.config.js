const { version } = require('./package.json');
const widgetNames = require('./src/widgets/widgetNames.json');

const APPLICATION_ID = 'com.twelves.app';

const BLOCKED_ANDROID_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

// The colours are `background` of src/constants/colors.js, which the first screen has too.
const SPLASH_OPTIONS = {
  image: './assets/splash-light.png',
  imageWidth: 160,
  backgroundColor: '#F4F7FB',
  dark: { image: './assets/splash-dark.png', backgroundColor: '#101318' },
};

const IOS_WIDGET_OPTIONS = {
  bundleIdentifier: `${APPLICATION_ID}.widgets`,
  groupIdentifier: `group.${APPLICATION_ID}`,
  widgets: [
    {
      name: widgetNames.ios,
      displayName: 'Next shift',
      description: 'See when and where you work next.',
      ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
    },
  ],
};

// Android limits a widget's bitmaps to 1.5 screens, and the light and dark one both count. Versions
// before 12 ignore `maxResizeWidth`, so the fixed height is what bounds the size there.
const ANDROID_WIDGET_DEFAULTS = {
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal',
  maxResizeWidth: '480dp',
  updatePeriodMillis: 30 * 60 * 1000,
};

const ANDROID_WIDGET_OPTIONS = {
  widgets: [
    {
      ...ANDROID_WIDGET_DEFAULTS,
      name: widgetNames.android.small,
      label: 'Next shift',
      description: 'See when and where you work next.',
      previewImage: './assets/widget-preview-small.png',
      minWidth: '110dp',
      targetCellWidth: 2,
    },
    {
      ...ANDROID_WIDGET_DEFAULTS,
      name: widgetNames.android.medium,
      label: 'Next three shifts',
      description: 'See your next shift and the two after it.',
      previewImage: './assets/widget-preview-medium.png',
      minWidth: '250dp',
      targetCellWidth: 4,
    },
  ],
};

module.exports = {
  name: 'Twelves',
  slug: 'twelves',
  scheme: 'twelves',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    // Sheets, dialogs and the discard guard depend on BackHandler receiving every Back.
    predictiveBackGestureEnabled: false,
  },
  plugins: [
    ['expo-splash-screen', SPLASH_OPTIONS],
    // Mods run in reverse order, so this plugin precedes the one whose output it edits.
    './plugins/withoutPushCapabilities.js',
    ['expo-widgets', IOS_WIDGET_OPTIONS],
    ['react-native-android-widget', ANDROID_WIDGET_OPTIONS],
    ['expo-localization', { supportsRTL: false }],
    ['./plugins/withAccentColor.js', { light: '#1565C0', dark: '#90CAF9' }],
    './plugins/withDebugInternetPermission.js',
    './plugins/withLatestLaunchIntent.js',
    ['./plugins/withAsyncStorageSize.js', { megabytes: 64 }],
  ],
};
