import path from 'node:path';
import type { Browser, ViewportSize } from 'playwright-core';
import { listHistoryMessages } from '../../dev/server/sampleTraffic';
import { resolveProjectPath } from '../../scripts/projectFiles';
import { createFakeClock } from '../../server/test/fakeClock';
import { AppDriver } from '../support/appDriver';
import { startBackend, type Backend } from '../support/backend';
import { CAPTURE_TIME, pauseClock, type Scene } from './scene';

export const OUTPUT_DIRECTORY = resolveProjectPath('build/screenshots');

const COLOR_SCHEMES = ['light', 'dark'] as const;
const ANIMATION_DURATION_MS = 1000;
const THEME_CHANGE_DURATION_MS = 200;

export type ColorScheme = (typeof COLOR_SCHEMES)[number];

export interface Capture {
  name: string;
  scene: Scene;
  viewport: ViewportSize;
}

export function getScreenshotPath(
  name: string,
  { width, height }: ViewportSize,
  colorScheme: ColorScheme,
): string {
  return path.join(
    OUTPUT_DIRECTORY,
    `${width}x${height}-${colorScheme}`,
    `${name}.png`,
  );
}

async function runScene(
  scene: Scene,
  app: AppDriver,
  backend: Backend,
): Promise<void> {
  await backend.postMessages(
    scene.messages ?? listHistoryMessages(CAPTURE_TIME),
  );
  await app.page.clock.install({ time: CAPTURE_TIME });
  await scene.prepareLaunch?.(app);
  await app.page.goto(backend.appUrl);
  if (scene.onboarding !== null) {
    await app.completeOnboarding(scene.onboarding);
  }
  await scene.reachState(app, backend);
  await app.page.waitForTimeout(ANIMATION_DURATION_MS);
  await pauseClock(app);
}

/** Writes the light and the dark screenshot of one scene at one size. */
export async function captureScene(
  browser: Browser,
  metroUrl: string,
  { name, scene, viewport }: Capture,
): Promise<void> {
  const clock = createFakeClock(CAPTURE_TIME.toISOString());
  const backend = await startBackend({ metroUrl, clock });
  const page = await browser.newPage({ viewport, deviceScaleFactor: 2 });
  page.on('pageerror', error => console.error(`${name}: ${error.stack}`));
  try {
    await runScene(scene, new AppDriver(page), backend);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(THEME_CHANGE_DURATION_MS);
      await page.screenshot({
        path: getScreenshotPath(name, viewport, colorScheme),
      });
    }
  } finally {
    await page.close();
    await backend.close();
  }
}
