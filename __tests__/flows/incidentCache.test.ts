import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@torenwacht/common/time';
import { SERVICE_COLORS } from '../../src/theme/colors';
import {
  advanceTime,
  advanceToNextPoll,
  launchApp,
  relaunchApp,
  setAirplaneMode,
} from '../support/appLifecycle';
import { fakes, listHaptics } from '../support/fakes';
import { receivePush } from '../support/pushes';
import { listHeadlines } from '../support/screenQueries';
import {
  SMOKE_DETECTOR_AD,
  buildHeadlines,
  getPastTimestamp,
  storeIncidents,
} from '../support/serverData';
import { deviceStorage, listCachedHeadlines } from '../support/storage';
import { launchOnTab, openTab, runSearch } from '../support/userActions';

describe('incremental polling', () => {
  it('asks for everything after the newest received incident', async () => {
    const [, newestIncident] = storeIncidents(2);
    await launchApp();

    await advanceToNextPoll();

    expect(fakes.server.listRequests('GET /incidents').at(-1).params).toEqual({
      since: newestIncident.receivedAt,
      limit: 500,
    });
  });

  it.each([
    ['right', 0],
    ['ten minutes fast', -10 * MINUTE_MS],
    ['ten minutes slow', 10 * MINUTE_MS],
  ])(
    'loses and duplicates no incident in an outage with the device clock %s',
    async (_name, clockOffsetMs) => {
      fakes.server.clockOffsetMs = clockOffsetMs;
      storeIncidents(2);
      await launchApp();
      storeIncidents(1);
      fakes.server.isReachable = false;
      await advanceTime(MINUTE_MS);
      storeIncidents(2);

      fakes.server.isReachable = true;
      await advanceTime(MINUTE_MS);

      expect(listHeadlines()).toEqual(buildHeadlines(5));
    },
  );

  it('fetches 300 missed incidents', async () => {
    storeIncidents(2);
    await launchApp();
    await setAirplaneMode(true);
    storeIncidents(300);

    await setAirplaneMode(false);

    expect(await listCachedHeadlines()).toEqual(buildHeadlines(302));
    expect(listHeadlines()[0]).toBe('Melding 302');
  });

  it('gives no haptic for a first load that follows an outage', async () => {
    storeIncidents(2);
    fakes.server.isReachable = false;
    await launchApp();

    fakes.server.isReachable = true;
    await advanceToNextPoll();

    expect(listHeadlines()).toEqual(buildHeadlines(2));
    expect(listHaptics()).toEqual([]);
  });

  it('sorts a late incident by its dispatch time', async () => {
    storeIncidents(1);
    await launchApp();
    storeIncidents(1, { dispatchedAt: getPastTimestamp(HOUR_MS) });

    await advanceToNextPoll();

    expect(listHeadlines()).toEqual(['Melding 1', 'Melding 2']);
  });

  it('replaces an incident that the server updated', async () => {
    storeIncidents(1, { id: 'fire', readableText: 'Brand' });
    await launchApp();
    storeIncidents(1, { id: 'fire', readableText: 'Woningbrand' });

    await advanceToNextPoll();

    expect(listHeadlines()).toEqual(['Woningbrand']);
  });

  it('still fetches the incidents before a pushed one', async () => {
    storeIncidents(1);
    await launchApp();
    const [, pushedIncident] = storeIncidents(2);
    await receivePush(pushedIncident);

    await advanceToNextPoll();

    expect(listHeadlines()).toEqual(buildHeadlines(3));
  });

  it('still fetches the incidents before a search result', async () => {
    storeIncidents(1);
    await launchOnTab('Zoeken');
    storeIncidents(1);
    storeIncidents(1, { place: 'Bedum' });
    await runSearch('bedum');
    await openTab('Live');

    await advanceToNextPoll();

    expect(listHeadlines()).toEqual(buildHeadlines(3));
  });
});

describe('limits', () => {
  it('keeps the newest 500 incidents', async () => {
    storeIncidents(499);
    await launchApp();
    storeIncidents(3);

    await advanceToNextPoll();

    expect(await listCachedHeadlines()).toEqual(buildHeadlines(502, 3));
  });

  it('prunes an incident when it becomes 7 days old', async () => {
    const dispatchedAt = getPastTimestamp(7 * DAY_MS - 10 * SECOND_MS);
    storeIncidents(1, { dispatchedAt });
    storeIncidents(1);
    await launchApp();
    expect(listHeadlines()).toEqual(buildHeadlines(2));

    await advanceToNextPoll();

    expect(listHeadlines()).toEqual(['Melding 2']);
  });

  it('also prunes on an offline launch', async () => {
    storeIncidents(1, { dispatchedAt: getPastTimestamp(6 * DAY_MS) });
    storeIncidents(1);
    await launchApp();
    await setAirplaneMode(true);

    await relaunchApp(2 * DAY_MS);

    expect(listHeadlines()).toEqual(['Melding 2']);
  });
});

describe('with 500 cached incidents', () => {
  /** An incident card draws its stripe with one childless GradientView. */
  function countCardRenders() {
    return fakes.GradientView.mock.calls.filter(
      ([{ colors, children }]) =>
        colors === SERVICE_COLORS.fire.gradient && !children,
    ).length;
  }

  beforeEach(async () => {
    storeIncidents(500);
    fakes.server.ads = [SMOKE_DETECTOR_AD];
    await launchApp();
    fakes.GradientView.mockClear();
  });

  it('renders no card for empty polls and clock ticks', async () => {
    await advanceToNextPoll();
    await advanceToNextPoll();

    expect(countCardRenders()).toBe(0);
  });

  it('does not rewrite the cache for an empty poll', async () => {
    await deviceStorage.removeItem('incidents');

    await advanceToNextPoll();

    expect(await deviceStorage.getAllKeys()).not.toContain('incidents');
  });

  it('renders one card for one new incident', async () => {
    storeIncidents(1);

    await advanceToNextPoll();

    expect(countCardRenders()).toBe(1);
  });
});
