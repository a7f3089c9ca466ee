import { setAirplaneMode } from '../support/appLifecycle';
import { listHeadlines } from '../support/screenQueries';
import { storeIncidents } from '../support/serverData';
import { launchOnTab, runSearch } from '../support/userActions';

beforeEach(async () => {
  storeIncidents(1, { place: 'Appingedam', readableText: 'Woningbrand' });
  storeIncidents(1, { place: 'Winsum', readableText: 'Buitenbrand' });
  await launchOnTab('Zoeken');
});

it('finds the incident in Appingedam by "apping"', async () => {
  await runSearch('apping');

  expect(listHeadlines()).toEqual(['Woningbrand']);
});

it('finds the cached incident without the server', async () => {
  await setAirplaneMode(true);

  await runSearch('apping');

  expect(listHeadlines()).toEqual(['Woningbrand']);
});
