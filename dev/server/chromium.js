const { existsSync } = require('node:fs');
const path = require('node:path');

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const INSTALL_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];
const NOT_FOUND = 'Chromium was not found: install it or Chrome, or set CHROMIUM_PATH to its path.';
const STAY_OFFLINE = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
];

/** Playwright's launch options for the Chromium or Chrome that is already on this machine. */
function chromiumLaunchOptions({ CHROMIUM_PATH, PATH = '' } = process.env) {
  const onPath = PATH.split(path.delimiter).flatMap((folder) =>
    COMMANDS.map((command) => path.join(folder, command)),
  );
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : [...onPath, ...INSTALL_PATHS];
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  // A stack trace would bury the one sentence that helps.
  if (!executablePath) throw Object.assign(new Error(NOT_FOUND), { stack: '' });
  return { executablePath, args: STAY_OFFLINE };
}

module.exports = { chromiumLaunchOptions };
