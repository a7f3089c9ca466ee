import { DELFZIJL_FIRE, WINSUM_FIRE } from './support/messages';
import { launchApp } from './support/testApp';

async function launchAppAndDisconnect() {
  const install = await launchApp({ messages: [WINSUM_FIRE] });
  await install.app.getButton(/Winsum/).waitFor();
  await install.app.setOffline(true);
  await install.app.resumeApp();
  return install;
}

it('reports a failed poll with a toast, a banner and the pulse', async () => {
  const { app, page } = await launchAppAndDisconnect();

  await expect(app.getText('Verbinding mislukt')).toBeVisible();
  await expect(app.getText('Geen verbinding.')).toBeVisible();
  await expect(page.getByLabel('Verbinding: Offline')).toBeVisible();
});

it('fetches the missed incidents on reconnect, without duplicates', async () => {
  const { app, backend } = await launchAppAndDisconnect();
  await backend.postMessages([DELFZIJL_FIRE]);

  await app.setOffline(false);

  await expect(app.getButton(/Delfzijl/)).toBeVisible();
  expect(await app.getButton(/Prio \d/).count()).toBe(2);
});

it('shows the cached list on a relaunch without the server', async () => {
  const { app, page } = await launchApp({ messages: [WINSUM_FIRE] });
  await app.getButton(/Winsum/).waitFor();
  await page.route('**/api/**', route => route.abort());

  await app.relaunchApp();

  await expect(app.getText('Geen verbinding.')).toBeVisible();
  await expect(app.getButton(/Winsum/)).toBeVisible();
});
