import { chromium, type Browser } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = candidates
    .map(candidate => which.sync(candidate, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Cannot find ${candidates.join(' or ')}. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // Without a GPU, its emulation is much slower than software compositing.
    args: ['--disable-gpu'],
  });
}
