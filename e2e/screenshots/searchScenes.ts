import { failRequests, type Scenes } from './scene';

export const SEARCH_SCENES: Scenes = {
  'search-suggestions': { reachState: app => app.openTab('Zoeken') },
  'search-results': {
    async reachState(app) {
      await app.searchIncidents('apping');
      await app.getHeading(/\d+ resultaten/).waitFor();
    },
  },
  'search-none': {
    async reachState(app) {
      await app.searchIncidents('vulkaan');
      await app.getHeading('Geen resultaten').waitFor();
    },
  },
  'search-offline': {
    prepareLaunch: app => failRequests(app, /\/api\/incidents\?q=/),
    async reachState(app) {
      await app.searchIncidents('brand');
      await app.getText('Je zoekt alleen in bewaarde meldingen').waitFor();
    },
  },
};
