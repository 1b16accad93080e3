import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or else the path of the system's Chromium. */
export function findChromiumPath() {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!chromiumPath) {
    throw new Error(`None of ${COMMAND_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return chromiumPath;
}
