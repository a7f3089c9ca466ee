import { DAY_MS } from '@torenwacht/common/time';
import { APPINGEDAM_ACCIDENT, WINSUM_FIRE } from './support/messages';
import { launchApp } from './support/testApp';

it('finds an incident by the start of its place name', async () => {
  const { app } = await launchApp({
    messages: [WINSUM_FIRE, APPINGEDAM_ACCIDENT],
  });

  await app.searchIncidents('apping');

  await expect(app.getHeading('1 resultaat')).toBeVisible();
  await expect(app.getButton(/Appingedam/)).toBeVisible();
});

it('finds an incident on the server that is too old for the cache', async () => {
  const time = new Date(Date.now() - 10 * DAY_MS);
  const { app } = await launchApp({ messages: [{ ...WINSUM_FIRE, time }] });

  await app.searchIncidents('broederstraat');

  await expect(app.getButton(/Winsum.*Broederstraat/)).toBeVisible();
});

it('says that there are no results', async () => {
  const { app } = await launchApp({ messages: [WINSUM_FIRE] });

  await app.searchIncidents('delfzijl');

  await expect(app.getHeading('Geen resultaten')).toBeVisible();
});
