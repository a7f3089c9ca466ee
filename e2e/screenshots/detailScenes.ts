import { DAY_MS } from '@torenwacht/common/time';
import { listHistoryMessages } from '../../dev/server/sampleTraffic';
import type { AppDriver } from '../support/appDriver';
import {
  CAPTURE_TIME,
  failRequests,
  scrollToHeading,
  stallRequests,
  type Scene,
  type Scenes,
} from './scene';

const INCIDENT_PATTERN = /\/api\/incidents\//;

async function openSearchResult(app: AppDriver, query: string): Promise<void> {
  await app.searchIncidents(query);
  await app.tapButton(/\d\d:\d\d/);
  await app.getHeading('Melding').waitFor();
}

function createDetailScene(query: string, sectionHeading?: string): Scene {
  return {
    async reachState(app) {
      await openSearchResult(app, query);
      if (sectionHeading) {
        await scrollToHeading(app, sectionHeading);
      }
    },
  };
}

/** Opens a search result that is too old for the cache, so Detail requests it. */
function createUncachedScene(prepareLaunch: Scene['prepareLaunch']): Scene {
  return {
    messages: listHistoryMessages(
      new Date(CAPTURE_TIME.getTime() - 10 * DAY_MS),
    ),
    prepareLaunch,
    reachState: app => openSearchResult(app, 'Harkstede'),
  };
}

async function openInterstitial(app: AppDriver): Promise<void> {
  const card = /Harkstede/;
  await app.tapButtons([card, 'Terug', card, 'Terug', card]);
  await app.getHeading('Advertentie').waitFor();
}

export const DETAIL_SCENES: Scenes = {
  'detail-top': createDetailScene('Harkstede'),
  'detail-bottom': createDetailScene('Harkstede', 'Origineel bericht'),
  'detail-major': createDetailScene('GRIP Farmsum'),
  'detail-timeline': createDetailScene('GRIP Farmsum', 'Verloop'),
  'detail-14-units': createDetailScene(
    '010186 Farmsum',
    'Gealarmeerde eenheden',
  ),
  'detail-long-names': createDetailScene('Loonbedrijf'),
  'detail-police': createDetailScene('letsel A7 Winschoten'),
  'detail-outside-province': createDetailScene('De Groeve'),
  'detail-no-place': createDetailScene('MMT INZET'),
  'detail-loading': createUncachedScene(app =>
    stallRequests(app, INCIDENT_PATTERN),
  ),
  'detail-offline': createUncachedScene(app =>
    failRequests(app, INCIDENT_PATTERN),
  ),
  'detail-unavailable': createUncachedScene(({ page }) =>
    page.route(INCIDENT_PATTERN, route => route.fulfill({ status: 404 })),
  ),
  'ad-interstitial': { reachState: openInterstitial },
  'ad-report': {
    async reachState(app) {
      await openInterstitial(app);
      await app.tapButton('Advertentie melden');
    },
  },
};
