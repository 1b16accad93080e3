// Runs `expo prebuild` on a temporary copy of the project and asserts on the generated files.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);
const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'plugins', 'src/widgets'];
const ANDROID_MAIN = 'android/app/src/main';
const ANDROID_MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
const WIDGET_LIBRARY = 'node_modules/react-native-android-widget/android/src/main';
const INFO_PLIST = 'ios/Twelves/Info.plist';
const IOS_IMAGES = 'ios/Twelves/Images.xcassets';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'twelves-prebuild-'));

function resolveOutput(filePath) {
  return path.join(outputDirectory, filePath);
}

/** Returns the file's text without whitespace between XML tags. */
function readOutput(filePath) {
  return fs.readFileSync(resolveOutput(filePath), 'utf8').replace(/>\s+</g, '><');
}

function assertContains(filePath, expectedText) {
  assert.ok(readOutput(filePath).includes(expectedText), `${filePath} lacks ${expectedText}`);
}

function assertExists(filePath) {
  assert.ok(fs.existsSync(resolveOutput(filePath)), `${filePath} does not exist`);
}

before(() => {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, input), resolveOutput(input), { recursive: true });
  }
  const moduleDirectory = path.join(PROJECT_DIRECTORY, 'node_modules');
  fs.symlinkSync(moduleDirectory, resolveOutput('node_modules'), 'junction');
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: 'true', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});

after(() => fs.rmSync(outputDirectory, { recursive: true }));

test('Android: the name and URL scheme are set', () => {
  assertContains(`${ANDROID_MAIN}/res/values/strings.xml`, 'name="app_name">Twelves<');
  assertContains(ANDROID_MANIFEST, '<data android:scheme="twelves"/>');
});

test('Android: the adaptive icon has all three layers', () => {
  for (const layer of ['background', 'foreground', 'monochrome']) {
    assertContains(
      `${ANDROID_MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`,
      `@mipmap/ic_launcher_${layer}`,
    );
  }
});

test('Android: the splash has a light and a dark image', () => {
  assertExists(`${ANDROID_MAIN}/res/drawable-xxhdpi/splashscreen_logo.png`);
  assertExists(`${ANDROID_MAIN}/res/drawable-night-xxhdpi/splashscreen_logo.png`);
});

test('Android: the main manifest requests no permission and removes those of libraries', () => {
  const elements = readOutput(ANDROID_MANIFEST).match(/<uses-permission[^>]+>/g);

  for (const element of elements) assert.match(element, /tools:node="remove"/);
  assert.deepEqual(elements.map((element) => element.match(/permission\.(\w+)/)[1]).sort(), [
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android: debug builds can reach Metro', () => {
  for (const sourceSet of ['debug', 'debugOptimized']) {
    assertContains(
      `android/app/src/${sourceSet}/AndroidManifest.xml`,
      '"android.permission.INTERNET" tools:node="replace"',
    );
  }
});

test('Android: system dialogs have the accent colour of each theme', () => {
  assertContains(`${ANDROID_MAIN}/res/values/styles.xml`, '"colorAccent">@color/colorAccent<');
  assertContains(`${ANDROID_MAIN}/res/values/colors.xml`, '"colorAccent">#1565C0<');
  assertContains(`${ANDROID_MAIN}/res/values-night/colors.xml`, '"colorAccent">#90CAF9<');
});

test('Android: cloud backup is off', () => {
  assertContains(ANDROID_MANIFEST, 'android:allowBackup="false"');
});

test('Android: predictive back is off', () => {
  assertContains(ANDROID_MANIFEST, 'android:enableOnBackInvokedCallback="false"');
});

test('Android: the AsyncStorage database may grow to 64 MB', () => {
  assertContains('android/gradle.properties', 'AsyncStorage_db_size_in_MB=64');
});

test('Android: the activity keeps the latest intent', () => {
  assertContains(`${ANDROID_MAIN}/java/com/twelves/app/MainActivity.kt`, 'setIntent(intent)');
});

for (const widgetName of ['NextShiftSmall', 'NextShiftMedium']) {
  test(`Android: ${widgetName} is private, bounded and refreshed periodically`, () => {
    const providerPath = `${ANDROID_MAIN}/res/xml/widgetprovider_${widgetName.toLowerCase()}.xml`;

    assertContains(ANDROID_MANIFEST, `.widget.${widgetName}" android:exported="false"`);
    assertContains(providerPath, 'android:resizeMode="horizontal"');
    assertContains(providerPath, 'android:maxResizeWidth="480dp"');
    assertContains(providerPath, 'android:updatePeriodMillis="1800000"');
  });
}

test('Android: the widget library is patched to have no image provider', () => {
  assert.doesNotMatch(readOutput(`${WIDGET_LIBRARY}/AndroidManifest.xml`), /<provider/);
  assert.doesNotMatch(readOutput(`${WIDGET_LIBRARY}/AndroidManifestNew.xml`), /<provider/);
  assert.doesNotMatch(
    readOutput(`${WIDGET_LIBRARY}/java/com/reactnativeandroidwidget/RNWidget.java`),
    /setImageViewUri/,
  );
});

test('iOS: the name and URL scheme are set', () => {
  assertContains(INFO_PLIST, '<key>CFBundleDisplayName</key><string>Twelves</string>');
  assertContains(INFO_PLIST, '<key>CFBundleURLSchemes</key><array><string>twelves</string>');
});

test('iOS: the icon has no alpha channel', () => {
  const iconPath = `${IOS_IMAGES}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`;

  assert.equal(fs.readFileSync(resolveOutput(iconPath))[PNG_COLOR_TYPE_OFFSET], PNG_COLOR_TYPE_RGB);
});

test('iOS: the splash has a light and a dark image', () => {
  assertExists(`${IOS_IMAGES}/SplashScreenLogo.imageset/image@3x.png`);
  assertExists(`${IOS_IMAGES}/SplashScreenLogo.imageset/dark_image@3x.png`);
});

test('iOS: the widget extension offers the small and medium size', () => {
  assertContains('ios/Twelves.xcodeproj/project.pbxproj', 'com.twelves.app.widgets');
  assertContains(
    'ios/ExpoWidgetsTarget/NextShiftWidget.swift',
    '.supportedFamilies([.systemSmall, .systemMedium])',
  );
});

for (const target of ['Twelves', 'ExpoWidgetsTarget']) {
  test(`iOS: the app group is the only entitlement of ${target}`, () => {
    assertContains(
      `ios/${target}/${target}.entitlements`,
      '<dict><key>com.apple.security.application-groups</key>' +
        '<array><string>group.com.twelves.app</string></array></dict>',
    );
  });
}

test('iOS: the only usage description is one that release builds strip', () => {
  assert.deepEqual(readOutput(INFO_PLIST).match(/\w+UsageDescription/g), [
    'NSLocalNetworkUsageDescription',
  ]);
  assertContains('ios/Twelves.xcodeproj/project.pbxproj', 'Strip Local Network Keys for Release');
});

test('iOS: no background mode or Live Activity is declared', () => {
  assert.doesNotMatch(readOutput(INFO_PLIST), /UIBackgroundModes|LiveActivities/);
});

test('iOS: AsyncStorage is excluded from iCloud backup', () => {
  assertContains(INFO_PLIST, '<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
});
