import { launchApp } from '../support/appLifecycle';
import { fakes } from '../support/fakes';
import { listAdPositions, listHeadlines } from '../support/screenQueries';
import {
  SMOKE_DETECTOR_AD,
  buildHeadlines,
  storeIncidents,
} from '../support/serverData';

beforeEach(async () => {
  storeIncidents(20);
  fakes.server.ads = [SMOKE_DETECTOR_AD];
  await launchApp();
});

it('shows 20 cards, newest first', () => {
  expect(listHeadlines()).toEqual(buildHeadlines(20));
});

it('shows a banner after cards 3, 6, 9, 12, 15 and 18', () => {
  expect(listAdPositions('banner-ad')).toEqual([3, 6, 9, 12, 15, 18]);
});

it('shows a native card after cards 8 and 16', () => {
  expect(listAdPositions('native-ad')).toEqual([8, 16]);
});
