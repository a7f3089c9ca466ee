import { rmSync } from 'node:fs';
import pMap from 'p-map';
import { startMetroServer } from '../../dev/preview/metroServer';
import { runCommand } from '../../server/src/cli/runCommand';
import { getErrorMessage } from '../../server/src/errorMessage';
import { PHONE_VIEWPORT } from '../support/appDriver';
import { launchBrowser } from '../support/launchBrowser';
import { captureScene, OUTPUT_DIRECTORY } from './captureScene';
import { DETAIL_SCENES } from './detailScenes';
import { FAVORITE_SCENES } from './favoriteScenes';
import { LAUNCH_SCENES } from './launchScenes';
import { LIVE_SCENES } from './liveScenes';
import { README_SCENES, writeReadmeImage } from './readmeImage';
import { SEARCH_SCENES } from './searchScenes';
import { SETTINGS_SCENES } from './settingsScenes';

const VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 568 }];
const CONCURRENCY = 3;

const SCENES = {
  ...LAUNCH_SCENES,
  ...LIVE_SCENES,
  ...DETAIL_SCENES,
  ...SEARCH_SCENES,
  ...FAVORITE_SCENES,
  ...SETTINGS_SCENES,
};

/** Returns the names that contain one of `filters`, or all without a filter. */
function selectSceneNames(filters: string[]): string[] {
  const allNames = Object.keys(SCENES);
  const matchingNames = filters.flatMap(filter => {
    const names = allNames.filter(name => name.includes(filter));
    if (names.length === 0) {
      throw new Error(
        `No scene name contains ${filter}. The names are ${allNames.join(', ')}.`,
      );
    }
    return names;
  });
  return filters.length > 0 ? [...new Set(matchingNames)] : allNames;
}

runCommand(async () => {
  const filters = process.argv.slice(2);
  const names = selectSceneNames(filters);
  const captures = names.flatMap(name =>
    VIEWPORTS.map(viewport => ({ name, scene: SCENES[name], viewport })),
  );
  if (filters.length === 0) {
    rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  }
  const browser = await launchBrowser();
  const metroServer = await startMetroServer({ watch: false });
  await metroServer.buildApp();

  let failureCount = 0;
  await pMap(
    captures,
    async capture => {
      const label = `${capture.name} at ${capture.viewport.width} px`;
      try {
        await captureScene(browser, metroServer.url, capture);
        console.log(`Captured ${label}`);
      } catch (error) {
        failureCount += 1;
        console.error(`Failed ${label}: ${getErrorMessage(error)}`);
      }
    },
    { concurrency: CONCURRENCY },
  );
  if (failureCount > 0) {
    throw new Error(`${failureCount} of ${captures.length} captures failed`);
  }
  if (Object.keys(README_SCENES).every(name => names.includes(name))) {
    await writeReadmeImage(browser);
  }
  await Promise.all([browser.close(), metroServer.close()]);
  console.log(`The screenshots are in ${OUTPUT_DIRECTORY}`);
});
