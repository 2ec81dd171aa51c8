import {execSync} from 'node:child_process';

// The headless shell opens a page in half the time, as it builds no window around it.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

export const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  execSync(NAMES.map(name => `command -v ${name}`).join(' || '), {
    encoding: 'utf8',
  }).trim();
