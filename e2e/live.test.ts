import { APPINGEDAM_ACCIDENT, WINSUM_FIRE } from './support/messages';
import { launchApp } from './support/testApp';

const REFRESH_INTERVAL_MS = 30_000;

it('shows the card of a posted line after the refresh interval', async () => {
  const { app, page, backend } = await launchApp();
  await expect(app.getHeading('Geen meldingen')).toBeVisible();

  await backend.postMessages([WINSUM_FIRE]);
  await page.clock.fastForward(REFRESH_INTERVAL_MS);

  await expect(app.getButton(/Woningbrand.*Winsum.*Prio 1/)).toBeVisible();
});

it('hides the cards of a service whose chip is off', async () => {
  const { app } = await launchApp({
    messages: [WINSUM_FIRE, APPINGEDAM_ACCIDENT],
  });
  await expect(app.getButton(/Appingedam/)).toBeVisible();

  await app.toggleCheckbox('Politie');

  await expect(app.getButton(/Appingedam/)).toBeHidden();
  await expect(app.getButton(/Winsum/)).toBeVisible();
});

it('opens Detail with the raw text and the decoded unit', async () => {
  const { app } = await launchApp({ messages: [WINSUM_FIRE] });

  await app.tapButton(/Winsum/);

  await expect(app.getText(WINSUM_FIRE.text)).toBeVisible();
  await expect(app.getText(/^Tankautospuit$/)).toBeVisible();
});
