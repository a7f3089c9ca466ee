import type { AppDriver } from '../support/appDriver';
import type { Scene, Scenes } from './scene';

async function addFavorites(app: AppDriver): Promise<void> {
  for (const name of ['Winsum', 'Appingedam', 'Garnwerd']) {
    await app.addFavorite(name);
  }
  await app.addFavorite('Winsum', 'Kazerne');
  await app.toggleSwitch('Alleen favorieten meldingen');
}

function createTypeAheadScene(query: string): Scene {
  return {
    async reachState(app) {
      await app.openAddSheet('Plaats');
      await app.typeText(query);
    },
  };
}

function createHistoryScene(name: string): Scene {
  return {
    async reachState(app) {
      await app.addFavorite(name);
      await app.tapButton(new RegExp(`^${name}`));
    },
  };
}

export const FAVORITE_SCENES: Scenes = {
  'favorites-empty': { reachState: app => app.openTab('Favorieten') },
  'favorites-filled': { onboarding: 'Toestaan', reachState: addFavorites },
  'favorites-swiped': {
    onboarding: 'Toestaan',
    async reachState(app) {
      await addFavorites(app);
      await app.swipeRowLeft(/^Appingedam/);
    },
  },
  'favorites-removed': {
    async reachState(app) {
      await app.addFavorite('Appingedam');
      await app.toggleSwitch('Alleen favorieten meldingen');
      await app.swipeRowLeft(/^Appingedam/);
      await app.tapButton('Verwijderen');
    },
  },
  'favorites-add-place': createTypeAheadScene('win'),
  'favorites-add-none': createTypeAheadScene('Amsterdam'),
  'favorites-add-municipality': {
    reachState: app => app.openAddSheet('Gemeente'),
  },
  'favorites-add-station': { reachState: app => app.openAddSheet('Kazerne') },
  'favorites-history': createHistoryScene('Appingedam'),
  'favorites-history-empty': createHistoryScene('Garnwerd'),
};
