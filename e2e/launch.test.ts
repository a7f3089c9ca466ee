import { installApp, launchApp } from './support/testApp';

it('leads a new install through four onboarding pages to Live', async () => {
  const { app } = await installApp();

  await expect(app.getHeading(/^Sirene gehoord/)).toBeVisible();
  await app.tapButton('Volgende');
  await expect(app.getHeading(/^Hoor het zodra/)).toBeVisible();
  await app.tapButton('Later');
  await expect(app.getHeading(/^Volg je eigen/)).toBeVisible();
  await app.tapButton('Later');
  await expect(app.getHeading(/^Bij nood bel je/)).toBeVisible();
  await app.tapButton('Begrepen');

  await expect(app.getSelectedTab('Live')).toBeVisible();
});

it('goes straight to Live on a relaunch', async () => {
  const { app } = await launchApp();

  await app.relaunchApp();

  await expect(app.getSelectedTab('Live')).toBeVisible();
});

it('shows a denied permission in the settings', async () => {
  const { app, page } = await launchApp({ permission: 'Niet toestaan' });

  await app.openTab('Instellingen');

  await expect(page.getByLabel('Toestemming: Uit')).toBeVisible();
});
