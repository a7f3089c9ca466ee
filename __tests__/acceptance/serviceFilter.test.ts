import { launchApp, relaunchApp } from '../support/appLifecycle';
import { listHaptics } from '../support/fakes';
import {
  expectNoText,
  expectText,
  listHeadlines,
} from '../support/screenQueries';
import { storeIncidents } from '../support/serverData';
import { pressText, toggleCheckbox } from '../support/userActions';

beforeEach(async () => {
  storeIncidents(1, { service: 'fire', readableText: 'Woningbrand' });
  storeIncidents(1, { service: 'ambulance', readableText: 'Reanimatie' });
  storeIncidents(1, { service: 'police', readableText: 'Aanrijding' });
  storeIncidents(1, { service: 'unknown', readableText: 'Reddingboot' });
  await launchApp();
});

it('leaves only fire cards with ambulance and police off', async () => {
  await toggleCheckbox('Ambulance');
  await toggleCheckbox('Politie');

  expect(listHeadlines()).toEqual(['Woningbrand']);
});

it('gives a selection tick for each chip tap', async () => {
  await toggleCheckbox('Ambulance');
  await toggleCheckbox('Politie');

  expect(listHaptics()).toEqual(['selection', 'selection']);
});

it('shows "Overig" only while all chips are on', async () => {
  await toggleCheckbox('Politie');
  expectNoText('Overig');

  await toggleCheckbox('Politie');

  expectText('Overig');
});

it('keeps the filter after a relaunch', async () => {
  await toggleCheckbox('Brandweer');

  await relaunchApp();

  expect(listHeadlines()).toEqual(['Aanrijding', 'Reanimatie']);
});

it('offers all services when the filter hides every card', async () => {
  await toggleCheckbox('Brandweer');
  await toggleCheckbox('Ambulance');
  await toggleCheckbox('Politie');
  expectText('Geen meldingen');

  await pressText('Toon alle diensten');

  expect(listHeadlines()).toHaveLength(4);
});
