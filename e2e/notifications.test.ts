import { WINSUM_FIRE } from './support/messages';
import { launchApp } from './support/testApp';

async function launchAppAndTapPush() {
  const { app, backend } = await launchApp({ permission: 'Toestaan' });
  await app.openTab('Instellingen');
  await backend.postMessages([WINSUM_FIRE]);
  await app.getNotification().getByText('Woningbrand').click();
  return app;
}

it('shows a posted line as a notification', async () => {
  const { app, backend } = await launchApp({ permission: 'Toestaan' });

  await backend.postMessages([WINSUM_FIRE]);

  expect(await app.getNotification().innerText()).toMatch(
    /Woningbrand.*Winsum/s,
  );
});

it('opens Detail on a tap on the notification', async () => {
  const app = await launchAppAndTapPush();

  await expect(app.getText(WINSUM_FIRE.text)).toBeVisible();
});

it('goes back to Live from the Detail of a notification', async () => {
  const app = await launchAppAndTapPush();

  await app.tapButton('Terug');

  await expect(app.getSelectedTab('Live')).toBeVisible();
});

it('delivers the test alarm', async () => {
  const { app } = await launchApp({ permission: 'Toestaan' });
  await app.openTab('Instellingen');

  await app.tapButton('Stuur een proefalarm');

  expect(await app.getNotification().innerText()).toContain('Proefalarm');
});
