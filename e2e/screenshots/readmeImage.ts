import { readFileSync } from 'node:fs';
import type { Browser } from 'playwright-core';
import { resolveProjectPath } from '../../scripts/projectFiles';
import { PHONE_VIEWPORT } from '../support/appDriver';
import { getScreenshotPath, type ColorScheme } from './captureScene';

export const README_SCENES: Record<string, ColorScheme> = {
  'live-filled': 'light',
  'detail-top': 'light',
  'live-notification': 'dark',
  'favorites-filled': 'light',
  'alert-options-top': 'dark',
};

/** Places the screenshots of README_SCENES side by side. */
export async function writeReadmeImage(browser: Browser): Promise<void> {
  const images = Object.entries(README_SCENES).map(([name, colorScheme]) => {
    const filePath = getScreenshotPath(name, PHONE_VIEWPORT, colorScheme);
    const source = `data:image/png;base64,${readFileSync(filePath, 'base64')}`;
    return `<img src="${source}" width="${PHONE_VIEWPORT.width}" style="border-radius: 32px">`;
  });
  const page = await browser.newPage();
  await page.setContent(
    `<main style="display: flex; width: max-content; gap: 20px; padding: 20px; background: #cbd5e1">${images.join('')}</main>`,
  );
  await page
    .getByRole('main')
    .screenshot({ path: resolveProjectPath('docs/images/screens.png') });
  await page.close();
}
