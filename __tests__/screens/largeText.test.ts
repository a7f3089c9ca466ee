import { Dimensions } from 'react-native';
import { launchApp } from '../support/appLifecycle';
import { expectText } from '../support/screenQueries';
import { storeIncidents } from '../support/serverData';
import { seedFavorites } from '../support/storage';
import { launchOnTab, pressLabel, pressText } from '../support/userActions';

beforeAll(() => {
  Dimensions.set({
    window: { width: 320, height: 568, scale: 2, fontScale: 2 },
  });
});

it('keeps the vehicle number of a unit', async () => {
  storeIncidents(1, { vehicleNumbers: ['01-1631'] });
  await launchApp();

  await pressText('Melding 1');

  expectText('01-1631');
});

it('keeps the times in the timeline', async () => {
  storeIncidents(1, { eventId: 'event', dispatchedAt: '2027-01-07T13:30:00Z' });
  storeIncidents(1, { eventId: 'event' });
  await launchApp();

  await pressText('Melding 2');

  expectText('14:30');
});

it('opens the add sheet from a labelled icon button', async () => {
  await seedFavorites(['Winsum']);
  await launchOnTab('Favorieten');

  await pressLabel('Toevoegen');

  expectText('Favoriet toevoegen');
});
