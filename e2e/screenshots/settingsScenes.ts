import { AUDIBILITY_STORAGE_KEY } from '../../dev/preview/systemSettings';
import type { PermissionAnswer } from '../support/appDriver';
import { scrollToHeading, type Scene, type Scenes } from './scene';

function createSectionScene(
  heading: string,
  onboarding: PermissionAnswer = 'Toestaan',
): Scene {
  return {
    onboarding,
    async reachState(app) {
      await app.openTab('Instellingen');
      await scrollToHeading(app, heading);
    },
  };
}

function createLinkedScene(linkName: RegExp, heading?: string): Scene {
  return {
    async reachState(app) {
      await app.openTab('Instellingen');
      await app.tapButton(linkName);
      if (heading) {
        await scrollToHeading(app, heading);
      }
    },
  };
}

export const SETTINGS_SCENES: Scenes = {
  'settings-notifications': createSectionScene('Pushmeldingen'),
  'settings-not-asked': createSectionScene('Pushmeldingen', 'Later'),
  'settings-denied': createSectionScene('Pushmeldingen', 'Niet toestaan'),
  'settings-denied-status': createSectionScene('Status', 'Niet toestaan'),
  'settings-tone': createSectionScene('Alarmtoon'),
  'settings-do-not-disturb': {
    ...createSectionScene('Alarmtoon'),
    prepareLaunch: ({ page }) =>
      page.addInitScript(
        key => localStorage.setItem(key, 'blockedByDoNotDisturb'),
        AUDIBILITY_STORAGE_KEY,
      ),
  },
  'settings-refresh': createSectionScene('Verversen'),
  'settings-status': createSectionScene('Status'),
  'settings-about': createSectionScene('Over'),
  'alert-options-top': {
    async reachState(app) {
      await app.openTab('Instellingen');
      await app.tapButton(/^Nachtrust/);
      await app.selectRadio('Prio 1 en 2');
      await app.toggleSwitch('Stille uren');
      await scrollToHeading(app, 'Nachtrust');
    },
  },
  'alert-options-types': createLinkedScene(/^Nachtrust/, 'Soorten meldingen'),
  'alert-options-bottom': createLinkedScene(
    /^Nachtrust/,
    'Vervolg en opschaling',
  ),
  'information-help': createLinkedScene(/^Uitleg/),
  'information-glossary': createLinkedScene(/^Uitleg/, 'Afkortingen'),
  'information-privacy': createLinkedScene(/^Privacy/),
  'information-credits': createLinkedScene(/^Bronnen/),
};
