import { DELFZIJL_FIRE, WINSUM_FIRE } from './support/messages';
import { launchApp } from './support/testApp';

it('lists an added place with its latest incident', async () => {
  const { app } = await launchApp({ messages: [WINSUM_FIRE, DELFZIJL_FIRE] });

  await app.addFavorite('Winsum');

  await expect(app.getButton(/^Winsum Woningbrand/)).toBeVisible();
});

it('adds the place of an incident with the star in Detail', async () => {
  const { app } = await launchApp({ messages: [WINSUM_FIRE] });
  await app.tapButton(/Winsum/);

  await app.tapButton('Winsum toevoegen aan favorieten');

  await app.tapButton('Terug');
  await app.openTab('Favorieten');
  await expect(app.getButton(/^Winsum/)).toBeVisible();
});

it('keeps a favourite across a relaunch', async () => {
  const { app } = await launchApp();
  await app.addFavorite('Winsum');

  await app.relaunchApp();

  await app.openTab('Favorieten');
  await expect(app.getButton(/^Winsum/)).toBeVisible();
});

it('removes a favourite with a swipe', async () => {
  const { app } = await launchApp();
  await app.addFavorite('Winsum');

  await app.swipeRowLeft(/^Winsum/);
  await app.tapButton('Verwijderen');

  await expect(app.getHeading('Nog geen favorieten')).toBeVisible();
});
