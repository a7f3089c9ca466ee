import { launchApp, setAirplaneMode } from '../support/appLifecycle';
import {
  expectNoText,
  expectText,
  getStatus,
  listHeadlines,
} from '../support/screenQueries';
import { buildHeadlines, storeIncidents } from '../support/serverData';
import { pullToRefresh } from '../support/userActions';

beforeEach(async () => {
  storeIncidents(2);
  await launchApp();
  await setAirplaneMode(true);
  await pullToRefresh();
});

it('keeps the cached list', () => {
  expect(listHeadlines()).toEqual(buildHeadlines(2));
});

it('turns the pulse grey', () => {
  expect(getStatus('Verbinding')).toBe('Offline');
});

it('shows a toast', () => {
  expectText('Verbinding mislukt');
});

it('shows a banner with the time of the last fetch', () => {
  expectText('Geen verbinding. Bijgewerkt om 15:00.');
});

it('fetches the missed incidents on reconnecting, without duplicates', async () => {
  storeIncidents(3);

  await setAirplaneMode(false);

  expect(listHeadlines()).toEqual(buildHeadlines(5));
});

it('restores the pulse and removes the banner on reconnecting', async () => {
  await setAirplaneMode(false);

  expect(getStatus('Verbinding')).toBe('Live');
  expectNoText(/Geen verbinding/);
});
