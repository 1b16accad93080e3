import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import { version as uiVersion } from '@expo/ui/package.json';
import { version as widgetsVersion } from 'expo-widgets/package.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const BUILD_SCRIPT = 'node_modules/expo-widgets/scripts/build-bundle.mjs';
const BUNDLE_PATH = path.join(
  PROJECT_DIRECTORY,
  `.expo/widget-runtime-${widgetsVersion}-${uiVersion}.bundle`,
);

/** Builds the script that Xcode embeds in the widget extension. Jest workers may race to do so. */
function buildBundle() {
  const temporaryPath = `${BUNDLE_PATH}.${process.pid}`;
  fs.mkdirSync(path.dirname(BUNDLE_PATH), { recursive: true });
  execFileSync(
    process.execPath,
    [BUILD_SCRIPT, PROJECT_DIRECTORY, '--bundle-output', temporaryPath],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  fs.renameSync(temporaryPath, BUNDLE_PATH);
}

/** Evaluates the source text `layout` as the extension does, and returns the tree for SwiftUI. */
export function evaluateLayout(layout, props, environment) {
  if (!fs.existsSync(BUNDLE_PATH)) buildBundle();
  const context = vm.createContext({});
  vm.runInContext(fs.readFileSync(BUNDLE_PATH, 'utf8'), context);
  context.__expoWidgetLayout = vm.runInContext(`(${layout})`, context);
  return context.__expoWidgetRender(props, environment);
}
