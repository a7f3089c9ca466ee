import { DAY_MS, MINUTE_MS, SECOND_MS } from '@torenwacht/common/time';
import {
  advanceTime,
  advanceToNextPoll,
  changeAppState,
  launchApp,
  relaunchApp,
  setAirplaneMode,
  startApp,
} from '../support/appLifecycle';
import { countRequests, fakes } from '../support/fakes';
import {
  expectNoText,
  getStatus,
  listHeadlines,
  listToasts,
} from '../support/screenQueries';
import { buildHeadlines, storeIncidents } from '../support/serverData';
import { seedSettings } from '../support/storage';
import { pullToRefresh } from '../support/userActions';

const POLL_ROUTE = 'GET /incidents';

async function expectNextPollAfter(delayMs: number) {
  const initialCount = countRequests(POLL_ROUTE);
  await advanceTime(delayMs - 1);
  expect(countRequests(POLL_ROUTE)).toBe(initialCount);
  await advanceTime(1);
  expect(countRequests(POLL_ROUTE)).toBe(initialCount + 1);
}

describe('schedule', () => {
  it.each([30, 300] as const)('polls every %i s', async refreshSec => {
    await seedSettings({ refreshSec });
    await startApp();

    await expectNextPollAfter(refreshSec * SECOND_MS);
    await expectNextPollAfter(refreshSec * SECOND_MS);
  });

  it('retries after 5 s, 15 s and then the interval', async () => {
    fakes.server.isReachable = false;
    await startApp();

    await expectNextPollAfter(5 * SECOND_MS);
    await expectNextPollAfter(15 * SECOND_MS);
    await expectNextPollAfter(30 * SECOND_MS);
  });

  it('resets the backoff for a second outage', async () => {
    fakes.server.isReachable = false;
    await startApp();
    fakes.server.isReachable = true;
    await advanceTime(5 * SECOND_MS);
    fakes.server.isReachable = false;

    await expectNextPollAfter(30 * SECOND_MS);
    await expectNextPollAfter(5 * SECOND_MS);
  });

  it('does not poll while leaving or in the background', async () => {
    await launchApp();

    await changeAppState('inactive');
    await changeAppState('background');
    await setAirplaneMode(true);
    await setAirplaneMode(false);
    await advanceTime(2 * MINUTE_MS);

    expect(countRequests(POLL_ROUTE)).toBe(1);
  });

  it('polls at once on resume', async () => {
    await launchApp();
    await changeAppState('background');
    storeIncidents(1);

    await changeAppState('active');

    expect(listHeadlines()).toEqual(['Melding 1']);
  });

  it('runs one poll at a time', async () => {
    await launchApp();
    fakes.server.delayMs = 3 * SECOND_MS;

    await pullToRefresh();
    await pullToRefresh();
    await advanceTime(10 * SECOND_MS);

    expect(countRequests(POLL_ROUTE)).toBe(2);
  });

  it('polls once when the network reports its state at launch', async () => {
    fakes.server.delayMs = SECOND_MS;
    await startApp();

    await setAirplaneMode(false);
    await advanceTime(10 * SECOND_MS);

    expect(countRequests(POLL_ROUTE)).toBe(1);
  });
});

describe('a poll that is in progress when the app is suspended', () => {
  async function suspendDuringPoll(delayMs: number) {
    await launchApp();
    fakes.server.delayMs = delayMs;
    await advanceToNextPoll();
    await changeAppState('background');
    fakes.server.delayMs = 0;
  }

  it('does not replace the poll on resume', async () => {
    await suspendDuringPoll(3 * SECOND_MS);
    storeIncidents(1);

    await changeAppState('active');
    await advanceTime(3 * SECOND_MS);

    expect(listHeadlines()).toEqual(['Melding 1']);
  });

  it('gives no toast when it times out in the background', async () => {
    await suspendDuringPoll(Infinity);

    await advanceTime(10 * SECOND_MS);
    await changeAppState('active');

    expect(listToasts()).toEqual([]);
  });

  it('gives no toast when it times out after the resume', async () => {
    await suspendDuringPoll(Infinity);

    await changeAppState('active');
    await advanceTime(10 * SECOND_MS);

    expect(listToasts()).toEqual([]);
  });
});

describe('failures', () => {
  beforeEach(async () => {
    storeIncidents(1);
    await launchApp();
  });

  it.each([
    ['a 500', { status: 500 }],
    ['a 429', { status: 429 }],
    ['a captive portal', { status: 200, data: '<html>Log in</html>' }],
    ['an empty body', { status: 200 }],
    ['an object', { status: 200, data: { incidents: [] } }],
    ['only invalid records', { status: 200, data: [{ id: 7 }, null] }],
  ])('treats %s as an outage and keeps the list', async (_name, response) => {
    fakes.server.responseOverrides.set(POLL_ROUTE, response);

    await advanceToNextPoll();

    expect(getStatus('Verbinding')).toBe('Offline');
    expect(listHeadlines()).toEqual(['Melding 1']);
  });

  it('keeps the valid records of a partly invalid response', async () => {
    const data = [{ id: 7 }, ...storeIncidents(1)];
    fakes.server.responseOverrides.set(POLL_ROUTE, { status: 200, data });

    await advanceToNextPoll();

    expect(listHeadlines()).toEqual(buildHeadlines(2));
  });

  it('times out after 10 s', async () => {
    fakes.server.delayMs = Infinity;
    await pullToRefresh();
    await advanceTime(10 * SECOND_MS - 1);
    expect(listToasts()).toEqual([]);

    await advanceTime(1);

    expect(listToasts()).toEqual(['Verbinding mislukt']);
  });

  it('gives one toast for a whole outage', async () => {
    fakes.server.isReachable = false;

    await advanceToNextPoll();
    await advanceToNextPoll();
    await advanceToNextPoll();

    expect(listToasts()).toEqual(['Verbinding mislukt']);
  });

  it('gives one more toast for each manual refresh', async () => {
    fakes.server.isReachable = false;
    await advanceToNextPoll();

    await pullToRefresh();
    await pullToRefresh();

    expect(listToasts()).toHaveLength(3);
  });

  it('gives a new toast for a second outage', async () => {
    await setAirplaneMode(true);
    await advanceToNextPoll();
    await setAirplaneMode(false);

    await setAirplaneMode(true);
    await advanceToNextPoll();

    expect(listToasts()).toHaveLength(2);
  });

  it('removes the toast after a few seconds', async () => {
    fakes.server.isReachable = false;
    await pullToRefresh();

    await advanceTime(6 * SECOND_MS);

    expectNoText('Verbinding mislukt');
  });

  it.each(['GET /health', 'GET /units', 'GET /ads'])(
    'stays live when only %s fails',
    async route => {
      fakes.server.responseOverrides.set(route, { status: 500 });

      await relaunchApp(2 * DAY_MS);

      expect(getStatus('Verbinding')).toBe('Live');
      expect(listToasts()).toEqual([]);
    },
  );
});
