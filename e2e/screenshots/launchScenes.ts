import { pauseClock, type Scene, type Scenes } from './scene';

const SPLASH_ELAPSED_MS = 900;

function createOnboardingScene(buttonNames: string[]): Scene {
  return {
    onboarding: null,
    async reachState(app) {
      await app.getButton('Volgende').waitFor();
      await app.tapButtons(buttonNames);
    },
  };
}

export const LAUNCH_SCENES: Scenes = {
  splash: {
    onboarding: null,
    prepareLaunch: pauseClock,
    async reachState(app) {
      await app.getText('P2000 Groningen').waitFor();
      await app.page.clock.runFor(SPLASH_ELAPSED_MS);
    },
  },
  'onboarding-1': createOnboardingScene([]),
  'onboarding-2': createOnboardingScene(['Volgende']),
  'onboarding-2-prompt': createOnboardingScene([
    'Volgende',
    'Meldingen toestaan',
  ]),
  'onboarding-3': createOnboardingScene(['Volgende', 'Later']),
  'onboarding-3-chosen': {
    onboarding: null,
    async reachState(app) {
      await app.tapButtons(['Volgende', 'Later', 'Kies je plaats']);
      await app.typeText('Winsum');
      await app.toggleCheckbox('Winsum');
    },
  },
  'onboarding-4': createOnboardingScene(['Volgende', 'Later', 'Later']),
};
