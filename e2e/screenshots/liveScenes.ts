import { HOUR_MS } from '@torenwacht/common/time';
import { LIVE_SAMPLES } from '../../dev/samples/sampleMessages';
import { listHistoryMessages, TEST_CALL } from '../../dev/server/sampleTraffic';
import type { AppDriver } from '../support/appDriver';
import {
  CAPTURE_TIME,
  failRequests,
  stallRequests,
  type Scenes,
} from './scene';

const API_PATTERN = /\/api\//;

async function waitForList(app: AppDriver): Promise<void> {
  await app
    .getButton(/^Advertentie/)
    .first()
    .waitFor();
}

async function scrollList(app: AppDriver, distance: number): Promise<void> {
  await waitForList(app);
  await app.getHeading(/vandaag/i).hover();
  await app.page.mouse.wheel(0, distance);
}

export const LIVE_SCENES: Scenes = {
  'live-filled': { reachState: waitForList },
  'live-scrolled': { reachState: app => scrollList(app, 960) },
  'live-loading': {
    prepareLaunch: app => stallRequests(app, API_PATTERN),
    async reachState(app) {
      // A relaunch restarts the request's timeout.
      await app.relaunchApp();
      await app.page.getByLabel('Meldingen laden').waitFor();
    },
  },
  'live-empty': {
    messages: [TEST_CALL],
    reachState: app => app.getHeading('Geen meldingen').waitFor(),
  },
  'live-filtered': { reachState: app => app.toggleCheckbox('Brandweer') },
  'live-filtered-empty': {
    async reachState(app) {
      for (const service of ['Brandweer', 'Ambulance', 'Politie']) {
        await app.toggleCheckbox(service);
      }
    },
  },
  'live-offline': {
    async reachState(app) {
      await waitForList(app);
      await failRequests(app, API_PATTERN);
      await app.resumeApp();
      await app.getText('Verbinding mislukt').waitFor();
    },
  },
  'live-offline-empty': {
    prepareLaunch: app => failRequests(app, API_PATTERN),
    reachState: app => app.getButton('Opnieuw proberen').waitFor(),
  },
  'live-reception-down': {
    messages: listHistoryMessages(new Date(CAPTURE_TIME.getTime() - HOUR_MS)),
    reachState: app => app.getText('Storing in de P2000-ontvangst').waitFor(),
  },
  'live-new-messages': {
    async reachState(app, backend) {
      await scrollList(app, 300);
      await backend.postMessages(LIVE_SAMPLES.slice(0, 2));
      await app.resumeApp();
      await app.getButton('2 nieuwe meldingen').waitFor();
    },
  },
  'live-badge': {
    async reachState(app, backend) {
      await waitForList(app);
      await app.openTab('Favorieten');
      await backend.postMessages(LIVE_SAMPLES.slice(0, 1));
      await app.resumeApp();
      await app.page.getByRole('tab', { name: 'Nieuw' }).waitFor();
    },
  },
  'live-notification': {
    onboarding: 'Toestaan',
    async reachState(app, backend) {
      await backend.postMessages(LIVE_SAMPLES.slice(0, 1));
      await app.getNotification().waitFor();
    },
  },
};
